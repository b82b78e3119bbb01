import { getAlertId, listExpectedAlerts } from '@/domain/notifications/expectedAlerts';
import { getExpectedCountdown } from '@/domain/notifications/expectedCountdown';
import { getCurrentLocalizer } from '@/shared/i18n/currentLocalizer';
import type { AppStore } from '@/shared/store/appState';
import type { Runtime } from '@/shared/store/runtime';

import { createAlertContent, createCountdownContent } from './notificationContent';
import { NotificationReconciler, type ExpectedNotifications } from './NotificationReconciler';

interface SyncQueue {
  reconciler: NotificationReconciler;
  /** Resolves when the last queued run has finished. */
  lastRun: Promise<void>;
  /** True while a queued run has not read the state yet, so it covers further requests. */
  hasWaitingRun: boolean;
}

const queuesByStore = new WeakMap<AppStore, SyncQueue>();

function getSyncQueue({ store, services }: Runtime): SyncQueue {
  const queue = queuesByStore.get(store) ?? {
    reconciler: new NotificationReconciler(services.notifier),
    lastRun: Promise.resolve(),
    hasWaitingRun: false,
  };
  queuesByStore.set(store, queue);
  return queue;
}

function getExpectedNotifications(runtime: Runtime): ExpectedNotifications {
  const { store, services } = runtime;
  const { data } = store.getState();
  const nowMs = services.clock.getNowMs();
  const localizer = getCurrentLocalizer(runtime);
  const alerts = listExpectedAlerts(data, nowMs);
  const dueAlerts = alerts.filter(({ atMs }) => atMs <= nowMs);
  const countdown = getExpectedCountdown(data, nowMs);
  return {
    upcomingAlerts: alerts
      .filter(({ atMs }) => atMs > nowMs)
      .map((alert) => createAlertContent(alert, data.settings, localizer)),
    // A visible app shows the ending itself. Otherwise the alert is the only signal of it.
    retainedIds: services.appVisibility.isVisible() ? [] : dueAlerts.map(getAlertId),
    countdown: countdown && createCountdownContent(countdown, data, localizer),
  };
}

/**
 * Resolves once the notifications for the current state are scheduled. It never rejects: a failure
 * must not stop the timer, and the next call retries.
 */
export function syncAlerts(runtime: Runtime): Promise<void> {
  const queue = getSyncQueue(runtime);
  if (queue.hasWaitingRun) return queue.lastRun;
  queue.hasWaitingRun = true;
  queue.lastRun = queue.lastRun
    .then(async () => {
      queue.hasWaitingRun = false;
      // Unloaded data looks empty, and would cancel the alerts of a stored session.
      if (runtime.store.getState().loadStatus !== 'ready') return;
      await queue.reconciler.apply(getExpectedNotifications(runtime));
    })
    .catch((error: unknown) => console.warn('syncAlerts failed', error));
  return queue.lastRun;
}

/** Like `syncAlerts`, but also schedules unchanged alerts again. */
export function rescheduleAlerts(runtime: Runtime): Promise<void> {
  getSyncQueue(runtime).reconciler.invalidate();
  return syncAlerts(runtime);
}
