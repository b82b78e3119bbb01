import { MINUTE_MS, SECOND_MS } from '@/domain/time';

import {
  AlarmType,
  ALERT_TIME_MS,
  AndroidNotificationSetting,
  createNotifier,
  emitForegroundEvent,
  EventType,
  nativeModule,
  runHeadlessTask,
  scheduleAlert,
  setNativeSettings,
} from '../../../../test/fakes/notifeeNativeModule';

describe('an alert', () => {
  test('for the timer is an alarm clock', async () => {
    const { trigger } = await scheduleAlert();

    expect(trigger.alarmManager.type).toBe(AlarmType.SET_ALARM_CLOCK);
  });

  test('falls back to an inexact alarm without the exact-alarm permission', async () => {
    setNativeSettings({ alarm: AndroidNotificationSetting.DISABLED });

    const { trigger } = await scheduleAlert();

    expect(trigger.alarmManager.type).toBe(AlarmType.SET_AND_ALLOW_WHILE_IDLE);
  });

  test('for the timer leaves a visible app two seconds to cancel it', async () => {
    const { trigger } = await scheduleAlert();

    expect(trigger.timestamp).toBe(ALERT_TIME_MS + 2 * SECOND_MS);
  });

  test('uses a channel with the chime', async () => {
    const { notification, channel } = await scheduleAlert();

    expect(channel).toMatchObject({ id: notification.android.channelId, sound: 'chime' });
  });

  test('uses another channel, without sound, if sound is off', async () => {
    const { channel: soundChannel } = await scheduleAlert();

    const { channel } = await scheduleAlert({ hasSound: false });

    expect(channel.id).not.toBe(soundChannel.id);
    expect(channel.sound).toBeUndefined();
  });

  test('opens the app when it is tapped', async () => {
    const { notification } = await scheduleAlert();

    expect(notification.android.pressAction.launchActivity).toBe('default');
  });

  test('escapes markup, which Android would parse', async () => {
    const { notification } = await scheduleAlert({ body: '<b>R&D</b> %{count}' });

    expect(notification.body).toBe('&lt;b&gt;R&amp;D&lt;/b&gt; %{count}');
  });
});

describe('the countdown', () => {
  async function showCountdown(fields = {}) {
    await createNotifier().setCountdown({
      title: 'Title',
      body: 'Body',
      channelName: 'Countdown',
      endsAtMs: ALERT_TIME_MS,
      expiresAtMs: ALERT_TIME_MS,
      action: { id: 'pause', label: 'Pause' },
      ...fields,
    });
    return nativeModule.displayNotification.mock.lastCall[0];
  }

  test('counts down to the end, and is removed at the end', async () => {
    const { android } = await showCountdown();

    expect(android).toMatchObject({
      ongoing: true,
      showChronometer: true,
      chronometerDirection: 'down',
      timestamp: ALERT_TIME_MS,
      timeoutAfter: 25 * MINUTE_MS,
    });
  });

  test('has an action that does not open the app', async () => {
    const { android } = await showCountdown();

    expect(android.actions).toEqual([{ title: 'Pause', pressAction: { id: 'pause' } }]);
  });

  test('has no chronometer and no timeout while paused', async () => {
    const { android } = await showCountdown({ endsAtMs: null, expiresAtMs: null });

    expect(android.showChronometer).toBe(false);
    expect(android.timeoutAfter).toBeUndefined();
  });

  test('has no action during a break', async () => {
    const { android } = await showCountdown({ action: null });

    expect(android.actions).toBeUndefined();
  });

  test('escapes markup in the task title', async () => {
    const { title } = await showCountdown({ title: '<b>R&D</b> %{count}' });

    expect(title).toBe('&lt;b&gt;R&amp;D&lt;/b&gt; %{count}');
  });

  test('is removed by null', async () => {
    await createNotifier().setCountdown(null);

    expect(nativeModule.cancelAllNotificationsWithIds.mock.lastCall[0]).toEqual(['countdown']);
  });
});

describe('an event', () => {
  function registerHandler() {
    const handleEvent = jest.fn(async () => undefined);
    createNotifier().registerEventHandler(handleEvent);
    return handleEvent;
  }

  test.each(['pause', 'resume'])('for %s reaches the handler in a headless task', async (id) => {
    const handleEvent = registerHandler();

    await runHeadlessTask(EventType.ACTION_PRESS, { pressAction: { id } });

    expect(handleEvent.mock.calls).toEqual([[id]]);
  });

  test('for an action reaches the handler in the foreground', async () => {
    const handleEvent = registerHandler();

    await emitForegroundEvent(EventType.ACTION_PRESS, { pressAction: { id: 'pause' } });

    expect(handleEvent.mock.calls).toEqual([['pause']]);
  });

  test.each([
    ['focusEnd:1', [['delivered']]],
    ['countdown', []],
  ])('for the delivery of %s reports %j', async (id, expectedCalls) => {
    const handleEvent = registerHandler();

    await runHeadlessTask(EventType.DELIVERED, { notification: { id } });

    expect(handleEvent.mock.calls).toEqual(expectedCalls);
  });
});

describe('a cold start', () => {
  const notification = { data: { screen: 'focus' } };

  async function listTapsAfterLaunch(initialNotification) {
    nativeModule.getInitialNotification.mockResolvedValue(initialNotification);
    const notifier = createNotifier();
    notifier.registerEventHandler(jest.fn());
    await jest.advanceTimersByTimeAsync(0);
    const targets = [];
    notifier.subscribeToTaps((target) => targets.push(target));
    return targets;
  }

  test('reports the tap that caused it', async () => {
    const targets = await listTapsAfterLaunch({ notification, pressAction: { id: 'default' } });

    expect(targets).toEqual([{ screen: 'focus' }]);
  });

  test.each([
    ['a press of Pause', { notification, pressAction: { id: 'pause' } }],
    ['an old launch intent', { notification }],
  ])('reports no tap for %s', async (_, initialNotification) => {
    expect(await listTapsAfterLaunch(initialNotification)).toEqual([]);
  });
});
