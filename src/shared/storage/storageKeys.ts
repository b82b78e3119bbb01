import type { MonthKey } from '@/domain/dateKey';
import { OPEN_BUCKET_COUNT } from '@/domain/tasks/taskBuckets';

const STORAGE_FORMAT_VERSION = 1;
const PREFIX = `ringlow/v${STORAGE_FORMAT_VERSION}/`;

const OPEN_TASKS_PREFIX = `${PREFIX}openTasks/`;
const CLOSED_TASKS_PREFIX = `${PREFIX}closedTasks/`;
const SESSIONS_PREFIX = `${PREFIX}sessions/`;
export const STAGED_PREFIX = `${PREFIX}staged/`;
export const DAMAGED_PREFIX = `${PREFIX}damaged/`;
export const COMMIT_KEY = `${PREFIX}commit`;

export function getShardKey(name: string): string {
  return PREFIX + name;
}

export function getBucketKey(bucketIndex: number): string {
  const prefix = bucketIndex < OPEN_BUCKET_COUNT ? OPEN_TASKS_PREFIX : CLOSED_TASKS_PREFIX;
  return prefix + (bucketIndex % OPEN_BUCKET_COUNT);
}

export function getSessionsKey(month: MonthKey): string {
  return SESSIONS_PREFIX + month;
}

export function getStagedKey(key: string): string {
  return STAGED_PREFIX + key.slice(PREFIX.length);
}

export function getDamagedKey(key: string, copyId: string): string {
  return `${DAMAGED_PREFIX}${key.slice(PREFIX.length)}/${copyId}`;
}

/** Returns the month of a sessions key, or null for any other key. */
export function getMonthOfKey(key: string): MonthKey | null {
  return key.startsWith(SESSIONS_PREFIX) ? key.slice(SESSIONS_PREFIX.length) : null;
}

/** History is the data that grows without bound: ended sessions and closed tasks. */
export function isHistoryKey(key: string): boolean {
  return key.startsWith(SESSIONS_PREFIX) || key.startsWith(CLOSED_TASKS_PREFIX);
}

export function hasNewerFormat(keys: readonly string[]): boolean {
  return keys.some(
    (key) =>
      !key.startsWith(PREFIX) &&
      Number(/^ringlow\/v(\d+)\//.exec(key)?.[1]) > STORAGE_FORMAT_VERSION,
  );
}
