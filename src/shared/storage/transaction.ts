import * as z from 'zod/mini';

import { readValues, type KeyValueStorage, type StorageValues } from './keyValueStorage';
import { COMMIT_KEY, getStagedKey, STAGED_PREFIX } from './storageKeys';

/** Android accepts a value of over about 2 MB and can never read it back. */
const MAX_VALUE_BYTES = 2_000_000;
/** A UTF-16 code unit takes at most 3 bytes in UTF-8. */
const ALWAYS_SAFE_LENGTH = MAX_VALUE_BYTES / 3;

const commitSchema = z.object({
  writtenKeys: z.array(z.string()),
  removedKeys: z.array(z.string()),
});

function assertReadableSize(key: string, value: string): void {
  if (value.length <= ALWAYS_SAFE_LENGTH) return;
  const byteCount = new TextEncoder().encode(value).length;
  if (byteCount > MAX_VALUE_BYTES) {
    throw new RangeError(
      `Value of ${key} has ${byteCount} bytes; the maximum is ${MAX_VALUE_BYTES}`,
    );
  }
}

async function applyChanges(
  storage: KeyValueStorage,
  entries: [string, string][],
  removedKeys: string[],
): Promise<void> {
  if (entries.length > 0) await storage.multiSet(entries);
  if (removedKeys.length > 0) await storage.multiRemove(removedKeys);
}

/** Stages `entries`, then writes the commit record. On a failure it discards both. */
async function commitChanges(
  storage: KeyValueStorage,
  entries: [string, string][],
  removedKeys: string[],
): Promise<void> {
  const writtenKeys = entries.map(([key]) => key);
  const stagedEntries = entries.map(([key, value]): [string, string] => [getStagedKey(key), value]);
  try {
    await applyChanges(storage, stagedEntries, []);
    await storage.multiSet([[COMMIT_KEY, JSON.stringify({ writtenKeys, removedKeys })]]);
  } catch (error) {
    await storage.multiRemove([COMMIT_KEY, ...writtenKeys.map(getStagedKey)]);
    throw error;
  }
}

/**
 * Stores all of `changes` or none, even if the process is killed. A rejection means none.
 * Resolves to `committed` if they are stored under staged keys only: call `recoverTransaction`
 * before the next transaction.
 */
export async function writeTransaction(
  storage: KeyValueStorage,
  changes: StorageValues,
): Promise<'applied' | 'committed'> {
  const entries = [...changes].filter((entry): entry is [string, string] => entry[1] !== null);
  const removedKeys = [...changes.keys()].filter((key) => changes.get(key) === null);
  for (const [key, value] of entries) assertReadableSize(key, value);
  if (changes.size <= 1) {
    await applyChanges(storage, entries, removedKeys);
    return 'applied';
  }

  await commitChanges(storage, entries, removedKeys);
  try {
    await applyChanges(storage, entries, removedKeys);
    await storage.multiRemove([COMMIT_KEY]);
    await applyChanges(
      storage,
      [],
      entries.map(([key]) => getStagedKey(key)),
    );
    return 'applied';
  } catch {
    return 'committed';
  }
}

async function replayCommit(storage: KeyValueStorage): Promise<void> {
  const commitText = (await readValues(storage, [COMMIT_KEY])).get(COMMIT_KEY);
  const { writtenKeys, removedKeys } = commitSchema.parse(JSON.parse(commitText ?? ''));
  const stagedValues = await readValues(storage, writtenKeys.map(getStagedKey));
  const entries = writtenKeys.map((key): [string, string] => [
    key,
    z.string().parse(stagedValues.get(getStagedKey(key))),
  ]);
  await applyChanges(storage, entries, removedKeys);
  await storage.multiRemove([COMMIT_KEY]);
}

/**
 * Finishes an interrupted transaction that was committed, or discards one that was not.
 * `keys` lists the stored keys. Returns the stored keys afterwards.
 */
export async function recoverTransaction(
  storage: KeyValueStorage,
  keys: readonly string[],
): Promise<readonly string[]> {
  const isCommitted = keys.includes(COMMIT_KEY);
  const stagedKeys = keys.filter((key) => key.startsWith(STAGED_PREFIX));
  if (!isCommitted && stagedKeys.length === 0) return keys;
  if (isCommitted) await replayCommit(storage);
  await applyChanges(storage, [], stagedKeys);
  return storage.getAllKeys();
}
