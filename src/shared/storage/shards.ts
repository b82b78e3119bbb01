import type { AppData } from '@/domain/appData';
import { upsertById } from '@/domain/collections';
import { progressSchema } from '@/domain/schemas/progress';
import { projectSchema } from '@/domain/schemas/project';
import { plannedSessionSchema, sessionSchema } from '@/domain/schemas/session';
import { settingsSchema } from '@/domain/schemas/settings';
import { taskSchema } from '@/domain/schemas/task';
import { timerSchema } from '@/domain/schemas/timer';
import { OPEN_BUCKET_COUNT, TASK_BUCKET_COUNT } from '@/domain/tasks/taskBuckets';

import type { ShardDecoder } from './shardDecoder';
import { getBucketKey, getMonthOfKey, getSessionsKey, getShardKey } from './storageKeys';

const SHARD_NAMES = ['settings', 'progress', 'timer', 'projects', 'plannedSessions'] as const;
const BUCKET_KEYS = Array.from({ length: TASK_BUCKET_COUNT }, (_, index) => getBucketKey(index));

/** The keys of everything except the history. */
export const CORE_KEYS = [
  ...SHARD_NAMES.map(getShardKey),
  ...BUCKET_KEYS.slice(0, OPEN_BUCKET_COUNT),
];

/** The decoded value of one history key. */
export interface HistoryShard {
  key: string;
  /** Adds the shard's records to `data`, and keeps those that `data` has gained under `key`. */
  mergeInto: (data: AppData) => AppData;
}

export function decodeHistoryShard({ decodeList }: ShardDecoder, key: string): HistoryShard {
  const month = getMonthOfKey(key);
  if (month !== null) {
    const storedSessions = decodeList(key, sessionSchema);
    return {
      key,
      mergeInto(data) {
        const sessions = (data.sessionsByMonth[month] ?? []).reduce(upsertById, storedSessions);
        return { ...data, sessionsByMonth: { ...data.sessionsByMonth, [month]: sessions } };
      },
    };
  }
  const storedTasks = decodeList(key, taskSchema);
  return {
    key,
    mergeInto: (data) => ({
      ...data,
      taskBuckets: data.taskBuckets.map((bucket, index) =>
        BUCKET_KEYS[index] === key ? bucket.reduce(upsertById, storedTasks) : bucket,
      ),
    }),
  };
}

/** Decodes `CORE_KEYS`. An absent or invalid record takes its value in `defaults`. */
export function decodeCoreData(decoder: ShardDecoder, defaults: AppData): AppData {
  const { decodeRecord, decodeList } = decoder;
  return {
    settings: decodeRecord(getShardKey('settings'), settingsSchema, defaults.settings),
    progress: decodeRecord(getShardKey('progress'), progressSchema, defaults.progress),
    timer: decodeRecord(getShardKey('timer'), timerSchema, defaults.timer),
    projects: decodeList(getShardKey('projects'), projectSchema),
    plannedSessions: decodeList(getShardKey('plannedSessions'), plannedSessionSchema),
    taskBuckets: BUCKET_KEYS.map((key) => decodeList(key, taskSchema)),
    sessionsByMonth: {},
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
