import Trash from 'lucide-react-native/icons/trash';
import { useCallback } from 'react';

import type { Task } from '@/domain/schemas/task';
import { useHaptics } from '@/shared/hooks/useHaptics';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { useOverlays } from '@/shared/overlays/OverlayContext';
import { useRuntime } from '@/shared/store/RuntimeContext';

import { useTaskStatusChange } from './useTaskStatusChange';

/** Returns a function that asks whether to delete or archive a task, and applies the answer. */
export function useTaskDeletion(): (task: Task) => Promise<'deleted' | 'archived' | 'kept'> {
  const { store, actions } = useRuntime();
  const { showDialog, showToast } = useOverlays();
  const { t } = useLocalizer();
  const changeStatus = useTaskStatusChange();
  const playHaptic = useHaptics();

  return useCallback(
    async ({ id, title, status }) => {
      const isSessionActive = store.getState().data.timer.session?.taskId === id;
      const deleteChoice = {
        value: 'delete',
        label: t('common.delete'),
        variant: 'danger',
      } as const;
      const archiveChoice = {
        value: 'archive',
        label: t('tasks.archiveInstead'),
        variant: 'tonal',
      } as const;
      const choice = await showDialog<'delete' | 'archive'>({
        icon: Trash,
        title: t('tasks.deleteTitle'),
        message: t(isSessionActive ? 'tasks.deleteActiveMessage' : 'tasks.deleteMessage', {
          title,
        }),
        choices: status === 'archived' ? [deleteChoice] : [deleteChoice, archiveChoice],
      });
      if (choice === null) return 'kept';
      if (choice === 'archive') {
        changeStatus(id, 'archived');
        return 'archived';
      }
      const isDeleted = await actions.deleteTask(id);
      playHaptic(isDeleted ? 'warning' : 'error');
      showToast({ message: t(isDeleted ? 'tasks.deleted' : 'history.unreadableError') });
      return isDeleted ? 'deleted' : 'kept';
    },
    [store, actions, showDialog, showToast, t, changeStatus, playHaptic],
  );
}
