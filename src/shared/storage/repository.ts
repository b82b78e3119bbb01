import type { AppData } from '@/domain/appData';
import type { MonthKey } from '@/domain/dateKey';
import type { SessionsByMonth } from '@/domain/history/sessionsByMonth';

import { readValues, type KeyValueStorage, type StorageValues } from './keyValueStorage';
import { createShardDecoder } from './shardDecoder';
import { CORE_KEYS, decodeData, decodeMonths, encodeShard, listChangedShards } from './shards';
import {
  DAMAGED_PREFIX,
  getDamagedKey,
  getSessionsKey,
  hasNewerFormat,
  listStoredMonths,
} from './storageKeys';
import { recoverTransaction, writeTransaction } from './transaction';

export class NewerFormatError extends Error {
  constructor() {
    super('The storage holds keys of a newer format version');
  }
}

/** Reads and writes `AppData` as shards. The caller runs one operation at a time. */
export class Repository {
  /** The data that the storage holds, without `unloadedMonths`. */
  private savedData: AppData | null = null;
  private unloadedMonths = new Set<MonthKey>();
  /** The raw text of the keys that failed validation and have not been rewritten yet. */
  private damagedValues = new Map<string, string>();
  /** The keys of failed writes. Their stored values are unknown until a write succeeds. */
  private unconfirmedKeys = new Set<string>();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly createId: () => string,
  ) {}

  /** Loads everything except the months before `firstMonth`. */
  async open(defaults: AppData, firstMonth: MonthKey): Promise<AppData> {
    const keys = await this.storage.getAllKeys();
    if (hasNewerFormat(keys)) throw new NewerFormatError();
    const storedMonths = listStoredMonths(await recoverTransaction(this.storage, keys));
    const recentMonths = storedMonths.filter((month) => month >= firstMonth);
    const decoder = await this.createDecoder([...CORE_KEYS, ...recentMonths.map(getSessionsKey)]);
    this.unloadedMonths = new Set(storedMonths.filter((month) => month < firstMonth));
    this.savedData = decodeData(decoder, recentMonths, defaults);
    return this.savedData;
  }

  /** Returns the stored months that are not loaded, newest first. */
  listUnloadedMonths(): MonthKey[] {
    return [...this.unloadedMonths].sort().reverse();
  }

  /** Returns the unloaded months that `data` has sessions in. Load them before saving `data`. */
  listConflictingMonths(data: AppData): MonthKey[] {
    if (data.sessionsByMonth === this.savedData?.sessionsByMonth) return [];
    return [...this.unloadedMonths].filter((month) => month in data.sessionsByMonth);
  }

  /** Loads those of `months` that are not loaded yet. */
  async loadMonths(months: MonthKey[]): Promise<SessionsByMonth> {
    const missingMonths = months.filter((month) => this.unloadedMonths.has(month));
    const decoder = await this.createDecoder(missingMonths.map(getSessionsKey));
    const loadedMonths = decodeMonths(decoder, missingMonths);
    for (const month of missingMonths) this.unloadedMonths.delete(month);
    this.savedData &&= {
      ...this.savedData,
      sessionsByMonth: { ...this.savedData.sessionsByMonth, ...loadedMonths },
    };
    return loadedMonths;
  }

  hasDamagedValues(): boolean {
    return this.damagedValues.size > 0;
  }

  /** Atomically writes the shards of `data` that changed since the last save. */
  async save(data: AppData): Promise<void> {
    await this.commit(data, this.collectChanges(data, [...this.unconfirmedKeys]));
  }

  /** Saves `data`, and moves every damaged value to its own key. */
  async saveAndRepair(data: AppData): Promise<void> {
    const keys = [...this.unconfirmedKeys, ...this.damagedValues.keys()];
    await this.commit(data, this.collectChanges(data, keys));
  }

  /** Atomically replaces everything with `data`, unloaded months and damaged values included. */
  async replace(data: AppData): Promise<void> {
    const keys = await recoverTransaction(this.storage, await this.storage.getAllKeys());
    const changes: StorageValues = new Map();
    for (const month of listStoredMonths(keys)) changes.set(getSessionsKey(month), null);
    for (const key of keys) if (key.startsWith(DAMAGED_PREFIX)) changes.set(key, null);
    for (const [key, shard] of listChangedShards(null, data)) changes.set(key, encodeShard(shard));
    await this.commit(data, changes);
    this.unloadedMonths.clear();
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
    if (this.unconfirmedKeys.size > 0) {
      await recoverTransaction(this.storage, await this.storage.getAllKeys());
    }
    for (const key of changes.keys()) {
      if (!key.startsWith(DAMAGED_PREFIX)) this.unconfirmedKeys.add(key);
    }
    await writeTransaction(this.storage, changes);
    this.unconfirmedKeys.clear();
    for (const key of changes.keys()) this.damagedValues.delete(key);
    this.savedData = data;
  }
}
