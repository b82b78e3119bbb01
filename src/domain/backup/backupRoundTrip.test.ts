import fc from 'fast-check';

import { decodeBackup } from './decodeBackup';
import { encodeBackup } from './encodeBackup';
import { createPendingRestore } from './pendingRestore';
import {
  buildActiveSession,
  buildData,
  buildPlannedSession,
  buildProject,
  buildSession,
  buildSubtask,
  buildTask,
  NOW_MS,
  TODAY,
} from '../../../test/builders';
import type { AppData } from '../appData';
import { shiftDate } from '../dateKey';
import { ENERGY_LEVELS } from '../schemas/fields';
import { LANGUAGES, WORKING_STYLES } from '../schemas/settings';
import { IDLE_TIMER } from '../schemas/timer';

async function backUpAndRestore(data: AppData, currentSettings = buildData().settings) {
  const backup = await decodeBackup(await encodeBackup(data, NOW_MS));
  return createPendingRestore(backup, currentSettings).data;
}

const textArbitrary = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 30 }),
  fc.constantFrom('صياغة التقرير', '"a",\r\n\\b', '\uD83D', '%{count}'),
);
const titleArbitrary = textArbitrary.map((text) => text.trim() || 'Title');
const dateArbitrary = fc.integer({ min: -800, max: 0 }).map((offset) => shiftDate(TODAY, offset));

const sessionArbitrary = fc.record({
  date: dateArbitrary,
  startMinute: fc.integer({ min: 0, max: 1439 }),
  actualFocusSec: fc.nat(10_800),
  state: fc.constantFrom('completed', 'abandoned'),
  rescues: fc.subarray([{ id: 'rescue', kind: 'extend', minutes: 5, newDate: null, atMs: NOW_MS }]),
});

const taskWithRecordsArbitrary = fc.record({
  task: fc.record({
    id: fc.uuid(),
    title: titleArbitrary,
    notes: textArbitrary,
    energy: fc.constantFrom(...ENERGY_LEVELS),
    estimateMin: fc.integer({ min: 5, max: 480 }),
    status: fc.constantFrom('open', 'done', 'archived'),
    projectId: fc.constantFrom(null, 'project'),
    subtasks: fc.array(fc.record({ title: titleArbitrary, done: fc.boolean() }).map(buildSubtask)),
  }),
  sessions: fc.array(sessionArbitrary),
  plannedDates: fc.array(dateArbitrary, { maxLength: 2 }),
});

const dataArbitrary = fc
  .record({
    entries: fc.uniqueArray(taskWithRecordsArbitrary, { selector: ({ task }) => task.id }),
    projectName: titleArbitrary,
    settings: fc.record({
      lang: fc.constantFrom(...LANGUAGES),
      workingStyle: fc.constantFrom(...WORKING_STYLES),
      quietStart: fc.integer({ min: 0, max: 1439 }),
      soundOn: fc.boolean(),
    }),
    progress: fc.record({ xp: fc.nat(), streak: fc.nat(), lastActiveDate: dateArbitrary }),
  })
  .map(({ entries, projectName, settings, progress }) =>
    buildData({
      settings,
      progress,
      projects: [buildProject({ id: 'project', name: projectName })],
      tasks: entries.map(({ task }) => buildTask(task)),
      sessions: entries.flatMap(({ task, sessions }) =>
        sessions.map((session) => buildSession({ ...session, taskId: task.id })),
      ),
      plannedSessions: entries
        .filter(({ task }) => task.status === 'open')
        .flatMap(({ task, plannedDates }) =>
          plannedDates.map((scheduledFor) =>
            buildPlannedSession({ taskId: task.id, scheduledFor }),
          ),
        ),
    }),
  );

test('restores the data that was backed up', async () => {
  const property = fc.asyncProperty(dataArbitrary, async (data) => {
    expect(await backUpAndRestore(data)).toEqual(data);
  });

  await fc.assert(property, { seed: 20_270_110, numRuns: 100 });
});

test('restores a history that spans several batches', async () => {
  const sessions = Array.from({ length: 1201 }, () => buildSession());
  const data = buildData({ tasks: [buildTask({ id: 'task' })], sessions });

  expect(await backUpAndRestore(data)).toEqual(data);
});

test('does not restore the session that was active during the backup', async () => {
  const timer = { session: buildActiveSession() };
  const data = buildData({ tasks: [buildTask({ id: 'task' })], timer });

  expect((await backUpAndRestore(data)).timer).toEqual(IDLE_TIMER);
});

test('writes no upgraded status', async () => {
  const data = buildData({ settings: { isPro: true, proCheckedAt: NOW_MS } });

  expect(await encodeBackup(data, NOW_MS)).not.toMatch(/isPro|proCheckedAt/);
});

test('keeps the notification explanation pending on a new device', async () => {
  const { settings } = buildData({ settings: { hasSeenNotificationExplanation: false } });

  const restoredData = await backUpAndRestore(buildData(), settings);

  expect(restoredData.settings.hasSeenNotificationExplanation).toBe(false);
});
