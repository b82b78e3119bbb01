import { AppState } from 'react-native';

import { isAppInForeground } from '@/shared/services/foreground';
import type { Runtime } from '@/shared/store/runtime';

/**
 * Starts the next session when a break ends, if auto-start is on and the app was in the foreground
 * at that moment. Returns a function that unsubscribes.
 */
export function startAutoStart({ store, actions, services: { clock } }: Runtime): () => void {
  let foregroundSinceMs = isAppInForeground() ? clock.getNowMs() : Infinity;
  const subscription = AppState.addEventListener('change', (status) => {
    foregroundSinceMs = status === 'active' ? clock.getNowMs() : Infinity;
  });

  const unsubscribe = store.subscribe(({ timerPhase, data }, previous) => {
    const { breakPeriod } = data.timer;
    if (!breakPeriod || timerPhase !== 'breakOver' || previous.timerPhase !== 'break') return;
    if (data.settings.autoStartOn && foregroundSinceMs < breakPeriod.endsAtMs) {
      actions.startFollowUpSession();
    }
  });

  return () => {
    subscription.remove();
    unsubscribe();
  };
}
