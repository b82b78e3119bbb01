import { useEffect } from 'react';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import type { Countdown } from '@/domain/timer/countdown';
import { useServices } from '@/shared/store/RuntimeContext';

/** A step moves the tip by under half a point, and the frames between steps redraw nothing. */
const STEPS_PER_TURN = 2000;

/** Returns the remaining part of `countdown`, from 1 to 0, animated on the UI thread. */
export function useRemainingFraction(countdown: Countdown): SharedValue<number> {
  const { clock } = useServices();
  const fraction = useSharedValue(
    countdown.getRemainingMs(clock.getNowMs()) / countdown.durationMs,
  );

  useEffect(() => {
    function restartAnimation(): void {
      const remainingMs = countdown.getRemainingMs(clock.getNowMs());
      const remainingFraction = remainingMs / countdown.durationMs;
      fraction.set(remainingFraction);
      if (countdown.endsAtMs === null || remainingMs === 0) return;
      fraction.set(
        withTiming(0, {
          duration: remainingMs,
          easing: Easing.steps(Math.ceil(remainingFraction * STEPS_PER_TURN)),
          // The arc is information: under reduced motion the default would jump to zero.
          reduceMotion: ReduceMotion.Never,
        }),
      );
    }

    restartAnimation();
    const unsubscribe = clock.subscribe(restartAnimation);
    return () => {
      unsubscribe();
      cancelAnimation(fraction);
    };
  }, [clock, countdown, fraction]);

  return fraction;
}
