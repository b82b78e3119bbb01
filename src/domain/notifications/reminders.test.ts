import { getUsualFocusHour, listReminders } from './reminders';
import {
  buildActiveSession,
  buildData,
  buildPlannedSession,
  buildSession,
  buildTask,
  NOW_MS,
  TODAY,
  type DataFields,
} from '../../../test/builders';
import { getDateKey, listDates, shiftDate, toLocalTime } from '../dateKey';
import { groupSessionsByMonth } from '../history/sessionsByMonth';
import { getMinuteOfDay } from '../time';

const TOMORROW = shiftDate(TODAY, 1);

function buildReminderData({ settings, ...fields }: DataFields = {}) {
  return buildData({
    tasks: [buildTask({ id: 'task' })],
    settings: { isPro: true, remindersOn: true, reminderMinute: 18 * 60, ...settings },
    ...fields,
  });
}

/** One session at `startMinute` on each of the `dayCount` days before `endDate`. */
function buildDailySessions(dayCount: number, startMinute: number, endDate = TODAY) {
  return listDates(shiftDate(endDate, -dayCount), dayCount).map((date) =>
    buildSession({ date, startMinute }),
  );
}

function getTimeMs(date: string, hour: number) {
  return toLocalTime(date, hour * 60).getTime();
}

describe('getUsualFocusHour', () => {
  test('returns null with sessions on only four days', () => {
    const months = groupSessionsByMonth(buildDailySessions(4, 14 * 60));

    expect(getUsualFocusHour(months, TODAY)).toBeNull();
  });

  test('counts days, so that one busy day does not decide the hour', () => {
    const busyDay = Array.from({ length: 9 }, () => buildSession({ startMinute: 8 * 60 }));
    const months = groupSessionsByMonth([...buildDailySessions(5, 14 * 60 + 40), ...busyDay]);

    expect(getUsualFocusHour(months, TODAY)).toBe(14);
  });

  test('ignores sessions older than 28 days', () => {
    const oldSessions = buildDailySessions(20, 8 * 60, shiftDate(TODAY, -27));
    const months = groupSessionsByMonth([...oldSessions, ...buildDailySessions(5, 14 * 60)]);

    expect(getUsualFocusHour(months, TODAY)).toBe(14);
  });
});

describe('listReminders', () => {
  test.each([
    ['a free user', { settings: { isPro: false } }],
    ['reminders that are off', { settings: { remindersOn: false } }],
    ['no open task', { tasks: [buildTask({ status: 'done' })] }],
  ])('returns none for %s', (_, fields) => {
    expect(listReminders(buildReminderData(fields), NOW_MS)).toEqual([]);
  });

  test('uses the chosen time on seven days while there is no usual hour', () => {
    const times = listReminders(buildReminderData(), NOW_MS).map(({ atMs }) => atMs);

    expect(times).toEqual(listDates(TODAY, 7).map((date) => getTimeMs(date, 18)));
  });

  test('uses the usual hour once it is known', () => {
    const data = buildReminderData({ sessions: buildDailySessions(5, 14 * 60 + 20) });

    expect(listReminders(data, NOW_MS)[0].atMs).toBe(getTimeMs(TODAY, 14));
  });

  test('uses the chosen time if the usual hour is in quiet hours', () => {
    const sessions = buildDailySessions(5, 23 * 60);
    const data = buildReminderData({ sessions, settings: { quietHoursOn: true } });

    expect(listReminders(data, NOW_MS)[0].atMs).toBe(getTimeMs(TODAY, 18));
  });

  test.each([
    ['an ended session', { sessions: [buildSession()] }],
    ['an active session', { timer: { session: buildActiveSession() } }],
  ])('skips a day with %s', (_, fields) => {
    const [firstReminder] = listReminders(buildReminderData(fields), NOW_MS);

    expect(getDateKey(firstReminder.atMs)).toBe(TOMORROW);
  });

  test('does not interrupt a session that runs past midnight', () => {
    const session = buildActiveSession({ startMinute: 23 * 60 + 50 });
    const data = buildReminderData({ timer: { session }, settings: { reminderMinute: 5 } });

    const [firstReminder] = listReminders(data, session.startedAtMs);

    expect(getDateKey(firstReminder.atMs)).toBe(shiftDate(TODAY, 2));
  });

  test('names the next best task until a planned session is due', () => {
    const tasks = [buildTask({ id: 'short', estimateMin: 5 }), buildTask({ id: 'planned' })];
    const plannedSessions = [buildPlannedSession({ taskId: 'planned', scheduledFor: TOMORROW })];

    const reminders = listReminders(buildReminderData({ tasks, plannedSessions }), NOW_MS);

    expect(reminders.slice(0, 2)).toMatchObject([
      { task: { id: 'short' }, plannedFocusMin: null },
      { task: { id: 'planned' }, plannedFocusMin: 25 },
    ]);
  });

  test('puts a time before the day start on the next calendar date', () => {
    const data = buildReminderData({ settings: { dayStartHour: 4, reminderMinute: 60 } });

    expect(listReminders(data, NOW_MS)[0].atMs).toBe(getTimeMs(TOMORROW, 1));
  });

  test('keeps the local time across a daylight-saving change', () => {
    const reminders = listReminders(buildReminderData(), getTimeMs('2027-03-12', 10));

    expect(reminders.map(({ atMs }) => getMinuteOfDay(atMs))).toEqual(Array(7).fill(18 * 60));
  });
});
