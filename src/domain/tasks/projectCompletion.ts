import type { AppData } from '../appData';
import { memoizeByReference } from '../memoize';
import { listTasks, type TaskBuckets } from './taskBuckets';
import type { SessionsByMonth } from '../history/sessionsByMonth';
import type { Session } from '../schemas/session';

function addCount(counts: Map<string, number>, key: string, count: number): void {
  counts.set(key, (counts.get(key) ?? 0) + count);
}

const countMonthByTask = memoizeByReference((sessions: Session[]) => {
  const counts = new Map<string, number>();
  for (const { taskId, state } of sessions) {
    if (state === 'completed') addCount(counts, taskId, 1);
  }
  return counts;
});

const countHistoryByTask = memoizeByReference((months: SessionsByMonth) => {
  const counts = new Map<string, number>();
  for (const sessions of Object.values(months)) {
    countMonthByTask(sessions).forEach((count, taskId) => addCount(counts, taskId, count));
  }
  return counts;
});

const getProjectCounter = memoizeByReference((months: SessionsByMonth) =>
  memoizeByReference((buckets: TaskBuckets) => {
    const countsByTask = countHistoryByTask(months);
    const counts = new Map<string, number>();
    for (const { id, projectId } of listTasks(buckets)) {
      if (projectId !== null) addCount(counts, projectId, countsByTask.get(id) ?? 0);
    }
    return counts;
  }),
);

/** Counts the completed sessions of a project's tasks. `data` must hold the whole history. */
export function countCompletedProjectSessions(data: AppData, projectId: string): number {
  return getProjectCounter(data.sessionsByMonth)(data.taskBuckets).get(projectId) ?? 0;
}

/** Returns a whole percentage, capped at 100. */
export function calculateCompletionPercent(completedCount: number, plannedCount: number): number {
  return Math.min(100, Math.round((100 * completedCount) / plannedCount));
}
