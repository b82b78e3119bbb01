import { useCallback } from 'react';

import type { TaskStatus } from '@/domain/schemas/task';
import { useHaptics } from '@/shared/hooks/useHaptics';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { useOverlays } from '@/shared/overlays/OverlayContext';
import { useActions } from '@/shared/store/RuntimeContext';

/** Returns a function that sets a task's status and offers Undo. */
export function useTaskStatusChange(): (taskId: string, status: TaskStatus) => void {
  const { setTaskStatus, undoTaskStatus } = useActions();
  const { showToast } = useOverlays();
  const { t } = useLocalizer();
  const playHaptic = useHaptics();
  return useCallback(
    (taskId, status) => {
      const snapshot = setTaskStatus(taskId, status);
      if (!snapshot) return;
      playHaptic(status === 'done' ? 'success' : 'selection');
      showToast({
        message: t(`tasks.statusChanged_${status}`),
        onUndo: () => undoTaskStatus(snapshot),
      });
    },
    [setTaskStatus, undoTaskStatus, showToast, t, playHaptic],
  );
}
