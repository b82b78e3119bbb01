import { toLocalTime } from '@/domain/dateKey';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time';
import { createRuntime } from '@/shared/store/runtime';

import { syncAlerts } from './syncAlerts';
import { buildData, buildTask, NOW_MS, TODAY } from '../../../test/builders';
import { flushAsyncWork, launchRuntime } from '../../../test/launchRuntime';

const FOCUS_END_MS = NOW_MS + 25 * MINUTE_MS;
const BREAK_END_MS = NOW_MS + 30 * MINUTE_MS;
const REMINDER_SETTINGS = { isPro: true, remindersOn: true, reminderMinute: 18 * 60 };

async function launchWithTask({ title = 'Draft report', settings = {} } = {}) {
  const tasks = [buildTask({ id: 'task', title })];
  const runtime = await launchRuntime({ data: buildData({ tasks, settings }) });
  return { ...runtime, ...runtime.services };
}

async function launchWithSession(options = {}) {
  const app = await launchWithTask(options);
  app.actions.startSession('task');
  await flushAsyncWork();
  return app;
}

function listPendingTimes(notifier): number[] {
  return notifier.listPending().map(({ atMs }) => atMs);
}

describe('a session', () => {
  test('schedules its end and the end of its break when it starts', async () => {
    const { notifier } = await launchWithSession();

    expect(notifier.listPending()).toMatchObject([
      { atMs: FOCUS_END_MS, title: 'Session complete', body: 'Draft report · Take 5 minutes off' },
      { atMs: BREAK_END_MS, title: 'Break is over', body: 'Up next: Draft report' },
    ]);
  });

  test('schedules no break end for a 0-minute break', async () => {
    const settings = { lastPreset: { focusMin: 25, breakMin: 0 } };
    const { notifier } = await launchWithSession({ settings });

    expect(notifier.listPending()).toMatchObject([{ atMs: FOCUS_END_MS, body: 'Draft report' }]);
  });

  test('shows a title with markup and a placeholder literally', async () => {
    const { notifier } = await launchWithSession({ title: '<b>R&D</b> %{count}' });

    expect(notifier.listPending().map(({ body }) => body)).toEqual([
      '<b>R&D</b> %{count} · Take 5 minutes off',
      'Up next: <b>R&D</b> %{count}',
    ]);
  });

  test('is not scheduled again after an unrelated change', async () => {
    const { notifier, actions } = await launchWithSession();
    notifier.schedule.mockClear();

    actions.updateSettings({ dark: 'dark' });
    await flushAsyncWork();

    expect(notifier.schedule).not.toHaveBeenCalled();
  });

  test('is scheduled again on return to the app', async () => {
    const { notifier, appVisibility } = await launchWithSession();
    appVisibility.setVisible(false);
    notifier.schedule.mockClear();

    appVisibility.setVisible(true);
    await flushAsyncWork();

    expect(notifier.schedule).toHaveBeenCalledTimes(2);
  });

  test('is not announced again after the clock is set back', async () => {
    const { notifier, clock } = await launchWithSession();
    clock.setTime(FOCUS_END_MS);

    clock.setTime(NOW_MS - 12 * HOUR_MS);
    await flushAsyncWork();

    expect(listPendingTimes(notifier)).toEqual([BREAK_END_MS]);
  });

  test('is scheduled by the next sync after the notifier fails', async () => {
    const printWarning = jest.spyOn(console, 'warn').mockImplementation();
    const app = await launchWithTask();
    app.notifier.schedule.mockRejectedValueOnce(new Error('Schedule failed'));
    app.actions.startSession('task');
    await flushAsyncWork();

    await syncAlerts(app);

    expect(listPendingTimes(app.notifier)).toEqual([FOCUS_END_MS, BREAK_END_MS]);
    printWarning.mockRestore();
  });
});

describe('an alert that is due', () => {
  test('stays pending when its session ends in the background', async () => {
    const { notifier, appVisibility, clock } = await launchWithSession();
    appVisibility.setVisible(false);

    clock.setTime(FOCUS_END_MS);
    await flushAsyncWork();

    expect(listPendingTimes(notifier)).toEqual([FOCUS_END_MS, BREAK_END_MS]);
  });

  test('stays pending when its break ends in the background', async () => {
    const { notifier, appVisibility, clock } = await launchWithSession();
    appVisibility.setVisible(false);

    clock.setTime(BREAK_END_MS);
    await flushAsyncWork();

    expect(listPendingTimes(notifier)).toContain(BREAK_END_MS);
  });

  test('stays pending when the system starts the process in the background', async () => {
    const { notifier, appVisibility, clock, services, stop } = await launchWithSession();
    stop();
    appVisibility.setVisible(false);
    clock.setTime(FOCUS_END_MS + SECOND_MS);

    await launchRuntime({ services });

    expect(listPendingTimes(notifier)).toEqual([FOCUS_END_MS, BREAK_END_MS]);
  });

  test('is cancelled when its session ends on screen, so the chime is not doubled', async () => {
    const { notifier, clock } = await launchWithSession();

    clock.setTime(FOCUS_END_MS);
    await flushAsyncWork();

    expect(listPendingTimes(notifier)).toEqual([BREAK_END_MS]);
  });

  test('is dismissed on return to the app', async () => {
    const { notifier, appVisibility, clock } = await launchWithSession();
    appVisibility.setVisible(false);
    clock.setTime(FOCUS_END_MS);
    notifier.deliverDue(FOCUS_END_MS);

    appVisibility.setVisible(true);
    await flushAsyncWork();

    expect(notifier.listDelivered()).toEqual([]);
  });
});

