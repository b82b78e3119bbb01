import { create } from 'zustand';

import type {
  CountdownContent,
  NotificationPermission,
  Notifier,
  TapTarget,
} from '@/shared/services/notifier';
import { createTapBuffer } from '@/shared/services/tapBuffer';

const STORAGE_KEY = 'ringlow-dev/notification-permission';

export const PERMISSION_OUTCOMES = ['granted', 'undetermined', 'denied', 'inexact'] as const;
type PermissionOutcome = (typeof PERMISSION_OUTCOMES)[number];

interface PreviewNotifications {
  outcome: PermissionOutcome;
  alerts: { id: string; atMs: number; title: string; body: string; target: TapTarget }[];
  countdown: CountdownContent | null;
}

/** What the system would hold on a phone. The developer panel lists it. */
export const usePreviewNotifications = create<PreviewNotifications>(() => ({
  outcome: 'granted',
  alerts: [],
  countdown: null,
}));

export const previewTapBuffer = createTapBuffer();

export function setPermissionOutcome(outcome: PermissionOutcome): void {
  localStorage.setItem(STORAGE_KEY, outcome);
  usePreviewNotifications.setState({ outcome });
}

async function getPermission(): Promise<NotificationPermission> {
  const { outcome } = usePreviewNotifications.getState();
  return outcome === 'inexact'
    ? { status: 'granted', canScheduleExactAlarms: false }
    : { status: outcome, canScheduleExactAlarms: true };
}

function listOtherAlerts(id: string) {
  return usePreviewNotifications.getState().alerts.filter((alert) => alert.id !== id);
}

/** The system prompt and the system settings pages grant the permission at once. */
export function createPreviewNotifier(): Notifier {
  const storedOutcome = PERMISSION_OUTCOMES.find(
    (outcome) => outcome === localStorage.getItem(STORAGE_KEY),
  );
  if (storedOutcome) usePreviewNotifications.setState({ outcome: storedOutcome });

  return {
    async schedule(id, atMs, title, body, { target }) {
      const alerts = [...listOtherAlerts(id), { id, atMs, title, body, target }];
      alerts.sort((first, second) => first.atMs - second.atMs);
      usePreviewNotifications.setState({ alerts });
    },
    cancel: async (id) => usePreviewNotifications.setState({ alerts: listOtherAlerts(id) }),
    listIds: async () => usePreviewNotifications.getState().alerts.map(({ id }) => id),
    permission: getPermission,
    requestPermission() {
      const { outcome } = usePreviewNotifications.getState();
      if (outcome === 'undetermined') setPermissionOutcome('granted');
      return getPermission();
    },
    openNotificationSettings: async () => setPermissionOutcome('granted'),
    openAlarmSettings: async () => setPermissionOutcome('granted'),
    setCountdown: async (countdown) => usePreviewNotifications.setState({ countdown }),
    // The panel calls the handler itself.
    registerEventHandler: () => undefined,
    subscribeToTaps: previewTapBuffer.subscribe,
  };
}
