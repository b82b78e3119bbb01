import { beginPlannedSession, beginSession } from './sessionStart';
import {
  buildContext,
  buildData,
  buildPlannedSession,
  buildSession,
  buildTask,
} from '../../../test/builders';

const tasks = [buildTask({ id: 'task' }), buildTask({ id: 'done', status: 'done' })];

test('a second start leaves the active session unchanged', () => {
  const data = beginSession(buildData({ tasks }), 'task', undefined, buildContext());

  expect(beginSession(data, 'task', undefined, buildContext())).toBe(data);
});

test.each(['done', 'unknown'])('the %s task starts no session', (taskId) => {
  expect(
    beginSession(buildData({ tasks }), taskId, undefined, buildContext()).timer.session,
  ).toBeNull();
});

test('the choices become the next defaults', () => {
  const choices = { preset: { focusMin: 50, breakMin: 10 }, energy: 'high' };

  const { settings } = beginSession(buildData({ tasks }), 'task', choices, buildContext());

  expect(settings).toMatchObject({ lastPreset: choices.preset, lastEnergy: 'high' });
});

test('a planned session does not change the default preset', () => {
  const plannedSessions = [buildPlannedSession({ id: 'planned', plannedFocusMin: 17 })];

  const data = beginPlannedSession(
    buildData({ tasks, plannedSessions }),
    'planned',
    buildContext(),
  );

  expect(data.settings.lastPreset).toEqual({ focusMin: 25, breakMin: 5 });
});

test.each([
  [1, { breakMin: 5, cycle: { position: 2, length: 4 } }],
  [3, { breakMin: 15, cycle: { position: 4, length: 4 } }],
  [4, { breakMin: 5, cycle: { position: 1, length: 4 } }],
])('after %i completed sessions today the next one has %j', (completedCount, expected) => {
  const sessions = [
    ...Array.from({ length: completedCount }, () => buildSession()),
    buildSession({ state: 'abandoned' }),
    buildSession({ date: '2027-01-09' }),
  ];
  const data = buildData({ tasks, sessions, settings: { longBreakOn: true } });

  expect(beginSession(data, 'task', undefined, buildContext()).timer.session).toMatchObject(
    expected,
  );
});
