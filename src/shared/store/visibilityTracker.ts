import type { Services } from '@/shared/services/services';

/** Records when the app came on screen, until `stop` is called. */
export function trackVisibility({ clock, appVisibility }: Services) {
  let visibleSinceMs = appVisibility.isVisible() ? clock.getNowMs() : Infinity;
  const stop = appVisibility.subscribe((isVisible) => {
    visibleSinceMs = isVisible ? clock.getNowMs() : Infinity;
  });
  return {
    /** Returns true if the app was on screen before `timeMs` and has stayed there. */
    isVisibleSince: (timeMs: number) => visibleSinceMs < timeMs,
    stop,
  };
}
