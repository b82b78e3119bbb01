import { isQuietTime } from '@/domain/quietHours';
import { SECOND_MS } from '@/domain/time';
import { getScheduledEndMs } from '@/domain/timer/sessionTime';
import type { AppState } from '@/shared/store/appState';
import { playPermittedHaptic } from '@/shared/store/feedback';
import type { Runtime } from '@/shared/store/runtime';
import { trackVisibility } from '@/shared/store/visibilityTracker';

/** An end that is detected later than this, as after a clock change, is not signalled. */
const MAX_CHIME_DELAY_MS = 5 * SECOND_MS;

function getCountdownEndMs({ timerPhase, data: { timer } }: AppState): number | null {
  if (timer.session) return getScheduledEndMs(timer.session);
  return timerPhase === 'break' && timer.breakPeriod ? timer.breakPeriod.endsAtMs : null;
}

/**
 * Plays the chime and a haptic when a session or break reaches zero while the app is visible.
 * Any other end is signalled by its notification. Returns a function that stops it.
 */
export function startEndChime(runtime: Runtime): () => void {
  const { clock, playChime } = runtime.services;
  const visibility = trackVisibility(runtime.services);

  function hasJustEndedOnScreen(endMs: number): boolean {
    const delayMs = clock.getNowMs() - endMs;
    return visibility.isVisibleSince(endMs) && delayMs >= 0 && delayMs <= MAX_CHIME_DELAY_MS;
  }

  const unsubscribeFromStore = runtime.store.subscribe((state, previous) => {
    const endMs = getCountdownEndMs(previous);
    if (endMs === null || endMs === getCountdownEndMs(state)) return;
    const { settings } = state.data;
    if (!hasJustEndedOnScreen(endMs) || isQuietTime(endMs, settings)) return;
    if (settings.soundOn) playChime();
    playPermittedHaptic(runtime, 'success');
  });

  return () => {
    visibility.stop();
    unsubscribeFromStore();
  };
}
