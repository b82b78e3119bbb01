import notifee, {
  AndroidNotificationSetting,
  AuthorizationStatus,
  type NotificationSettings,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

import type { NotificationPermission, Notifier } from '@/shared/services/notifier';
import { createTapBuffer } from '@/shared/services/tapBuffer';

import { registerNotifeeListeners } from './events';
import {
  COUNTDOWN_ID,
  createAlertChannel,
  createAlertNotification,
  createAlertTrigger,
  createCountdownChannel,
  createCountdownNotification,
} from './payloads';

const PERMISSION_STATUSES: Record<AuthorizationStatus, NotificationPermission['status']> = {
  [AuthorizationStatus.NOT_DETERMINED]: 'undetermined',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  [AuthorizationStatus.PROVISIONAL]: 'granted',
};

function toPermission(settings: NotificationSettings): NotificationPermission {
  return {
    status: PERMISSION_STATUSES[settings.authorizationStatus],
    canScheduleExactAlarms: settings.android.alarm !== AndroidNotificationSetting.DISABLED,
  };
}

async function getPermission(): Promise<NotificationPermission> {
  return toPermission(await notifee.getNotificationSettings());
}

export function createNotifeeNotifier(): Notifier {
  const tapBuffer = createTapBuffer();
  return {
    async schedule(id, atMs, title, body, options) {
      const { status, canScheduleExactAlarms } = await getPermission();
      if (status !== 'granted') return;
      await notifee.createChannel(createAlertChannel(options));
      await notifee.createTriggerNotification(
        createAlertNotification(id, title, body, options),
        createAlertTrigger(atMs, options, canScheduleExactAlarms),
      );
    },

    cancel: (id) => notifee.cancelNotification(id),

    async listIds() {
      // Pending ids come first, so a notification that is delivered in between is not missed.
      const pendingIds = await notifee.getTriggerNotificationIds();
      const delivered = await notifee.getDisplayedNotifications();
      const deliveredIds = delivered.flatMap(({ id }) => (id && id !== COUNTDOWN_ID ? [id] : []));
      return [...pendingIds, ...deliveredIds];
    },

    permission: getPermission,

    requestPermission: async () =>
      toPermission(await notifee.requestPermission({ alert: true, sound: true, badge: false })),

    // Notifee's function does nothing on iOS.
    openNotificationSettings: () =>
      Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),

    openAlarmSettings: () => notifee.openAlarmPermissionSettings(),

    async setCountdown(content) {
      // On iOS a Live Activity shows the countdown.
      if (Platform.OS !== 'android') return;
      if (!content) return notifee.cancelDisplayedNotification(COUNTDOWN_ID);
      await notifee.createChannel(createCountdownChannel(content));
      await notifee.displayNotification(createCountdownNotification(content));
    },

    registerEventHandler: (handleEvent) =>
      registerNotifeeListeners(handleEvent, tapBuffer.publishTap),

    subscribeToTaps: tapBuffer.subscribe,
  };
}
