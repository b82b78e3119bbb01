import { removeWhere, upsertById } from '../collections';
import { memoizeByReference } from '../memoize';
import type { Task } from '../schemas/task';

/** Part of the storage format, as are the index functions: a change needs a migration. */
export const OPEN_BUCKET_COUNT = 64;
export const TASK_BUCKET_COUNT = 2 * OPEN_BUCKET_COUNT;

/**
 * Tasks partitioned by a hash of their id, so that an edit copies and writes one bucket.
 * The first half holds open tasks. The second half holds closed (done or archived) tasks, and
 * is empty until the history is loaded.
 */
export type TaskBuckets = Task[][];

export function getOpenBucketIndex(taskId: string): number {
  let hash = 0;
  for (let index = 0; index < taskId.length; index += 1) {
    hash = (hash * 31 + taskId.charCodeAt(index)) % 65_521;
  }
  return hash % OPEN_BUCKET_COUNT;
}

export function getClosedBucketIndex(taskId: string): number {
  return OPEN_BUCKET_COUNT + getOpenBucketIndex(taskId);
}

function getBucketIndex({ id, status }: Task): number {
  return status === 'open' ? getOpenBucketIndex(id) : getClosedBucketIndex(id);
}

export function createTaskBuckets(tasks: Task[]): TaskBuckets {
  const buckets: TaskBuckets = Array.from({ length: TASK_BUCKET_COUNT }, () => []);
  for (const task of tasks) buckets[getBucketIndex(task)]?.push(task);
  return buckets;
}

export function findTask(buckets: TaskBuckets, taskId: string): Task | undefined {
  const isMatch = (task: Task) => task.id === taskId;
  return (
    buckets[getOpenBucketIndex(taskId)]?.find(isMatch) ??
    buckets[getClosedBucketIndex(taskId)]?.find(isMatch)
  );
}

/** Adds or replaces `task`, and moves it between the halves if its status requires that. */
export function putTask(buckets: TaskBuckets, task: Task): TaskBuckets {
  const targetIndex = getBucketIndex(task);
  const otherIndex = (targetIndex + OPEN_BUCKET_COUNT) % TASK_BUCKET_COUNT;
  return buckets.map((bucket, index) => {
    if (index === targetIndex) return upsertById(bucket, task);
    return index === otherIndex ? removeWhere(bucket, ({ id }) => id === task.id) : bucket;
  });
}

export function removeTasks(buckets: TaskBuckets, taskIds: Set<string>): TaskBuckets {
  return buckets.map((bucket) => removeWhere(bucket, (task) => taskIds.has(task.id)));
}

/** Returns every loaded task, in no particular order. */
export const listTasks = memoizeByReference((buckets: TaskBuckets) => buckets.flat());

/** Returns the open tasks, in no particular order. */
export const listOpenTasks = memoizeByReference((buckets: TaskBuckets) =>
  buckets.slice(0, OPEN_BUCKET_COUNT).flat(),
);

export function hasTasks(buckets: TaskBuckets): boolean {
  return buckets.some((bucket) => bucket.length > 0);
}
