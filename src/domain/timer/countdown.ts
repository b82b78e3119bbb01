import { memoizeByReference } from '../memoize';
import {
  getBreakDurationMs,
  getBreakRemainingMs,
  getDurationMs,
  getRemainingMs,
  getScheduledEndMs,
} from './sessionTime';
import type { Timer } from '../schemas/timer';

/** A session or a break, as the ring and the clock need it. */
export interface Countdown {
  durationMs: number;
  /** Null while paused. */
  endsAtMs: number | null;
  getRemainingMs: (nowMs: number) => number;
}

export const getCountdown = memoizeByReference(
  ({ session, breakPeriod }: Timer): Countdown | null => {
    if (session) {
      return {
        durationMs: getDurationMs(session),
        endsAtMs: getScheduledEndMs(session),
        getRemainingMs: (nowMs) => getRemainingMs(session, nowMs),
      };
    }
    if (!breakPeriod) return null;
    return {
      durationMs: getBreakDurationMs(breakPeriod),
      endsAtMs: breakPeriod.endsAtMs,
      getRemainingMs: (nowMs) => getBreakRemainingMs(breakPeriod, nowMs),
    };
  },
);
