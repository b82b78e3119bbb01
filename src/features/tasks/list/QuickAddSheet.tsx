import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useState } from 'react';

import type { Energy } from '@/domain/schemas/fields';
import { taskSchema } from '@/domain/schemas/task';
import { TASK_DEFAULTS } from '@/domain/tasks/taskEditing';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { Sheet } from '@/shared/components/Sheet';
import { TextField } from '@/shared/components/TextField';
import { useHaptics } from '@/shared/hooks/useHaptics';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { useActions, useServices } from '@/shared/store/RuntimeContext';

import { getTextError } from '../forms/getTextError';

interface QuickAddSheetProps {
  isOpen: boolean;
  /** The energy of the new tasks. Null selects the default. */
  energy: Energy | null;
  onClose: () => void;
}

/** Adds one task after another from a title alone. Typed text is kept while the sheet is closed. */
export function QuickAddSheet({ isOpen, energy, onClose }: QuickAddSheetProps) {
  const { t, formatMinutes, joinDetails } = useLocalizer();
  const { createId } = useServices();
  const { saveTask } = useActions();
  const playHaptic = useHaptics();
  const [draft, setDraft] = useState(() => ({ id: createId(), title: '' }));
  const [addedTitle, setAddedTitle] = useState<string | null>(null);
  if (!isOpen) return null;

  const fields = { ...TASK_DEFAULTS, energy: energy ?? TASK_DEFAULTS.energy };
  const { data: title, error } = taskSchema.shape.title.safeParse(draft.title);
  const issue = draft.title === '' ? undefined : error?.issues[0];

  function addTask(): void {
    if (!title) return;
    if (!saveTask({ ...fields, id: draft.id, title, notes: '', projectId: null, subtasks: [] })) {
      return;
    }
    playHaptic('confirmation');
    setAddedTitle(title);
    setDraft({ id: createId(), title: '' });
  }

  function handleClose(): void {
    setAddedTitle(null);
    onClose();
  }

  return (
    <Sheet
      title={t('tasks.quickAdd')}
      subtitle={joinDetails([
        t(`common.energy_${fields.energy}`),
        formatMinutes(fields.estimateMin),
      ])}
      onClose={handleClose}
    >
      <TextField
        inputComponent={BottomSheetTextInput}
        label={t('tasks.title')}
        placeholder={t('tasks.titlePlaceholder')}
        value={draft.title}
        error={issue && getTextError(issue, t('tasks.blankTitleError'), t)}
        onChangeText={(text) => setDraft({ id: draft.id, title: text })}
        autoFocus
        returnKeyType="next"
        submitBehavior="submit"
        blurOnSubmit={false}
        onSubmitEditing={addTask}
      />
      <AppText
        aria-live="polite"
        variant="footnote"
        color={addedTitle ? 'success' : 'secondary'}
        numberOfLines={2}
        className="mb-4 mt-2 px-1"
      >
        {addedTitle ? t('tasks.quickAdded', { title: addedTitle }) : t('tasks.quickAddHint')}
      </AppText>
      <Button label={t('tasks.add')} disabled={!title} onPress={addTask} />
    </Sheet>
  );
}
