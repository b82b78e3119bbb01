import { countDaysBetween, type DateKey } from '../dateKey';
import { addToCounters, type Goal } from './counters';
import type { Counters, Progress } from '../schemas/progress';

/** None needs the upgrade, and consecutive entries have different metrics. */
export const DAILY_CHALLENGES: readonly Goal[] = [
  { metric: 'completedSessions', target: 1 },
  { metric: 'focusMinutes', target: 45 },
  { metric: 'finishedTasks', target: 1 },
  { metric: 'fullSessions', target: 2 },
  { metric: 'checkedSubtasks', target: 3 },
  { metric: 'completedSessions', target: 2 },
  { metric: 'focusMinutes', target: 60 },
  { metric: 'morningSessions', target: 1 },
  { metric: 'finishedTasks', target: 2 },
  { metric: 'completedSessions', target: 3 },
  { metric: 'longSessions', target: 1 },
  { metric: 'focusMinutes', target: 30 },
  { metric: 'checkedSubtasks', target: 5 },
  { metric: 'fullSessions', target: 3 },
  { metric: 'finishedTasks', target: 3 },
  { metric: 'focusMinutes', target: 90 },
];

const ROTATION_START_DATE = '2027-01-01';

/** More than one, since travel west or a session across midnight returns to an earlier date. */
const RETAINED_DAY_COUNT = 3;

export function getDailyChallenge(date: DateKey): Goal {
  const index = countDaysBetween(ROTATION_START_DATE, date) % DAILY_CHALLENGES.length;
  // Before `ROTATION_START_DATE` the index is negative, and `at` counts from the end.
  return DAILY_CHALLENGES.at(index) as Goal;
}

/** Returns the progress towards the challenge of `date`, at most its target. */
export function getChallengeCount({ challengeDays }: Progress, date: DateKey): number {
  return challengeDays.find((day) => day.date === date)?.count ?? 0;
}

export function advanceChallenge(
  progress: Progress,
  increments: Counters,
  date: DateKey,
): Progress {
  const { metric, target } = getDailyChallenge(date);
  const previousCount = getChallengeCount(progress, date);
  const count = Math.min(previousCount + (increments[metric] ?? 0), target);
  if (count <= previousCount) return progress;
  const otherDays = progress.challengeDays.filter((day) => day.date !== date);
  const challengeDays = [...otherDays, { date, count }].slice(-RETAINED_DAY_COUNT);
  return addToCounters(
    { ...progress, challengeDays },
    { completedChallenges: Number(count === target) },
  );
}
