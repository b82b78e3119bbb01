import { removeWhere, upsertById } from '../collections';
import { memoizeByReference } from '../memoize';
import type { Task } from '../schemas/task';

/** Part of the storage format, as is `getBucketIndex`: a change needs a migration. */
export const TASK_BUCKET_COUNT = 64;

/** Tasks partitioned by a hash of their id, so that an edit copies and writes one bucket. */
export type TaskBuckets = Task[][];

export function getBucketIndex(taskId: string): number {
  let hash = 0;
  for (let index = 0; index < taskId.length; index += 1) {
    hash = (hash * 31 + taskId.charCodeAt(index)) % 65_521;
  }
  return hash % TASK_BUCKET_COUNT;
}

export function createTaskBuckets(tasks: Task[]): TaskBuckets {
  const buckets: TaskBuckets = Array.from({ length: TASK_BUCKET_COUNT }, () => []);
  for (const task of tasks) buckets[getBucketIndex(task.id)]?.push(task);
  return buckets;
}

export function findTask(buckets: TaskBuckets, taskId: string): Task | undefined {
  return buckets[getBucketIndex(taskId)]?.find((task) => task.id === taskId);
}

export function putTask(buckets: TaskBuckets, task: Task): TaskBuckets {
  const bucketIndex = getBucketIndex(task.id);
  return buckets.map((bucket, index) =>
    index === bucketIndex ? upsertById(bucket, task) : bucket,
  );
}

export function removeTasks(buckets: TaskBuckets, taskIds: Set<string>): TaskBuckets {
  return buckets.map((bucket) => removeWhere(bucket, (task) => taskIds.has(task.id)));
}

/** Returns every task, in no particular order. */
export const listTasks = memoizeByReference((buckets: TaskBuckets) => buckets.flat());

const listOpenTasksOfBucket = memoizeByReference((bucket: Task[]) =>
  bucket.filter((task) => task.status === 'open'),
);

/** Returns the open tasks, in no particular order. */
export const listOpenTasks = memoizeByReference((buckets: TaskBuckets) =>
  buckets.flatMap(listOpenTasksOfBucket),
);

export function hasTasks(buckets: TaskBuckets): boolean {
  return buckets.some((bucket) => bucket.length > 0);
}
