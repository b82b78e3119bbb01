import type { AppVisibility } from './appVisibility';
import type { Notifier } from './notifier';

export interface AlertServices {
  notifier: Notifier;
  appVisibility: AppVisibility;
  /** Plays the chime over the user's music. Silent mode mutes it. */
  playChime: () => void;
}
