import type { MonthKey } from '@/domain/dateKey';

const STORAGE_FORMAT_VERSION = 1;
const PREFIX = `ringlow/v${STORAGE_FORMAT_VERSION}/`;

const SESSIONS_PREFIX = `${PREFIX}sessions/`;
export const STAGED_PREFIX = `${PREFIX}staged/`;
export const DAMAGED_PREFIX = `${PREFIX}damaged/`;
export const COMMIT_KEY = `${PREFIX}commit`;

export function getShardKey(name: string): string {
  return PREFIX + name;
}

export function getBucketKey(bucketIndex: number): string {
  return `${PREFIX}tasks/${bucketIndex}`;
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

export function listStoredMonths(keys: readonly string[]): MonthKey[] {
  return keys
    .filter((key) => key.startsWith(SESSIONS_PREFIX))
    .map((key) => key.slice(SESSIONS_PREFIX.length));
}

export function hasNewerFormat(keys: readonly string[]): boolean {
  return keys.some(
    (key) =>
      !key.startsWith(PREFIX) &&
      Number(/^ringlow\/v(\d+)\//.exec(key)?.[1]) > STORAGE_FORMAT_VERSION,
  );
}
