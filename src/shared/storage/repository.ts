import type { AppData } from '@/domain/appData';
import type { MonthKey } from '@/domain/dateKey';
import { findTask, getClosedBucketIndex } from '@/domain/tasks/taskBuckets';
import { getTimerTaskId } from '@/domain/timer/timerPhase';
import { yieldToEventLoop } from '@/shared/async/yieldToEventLoop';

import { readValues, type KeyValueStorage, type StorageValues } from './keyValueStorage';
import { createShardDecoder } from './shardDecoder';
import {
  CORE_KEYS,
  decodeCoreData,
  decodeHistoryShard,
  encodeShard,
  listChangedShards,
  type HistoryShard,
} from './shards';
import {
  DAMAGED_PREFIX,
  getBucketKey,
  getDamagedKey,
  getMonthOfKey,
  hasNewerFormat,
  isHistoryKey,
} from './storageKeys';
import { recoverTransaction, writeTransaction } from './transaction';

/** The number of characters that `replace` encodes between two yields to the event loop. */
const ENCODING_BATCH_LENGTH = 500_000;

export class NewerFormatError extends Error {
  constructor() {
    super('The storage holds keys of a newer format version');
  }
}

/** Reads and writes `AppData` as shards. The caller runs one operation at a time. */
export class Repository {
  /** The data that the storage holds, without the values of `unloadedKeys`. */
  private savedData: AppData | null = null;
  private unloadedKeys = new Set<string>();
  /** The raw text of the keys that failed validation and have not been rewritten yet. */
  private damagedValues = new Map<string, string>();
  /** True if the last transaction failed, or was committed but not applied. */
  private needsRecovery = false;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly createId: () => string,
  ) {}

  /** Loads the core data, the sessions from `firstMonth` on, and the task of the timer. */
  async open(defaults: AppData, firstMonth: MonthKey): Promise<AppData> {
    const keys = await this.storage.getAllKeys();
    if (hasNewerFormat(keys)) throw new NewerFormatError();
    const historyKeys = (await recoverTransaction(this.storage, keys)).filter(isHistoryKey);
    const data = decodeCoreData(await this.createDecoder(CORE_KEYS), defaults);
    this.savedData = data;
    this.unloadedKeys = new Set(historyKeys);

    const launchKeys = historyKeys.filter((key) => (getMonthOfKey(key) ?? '') >= firstMonth);
    const timerTaskId = getTimerTaskId(data.timer);
    if (timerTaskId !== null && !findTask(data.taskBuckets, timerTaskId)) {
      launchKeys.push(getBucketKey(getClosedBucketIndex(timerTaskId)));
    }
    return this.mergeShards(data, await this.readShards(launchKeys));
  }

  listUnloadedKeys(): string[] {
    return [...this.unloadedKeys];
  }

  /** Returns the unloaded keys that a save of `data` would overwrite. Merge them first. */
  listConflictingKeys(data: AppData): string[] {
    const changedKeys = listChangedShards(this.savedData, data).keys();
    return [...changedKeys].filter((key) => this.unloadedKeys.has(key));
  }

  async readShards(historyKeys: string[]): Promise<HistoryShard[]> {
    const decoder = await this.createDecoder(historyKeys);
    return historyKeys.map((key) => decodeHistoryShard(decoder, key));
  }

  /** Returns `data` with those of `shards` that are not loaded yet, and marks them as loaded. */
  mergeShards(data: AppData, shards: HistoryShard[]): AppData {
    let mergedData = data;
    for (const { key, mergeInto } of shards) {
      if (!this.unloadedKeys.delete(key)) continue;
      this.savedData &&= mergeInto(this.savedData);
      mergedData = mergeInto(mergedData);
    }
    return mergedData;
  }

  hasDamagedValues(): boolean {
    return this.damagedValues.size > 0;
  }

  /** Atomically writes the shards of `data` that changed since the last save. */
  async save(data: AppData): Promise<void> {
    await this.commit(data, this.collectChanges(data, []));
  }

  /** Saves `data`, and moves every damaged value to its own key. */
  async saveAndRepair(data: AppData): Promise<void> {
    await this.commit(data, this.collectChanges(data, [...this.damagedValues.keys()]));
  }

  /** Atomically replaces everything with `data`, unloaded history and damaged values included. */
  async replace(data: AppData): Promise<void> {
    const keys = await recoverTransaction(this.storage, await this.storage.getAllKeys());
    const changes: StorageValues = new Map();
    for (const key of keys) {
      if (isHistoryKey(key) || key.startsWith(DAMAGED_PREFIX)) changes.set(key, null);
    }
    let encodedLength = 0;
    for (const [key, shard] of listChangedShards(null, data)) {
      const text = encodeShard(shard);
      changes.set(key, text);
      encodedLength += text?.length ?? 0;
      if (encodedLength < ENCODING_BATCH_LENGTH) continue;
      encodedLength = 0;
      await yieldToEventLoop();
    }
    await this.commit(data, changes);
    this.unloadedKeys.clear();
  }

  private async createDecoder(keys: string[]) {
    const values = await readValues(this.storage, keys);
    return createShardDecoder(values, (key, rawText) => this.damagedValues.set(key, rawText));
  }

  /** Encodes the changed shards and `forcedKeys`, with a copy of each damaged value they replace. */
  private collectChanges(data: AppData, forcedKeys: string[]): StorageValues {
    const shards = listChangedShards(this.savedData, data);
    if (forcedKeys.length > 0) {
      const allShards = listChangedShards(null, data);
      for (const key of forcedKeys) shards.set(key, allShards.get(key) ?? []);
    }
    const changes: StorageValues = new Map();
    for (const [key, shard] of shards) {
      changes.set(key, encodeShard(shard));
      const damagedText = this.damagedValues.get(key);
      if (damagedText !== undefined) changes.set(getDamagedKey(key, this.createId()), damagedText);
    }
    return changes;
  }

  private async commit(data: AppData, changes: StorageValues): Promise<void> {
    if (this.needsRecovery) await recoverTransaction(this.storage, await this.storage.getAllKeys());
    this.needsRecovery = true;
    this.needsRecovery = (await writeTransaction(this.storage, changes)) === 'committed';
    for (const key of changes.keys()) this.damagedValues.delete(key);
    this.savedData = data;
  }
}
