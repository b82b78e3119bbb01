import type { KeyValueStorage } from '@/shared/storage/keyValueStorage';

import { useDevSettings, type StorageOutcome } from '../devSettings';

function runUnless<Result>(failingOutcome: StorageOutcome, operation: () => Promise<Result>) {
  return useDevSettings.getState().storageOutcome === failingOutcome
    ? Promise.reject(new Error(`Storage outcome is set to ${failingOutcome}`))
    : operation();
}

/** Forwards to `storage`, unless the panel has set reads or writes to fail. */
export function createSwitchableStorage(storage: KeyValueStorage): KeyValueStorage {
  return {
    getAllKeys: () => runUnless('failReads', () => storage.getAllKeys()),
    multiGet: (keys) => runUnless('failReads', () => storage.multiGet(keys)),
    multiSet: (entries) => runUnless('failWrites', () => storage.multiSet(entries)),
    multiRemove: (keys) => runUnless('failWrites', () => storage.multiRemove(keys)),
  };
}