describe('a relaunch', () => {
  test('cancels the alerts of a session that was paused just before the kill', async () => {
    const { notifier, actions, services, stop } = await launchWithSession();
    stop();
    actions.pauseSession();
    await actions.saveChanges();

    await launchRuntime({ services });

    expect(notifier.listPending()).toEqual([]);
  });

  test('leaves no notification of a session that ended long ago', async () => {
    const { notifier, clock, services, stop } = await launchWithSession();
    stop();
    clock.advanceBy(3 * HOUR_MS);
    notifier.deliverDue(clock.getNowMs());

    await launchRuntime({ services });

    expect(await notifier.listIds()).toEqual([]);
    expect(notifier.getCountdown()).toBeNull();
  });

  test('cancels nothing before the data is loaded', async () => {
    const { notifier, services, stop } = await launchWithSession();
    stop();

    await syncAlerts(createRuntime(services));

    expect(listPendingTimes(notifier)).toEqual([FOCUS_END_MS, BREAK_END_MS]);
  });
});

describe('quiet hours from 22:00 to 07:00', () => {
  async function startSessionAt(minuteOfDay: number) {
    const app = await launchWithTask({ settings: { quietHoursOn: true } });
    app.clock.setTime(toLocalTime(TODAY, minuteOfDay).getTime());
    app.actions.startSession('task');
    await flushAsyncWork();
    return app;
  }

  test('acceptance check 9: a session that ends at 23:00 has no sound or notification', async () => {
    const { notifier, clock, playChime, playHaptic, getData } = await startSessionAt(22 * 60 + 35);

    clock.advanceBy(25 * MINUTE_MS);
    await flushAsyncWork();

    expect(getData().timer.result.session.state).toBe('completed');
    expect(notifier.schedule).not.toHaveBeenCalled();
    expect(notifier.getCountdown()).toBeNull();
    expect(playChime).not.toHaveBeenCalled();
    expect(playHaptic).not.toHaveBeenCalled();
  });

  test('omit only the break end if it falls at 22:00', async () => {
    const { notifier } = await startSessionAt(21 * 60 + 30);

    expect(notifier.listPending()).toMatchObject([{ title: 'Session complete' }]);
  });

  test('allow an end at 07:00', async () => {
    const { notifier } = await startSessionAt(6 * 60 + 35);

    expect(notifier.listPending()).toHaveLength(2);
  });

  test('remove the countdown when they start', async () => {
    const { notifier } = await startSessionAt(21 * 60 + 50);

    expect(notifier.getCountdown().expiresAtMs).toBe(toLocalTime(TODAY, 22 * 60).getTime());
  });
});

describe('denied permission', () => {
  async function startSessionWithoutPermission() {
    const app = await launchWithTask();
    app.notifier.setPermission({ status: 'denied' });
    app.actions.startSession('task');
    await flushAsyncWork();
    return app;
  }

  test('runs the session and schedules nothing', async () => {
    const { notifier, store } = await startSessionWithoutPermission();

    expect(store.getState().timerPhase).toBe('running');
    expect(notifier.schedule).not.toHaveBeenCalled();
    expect(notifier.getCountdown()).toBeNull();
  });

  test('schedules the alerts once it is granted in the system settings', async () => {
    const { notifier, appVisibility } = await startSessionWithoutPermission();
    appVisibility.setVisible(false);
    notifier.setPermission({ status: 'granted' });

    appVisibility.setVisible(true);
    await flushAsyncWork();

    expect(listPendingTimes(notifier)).toEqual([FOCUS_END_MS, BREAK_END_MS]);
  });
});

describe('reminders', () => {
  test('name the next best task', async () => {
    const { notifier } = await launchWithTask({ settings: REMINDER_SETTINGS });

    expect(notifier.listPending()[0]).toMatchObject({
      atMs: toLocalTime(TODAY, 18 * 60).getTime(),
      title: 'Time to focus?',
      body: 'Up next: Draft report',
    });
  });

  test('are not scheduled in quiet hours', async () => {
    const settings = { ...REMINDER_SETTINGS, quietHoursOn: true, reminderMinute: 23 * 60 };
    const { notifier } = await launchWithTask({ settings });

    expect(notifier.listPending()).toEqual([]);
  });

  test('are cancelled when the upgrade lapses', async () => {
    const { notifier, actions } = await launchWithTask({ settings: REMINDER_SETTINGS });

    actions.recordProStatus(false);
    await flushAsyncWork();

    expect(notifier.listPending()).toEqual([]);
  });
});

test('delete all data cancels the alerts, the reminders and the countdown', async () => {
  const { notifier, actions } = await launchWithSession({ settings: REMINDER_SETTINGS });

  await actions.deleteAllData();
  await flushAsyncWork();

  expect(await notifier.listIds()).toEqual([]);
  expect(notifier.getCountdown()).toBeNull();
});
