import { NOW_MS } from '../../../../test/builders';
import {
  AuthorizationStatus,
  createNotifier,
  emitForegroundEvent,
  EventType,
  nativeModule,
  scheduleAlert,
  setNativeSettings,
} from '../../../../test/fakes/notifeeNativeModule';

const SETUP_TARGET = { screen: 'sessionSetup', taskId: 'task' } as const;

const OPTION_COMBINATIONS = ['timer', 'reminder'].flatMap((category) =>
  [true, false].flatMap((hasSound) =>
    [true, false].map((hasVibration) => ({ category, hasSound, hasVibration })),
  ),
);

test.each(OPTION_COMBINATIONS)('passes the validators with %j', async (options) => {
  // Notifee logs, and does not throw, if the options of the other platform are invalid.
  const printDebug = jest.spyOn(console, 'debug');

  const { notification } = await scheduleAlert(options);

  expect(notification.id).toBe('alert');
  expect(printDebug).not.toHaveBeenCalled();
});

test('is refused by the validators with an invalid payload', async () => {
  await expect(scheduleAlert({ channelName: '' })).rejects.toThrow('valid channel name');
});

test('moves a time that has just passed into the future', async () => {
  const { trigger } = await scheduleAlert({ category: 'reminder', atMs: NOW_MS - 1 });

  expect(trigger.timestamp).toBeGreaterThan(NOW_MS);
});

test('schedules nothing if permission is denied', async () => {
  setNativeSettings({ authorizationStatus: AuthorizationStatus.DENIED });

  await scheduleAlert();

  expect(nativeModule.createTriggerNotification).not.toHaveBeenCalled();
});

test('reports the answer to the system prompt', async () => {
  setNativeSettings({ authorizationStatus: AuthorizationStatus.DENIED });

  expect(await createNotifier().requestPermission()).toMatchObject({ status: 'denied' });
});

test('lists pending and delivered ids without the countdown', async () => {
  nativeModule.getTriggerNotificationIds.mockResolvedValue(['pending']);
  nativeModule.getDisplayedNotifications.mockResolvedValue([{ id: 'shown' }, { id: 'countdown' }]);

  expect(await createNotifier().listIds()).toEqual(['pending', 'shown']);
});

describe('a tap', () => {
  const notifier = createNotifier();
  const listener = jest.fn();

  beforeEach(() => {
    listener.mockClear();
    notifier.registerEventHandler(jest.fn());
  });

  test('reports the target that was scheduled', async () => {
    const { notification } = await scheduleAlert({ target: SETUP_TARGET });
    const unsubscribe = notifier.subscribeToTaps(listener);

    await emitForegroundEvent(EventType.PRESS, { notification });

    expect(listener).toHaveBeenCalledWith(SETUP_TARGET);
    unsubscribe();
  });

  test('before the first screen is reported to the first subscriber only', async () => {
    await emitForegroundEvent(EventType.PRESS, { notification: { data: SETUP_TARGET } });

    notifier.subscribeToTaps(listener)();
    notifier.subscribeToTaps(listener)();

    expect(listener.mock.calls).toEqual([[SETUP_TARGET]]);
  });

  test('with malformed data targets Focus', async () => {
    await emitForegroundEvent(EventType.PRESS, {
      notification: { data: { screen: 'taskDetail' } },
    });

    notifier.subscribeToTaps(listener)();

    expect(listener).toHaveBeenCalledWith({ screen: 'focus' });
  });
});
