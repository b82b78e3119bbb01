import type { AppData } from '@/domain/appData';
import type { MonthKey } from '@/domain/dateKey';
import type { SessionsByMonth } from '@/domain/history/sessionsByMonth';
import { progressSchema } from '@/domain/schemas/progress';
import { projectSchema } from '@/domain/schemas/project';
import { plannedSessionSchema, sessionSchema } from '@/domain/schemas/session';
import { settingsSchema } from '@/domain/schemas/settings';
import { taskSchema } from '@/domain/schemas/task';
import { timerSchema } from '@/domain/schemas/timer';
import { TASK_BUCKET_COUNT } from '@/domain/tasks/taskBuckets';

import type { ShardDecoder } from './shardDecoder';
import { getBucketKey, getSessionsKey, getShardKey } from './storageKeys';

const SHARD_NAMES = ['settings', 'progress', 'timer', 'projects', 'plannedSessions'] as const;
const BUCKET_KEYS = Array.from({ length: TASK_BUCKET_COUNT }, (_, index) => getBucketKey(index));

/** The keys of everything except the session history. */
export const CORE_KEYS = [...SHARD_NAMES.map(getShardKey), ...BUCKET_KEYS];

export function decodeMonths(decoder: ShardDecoder, months: MonthKey[]): SessionsByMonth {
  return Object.fromEntries(
    months.map((month) => [month, decoder.decodeList(getSessionsKey(month), sessionSchema)]),
  );
}

/** Decodes `CORE_KEYS` and `months`. An absent or invalid record takes its value in `defaults`. */
export function decodeData(decoder: ShardDecoder, months: MonthKey[], defaults: AppData): AppData {
  const { decodeRecord, decodeList } = decoder;
  return {
    settings: decodeRecord(getShardKey('settings'), settingsSchema, defaults.settings),
    progress: decodeRecord(getShardKey('progress'), progressSchema, defaults.progress),
    timer: decodeRecord(getShardKey('timer'), timerSchema, defaults.timer),
    projects: decodeList(getShardKey('projects'), projectSchema),
    plannedSessions: decodeList(getShardKey('plannedSessions'), plannedSessionSchema),
    taskBuckets: BUCKET_KEYS.map((key) => decodeList(key, taskSchema)),
    sessionsByMonth: decodeMonths(decoder, months),
  };
}

/** Returns the shards of `after` whose identity differs in `before`, or all if it is null. */
export function listChangedShards(before: AppData | null, after: AppData): Map<string, object> {
  const shards = new Map<string, object>();
  for (const name of SHARD_NAMES) {
    if (before?.[name] !== after[name]) shards.set(getShardKey(name), after[name]);
  }
  after.taskBuckets.forEach((bucket, index) => {
    if (before?.taskBuckets[index] !== bucket) shards.set(getBucketKey(index), bucket);
  });
  if (before?.sessionsByMonth === after.sessionsByMonth) return shards;
  for (const month of Object.keys({ ...before?.sessionsByMonth, ...after.sessionsByMonth })) {
    const sessions = after.sessionsByMonth[month];
    if (before?.sessionsByMonth[month] !== sessions)
      shards.set(getSessionsKey(month), sessions ?? []);
  }
  return shards;
}

/** Returns the stored text of `shard`. An empty list is stored as an absent key. */
export function encodeShard(shard: object): string | null {
  return Array.isArray(shard) && shard.length === 0 ? null : JSON.stringify(shard);
}
