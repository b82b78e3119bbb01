import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from '@/shared/store/RuntimeContext';

const SAMPLE_INTERVAL_MS = 200;

/** Returns `select(now)`, and renders the calling component only when that value changes. */
export function useClockValue<Value extends string | number | boolean>(
  select: (nowMs: number) => Value,
): Value {
  const { clock } = useServices();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const interval = setInterval(onChange, SAMPLE_INTERVAL_MS);
      const unsubscribeFromClock = clock.subscribe(onChange);
      return () => {
        clearInterval(interval);
        unsubscribeFromClock();
      };
    },
    [clock],
  );
  return useSyncExternalStore(subscribe, () => select(clock.getNowMs()));
}
