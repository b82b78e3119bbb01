import type { CountdownContent, Notifier } from '@/shared/services/notifier';

import type { AlertContent } from './notificationContent';

export interface ExpectedNotifications {
  /** The alerts that must be pending. */
  upcomingAlerts: AlertContent[];
  /** The ids of alerts that are due, and are neither scheduled again nor cancelled. */
  retainedIds: string[];
  countdown: CountdownContent | null;
}

/** Applies the difference between the expected notifications and those that the system holds. */
export class NotificationReconciler {
  /** The serialized content of each alert by id; null if an earlier process scheduled it. */
  private appliedAlerts: Map<string, string | null> | null = null;
  private appliedCountdown: string | null = null;

  constructor(private readonly notifier: Notifier) {}

  /** Makes the next `apply` list the system's notifications and schedule every alert again. */
  invalidate(): void {
    this.appliedAlerts = null;
    this.appliedCountdown = null;
  }

  /** Calls must not overlap. After a rejection, the next call applies what is left. */
  async apply({ upcomingAlerts, retainedIds, countdown }: ExpectedNotifications): Promise<void> {
    const appliedAlerts = this.appliedAlerts ?? (await this.loadAlertIds());
    const expectedIds = new Set([...upcomingAlerts.map(({ id }) => id), ...retainedIds]);
    for (const id of [...appliedAlerts.keys()]) {
      if (expectedIds.has(id)) continue;
      await this.notifier.cancel(id);
      appliedAlerts.delete(id);
    }

    const changedAlerts = upcomingAlerts.filter(
      (alert) => appliedAlerts.get(alert.id) !== JSON.stringify(alert),
    );
    if (changedAlerts.length > 0 && (await this.isPermitted())) {
      for (const alert of changedAlerts) {
        await this.notifier.schedule(alert.id, alert.atMs, alert.title, alert.body, alert.options);
        appliedAlerts.set(alert.id, JSON.stringify(alert));
      }
    }

    await this.applyCountdown(countdown);
  }

  private async applyCountdown(countdown: CountdownContent | null): Promise<void> {
    const serializedCountdown = JSON.stringify(countdown);
    if (serializedCountdown === this.appliedCountdown) return;
    if (countdown && !(await this.isPermitted())) return;
    await this.notifier.setCountdown(countdown);
    this.appliedCountdown = serializedCountdown;
  }

  private async loadAlertIds(): Promise<Map<string, string | null>> {
    const ids = await this.notifier.listIds();
    this.appliedAlerts = new Map(ids.map((id) => [id, null]));
    return this.appliedAlerts;
  }

  private async isPermitted(): Promise<boolean> {
    return (await this.notifier.permission()).status === 'granted';
  }
}
