import { decodeBackup } from './decodeBackup';
import { encodeBackup } from './encodeBackup';
import { createPendingRestore } from './pendingRestore';
import {
  buildData,
  buildPlannedSession,
  buildSession,
  buildTask,
  NOW_MS,
  type DataFields,
} from '../../../test/builders';
import { findTask } from '../tasks/taskBuckets';

async function prepareRestore(fields: DataFields) {
  const backup = await decodeBackup(await encodeBackup(buildData(fields), NOW_MS));
  return createPendingRestore(backup, buildData().settings);
}

test('omits and counts a session whose task is missing', async () => {
  const restore = await prepareRestore({ sessions: [buildSession({ taskId: 'missing' })] });

  expect(restore.data.sessionsByMonth).toEqual({});
  expect(restore.omittedSessionCount).toBe(1);
});

test.each(['missing', 'done'])(
  'omits and counts a planned session of a %s task',
  async (taskId) => {
    const tasks = [buildTask({ id: 'done', status: 'done' })];

    const restore = await prepareRestore({
      tasks,
      plannedSessions: [buildPlannedSession({ taskId })],
    });

    expect(restore.data.plannedSessions).toEqual([]);
    expect(restore.omittedSessionCount).toBe(1);
  },
);

test('detaches and counts a task whose project is missing', async () => {
  const restore = await prepareRestore({
    tasks: [buildTask({ id: 'task', projectId: 'missing' })],
  });

  expect(findTask(restore.data.taskBuckets, 'task').projectId).toBeNull();
  expect(restore.detachedTaskCount).toBe(1);
});
