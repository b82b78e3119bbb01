export interface LayoutDirection {
  /** The direction of the running process. It changes only with a restart. */
  isRtl: boolean;
  /** Stores the direction for the next launch. */
  setNextDirection(isRtl: boolean): void;
  restartApp(): Promise<void>;
}
