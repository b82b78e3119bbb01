import type { TapTarget } from './notifier';

/** Passes taps to one listener. Keeps the latest tap while no screen is mounted to receive it. */
export function createTapBuffer() {
  let listener: ((target: TapTarget) => void) | null = null;
  let bufferedTarget: TapTarget | null = null;

  function publishTap(target: TapTarget): void {
    bufferedTarget = listener ? null : target;
    listener?.(target);
  }

  function subscribe(nextListener: (target: TapTarget) => void): () => void {
    listener = nextListener;
    if (bufferedTarget) publishTap(bufferedTarget);
    return () => {
      if (listener === nextListener) listener = null;
    };
  }

  return { publishTap, subscribe };
}
