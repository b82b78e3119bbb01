/** An app that is visible until a test hides it. */
export function createFakeAppVisibility(isInitiallyVisible = true) {
  let isVisible = isInitiallyVisible;
  const listeners = new Set<(isVisible: boolean) => void>();

  return {
    isVisible: () => isVisible,
    subscribe(listener: (isVisible: boolean) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    setVisible(nextIsVisible: boolean) {
      isVisible = nextIsVisible;
      for (const listener of [...listeners]) listener(isVisible);
    },
  };
}
