import type { AppData } from '../appData';
import { getDateKey, shiftDate, toLocalTime } from '../dateKey';
import { isQuietTime } from '../quietHours';
import type { Settings } from '../schemas/settings';
import { getRemainingMs } from '../timer/sessionTime';
import { getPhaseEndMs } from '../timer/timerPhase';

export type ExpectedCountdown = {
  taskId: string;
  /** The time at which the system must remove the countdown, or null for never. */
  expiresAtMs: number | null;
} & ({ phase: 'running' | 'break'; endsAtMs: number } | { phase: 'paused'; remainingMs: number });

function getNextQuietStartMs(settings: Settings, nowMs: number): number | null {
  if (!settings.quietHoursOn || settings.quietStart === settings.quietEnd) return null;
  const date = getDateKey(nowMs);
  const startMs = toLocalTime(date, settings.quietStart).getTime();
  return startMs > nowMs ? startMs : toLocalTime(shiftDate(date, 1), settings.quietStart).getTime();
}

/** Returns the countdown notification for `data`, or null if none should show. */
export function getExpectedCountdown(
  { timer, settings }: AppData,
  nowMs: number,
): ExpectedCountdown | null {
  const taskId = (timer.session ?? timer.breakPeriod)?.taskId;
  if (taskId === undefined || isQuietTime(nowMs, settings)) return null;
  const quietStartMs = getNextQuietStartMs(settings, nowMs);

  if (timer.session?.runningSinceMs === null) {
    const remainingMs = getRemainingMs(timer.session, nowMs);
    return { phase: 'paused', taskId, remainingMs, expiresAtMs: quietStartMs };
  }

  const endsAtMs = getPhaseEndMs(timer, nowMs);
  if (endsAtMs === null || endsAtMs <= nowMs) return null;
  const expiresAtMs = Math.min(endsAtMs, quietStartMs ?? Infinity);
  return { phase: timer.session ? 'running' : 'break', taskId, endsAtMs, expiresAtMs };
}
