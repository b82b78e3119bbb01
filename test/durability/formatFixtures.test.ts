// The fixtures are data of released formats. Never regenerate them: add a migration instead.
import { readFileSync } from 'node:fs';

import { decodeBackup } from '@/domain/backup/decodeBackup';
import { createPendingRestore } from '@/domain/backup/pendingRestore';
import { findTask, listTasks } from '@/domain/tasks/taskBuckets';
import { MINUTE_MS } from '@/domain/time';
import { getRemainingMs } from '@/domain/timer/sessionTime';

import { createIdSequence, openStorageCopy } from './coreRuntime';
import { buildData, NOW_MS } from '../builders';
import { createFakeClock } from '../fakes/clock';

function readFixture(name: string): string {
  return readFileSync(`${__dirname}/../fixtures/${name}`, 'utf8');
}

function openStorageFixture() {
  const values = new Map(Object.entries(JSON.parse(readFixture('storage-v1.json'))));
  return openStorageCopy(values, createFakeClock(NOW_MS), createIdSequence());
}

async function openBackupFixture() {
  const backup = await decodeBackup(readFixture('backup-v1.json'));
  return createPendingRestore(backup, buildData().settings).data;
}

beforeEach(() => jest.useFakeTimers());

describe.each([
  ['storage format 1', async () => (await openStorageFixture()).getData()],
  ['backup format 1', openBackupFixture],
])('%s', (_, openFixture) => {
  test('keeps every task with its subtasks and project', async () => {
    const { taskBuckets, projects } = await openFixture();

    expect(projects).toMatchObject([{ name: 'Thèse', color: '#7C3AED', plannedSessions: 10 }]);
    expect(
      listTasks(taskBuckets).sort((first, second) => first.sortKey - second.sortKey),
    ).toMatchObject([
      {
        title: 'Write chapter three',
        notes: 'Line one\n"Line two"',
        status: 'open',
        energy: 'high',
        estimateMin: 120,
        difficulty: 5,
        projectId: projects[0].id,
        subtasks: [
          { title: 'Outline', done: true, isRewarded: true },
          { title: 'Draft', done: false, isRewarded: false },
        ],
      },
      { title: 'مراجعة البطاقات', status: 'done' },
      { title: 'Old idea', status: 'archived' },
    ]);
  });

  test('keeps every session with its task and rescues', async () => {
    const { sessionsByMonth, taskBuckets } = await openFixture();

    const rows = Object.values(sessionsByMonth)
      .flat()
      .sort((first, second) => first.startedAtMs - second.startedAtMs)
      .map(({ date, taskId, actualFocusSec, outcome, rescues }) => [
        date,
        findTask(taskBuckets, taskId).title,
        actualFocusSec / 60,
        outcome,
        rescues.length,
      ]);

    expect(rows).toEqual([
      ['2026-10-05', 'مراجعة البطاقات', 25, 'completed', 0],
      ['2026-10-06', 'Old idea', 5, 'abandoned', 0],
      ['2027-01-08', 'Write chapter three', 35, 'extended', 1],
      ['2027-01-09', 'Write chapter three', 15, 'split', 1],
      ['2027-01-09', 'Write chapter three', 20, 'rescheduled', 1],
    ]);
  });

  test('keeps the planned sessions', async () => {
    expect((await openFixture()).plannedSessions).toMatchObject([
      { scheduledFor: '2027-01-09', plannedFocusMin: 10 },
      { scheduledFor: '2027-02-01', plannedFocusMin: 5 },
    ]);
  });

  test('keeps the rewards', async () => {
    expect((await openFixture()).progress).toMatchObject({
      xp: 142,
      streak: 2,
      badges: [{ code: 'firstSession' }],
      counters: { completedSessions: 4, finishedTasks: 1 },
    });
  });

  test('keeps the settings', async () => {
    expect((await openFixture()).settings).toMatchObject({
      lang: 'fr',
      customAccent: '#0284C7',
      workingStyle: 'deep',
      quietHoursOn: true,
      dayStartHour: 4,
    });
  });
});

test('storage format 1 keeps its paused session', async () => {
  const { timer } = (await openStorageFixture()).getData();

  expect(getRemainingMs(timer.session, NOW_MS)).toBe(15 * MINUTE_MS);
});

test('storage format 1 opens without a skipped record', async () => {
  expect((await openStorageFixture()).store.getState().hasSkippedRecords).toBe(false);
});
