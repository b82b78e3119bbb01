import { Linking } from 'react-native';

import { SECOND_MS } from '@/domain/time';

import {
  ALERT_TIME_MS,
  AuthorizationStatus,
  createNotifier,
  nativeModule,
  scheduleAlert,
  setNativeSettings,
} from '../../../../test/fakes/notifeeNativeModule';

test('sends a timer alert as time sensitive, with the chime', async () => {
  const { notification } = await scheduleAlert();

  expect(notification.ios).toMatchObject({
    interruptionLevel: 'timeSensitive',
    sound: 'chime.wav',
  });
});

test('omits the sound if sound is off', async () => {
  const { notification } = await scheduleAlert({ hasSound: false });

  expect(notification.ios.sound).toBeUndefined();
});

test('presents nothing while the app is in the foreground', async () => {
  const { notification } = await scheduleAlert();

  expect(Object.values(notification.ios.foregroundPresentationOptions)).not.toContain(true);
});

test('rounds the time up to a second', async () => {
  const { trigger } = await scheduleAlert({ atMs: ALERT_TIME_MS + 1 });

  expect(trigger.timestamp).toBe(ALERT_TIME_MS + SECOND_MS);
});

test('does not escape markup', async () => {
  const { notification } = await scheduleAlert({ body: '<b>R&D</b> %{count}' });

  expect(notification.body).toBe('<b>R&D</b> %{count}');
});

test('reports a permission that was never requested', async () => {
  setNativeSettings({ authorizationStatus: AuthorizationStatus.NOT_DETERMINED });

  expect(await createNotifier().permission()).toEqual({
    status: 'undetermined',
    canScheduleExactAlarms: true,
  });
});

test('opens the page of the app in the system settings', async () => {
  await createNotifier().openNotificationSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});

test('shows no countdown notification', async () => {
  await createNotifier().setCountdown({ title: 'Title', body: 'Body', channelName: 'Countdown' });

  expect(nativeModule.displayNotification).not.toHaveBeenCalled();
});
