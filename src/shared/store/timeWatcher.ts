import { SECOND_MS } from '@/domain/time';
import { getPhaseEndMs } from '@/domain/timer/timerPhase';

import type { Runtime } from './runtime';

const RUNNING_POLL_INTERVAL_MS = SECOND_MS;
const IDLE_POLL_INTERVAL_MS = 15 * SECOND_MS;

/**
 * Calls `refreshTime` when a session or break ends. It also polls, because the date and the device
 * clock change without an event; a poll that finds no change neither renders nor writes.
 * Returns a function that stops it.
 */
export function startTimeWatcher({ store, actions, services: { clock } }: Runtime): () => void {
  let timeout: ReturnType<typeof setTimeout> | undefined;

  function scheduleRefresh(): void {
    const nowMs = clock.getNowMs();
    const endMs = getPhaseEndMs(store.getState().data.timer, nowMs);
    const isCountingDown = ['running', 'break'].includes(store.getState().timerPhase);
    const delayMs = isCountingDown
      ? Math.min((endMs ?? nowMs) - nowMs, RUNNING_POLL_INTERVAL_MS)
      : IDLE_POLL_INTERVAL_MS;
    clearTimeout(timeout);
    timeout = setTimeout(refreshAndReschedule, delayMs);
  }

  function refreshAndReschedule(): void {
    actions.refreshTime();
    scheduleRefresh();
  }

  const unsubscribeFromClock = clock.subscribe(refreshAndReschedule);
  const unsubscribeFromStore = store.subscribe((state, previous) => {
    if (state.data.timer !== previous.data.timer) scheduleRefresh();
  });
  scheduleRefresh();

  return () => {
    clearTimeout(timeout);
    unsubscribeFromClock();
    unsubscribeFromStore();
  };
}
