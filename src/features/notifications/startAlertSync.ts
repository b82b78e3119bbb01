import type { Runtime } from '@/shared/store/runtime';

import { startEndChime } from './startEndChime';
import { rescheduleAlerts, syncAlerts } from './syncAlerts';

/** Keeps the notifications in step with the store. Returns a function that stops it. */
export function startAlertSync(runtime: Runtime): () => void {
  const stopFunctions = [
    runtime.store.subscribe((state, previous) => {
      const hasChanged =
        state.data !== previous.data ||
        state.today !== previous.today ||
        state.timerPhase !== previous.timerPhase;
      if (hasChanged) void syncAlerts(runtime);
    }),
    // The time zone and the permissions can change while the app is in the background.
    runtime.services.appVisibility.subscribe((isVisible) => {
      if (isVisible) void rescheduleAlerts(runtime);
    }),
    startEndChime(runtime),
  ];
  void syncAlerts(runtime);

  return () => {
    for (const stop of stopFunctions) stop();
  };
}
