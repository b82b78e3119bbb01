/** A clock that moves only when a test moves it. */
export function createFakeClock(initialMs: number) {
  let nowMs = initialMs;
  const listeners = new Set<() => void>();

  function setTime(timeMs: number) {
    nowMs = timeMs;
    for (const listener of [...listeners]) listener();
  }

  return {
    getNowMs: () => nowMs,
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    setTime,
    advanceBy: (durationMs: number) => setTime(nowMs + durationMs),
  };
}
