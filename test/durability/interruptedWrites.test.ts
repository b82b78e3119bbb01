import { MINUTE_MS } from '@/domain/time';

import { createIdSequence, openStorageCopy, runTimersUntil } from './coreRuntime';
import {
  buildActiveSession,
  buildData,
  buildPlannedSession,
  buildProject,
  buildSession,
  buildSubtask,
  buildTask,
  NOW_MS,
  toStoredEntries,
} from '../builders';
import { createFakeClock } from '../fakes/clock';

const subtasks = [buildSubtask({ id: 'subtask', done: true })];
const task = buildTask({ id: 'task', projectId: 'project', subtasks });
const oldSession = buildSession({ id: 'old', date: '2025-03-01' });
const plannedSession = buildPlannedSession({ id: 'planned' });
const records = {
  tasks: [task, buildTask({ id: 'other', projectId: 'project' })],
  projects: [buildProject({ id: 'project' })],
  sessions: [oldSession, buildSession({ date: '2027-01-09' })],
  plannedSessions: [plannedSession],
  settings: { isPro: true },
};
const IDLE = buildData(records);
const RUNNING = buildData({ ...records, timer: { session: buildActiveSession() } });
const PAUSED = buildData({
  ...records,
  timer: { session: buildActiveSession({ runningSinceMs: null, pausedAtMs: NOW_MS }) },
});
const ON_BREAK = buildData({
  ...records,
  timer: {
    breakPeriod: { taskId: 'task', startedAtMs: NOW_MS, endsAtMs: NOW_MS + 30 * MINUTE_MS },
  },
});
const BACKUP = buildData({
  tasks: [buildTask()],
  sessions: [buildSession({ date: '2024-06-01' })],
});
const CHOICES = { preset: { focusMin: 50, breakMin: 10 }, energy: 'low' };

/** The initial data, the action's name and its arguments. */
const CASES = [
  [IDLE, 'saveTask', [{ ...task, title: 'Renamed' }]],
  [IDLE, 'setTaskStatus', ['task', 'done']],
  [
    IDLE,
    'undoTaskStatus',
    [{ ...task, status: 'archived', plannedSessions: [buildPlannedSession()] }],
  ],
  [IDLE, 'setSubtaskDone', ['task', 'subtask', false]],
  [RUNNING, 'deleteTask', ['task']],
  [IDLE, 'saveProject', [buildProject()]],
  [IDLE, 'deleteProject', ['project', 'keepTasks']],
  [RUNNING, 'deleteProject', ['project', 'deleteTasks']],
  [IDLE, 'startSession', ['task', CHOICES]],
  [IDLE, 'startPlannedSession', ['planned']],
  [ON_BREAK, 'startFollowUpSession', []],
  [ON_BREAK, 'dismissBreak', []],
  [RUNNING, 'pauseSession', []],
  [PAUSED, 'resumeSession', []],
  [RUNNING, 'endSession', []],
  [RUNNING, 'rescueSession', [{ kind: 'extend', minutes: 5 }]],
  [RUNNING, 'rescueSession', [{ kind: 'split' }]],
  [RUNNING, 'rescueSession', [{ kind: 'reschedule', date: '2027-02-01' }]],
  [IDLE, 'planSession', [buildPlannedSession()]],
  [IDLE, 'removePlannedSession', ['planned']],
  [IDLE, 'saveSession', [{ ...oldSession, date: '2025-04-01' }]],
  [IDLE, 'deleteSession', ['old']],
  [IDLE, 'updateSettings', [{ lang: 'fr' }]],
  [IDLE, 'recordProStatus', [false]],
  [RUNNING, 'replaceData', [BACKUP]],
  [RUNNING, 'deleteAllData', []],
].map(([data, name, parameters]) => ({ data, name, parameters }));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

function openStorage(values: Map<string, string>, minute = 20) {
  return openStorageCopy(values, createFakeClock(NOW_MS + minute * MINUTE_MS), createIdSequence());
}

/** Runs an action on a storage that stops after `writeCount` writes. */
async function runInterrupted({ data, name, parameters }, writeCount: number) {
  const app = await openStorage(new Map(toStoredEntries(data)));
  app.storage.remainingWriteCount = writeCount;
  await runTimersUntil(app.actions[name](...parameters));
  await app.actions.saveChanges();
  return app;
}

describe.each(CASES)('$name (case $#)', (testCase) => {
  test('a kill after any write leaves the state from before or after the action', async () => {
    const uninterrupted = await runInterrupted(testCase, Infinity);
    const expectedStates = [testCase.data, uninterrupted.getData()];
    expect(expectedStates[1]).not.toEqual(expectedStates[0]);

    for (let count = 0; count <= uninterrupted.storage.writtenKeys.length; count += 1) {
      const killed = await runInterrupted(testCase, count);
      const relaunched = await openStorage(killed.storage.values);

      expect(expectedStates).toContainEqual(relaunched.getData());
    }
  });

  test('after a disk that filled at any write is freed, the storage equals the screen', async () => {
    const uninterrupted = await runInterrupted(testCase, Infinity);

    for (let count = 0; count < uninterrupted.storage.writtenKeys.length; count += 1) {
      const app = await runInterrupted(testCase, count);
      app.storage.remainingWriteCount = Infinity;
      await app.actions.saveChanges();

      expect((await openStorage(app.storage.values)).getData()).toEqual(app.getData());
    }
  });
});

test('a kill after any write of a completion gives one session and its XP once', async () => {
  for (let count = 0, isSaved = false; !isSaved; count += 1) {
    const app = await openStorage(new Map(toStoredEntries(RUNNING)));
    app.storage.remainingWriteCount = count;
    app.services.clock.advanceBy(10 * MINUTE_MS);
    app.actions.refreshTime();
    isSaved = await app.actions.saveChanges();

    const data = (await openStorage(app.storage.values, 60)).getData();

    expect(data.sessionsByMonth['2027-01']).toHaveLength(2);
    expect(data.progress.xp).toBe(37);
  }
});

test('a restore that stops at any write reports the outcome that a relaunch finds', async () => {
  const testCase = { data: RUNNING, name: 'replaceData', parameters: [BACKUP] };
  const uninterrupted = await runInterrupted(testCase, Infinity);

  for (let count = 0; count < uninterrupted.storage.writtenKeys.length; count += 1) {
    const app = await openStorage(new Map(toStoredEntries(RUNNING)));
    app.storage.remainingWriteCount = count;
    const isRestored = await runTimersUntil(app.actions.replaceData(BACKUP));

    const relaunched = await openStorage(app.storage.values);

    expect(relaunched.getData()).toEqual(isRestored ? uninterrupted.getData() : RUNNING);
  }
});
