import Flag from 'lucide-react-native/icons/flag';

import type { ActiveSession } from '@/domain/schemas/timer';
import { countsAsCompleted, getElapsedMs } from '@/domain/timer/sessionTime';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { useOverlays } from '@/shared/overlays/OverlayContext';
import { useRuntime } from '@/shared/store/RuntimeContext';

/** Returns the handler of Finish early. Under the 50% mark it asks first. */
export function useEarlyFinish(session: ActiveSession): () => Promise<void> {
  const { store, actions, services } = useRuntime();
  const { showDialog } = useOverlays();
  const { t } = useLocalizer();

  return async () => {
    const elapsedMs = getElapsedMs(session, services.clock.getNowMs());
    if (!countsAsCompleted(elapsedMs, session.plannedFocusMin)) {
      const choice = await showDialog({
        icon: Flag,
        title: t('focus.abandonTitle'),
        message: t('focus.abandonMessage'),
        choices: [{ value: 'finish', label: t('focus.abandonConfirm'), variant: 'danger' }],
        cancelLabel: t('focus.keepGoing'),
      });
      if (choice === null) return;
    }
    // The session can reach zero, and another one start, while the dialog is open.
    if (store.getState().data.timer.session?.id === session.id) actions.endSession();
  };
}
