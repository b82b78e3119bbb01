import type { StoreApi } from 'zustand/vanilla';

import type { AppData } from '@/domain/appData';
import type { DateKey } from '@/domain/dateKey';
import type { FreeLimit } from '@/domain/freeLimits';
import type { TimerPhase } from '@/domain/timer/timerPhase';

export interface AppState {
  /** Until it is `ready`, `data` holds defaults and actions do nothing. */
  loadStatus: 'loading' | 'ready' | 'failed' | 'newerFormat';
  /** Until it is `ready`, `data` lacks closed tasks and the sessions before the previous month. */
  historyStatus: 'loading' | 'ready' | 'failed';
  /** True from a failed write until a retry succeeds. */
  hasUnsavedChanges: boolean;
  /** True if stored records failed validation and the user has not dismissed the notice. */
  hasSkippedRecords: boolean;
  data: AppData;
  /** The current date, by the day-start setting. Updated without a restart. */
  today: DateKey;
  /** Updated when a session or break ends, not on every tick. */
  timerPhase: TimerPhase;
  /** The free limit that refused the last action, until its prompt is shown. */
  reachedLimit: FreeLimit | null;
}

export type AppStore = StoreApi<AppState>;
