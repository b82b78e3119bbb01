import { AppRegistry, DeviceEventEmitter, NativeModules } from 'react-native';

import { MINUTE_MS } from '@/domain/time';
import type { AlertOptions, Notifier } from '@/shared/services/notifier';

import { NOW_MS } from '../builders';

export const ALERT_TIME_MS = NOW_MS + 25 * MINUTE_MS;
const NOTIFEE_EVENT_NAME = 'app.notifee.notification-event';

/** Replaces only Notifee's native half, so that its JavaScript API and its validators run. */
export const nativeModule = {
  ANDROID_API_LEVEL: 35,
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getNotificationSettings: jest.fn(),
  getInitialNotification: jest.fn(),
  getTriggerNotificationIds: jest.fn(),
  getDisplayedNotifications: jest.fn(),
  requestPermission: jest.fn(),
  createChannel: jest.fn(),
  createTriggerNotification: jest.fn(),
  displayNotification: jest.fn(),
  cancelAllNotificationsWithIds: jest.fn(),
  openNotificationSettings: jest.fn(),
};

// Notifee reads its native module and registers its task on import, so it is loaded after these.
const headlessTaskProviders = new Map();
jest
  .spyOn(AppRegistry, 'registerHeadlessTask')
  .mockImplementation((name, provider) => void headlessTaskProviders.set(name, provider));
NativeModules.NotifeeApiModule = nativeModule;

export const createNotifier: () => Notifier = jest.requireActual(
  '@/root/services/notifee/notifeeNotifier',
).createNotifeeNotifier;
export const { AlarmType, AndroidNotificationSetting, AuthorizationStatus, EventType } =
  jest.requireActual('@notifee/react-native');

export function setNativeSettings({
  authorizationStatus = AuthorizationStatus.AUTHORIZED,
  alarm = AndroidNotificationSetting.ENABLED,
} = {}) {
  const settings = { authorizationStatus, android: { alarm } };
  nativeModule.getNotificationSettings.mockResolvedValue(settings);
  nativeModule.requestPermission.mockResolvedValue(settings);
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW_MS });
  for (const member of Object.values(nativeModule)) {
    if (jest.isMockFunction(member)) member.mockReset().mockResolvedValue(null);
  }
  setNativeSettings();
});

type AlertFields = Partial<AlertOptions & { atMs: number; body: string }>;

/** Schedules an alert, and returns what passed the validators and reached the native module. */
export async function scheduleAlert({
  atMs = ALERT_TIME_MS,
  body = 'Body',
  ...options
}: AlertFields = {}) {
  await createNotifier().schedule('alert', atMs, 'Title', body, {
    category: 'timer',
    channelName: 'Channel',
    hasSound: true,
    hasVibration: true,
    target: { screen: 'focus' },
    ...options,
  });
  const [notification, trigger] = nativeModule.createTriggerNotification.mock.lastCall ?? [];
  const [channel] = nativeModule.createChannel.mock.lastCall ?? [];
  return { notification, trigger, channel };
}

export async function emitForegroundEvent(type: number, detail: object) {
  DeviceEventEmitter.emit(NOTIFEE_EVENT_NAME, { type, detail });
  await jest.advanceTimersByTimeAsync(0);
}

/** Runs the task that Android starts for an event while the app is not in the foreground. */
export function runHeadlessTask(type: number, detail: object): Promise<void> {
  return headlessTaskProviders.get(NOTIFEE_EVENT_NAME)()({ type, detail });
}
