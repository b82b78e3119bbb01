export interface AppVisibility {
  /** True while the app is on screen, also under a system overlay such as Control Centre. */
  isVisible(): boolean;
  /** Calls `listener` when the visibility changes. Returns a function that unsubscribes. */
  subscribe(listener: (isVisible: boolean) => void): () => void;
}
