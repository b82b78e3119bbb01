import { applyRescue } from './rescue';
import { endActiveSession, endExpiredSession } from './sessionEnd';
import {
  buildActiveSession,
  buildContext,
  buildData,
  buildSubtask,
  buildTask,
  NOW_MS,
  TODAY,
} from '../../../test/builders';
import { HOUR_MS, MINUTE_MS } from '../time';

function buildRunningData(taskFields = {}) {
  const tasks = [buildTask({ id: 'task', ...taskFields })];
  return buildData({ tasks, timer: { session: buildActiveSession() } });
}

function getTimeAt(minute: number) {
  return NOW_MS + minute * MINUTE_MS;
}

function extendBy15(data) {
  return applyRescue(data, { kind: 'extend', minutes: 15 }, buildContext());
}

test.each([
  [getTimeAt(12.5) - 1, 'abandoned'],
  [getTimeAt(12.5), 'completed'],
])('a 25-minute session finished at %i is %s', (endMs, expectedState) => {
  expect(endActiveSession(buildRunningData(), endMs).timer.result.session.state).toBe(
    expectedState,
  );
});

test('an abandoned session has no break', () => {
  expect(endActiveSession(buildRunningData(), getTimeAt(5)).timer.breakPeriod).toBeNull();
});

test('a session one millisecond before zero does not end', () => {
  const data = buildRunningData();

  expect(endExpiredSession(data, getTimeAt(25) - 1)).toBe(data);
});

test('the break of an expired session starts at its scheduled end', () => {
  const { breakPeriod } = endExpiredSession(buildRunningData(), NOW_MS + HOUR_MS).timer;

  expect(breakPeriod).toMatchObject({ startedAtMs: getTimeAt(25), endsAtMs: getTimeAt(30) });
});

test('a subtask that paid in one session does not pay in the next', () => {
  const subtasks = [buildSubtask({ done: true })];
  const first = endActiveSession(buildRunningData({ subtasks }), getTimeAt(25));
  const restarted = { ...first, timer: { ...first.timer, session: buildActiveSession() } };

  const second = endActiveSession(restarted, getTimeAt(25));

  expect([first, second].map(({ timer }) => timer.result.earnedXp)).toEqual([37, 35]);
});

describe('rescues', () => {
  test('an extended session keeps its planned minutes and ends as extended', () => {
    const { result } = endExpiredSession(extendBy15(buildRunningData()), NOW_MS + HOUR_MS).timer;

    expect(result.session).toMatchObject({
      plannedFocusMin: 25,
      actualFocusSec: 2400,
      outcome: 'extended',
    });
  });

  test('an extension does not move the 50% mark', () => {
    const { result } = endActiveSession(extendBy15(buildRunningData()), getTimeAt(13)).timer;

    expect(result.session.state).toBe('completed');
  });

  test('Split plans the remainder for today, rounded up', () => {
    const data = applyRescue(buildRunningData(), { kind: 'split' }, buildContext(getTimeAt(8.5)));

    expect(data.plannedSessions).toMatchObject([{ plannedFocusMin: 17, scheduledFor: TODAY }]);
  });

  test.each([
    [8, 'abandoned'],
    [20, 'completed'],
  ])('Reschedule at minute %i ends the session as %s', (minute, state) => {
    const request = { kind: 'reschedule', date: '2027-01-11' };

    const { result } = applyRescue(
      buildRunningData(),
      request,
      buildContext(getTimeAt(minute)),
    ).timer;

    expect(result.session).toMatchObject({
      state,
      outcome: 'rescheduled',
      actualFocusSec: minute * 60,
    });
    expect(result.session.rescues).toMatchObject([{ kind: 'reschedule', newDate: '2027-01-11' }]);
  });

  test('a paused session stays paused when it is extended', () => {
    const session = buildActiveSession({ runningSinceMs: null, pausedAtMs: NOW_MS });

    const data = extendBy15(buildData({ timer: { session } }));

    expect(data.timer.session).toMatchObject({ runningSinceMs: null, rescues: [{ minutes: 15 }] });
  });
});
