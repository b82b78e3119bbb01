import { DAY_MS } from '@/domain/time';

import { buildData, buildPlannedSession, buildTask } from '../../../../test/builders';
import { launchRuntime } from '../../../../test/launchRuntime';

const EXTEND = { kind: 'extend', minutes: 5 } as const;

function launchWithTasks(fields = {}) {
  const tasks = [buildTask({ id: 'task' }), buildTask({ id: 'other' })];
  return launchRuntime({ data: buildData({ tasks, ...fields }) });
}

async function launchAfterThreeRescues() {
  const app = await launchWithTasks();
  app.actions.startSession('task');
  for (let count = 0; count < 3; count += 1) app.actions.rescueSession(EXTEND);
  return app;
}

test('deleting a task does not refund its rescues', async () => {
  const { actions } = await launchAfterThreeRescues();

  await actions.deleteTask('task');
  actions.startSession('other');

  expect(actions.rescueSession(EXTEND)).toBe(false);
});

test('the rescue count resets on the next day', async () => {
  const { actions, services } = await launchAfterThreeRescues();

  services.clock.advanceBy(DAY_MS);
  actions.startSession('other');

  expect(actions.rescueSession(EXTEND)).toBe(true);
});

test('a task that is marked done loses its planned sessions until Undo', async () => {
  const plannedSessions = [buildPlannedSession()];
  const { actions, getData } = await launchWithTasks({ plannedSessions });

  const snapshot = actions.setTaskStatus('task', 'done');
  expect(getData().plannedSessions).toEqual([]);
  actions.undoTaskStatus(snapshot);

  expect(getData().plannedSessions).toEqual(plannedSessions);
});

test('a session that reached zero unnoticed completes before the next action applies', async () => {
  const { actions, services, getData } = await launchWithTasks();
  actions.startSession('task');
  const nowMs = services.clock.getNowMs();
  services.clock.getNowMs = () => nowMs + DAY_MS;

  actions.pauseSession();

  expect(getData().timer).toMatchObject({ session: null, result: { earnedXp: 35 } });
});
