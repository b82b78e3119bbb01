import { act, screen, within } from '@testing-library/react-native';

import { toLocalTime } from '@/domain/dateKey';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';

import {
  buildData,
  buildSession,
  buildTask,
  NOW_MS,
  TODAY,
  type DataFields,
} from '../../../test/builders';
import { createFakeClock } from '../../../test/fakes/clock';
import { launchApp, pressControl, settleApp } from '../../../test/launchApp';

function launchAt(path: string, fields: DataFields = {}) {
  return launchApp({ path, data: buildData({ tasks: [buildTask({ id: 'task' })], ...fields }) });
}

function expectControl(role: string, name: string | RegExp) {
  expect(screen.getByRole(role, { name })).toBeOnTheScreen();
}

/** 28 December is the earliest of the 14 free dates. */
const SESSIONS_AROUND_LIMIT = [
  buildSession({ date: '2026-12-27', plannedFocusMin: 90 }),
  buildSession({ date: '2026-12-28', plannedFocusMin: 50 }),
  buildSession({ date: '2027-01-06', plannedFocusMin: 25 }),
];

describe('Progress', () => {
  test('shows an empty state in each chart', async () => {
    await launchAt('/progress');

    expect(screen.getByText(/this week’s first bar appears/)).toBeOnTheScreen();
    expect(screen.getByText('The hours you focus in will show here.')).toBeOnTheScreen();
    expect(screen.getByText('Complete a session to mark a day.')).toBeOnTheScreen();
  });

  test('names the best day', async () => {
    const best = buildSession({ date: '2027-01-06', plannedFocusMin: 165 });
    await launchAt('/progress', { sessions: [buildSession(), best] });

    expect(screen.getByText('Wednesday, 2h 45m')).toBeOnTheScreen();
  });

  test('shows a pressed bar in the caption', async () => {
    await launchAt('/progress', { sessions: SESSIONS_AROUND_LIMIT });

    await pressControl('Friday: 0m', 'radio');

    expect(screen.getByText('Friday')).toBeOnTheScreen();
  });

  test('explains the rhythm score after one press', async () => {
    await launchAt('/progress', { sessions: [buildSession()] });

    await pressControl('Rhythm: 35 · 1 of 14 days');

    expect(screen.getByText('5 of 70 points')).toBeOnTheScreen();
    expect(screen.getByText('30 of 30 points')).toBeOnTheScreen();
  });

  test('shows the goal, progress, time left and reward of an event', async () => {
    await launchAt('/progress', { progress: { eventCounts: { 'new-year-2027': 4 } } });

    for (const text of ['Finish 30 sessions', '4 of 30', '22 days left', /the Snowflake badge/]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test.each([
    [1, '4 – 10 January', '10:00: 25m · 15:00: 50m', '45678910'],
    [0, '10 – 16 January', '10:00: 25m', '10111213141516'],
    [6, '9 – 15 January', '10:00: 25m', '9101112131415'],
  ] as const)(
    'with first weekday %i, every chart puts a Sunday session in %s',
    async (firstWeekday, expectedTitle, expectedHours, expectedCalendarRow) => {
      const friday = buildSession({ date: '2027-01-08', startMinute: 900, plannedFocusMin: 50 });
      await launchAt('/progress', {
        sessions: [friday, buildSession()],
        settings: { firstWeekday },
      });

      expectControl('heading', expectedTitle);
      expectControl('radio', 'Sunday: 25m');
      expectControl('img', `Focus time by hour · ${expectedHours}`);
      const rows = screen.getAllByTestId('calendar-week');
      expect(rows.find((row) => within(row).queryByText('10'))).toHaveTextContent(
        expectedCalendarRow,
      );
    },
  );

  test('follows a new week start without a restart', async () => {
    const app = await launchAt('/progress');

    act(() => void app.actions.updateSettings({ firstWeekday: 0 }));

    expectControl('heading', '10 – 16 January');
  });

  test('charts a 00:30 session on the previous date if the day starts at 04:00', async () => {
    const app = await launchApp({
      data: buildData({ tasks: [buildTask({ id: 'task' })], settings: { dayStartHour: 4 } }),
      services: { clock: createFakeClock(toLocalTime(TODAY, 30).getTime()) },
    });
    act(() => void app.actions.startSession('task'));
    await app.advanceClock(25 * MINUTE_MS);
    act(() => void app.actions.dismissBreak());
    await settleApp();
    app.kill();

    await launchApp({ path: '/progress', services: app.services });

    expectControl('radio', 'Saturday: 25m');
  });
});

describe('the free history limit', () => {
  test('excludes a locked date from a week', async () => {
    await launchAt('/progress', { sessions: SESSIONS_AROUND_LIMIT, settings: { firstWeekday: 0 } });

    await pressControl('Previous week');
    await pressControl('Previous week');

    expectControl('radio', 'Sunday: Locked');
    expectControl('img', 'Focus time by hour · 10:00: 50m');
  });

  test('excludes a locked date from the calendar', async () => {
    await launchAt('/progress', { sessions: SESSIONS_AROUND_LIMIT });

    await pressControl('Previous month');

    expectControl('img', 'Active days · Monday 28');
  });

  test('requests the upgrade prompt for an earlier week', async () => {
    const app = await launchAt('/progress', { sessions: SESSIONS_AROUND_LIMIT });
    const reachedLimits: unknown[] = [];
    app.store.subscribe(({ reachedLimit }) => reachedLimits.push(reachedLimit));

    await pressControl('Previous week');
    await pressControl('Previous week');

    expect(reachedLimits).toContain('history');
  });

  test('does not apply to an upgraded user', async () => {
    const app = await launchAt('/progress', { sessions: SESSIONS_AROUND_LIMIT });
    act(() => void app.actions.recordProStatus(true));

    await pressControl('Previous week');
    await pressControl('Previous week');

    expectControl('radio', 'Sunday: 1h 30m');
  });

  test('limits Trends to 14 days', async () => {
    await launchAt('/trends', { sessions: SESSIONS_AROUND_LIMIT });

    expect(screen.getByText('1h 15m')).toBeOnTheScreen();
  });

  test('leads from Trends to the upgrade', async () => {
    const app = await launchAt('/trends');

    await pressControl('See Ringlow Pro');

    expect(app.getPathname()).toBe('/upgrade');
  });
});

describe('Trends', () => {
  async function launchUpgradedTrends(fields: DataFields) {
    const app = await launchAt('/trends', fields);
    act(() => void app.actions.recordProStatus(true));
    return app;
  }

  test('pages back to a month that loads after the launch', async () => {
    await launchUpgradedTrends({ sessions: [buildSession({ date: '2025-06-01' })] });

    await pressControl('Previous year');

    expectControl('radio', 'June 2025: 25m');
    expectControl('img', 'June 2025 · 25m · Active days: 1');
  });

  test('shows the completion rate', async () => {
    const sessions = [buildSession(), buildSession(), buildSession({ state: 'abandoned' })];
    await launchUpgradedTrends({ sessions });

    expectControl('group', 'Completion rate: 67%');
  });

  test.each([
    [4, /Too little to go on yet/],
    [5, 'Your tasks take 1.3× their estimate.'],
  ])('with %i finished tasks, says %s', async (taskCount, expectedText) => {
    const tasks = Array.from({ length: taskCount }, () =>
      buildTask({ status: 'done', completedAtMs: NOW_MS, estimateMin: 20 }),
    );
    const sessions = tasks.map(({ id }) => buildSession({ taskId: id }));
    await launchUpgradedTrends({ tasks, sessions });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('shows no figure while the history loads', async () => {
    const app = await launchUpgradedTrends({ sessions: [buildSession()] });

    act(() => app.store.setState({ historyStatus: 'loading' }));

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
    expect(screen.queryByText('All time')).toBeNull();
  });

  test('shows an error if the history cannot be read', async () => {
    const app = await launchUpgradedTrends({ sessions: [buildSession()] });

    act(() => app.store.setState({ historyStatus: 'failed' }));

    expectControl('heading', 'Trends need your full history');
  });
});

describe('a new day without a restart', () => {
  test('replaces the challenge on Today', async () => {
    const app = await launchAt('/', { progress: { challengeDays: [{ date: TODAY, count: 2 }] } });
    expectControl('group', 'Today’s challenge · Finish 3 sessions · 2 of 3');

    await app.advanceClock(14 * HOUR_MS);

    expectControl('group', 'Today’s challenge · Finish a session of 50 minutes · 0 of 1');
  });

  test('moves Progress to the new week and ends a missed streak', async () => {
    const progress = { streak: 3, bestStreak: 3, lastActiveDate: '2027-01-09' };
    const app = await launchAt('/progress', { progress });
    expectControl('group', 'Current streak: 3 days');

    await app.advanceClock(14 * HOUR_MS);

    expectControl('heading', '11 – 17 January');
    expectControl('group', 'Current streak: 0 days');
  });

  test.each([
    [17, '4 – 10 January'],
    [18, '11 – 17 January'],
  ])('%i hours after 10:00, with the day starting at 04:00, shows %s', async (hours, title) => {
    const app = await launchAt('/progress', { settings: { dayStartHour: 4 } });

    await app.advanceClock(hours * HOUR_MS);

    expectControl('heading', title);
  });
});
