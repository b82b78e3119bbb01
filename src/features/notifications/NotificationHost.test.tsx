import { act, screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/domain/time';

import {
  buildActiveSession,
  buildData,
  buildPlannedSession,
  buildTask,
  type DataFields,
} from '../../../test/builders';
import { createFakeNotifier } from '../../../test/fakes/notifier';
import { launchApp, pressControl, settleApp } from '../../../test/launchApp';
import { launchRuntime } from '../../../test/launchRuntime';

const REMINDER_SETTINGS = { isPro: true, remindersOn: true };
const EXPLANATION_TITLE = 'Know when time is up';

function buildTaskData(fields: DataFields = {}) {
  return buildData({ tasks: [buildTask({ id: 'task' })], ...fields });
}

function createNotifierWith(permission) {
  const notifier = createFakeNotifier();
  notifier.setPermission(permission);
  return notifier;
}

async function runAction(action: () => unknown) {
  act(() => void action());
  await settleApp();
}

describe('a tap', () => {
  test('on a timer alert opens Focus in a running app', async () => {
    const app = await launchApp({
      data: buildTaskData({ timer: { session: buildActiveSession() } }),
    });
    const { notifier } = app.services;

    await runAction(() => notifier.tap(notifier.listPending()[0]));

    expect(app.getPathname()).toBe('/focus');
  });

  test('on a break end opens Focus from a cold start', async () => {
    const data = buildTaskData({ timer: { session: buildActiveSession() } });
    const { services, actions, stop } = await launchRuntime({ data });
    const [, breakEnd] = services.notifier.listPending();
    services.clock.advanceBy(25 * MINUTE_MS);
    actions.dismissResult();
    await actions.saveChanges();
    stop();
    services.clock.advanceBy(5 * MINUTE_MS);
    services.notifier.tap(breakEnd);

    const app = await launchApp({ services });

    expect(app.getPathname()).toBe('/focus');
  });

  test('on a reminder opens Session Setup from a cold start', async () => {
    const data = buildTaskData({ settings: REMINDER_SETTINGS });
    const { services, stop } = await launchRuntime({ data });
    stop();
    services.notifier.tap(services.notifier.listPending()[0]);

    const app = await launchApp({ services });

    expect(app.getPathname()).toBe('/task/task/setup');
  });

  test('on the reminder of a planned session opens Task Detail', async () => {
    const plannedSessions = [buildPlannedSession()];
    const app = await launchApp({
      data: buildTaskData({ plannedSessions, settings: REMINDER_SETTINGS }),
    });
    const { notifier } = app.services;

    await runAction(() => notifier.tap(notifier.listPending()[0]));

    expect(app.getPathname()).toBe('/task/task');
  });

  test('on the reminder of a deleted task opens nothing', async () => {
    const app = await launchApp({ data: buildTaskData({ settings: REMINDER_SETTINGS }) });
    const [reminder] = app.services.notifier.listPending();
    await runAction(() => app.actions.deleteTask('task'));

    await runAction(() => app.services.notifier.tap(reminder));

    expect(app.getPathname()).toBe('/');
  });
});

describe('the permission explanation', () => {
  async function launchBeforeFirstStart(status = 'undetermined', settings = {}) {
    const notifier = createNotifierWith({ status });
    const data = buildTaskData({
      settings: { hasSeenNotificationExplanation: false, ...settings },
    });
    return { notifier, ...(await launchApp({ data, services: { notifier } })) };
  }

  async function startFirstSession(status?: string) {
    const app = await launchBeforeFirstStart(status);
    await runAction(() => app.actions.startSession('task'));
    return app;
  }

  function queryExplanation() {
    return screen.queryByRole('heading', { name: EXPLANATION_TITLE });
  }

  test('does not show at launch', async () => {
    await launchBeforeFirstStart();

    expect(queryExplanation()).toBeNull();
  });

  test('shows at the first start, before the system prompt, with the timer running', async () => {
    const { notifier, store } = await startFirstSession();

    expect(queryExplanation()).toBeOnTheScreen();
    expect(notifier.requestPermission).not.toHaveBeenCalled();
    expect(store.getState().timerPhase).toBe('running');
  });

  test('shows when reminders are turned on before any session', async () => {
    const { actions } = await launchBeforeFirstStart('undetermined', { isPro: true });

    await runAction(() => actions.updateSettings({ remindersOn: true }));

    expect(queryExplanation()).toBeOnTheScreen();
  });

  test('does not show if the permission is already granted', async () => {
    await startFirstSession('granted');

    expect(queryExplanation()).toBeNull();
  });

  test('schedules the running session once the prompt is accepted', async () => {
    const { notifier } = await startFirstSession();

    await pressControl('Turn on notifications');

    expect(notifier.listPending()).toHaveLength(2);
  });

  test('points to Settings if the prompt is refused', async () => {
    const { notifier } = await startFirstSession();
    notifier.setPromptAnswer('denied');

    await pressControl('Turn on notifications');

    expect(screen.getByText(/You can turn them on in Settings/)).toBeOnTheScreen();
  });

  test('shows no system prompt after Not now', async () => {
    const { notifier } = await startFirstSession();

    await pressControl('Not now');

    expect(notifier.requestPermission).not.toHaveBeenCalled();
  });

  test('does not show again after a relaunch', async () => {
    const { services, kill } = await startFirstSession();
    await pressControl('Not now');
    kill();

    await launchApp({ services });

    expect(queryExplanation()).toBeNull();
  });
});

test('a session that ends without permission shows its summary in the app', async () => {
  const notifier = createNotifierWith({ status: 'denied' });
  const data = buildTaskData({ timer: { session: buildActiveSession() } });
  const app = await launchApp({ data, services: { notifier } });

  await app.advanceClock(25 * MINUTE_MS);

  expect(app.getPathname()).toBe('/focus');
  expect(app.getData().timer.result.earnedXp).toBe(35);
});

describe('the banner in Settings', () => {
  async function openSettings(permission) {
    const notifier = createNotifierWith(permission);
    return (await launchApp({ path: '/settings', services: { notifier } })).services;
  }

  test.each([
    ['openNotificationSettings', { status: 'denied' }],
    ['requestPermission', { status: 'undetermined' }],
    ['openAlarmSettings', { canScheduleExactAlarms: false }],
  ])('calls %s for %o', async (functionName, permission) => {
    const { notifier } = await openSettings(permission);

    await pressControl('Turn on');

    expect(notifier[functionName]).toHaveBeenCalledTimes(1);
  });

  test('disappears on return from the system settings with permission', async () => {
    const { notifier, appVisibility } = await openSettings({ status: 'denied' });
    appVisibility.setVisible(false);
    notifier.setPermission({ status: 'granted' });

    await runAction(() => appVisibility.setVisible(true));

    expect(screen.queryByRole('button', { name: 'Turn on' })).toBeNull();
  });
});
