import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type StorageOutcome = 'succeed' | 'failWrites' | 'failReads';

interface DevSettings {
  clockOffsetMs: number;
  storageOutcome: StorageOutcome;
}

/** The panel's switches. They persist, so that a reload continues at the same simulated time. */
export const useDevSettings = create<DevSettings>()(
  persist((): DevSettings => ({ clockOffsetMs: 0, storageOutcome: 'succeed' }), {
    name: 'ringlow-dev/settings',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
