import type { Clock } from '@/shared/services/clock';

import { useDevSettings } from '../devSettings';

/** Adds the panel's offset to `deviceClock`. */
export function createOffsetClock(deviceClock: Clock): Clock {
  return {
    getNowMs: () => deviceClock.getNowMs() + useDevSettings.getState().clockOffsetMs,
    subscribe(listener) {
      const unsubscribeFromDevice = deviceClock.subscribe(listener);
      const unsubscribeFromPanel = useDevSettings.subscribe(listener);
      return () => {
        unsubscribeFromDevice();
        unsubscribeFromPanel();
      };
    },
  };
}
