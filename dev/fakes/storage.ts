import type { KeyValueStorage } from '@/shared/storage/keyValueStorage';

import { createMemoryStorage } from './memoryStorage';
import { useDevSettings, type StorageOutcome } from '../devSettings';

let memoryStorage: KeyValueStorage | null = null;

/** Redirects storage to memory until a reload. A browser's localStorage holds only about 5 MB. */
export function switchToMemoryStorage(): void {
  memoryStorage ??= createMemoryStorage();
}

/** Forwards to `deviceStorage`, unless the panel has set reads or writes to fail. */
export function createSwitchableStorage(deviceStorage: KeyValueStorage): KeyValueStorage {
  function getStorage(failingOutcome: StorageOutcome): KeyValueStorage {
    if (useDevSettings.getState().storageOutcome === failingOutcome) {
      throw new Error(`Storage outcome is set to ${failingOutcome}`);
    }
    return memoryStorage ?? deviceStorage;
  }

  return {
    getAllKeys: async () => getStorage('failReads').getAllKeys(),
    multiGet: async (keys) => getStorage('failReads').multiGet(keys),
    multiSet: async (entries) => getStorage('failWrites').multiSet(entries),
    multiRemove: async (keys) => getStorage('failWrites').multiRemove(keys),
  };
}
