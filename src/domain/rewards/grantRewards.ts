import type { AppData, RuleContext } from '../appData';
import type { DateKey } from '../dateKey';
import { unlockEarnedBadges } from './badges';
import { advanceChallenge } from './challenges';
import { addToCounters, getSessionIncrements } from './counters';
import { calculateSessionXp } from './experience';
import { advanceEvents } from './seasonalEvents';
import { recordActiveDate } from './streak';
import type { Counters, Progress } from '../schemas/progress';
import type { Session } from '../schemas/session';
import { findTask, putTask } from '../tasks/taskBuckets';

/** Marks the checked subtasks of a task that have not paid XP yet, and counts them. */
function claimSubtaskRewards(data: AppData, taskId: string) {
  const task = findTask(data.taskBuckets, taskId);
  const claimedCount = task?.subtasks.filter((item) => item.done && !item.isRewarded).length ?? 0;
  if (!task || claimedCount === 0) return { taskBuckets: data.taskBuckets, claimedCount };
  const subtasks = task.subtasks.map((item) => (item.done ? { ...item, isRewarded: true } : item));
  return { taskBuckets: putTask(data.taskBuckets, { ...task, subtasks }), claimedCount };
}

/** Applies `increments` to the counters, and to the challenge and the events of `date`. */
function applyIncrements(
  progress: Progress,
  increments: Counters,
  date: DateKey,
  timeMs: number,
): Progress {
  const counted = addToCounters(progress, increments);
  const advanced = advanceEvents(advanceChallenge(counted, increments, date), increments, date);
  return unlockEarnedBadges(advanced, date, timeMs);
}

/** Grants the rewards of a session that the timer ended. History edits never call this. */
export function rewardEndedSession(data: AppData, session: Session): AppData {
  const { taskBuckets, claimedCount } = claimSubtaskRewards(data, session.taskId);
  const xp = data.progress.xp + calculateSessionXp(session, claimedCount);
  const streakProgress =
    session.state === 'completed' ? recordActiveDate(data.progress, session.date) : data.progress;
  const increments = {
    ...getSessionIncrements(session),
    checkedSubtasks: claimedCount,
    activeDays: Number(streakProgress.lastActiveDate !== data.progress.lastActiveDate),
  };
  const progress = applyIncrements(streakProgress, increments, session.date, session.endedAtMs);
  return { ...data, taskBuckets, progress: { ...progress, xp } };
}

/** Grants the rewards of a task that is marked done for the first time. */
export function rewardFinishedTask(
  data: AppData,
  { today, nowMs }: Pick<RuleContext, 'today' | 'nowMs'>,
): AppData {
  return { ...data, progress: applyIncrements(data.progress, { finishedTasks: 1 }, today, nowMs) };
}
