/** Resolves in a later task of the event loop, so that taps and renders run in between. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
