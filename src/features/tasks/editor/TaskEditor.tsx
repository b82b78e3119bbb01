import { router } from 'expo-router';
import { useMemo } from 'react';

import type { Task } from '@/domain/schemas/task';
import { TextField } from '@/shared/components/TextField';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { goBack } from '@/shared/navigation/goBack';
import { routes } from '@/shared/navigation/routes';

import { SubtaskListField } from './SubtaskListField';
import { DifficultyField, EnergyField, EstimateField, ProjectField } from './TaskFields';
import { useTaskForm } from './useTaskForm';
import { EditorFrame } from '../forms/EditorFrame';
import { useTaskDeletion } from '../useTaskDeletion';

interface TaskEditorProps {
  /** Omitted for a new task. */
  task?: Task;
  initialProjectId?: string;
}

export function TaskEditor({ task, initialProjectId }: TaskEditorProps) {
  const { t } = useLocalizer();
  const requestDeletion = useTaskDeletion();
  const { form, getInputProps, registerInput, frameProps, closeEditor } = useTaskForm(
    task,
    initialProjectId,
  );
  const { values, setFieldValue } = form;
  // The setters are stable, so that a keystroke does not render these fields.
  const setters = useMemo(
    () => ({
      energy: (energy: Task['energy']) => setFieldValue('energy', energy),
      difficulty: (difficulty: number) => setFieldValue('difficulty', difficulty),
      projectId: (projectId: string | null) => setFieldValue('projectId', projectId),
    }),
    [setFieldValue],
  );

  async function handleDelete(storedTask: Task): Promise<void> {
    const result = await requestDeletion(storedTask);
    if (result === 'deleted') closeEditor(() => router.dismissTo(routes.tasks));
    if (result === 'archived') goBack();
  }

  return (
    <EditorFrame
      title={t(task ? 'tasks.editTask' : 'tasks.newTask')}
      {...frameProps}
      onDelete={task && (() => handleDelete(task))}
    >
      <TextField
        label={t('tasks.title')}
        placeholder={t('tasks.titlePlaceholder')}
        autoFocus={!task}
        returnKeyType="done"
        {...getInputProps('title')}
      />
      <TextField
        label={t('tasks.notes')}
        placeholder={t('tasks.notesPlaceholder')}
        multiline
        {...getInputProps('notes')}
      />
      <EnergyField value={values.energy} onChange={setters.energy} />
      <EstimateField {...getInputProps('estimateMin')} />
      <DifficultyField value={values.difficulty} onChange={setters.difficulty} />
      <ProjectField value={values.projectId} onChange={setters.projectId} />
      <SubtaskListField form={form} registerInput={registerInput} />
    </EditorFrame>
  );
}
