import type { AppData } from '../appData';
import { listDates } from '../dateKey';
import { listBadgeStatuses, selectFeaturedBadges } from './badges';
import { rewardEndedSession, rewardFinishedTask } from './grantRewards';
import {
  buildContext,
  buildData,
  buildSession,
  buildSubtask,
  buildTask,
  NOW_MS,
  TODAY,
} from '../../../test/builders';
import type { Session } from '../schemas/session';

function endSessions(count: number, fields: Partial<Session> = {}, data = buildData()): AppData {
  return Array.from({ length: count }, () => buildSession(fields)).reduce(rewardEndedSession, data);
}

function endSessionsOn(dates: string[]): AppData {
  return dates.map((date) => buildSession({ date })).reduce(rewardEndedSession, buildData());
}

function finishTasks(count: number, nowMs = NOW_MS): AppData {
  return Array.from({ length: count }).reduce(
    (data) => rewardFinishedTask(data, buildContext(nowMs)),
    buildData(),
  );
}

function checkSubtasks(count: number): AppData {
  const subtasks = Array.from({ length: count }, () => buildSubtask({ done: true }));
  return endSessions(1, {}, buildData({ tasks: [buildTask({ id: 'task', subtasks })] }));
}

/** "Finish a session" is the challenge of 1 January and of every 16th date after it. */
function meetChallenges(count: number): AppData {
  return endSessionsOn(listDates('2027-01-01', count * 16).filter((_, index) => index % 16 === 0));
}

function listCodes({ progress }: AppData): string[] {
  return progress.badges.map(({ code }) => code);
}

describe.each<[string, number, (count: number) => AppData]>([
  ['firstSession', 1, (count) => endSessions(count)],
  ['finisher', 10, (count) => finishTasks(count)],
  ['weekStreak', 7, (count) => endSessionsOn(listDates(TODAY, count))],
  ['deepWorker', 5, (count) => endSessions(count, { plannedFocusMin: 90 })],
  ['earlyStart', 5, (count) => endSessions(count, { startMinute: 7 * 60 + 59 })],
  ['nightOwl', 5, (count) => endSessions(count, { startMinute: 21 * 60 })],
  ['secondWind', 5, (count) => endSessions(count, { outcome: 'extended' })],
  ['stepByStep', 50, checkSubtasks],
  ['challenger', 10, meetChallenges],
  ['monthStreak', 30, (count) => endSessionsOn(listDates(TODAY, count))],
  ['hundredSessions', 100, (count) => endSessions(count)],
  ['hundredHours', 6000, (count) => endSessions(count, { plannedFocusMin: 1 })],
  ['winter2027', 30, (count) => endSessions(count)],
  ['spring2027', 15, (count) => finishTasks(count, Date.parse('2027-04-10T12:00Z'))],
  ['summer2027', 12, (count) => endSessionsOn(listDates('2027-07-05', count))],
  ['autumn2027', 900, (count) => endSessions(count, { date: '2027-10-04', plannedFocusMin: 1 })],
])('%s', (code, threshold, simulateActivity) => {
  test(`is locked at ${threshold - 1}`, () => {
    expect(listCodes(simulateActivity(threshold - 1))).not.toContain(code);
  });

  test(`unlocks at ${threshold}`, () => {
    expect(listCodes(simulateActivity(threshold))).toContain(code);
  });
});

test.each<[string, Partial<Session>]>([
  ['deepWorker', { plannedFocusMin: 90, actualFocusSec: 90 * 60 - 1 }],
  ['earlyStart', { startMinute: 8 * 60 }],
  ['earlyStart', { startMinute: 3 * 60 + 59 }],
  ['nightOwl', { startMinute: 20 * 60 + 59 }],
  ['nightOwl', { startMinute: 4 * 60 }],
  ['firstSession', { state: 'abandoned' }],
])('%s ignores sessions with %j', (code, fields) => {
  expect(listCodes(endSessions(5, fields))).not.toContain(code);
});

test('records a badge once, at the end of the session that earned it', () => {
  const { progress } = endSessionsOn([TODAY, '2027-01-11']);

  expect(progress.badges).toEqual([{ code: 'firstSession', unlockedAtMs: NOW_MS + 1_500_000 }]);
});

test('keeps a streak badge after the streak ends', () => {
  expect(listCodes(endSessionsOn([...listDates(TODAY, 7), '2027-02-10']))).toContain('weekStreak');
});

test('measures a locked streak badge by the current streak', () => {
  const { progress } = endSessionsOn([...listDates('2027-01-01', 5), TODAY]);

  const badge = listBadgeStatuses(progress, TODAY).find(({ code }) => code === 'weekStreak');

  expect(badge?.count).toBe(1);
});

test.each([
  [29, false],
  [30, true],
])('after an event with %i of 30 sessions, its badge is listed: %s', (count, isExpected) => {
  const badges = listBadgeStatuses(endSessions(count).progress, '2027-02-01');

  expect(badges.some(({ code }) => code === 'winter2027')).toBe(isExpected);
});

test('features the two latest badges and the two nearest their goal', () => {
  const { progress } = buildData({
    progress: {
      badges: ['firstSession', 'nightOwl', 'earlyStart'].map((code, index) => ({
        code,
        unlockedAtMs: index,
      })),
      counters: { finishedTasks: 7, deepSessions: 4, checkedSubtasks: 10 },
    },
  });

  const featured = selectFeaturedBadges(listBadgeStatuses(progress, TODAY), 4);

  const expectedCodes = ['earlyStart', 'nightOwl', 'deepWorker', 'finisher'];
  expect(featured.map(({ code }) => code)).toEqual(expectedCodes);
});
