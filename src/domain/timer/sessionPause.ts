import type { AppData, RuleContext } from '../appData';
import type { ActiveSession } from '../schemas/timer';
import { getMinuteOfDay, HOUR_MS } from '../time';
import { getElapsedMs } from './sessionTime';

export function replaceActiveSession(data: AppData, session: ActiveSession): AppData {
  return { ...data, timer: { ...data.timer, session } };
}

export function applyPause(data: AppData, { nowMs }: RuleContext): AppData {
  const { session } = data.timer;
  if (!session || session.runningSinceMs === null) return data;
  return replaceActiveSession(data, {
    ...session,
    accumulatedMs: getElapsedMs(session, nowMs),
    runningSinceMs: null,
    pausedAtMs: nowMs,
  });
}

/** Resumes a paused session. After a pause of over an hour, it counts for the resume's date. */
export function applyResume(data: AppData, { nowMs, today }: RuleContext): AppData {
  const { session } = data.timer;
  if (!session || session.pausedAtMs === null) return data;
  const isLongPause = nowMs - session.pausedAtMs > HOUR_MS;
  return replaceActiveSession(data, {
    ...session,
    runningSinceMs: nowMs,
    pausedAtMs: null,
    date: isLongPause ? today : session.date,
    startMinute: isLongPause ? getMinuteOfDay(nowMs) : session.startMinute,
  });
}
