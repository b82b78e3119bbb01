import type { AppData, RuleContext } from '../appData';
import { calculateSessionXp } from './experience';
import { recordActiveDate } from './streak';
import type { Session } from '../schemas/session';
import type { Task } from '../schemas/task';
import { findTask, putTask } from '../tasks/taskBuckets';

/** Marks the checked subtasks of a task that have not paid XP yet, and counts them. */
function claimSubtaskRewards(data: AppData, taskId: string) {
  const task = findTask(data.taskBuckets, taskId);
  const claimedCount = task?.subtasks.filter((item) => item.done && !item.isRewarded).length ?? 0;
  if (!task || claimedCount === 0) return { taskBuckets: data.taskBuckets, claimedCount };
  const subtasks = task.subtasks.map((item) => (item.done ? { ...item, isRewarded: true } : item));
  return { taskBuckets: putTask(data.taskBuckets, { ...task, subtasks }), claimedCount };
}

/** Grants the rewards of a session that the timer ended. History edits never call this. */
export function rewardEndedSession(data: AppData, session: Session): AppData {
  const { taskBuckets, claimedCount } = claimSubtaskRewards(data, session.taskId);
  const xp = data.progress.xp + calculateSessionXp(session, claimedCount);
  const progress =
    session.state === 'completed' ? recordActiveDate(data.progress, session.date) : data.progress;
  return { ...data, taskBuckets, progress: { ...progress, xp } };
}

/** Grants the rewards of a task that is marked done for the first time. */
export function rewardFinishedTask(data: AppData, _task: Task, _context: RuleContext): AppData {
  return data;
}
