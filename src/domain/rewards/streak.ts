import { countDaysBetween, type DateKey } from '../dateKey';
import type { Progress } from '../schemas/progress';

/** Returns the streak on `today`. Yesterday's streak stands until `today` ends. */
export function getCurrentStreak({ streak, lastActiveDate }: Progress, today: DateKey): number {
  return lastActiveDate !== null && countDaysBetween(lastActiveDate, today) <= 1 ? streak : 0;
}

/** Counts a completed session on `date`. A date up to `lastActiveDate` changes nothing. */
export function recordActiveDate(progress: Progress, date: DateKey): Progress {
  if (progress.lastActiveDate !== null && date <= progress.lastActiveDate) return progress;
  const streak = getCurrentStreak(progress, date) + 1;
  const bestStreak = Math.max(progress.bestStreak, streak);
  return { ...progress, streak, bestStreak, lastActiveDate: date };
}
