import type { AppData } from '../appData';
import { shiftDate, type DateKey } from '../dateKey';
import { sumSessions } from './sessionTotals';
import { listSessionsBetween } from '../history/sessionsByMonth';

export const RHYTHM_DAY_COUNT = 14;
export const MAX_DAY_POINTS = 70;
export const MAX_COMPLETION_POINTS = 30;

export interface RhythmScore {
  activeDayCount: number;
  completedCount: number;
  /** The sessions that ended in the period, plus the planned ones whose date passed in it. */
  plannedCount: number;
  dayPoints: number;
  completionPoints: number;
  /** From 0 to 100. */
  score: number;
}

/** Scores the 14 dates that end with `today`. */
export function calculateRhythmScore(
  { sessionsByMonth, plannedSessions }: Pick<AppData, 'sessionsByMonth' | 'plannedSessions'>,
  today: DateKey,
): RhythmScore {
  const firstDate = shiftDate(today, 1 - RHYTHM_DAY_COUNT);
  const { activeDates, completedCount, sessionCount } = sumSessions(
    listSessionsBetween(sessionsByMonth, firstDate, today),
  );
  const missedCount = plannedSessions.filter(
    ({ scheduledFor }) => scheduledFor >= firstDate && scheduledFor < today,
  ).length;
  const plannedCount = sessionCount + missedCount;
  // An active day is worth exactly 5 points, so only the second term needs rounding.
  const dayPoints = (activeDates.size * MAX_DAY_POINTS) / RHYTHM_DAY_COUNT;
  const completionPoints =
    plannedCount === 0 ? 0 : Math.round((completedCount * MAX_COMPLETION_POINTS) / plannedCount);
  return {
    activeDayCount: activeDates.size,
    completedCount,
    plannedCount,
    dayPoints,
    completionPoints,
    score: dayPoints + completionPoints,
  };
}
