import { act, fireEvent, screen } from '@testing-library/react-native';
import * as KeepAwake from 'expo-keep-awake';
import { AccessibilityInfo } from 'react-native';

import { toLocalTime } from '@/domain/dateKey';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import * as AppTextModule from '@/shared/components/AppText';

import {
  buildActiveSession,
  buildData,
  buildSubtask,
  buildTask,
  TODAY,
} from '../../../test/builders';
import { launchApp, pressControl, selectPickerValue, settleApp } from '../../../test/launchApp';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

function launchInFocus({ session = {}, task = {}, ...fields } = {}) {
  const tasks = [buildTask({ id: 'task', ...task })];
  const timer = { session: buildActiveSession(session) };
  return launchApp({ path: '/focus', data: buildData({ tasks, timer, ...fields }) });
}

async function openRescue() {
  await pressControl('Rescue');
  await settleApp();
}

describe('a running session', () => {
  test('renders only the clock text and writes nothing as seconds pass', async () => {
    const renderText = jest.spyOn(AppTextModule, 'AppText');
    const app = await launchInFocus();
    renderText.mockClear();
    app.services.storage.writtenKeys = [];

    for (let second = 0; second < 5; second += 1) await app.advanceClock(SECOND_MS);

    expect(new Set(renderText.mock.calls.map(([props]) => props.role))).toEqual(new Set(['timer']));
    expect(app.services.storage.writtenKeys).toEqual([]);
    app.kill();
    renderText.mockRestore();
  });

  test('is announced once a minute', async () => {
    const app = await launchInFocus();
    AccessibilityInfo.announceForAccessibility.mockClear();

    for (let step = 0; step < 4; step += 1) await app.advanceClock(20 * SECOND_MS);

    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['24 minutes left']]);
  });

  test('continues in the timer bar after Focus is closed', async () => {
    const app = await launchInFocus();

    await pressControl('Close');
    await app.advanceClock(MINUTE_MS);

    expect(app.getPathname()).toBe('/');
    expect(screen.getByRole('timer')).toHaveTextContent('24:00');
  });

  test('is the destination of every other Start', async () => {
    const app = await launchInFocus();
    const { session } = app.getData().timer;
    await pressControl('Close');

    await pressControl('Start');

    expect(app.getPathname()).toBe('/focus');
    expect(app.getData().timer.session).toBe(session);
  });

  test('hides all but the ring until the screen is tapped', async () => {
    await launchInFocus();

    await pressControl('Show only the ring');
    expect(screen.queryByRole('button', { name: 'Pause' })).toBeNull();
    await pressControl('Show controls');

    expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });

  test.each([true, false])('keeps the screen awake if keepAwakeOn is %s', async (keepAwakeOn) => {
    KeepAwake.useKeepAwake.mockClear();

    await launchInFocus({ settings: { keepAwakeOn } });

    expect(KeepAwake.useKeepAwake.mock.calls.length > 0).toBe(keepAwakeOn);
  });

  test('pays 2 XP once for a subtask that is checked, unchecked and checked', async () => {
    const app = await launchInFocus({ task: { subtasks: [buildSubtask({ title: 'Outline' })] } });

    for (let pressCount = 0; pressCount < 3; pressCount += 1)
      await pressControl('Outline', 'checkbox');
    await app.advanceClock(25 * MINUTE_MS);

    expect(screen.getByText('+37 XP')).toBeOnTheScreen();
  });
});

describe('the summary and the break', () => {
  test('the break counts down from the end of the session', async () => {
    const app = await launchInFocus();

    await app.advanceClock(27 * MINUTE_MS);
    await pressControl('Break');

    expect(screen.getByRole('timer')).toHaveTextContent('03:00');
  });

  test('Skip break returns to Today', async () => {
    const app = await launchInFocus();
    await app.advanceClock(25 * MINUTE_MS);

    await pressControl('Skip break');

    expect(app.getPathname()).toBe('/');
    expect(screen.getByText('35 / 100 XP')).toBeOnTheScreen();
  });

  test('the next session is one tap away after the break', async () => {
    const app = await launchInFocus();
    await app.advanceClock(30 * MINUTE_MS);

    await pressControl('Start next session');

    expect(screen.getByRole('timer')).toHaveTextContent('25:00');
  });

  test('a 0-minute break has no countdown', async () => {
    const app = await launchInFocus({ session: { breakMin: 0 } });

    await app.advanceClock(25 * MINUTE_MS);

    expect(screen.queryByRole('timer')).toBeNull();
  });

  test('the task can be marked done', async () => {
    const app = await launchInFocus();
    await app.advanceClock(25 * MINUTE_MS);

    await pressControl('Mark task as done', 'checkbox');

    expect(app.getData().taskBuckets.flat()).toMatchObject([{ status: 'done' }]);
  });
});

describe('Rescue', () => {
  test('check 5: Extend +10 adds ten minutes and stores a rescue event', async () => {
    const app = await launchInFocus();
    await openRescue();

    await pressControl('Extend +10 min');

    expect(screen.getByRole('timer')).toHaveTextContent('35:00');
    expect(app.getData().timer.session.rescues).toMatchObject([{ kind: 'extend', minutes: 10 }]);
  });

  test('check 6: the fourth rescue of a free user shows the upgrade prompt', async () => {
    const app = await launchInFocus({ progress: { rescueUsage: { date: TODAY, count: 3 } } });

    await openRescue();

    expect(screen.getAllByText(/3 rescues/).length).toBeGreaterThan(0);
    expect(screen.queryByRole('button', { name: 'Split' })).toBeNull();
    expect(app.store.getState().timerPhase).toBe('running');
  });

  test('a double tap extends once', async () => {
    const app = await launchInFocus();
    await openRescue();
    const button = screen.getByRole('button', { name: 'Extend +5 min' });

    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(app.getData().timer.session.rescues).toHaveLength(1);
  });

  test('the remainder of a split session starts from Today in one tap', async () => {
    const app = await launchInFocus();
    await app.advanceClock(8 * MINUTE_MS);
    await openRescue();
    await pressControl('Split');
    await pressControl('Done');

    await pressControl('Start planned session: Draft report');

    expect(screen.getByRole('timer')).toHaveTextContent('17:00');
    expect(app.getData().plannedSessions).toEqual([]);
  });

  test('a free user reschedules to tomorrow', async () => {
    const app = await launchInFocus();
    await openRescue();

    await pressControl('Reschedule');
    await pressControl('Tomorrow');

    expect(app.getData().plannedSessions).toMatchObject([{ scheduledFor: '2027-01-11' }]);
  });

  test('an upgraded user reschedules to a picked date', async () => {
    const app = await launchInFocus({ settings: { isPro: true } });
    await openRescue();

    await pressControl('Reschedule');
    await pressControl('Pick a date');
    await selectPickerValue(toLocalTime('2027-02-03'));

    expect(app.getData().plannedSessions).toMatchObject([{ scheduledFor: '2027-02-03' }]);
  });
});
