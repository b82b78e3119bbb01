/** The part of AsyncStorage that the app uses. Only a single key is written atomically. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** Values by key. Null stands for a key that is absent or is to be removed. */
export type StorageValues = Map<string, string | null>;

export async function readValues(
  storage: KeyValueStorage,
  keys: readonly string[],
): Promise<StorageValues> {
  return new Map(keys.length > 0 ? await storage.multiGet(keys) : []);
}
