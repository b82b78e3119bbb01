import { useState } from 'react';

import { ESTIMATE_RANGE, type Task } from '@/domain/schemas/task';
import { taskFormSchema, type TaskFormValues } from '@/domain/tasks/formSchemas';
import { TASK_DEFAULTS } from '@/domain/tasks/taskEditing';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { useActions, useServices } from '@/shared/store/RuntimeContext';

import { getTextError } from '../forms/getTextError';
import { useEditorForm } from '../forms/useEditorForm';

/** The form for `task`, or for a new task in the project `initialProjectId`. */
export function useTaskForm(task: Task | undefined, initialProjectId: string | undefined) {
  const { t, localizeDigits } = useLocalizer();
  const { createId } = useServices();
  const { saveTask } = useActions();
  const [initialValues] = useState<TaskFormValues>(() => {
    const { energy, estimateMin, difficulty } = task ?? TASK_DEFAULTS;
    return {
      id: task?.id ?? createId(),
      title: task?.title ?? '',
      notes: task?.notes ?? '',
      energy,
      estimateMin: localizeDigits(String(estimateMin)),
      difficulty,
      projectId: task?.projectId ?? (initialProjectId || null),
      subtasks: task?.subtasks.map(({ id, title }) => ({ id, title })) ?? [],
      nextSubtaskTitle: '',
    };
  });

  return useEditorForm({
    initialValues,
    schema: taskFormSchema,
    getMessage(field, issue) {
      if (field === 'estimateMin') return t('common.rangeError', ESTIMATE_RANGE);
      const blankKey = field === 'subtasks' ? 'tasks.blankSubtaskError' : 'tasks.blankTitleError';
      return getTextError(issue, t(blankKey), t);
    },
    onSave({ nextSubtaskTitle, ...draft }) {
      const typedSubtasks = nextSubtaskTitle ? [{ id: createId(), title: nextSubtaskTitle }] : [];
      return saveTask({ ...draft, subtasks: [...draft.subtasks, ...typedSubtasks] });
    },
  });
}
