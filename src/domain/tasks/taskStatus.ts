import type { AppData, RuleContext } from '../appData';
import { removeWhere, upsertById } from '../collections';
import { findTask, putTask } from './taskBuckets';
import { rewardFinishedTask } from '../rewards/grantRewards';
import type { PlannedSession } from '../schemas/session';
import type { Task, TaskStatus } from '../schemas/task';

/** The values that Undo needs to revert a status change. */
export interface TaskStatusSnapshot extends Pick<Task, 'id' | 'status' | 'completedAtMs'> {
  plannedSessions: PlannedSession[];
}

export function createStatusSnapshot(data: AppData, task: Task): TaskStatusSnapshot {
  const plannedSessions = data.plannedSessions.filter(({ taskId }) => taskId === task.id);
  return { id: task.id, status: task.status, completedAtMs: task.completedAtMs, plannedSessions };
}

/** Sets a task's status. A task that is not open has no planned sessions. */
export function applyTaskStatus(
  data: AppData,
  task: Task,
  status: TaskStatus,
  context: RuleContext,
): AppData {
  const completedAtMs = { open: null, done: context.nowMs, archived: task.completedAtMs }[status];
  const isFirstFinish = status === 'done' && !task.isRewarded;
  const isRewarded = task.isRewarded || isFirstFinish;
  const changedData = {
    ...data,
    taskBuckets: putTask(data.taskBuckets, { ...task, status, completedAtMs, isRewarded }),
    plannedSessions: removeWhere(data.plannedSessions, ({ taskId }) => taskId === task.id),
  };
  return isFirstFinish ? rewardFinishedTask(changedData, context) : changedData;
}

export function restoreStatusSnapshot(data: AppData, snapshot: TaskStatusSnapshot): AppData {
  const task = findTask(data.taskBuckets, snapshot.id);
  if (!task) return data;
  const { status, completedAtMs } = snapshot;
  return {
    ...data,
    taskBuckets: putTask(data.taskBuckets, { ...task, status, completedAtMs }),
    plannedSessions: snapshot.plannedSessions.reduce(upsertById, data.plannedSessions),
  };
}
