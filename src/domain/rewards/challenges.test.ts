import { listDates } from '../dateKey';
import {
  advanceChallenge,
  DAILY_CHALLENGES,
  getChallengeCount,
  getDailyChallenge,
} from './challenges';
import { rewardEndedSession, rewardFinishedTask } from './grantRewards';
import {
  buildContext,
  buildData,
  buildSession,
  buildSubtask,
  buildTask,
  TODAY,
} from '../../../test/builders';
import { INITIAL_PROGRESS } from '../schemas/progress';

const ROTATION_DATES = listDates('2027-01-01', DAILY_CHALLENGES.length);

test('rotates through 16 different challenges', () => {
  const challenges = ROTATION_DATES.map((date) => JSON.stringify(getDailyChallenge(date)));

  expect(new Set(challenges).size).toBe(16);
});

test.each(['2026-12-25', '2027-01-10', '2027-01-26'])('asks for 3 sessions on %s', (date) => {
  expect(getDailyChallenge(date)).toEqual({ metric: 'completedSessions', target: 3 });
});

test.each(ROTATION_DATES)('a free user completes the challenge of %s in three sessions', (date) => {
  const subtasks = Array.from({ length: 5 }, () => buildSubtask({ done: true }));
  const task = buildTask({ id: 'task', subtasks });
  let data = buildData({ tasks: [task] });

  for (const plannedFocusMin of [25, 25, 50]) {
    data = rewardEndedSession(data, buildSession({ date, plannedFocusMin }));
    data = rewardFinishedTask(data, { ...buildContext(), today: date });
  }

  expect(data.progress.counters.completedChallenges).toBe(1);
});

test('is not complete one short of its target', () => {
  const progress = advanceChallenge(INITIAL_PROGRESS, { completedSessions: 2 }, TODAY);

  expect(progress.counters.completedChallenges).toBeUndefined();
});

test('ignores the increments of other counters', () => {
  const progress = advanceChallenge(INITIAL_PROGRESS, { finishedTasks: 1 }, TODAY);

  expect(getChallengeCount(progress, TODAY)).toBe(0);
});

test('starts at 0 on the next date', () => {
  const progress = advanceChallenge(INITIAL_PROGRESS, { completedSessions: 2 }, TODAY);

  expect(getChallengeCount(progress, '2027-01-11')).toBe(0);
});

test('continues after a return to the previous date', () => {
  const before = advanceChallenge(INITIAL_PROGRESS, { completedSessions: 2 }, TODAY);
  const nextDay = advanceChallenge(before, { longSessions: 1 }, '2027-01-11');

  const after = advanceChallenge(nextDay, { completedSessions: 1 }, TODAY);

  expect(getChallengeCount(after, TODAY)).toBe(3);
});

test('stores at most three dates', () => {
  const sessions = listDates(TODAY, 40).map((date) => buildSession({ date }));

  expect(sessions.reduce(rewardEndedSession, buildData()).progress.challengeDays).toHaveLength(3);
});
