import { decodeBackup } from './decodeBackup';
import { encodeBackup } from './encodeBackup';
import { createRestorePlan } from './restorePlan';
import {
  buildData,
  buildPlannedSession,
  buildSession,
  buildTask,
  NOW_MS,
  type DataFields,
} from '../../../test/builders';
import { findTask } from '../tasks/taskBuckets';

async function planRestore(fields: DataFields) {
  const backup = await decodeBackup(await encodeBackup(buildData(fields), NOW_MS));
  return createRestorePlan(backup, buildData().settings);
}

test('omits and counts a session whose task is missing', async () => {
  const plan = await planRestore({ sessions: [buildSession({ taskId: 'missing' })] });

  expect(plan.data.sessionsByMonth).toEqual({});
  expect(plan.omittedSessionCount).toBe(1);
});

test.each(['missing', 'done'])(
  'omits and counts a planned session of a %s task',
  async (taskId) => {
    const tasks = [buildTask({ id: 'done', status: 'done' })];

    const plan = await planRestore({ tasks, plannedSessions: [buildPlannedSession({ taskId })] });

    expect(plan.data.plannedSessions).toEqual([]);
    expect(plan.omittedSessionCount).toBe(1);
  },
);

test('detaches and counts a task whose project is missing', async () => {
  const plan = await planRestore({ tasks: [buildTask({ id: 'task', projectId: 'missing' })] });

  expect(findTask(plan.data.taskBuckets, 'task').projectId).toBeNull();
  expect(plan.detachedTaskCount).toBe(1);
});
