import {
  counterNameSchema,
  type CounterName,
  type Counters,
  type Progress,
} from '../schemas/progress';
import type { Session } from '../schemas/session';
import { toWholeMinutes } from '../time';

/** The condition of a badge, a challenge or an event. */
export interface Goal<Metric extends string = CounterName> {
  metric: Metric;
  target: number;
}

const LONG_SESSION_MIN = 50;
const DEEP_SESSION_MIN = 90;

/** Returns the amount that `session` adds to each counter. An abandoned one adds only minutes. */
export function getSessionIncrements(session: Session): Counters {
  const focusMinutes = toWholeMinutes(session.actualFocusSec);
  if (session.state !== 'completed') return { focusMinutes };
  const startHour = Math.floor(session.startMinute / 60);
  return {
    focusMinutes,
    completedSessions: 1,
    fullSessions: Number(focusMinutes >= session.plannedFocusMin),
    extendedSessions: Number(session.outcome === 'extended'),
    longSessions: Number(focusMinutes >= LONG_SESSION_MIN),
    deepSessions: Number(focusMinutes >= DEEP_SESSION_MIN),
    earlySessions: Number(startHour >= 4 && startHour < 8),
    morningSessions: Number(startHour >= 4 && startHour < 12),
    lateSessions: Number(startHour >= 21 || startHour < 4),
  };
}

export function addToCounters(progress: Progress, increments: Counters): Progress {
  const counters = { ...progress.counters };
  for (const name of counterNameSchema.options) {
    const increment = increments[name];
    if (increment) counters[name] = (counters[name] ?? 0) + increment;
  }
  return { ...progress, counters };
}
