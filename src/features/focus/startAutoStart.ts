import type { Runtime } from '@/shared/store/runtime';
import { trackVisibility } from '@/shared/store/visibilityTracker';

/**
 * Starts the next session when a break ends, if auto-start is on and the app was on screen at that
 * moment. Returns a function that unsubscribes.
 */
export function startAutoStart({ store, actions, services }: Runtime): () => void {
  const visibility = trackVisibility(services);
  const unsubscribe = store.subscribe(({ timerPhase, data }, previous) => {
    const { breakPeriod } = data.timer;
    if (!breakPeriod || timerPhase !== 'breakOver' || previous.timerPhase !== 'break') return;
    if (data.settings.autoStartOn && visibility.isVisibleSince(breakPeriod.endsAtMs)) {
      actions.startFollowUpSession();
    }
  });

  return () => {
    visibility.stop();
    unsubscribe();
  };
}
