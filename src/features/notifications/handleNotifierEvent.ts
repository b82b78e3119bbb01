import type { NotifierEvent } from '@/shared/services/notifier';
import type { Runtime } from '@/shared/store/runtime';

import { syncAlerts } from './syncAlerts';

const ACTION_NAMES = {
  pause: 'pauseSession',
  resume: 'resumeSession',
  // Timers do not run in the background, so the delivery of an alert ends its session or break.
  delivered: 'refreshTime',
} as const;

/** Applies `event`, and resolves once the change is stored and its notifications are scheduled. */
export async function handleNotifierEvent(runtime: Runtime, event: NotifierEvent): Promise<void> {
  const { actions } = runtime;
  await actions.loadData();
  actions[ACTION_NAMES[event]]();
  await actions.saveChanges();
  await syncAlerts(runtime);
}
