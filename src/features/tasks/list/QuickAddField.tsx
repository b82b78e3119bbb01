import { useState } from 'react';

import type { Energy } from '@/domain/schemas/fields';
import { taskSchema } from '@/domain/schemas/task';
import { TASK_DEFAULTS } from '@/domain/tasks/taskEditing';
import { Card } from '@/shared/components/Card';
import { useHaptics } from '@/shared/hooks/useHaptics';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { useActions, useServices } from '@/shared/store/RuntimeContext';

import { getTextError } from '../forms/getTextError';
import { NewItemRow } from '../forms/InlineInput';

interface QuickAddFieldProps {
  isOpen: boolean;
  /** The energy of the new tasks. Null selects the default. */
  energy: Energy | null;
}

/** Adds one task after another from a title alone. Typed text is kept while it is closed. */
export function QuickAddField({ isOpen, energy }: QuickAddFieldProps) {
  const { t } = useLocalizer();
  const { createId } = useServices();
  const { saveTask } = useActions();
  const playHaptic = useHaptics();
  const [draft, setDraft] = useState(() => ({ id: createId(), title: '' }));
  if (!isOpen) return null;

  const { data: title, error } = taskSchema.shape.title.safeParse(draft.title);
  const issue = draft.title === '' ? undefined : error?.issues[0];

  function addTask(): void {
    if (!title) return;
    const isSaved = saveTask({
      ...TASK_DEFAULTS,
      id: draft.id,
      title,
      energy: energy ?? TASK_DEFAULTS.energy,
      notes: '',
      projectId: null,
      subtasks: [],
    });
    if (!isSaved) return;
    playHaptic('confirmation');
    setDraft({ id: createId(), title: '' });
  }

  return (
    <Card className="mb-3">
      <NewItemRow
        aria-label={t('tasks.newTask')}
        placeholder={t('tasks.quickAddPlaceholder')}
        addLabel={t('tasks.add')}
        autoFocus
        value={draft.title}
        error={issue && getTextError(issue, t('tasks.blankTitleError'), t)}
        onChangeText={(text) => setDraft({ id: draft.id, title: text })}
        onAdd={addTask}
      />
    </Card>
  );
}
