import { startAutoStart } from '@/features/focus/startAutoStart';
import { startAlertSync } from '@/features/notifications/startAlertSync';
import { startBillingSync } from '@/features/upgrade/startBillingSync';
import { startWidgetSync } from '@/features/widget/startWidgetSync';
import type { Runtime } from '@/shared/store/runtime';
import { startTimeWatcher } from '@/shared/store/timeWatcher';

const SUBSCRIBERS = [
  startTimeWatcher,
  startAutoStart,
  startAlertSync,
  startWidgetSync,
  startBillingSync,
];

/** Loads the data, then starts the store's subscribers. Returns a function that stops them. */
export function startRuntime(runtime: Runtime): () => void {
  let stopFunctions: (() => void)[] = [];
  const unsubscribe = runtime.store.subscribe(({ loadStatus }) => {
    if (loadStatus !== 'ready') return;
    unsubscribe();
    stopFunctions = SUBSCRIBERS.map((start) => start(runtime));
  });
  void runtime.actions.loadData();

  return () => {
    unsubscribe();
    for (const stop of stopFunctions) stop();
  };
}
