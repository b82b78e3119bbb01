import { getIn, type FormikProps } from 'formik';
import { useMemo, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { NestedReorderableList, reorderItems } from 'react-native-reorderable-list';

import { SUBTASK_MAX_COUNT } from '@/domain/schemas/task';
import { taskFormSchema, type TaskFormValues } from '@/domain/tasks/formSchemas';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { GroupHeading } from '@/shared/components/GroupHeading';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { useServices } from '@/shared/store/RuntimeContext';

import { SubtaskInputRow, type SubtaskHandlers } from './SubtaskInputRow';
import { NewItemRow } from '../forms/InlineInput';
import type { RegisterInput } from '../forms/useEditorForm';

type SubtaskValues = TaskFormValues['subtasks'];

interface SubtaskListFieldProps {
  form: Pick<
    FormikProps<TaskFormValues>,
    'values' | 'errors' | 'submitCount' | 'setFieldValue' | 'setValues'
  >;
  registerInput: RegisterInput;
}

/** The subtasks of the Task Editor, to add, rename, remove and reorder. */
export function SubtaskListField({ form, registerInput }: SubtaskListFieldProps) {
  const { t } = useLocalizer();
  const { createId } = useServices();
  const { values, errors, submitCount, setFieldValue, setValues } = form;
  const { subtasks } = values;
  const nextInputRef = useRef<TextInput>(null);
  // Only vertical movement activates the drag, so the back swipe and text selection keep working.
  const [panGesture] = useState(() =>
    Gesture.Pan().activeOffsetY([-8, 8]).withTestId('subtask-drag'),
  );

  // The handlers are stable, so that a keystroke renders one row of up to 100.
  const handlers = useMemo<SubtaskHandlers>(() => {
    const updateSubtasks = (update: (current: SubtaskValues) => SubtaskValues) =>
      void setValues((current) => ({ ...current, subtasks: update(current.subtasks) }));
    return {
      registerInput,
      rename: (index, title) => void setFieldValue(`subtasks.${index}.title`, title),
      remove: (subtaskId) => updateSubtasks((items) => items.filter(({ id }) => id !== subtaskId)),
      move: (from, to) => updateSubtasks((items) => reorderItems(items, from, to)),
      focusNextInput: () => nextInputRef.current?.focus(),
    };
  }, [registerInput, setFieldValue, setValues]);

  function addSubtask(): void {
    const title = taskFormSchema.shape.nextSubtaskTitle.safeParse(values.nextSubtaskTitle).data;
    if (!title) return;
    const subtask = { id: createId(), title };
    void setValues({ ...values, subtasks: [...subtasks, subtask], nextSubtaskTitle: '' });
  }

  const isFull = subtasks.length >= SUBTASK_MAX_COUNT;
  return (
    <>
      <GroupHeading title={t('tasks.subtasks')} />
      <Card className="overflow-hidden">
        <NestedReorderableList
          data={subtasks}
          keyExtractor={({ id }) => id}
          scrollEnabled={false}
          initialNumToRender={SUBTASK_MAX_COUNT}
          keyboardShouldPersistTaps="handled"
          panGesture={panGesture}
          onReorder={({ from, to }) => handlers.move(from, to)}
          renderItem={({ item, index }) => (
            <SubtaskInputRow
              {...item}
              index={index}
              isLast={index === subtasks.length - 1}
              error={submitCount > 0 ? getIn(errors, `subtasks.${index}.title`) : undefined}
              handlers={handlers}
            />
          )}
        />
        {isFull ? (
          <AppText variant="footnote" color="secondary" className="p-4">
            {t('tasks.subtaskLimit', { max: SUBTASK_MAX_COUNT })}
          </AppText>
        ) : (
          <NewItemRow
            aria-label={t('tasks.newSubtask')}
            placeholder={t('tasks.subtaskPlaceholder')}
            addLabel={t('tasks.addSubtask')}
            ref={(input) => {
              nextInputRef.current = input;
              registerInput('nextSubtaskTitle', input);
            }}
            value={values.nextSubtaskTitle}
            error={errors.nextSubtaskTitle}
            onChangeText={(text) => setFieldValue('nextSubtaskTitle', text)}
            onAdd={addSubtask}
          />
        )}
      </Card>
      {subtasks.length > 1 && (
        <AppText variant="caption" color="secondary" className="mt-2 px-1">
          {t('tasks.reorderHint')}
        </AppText>
      )}
    </>
  );
}
