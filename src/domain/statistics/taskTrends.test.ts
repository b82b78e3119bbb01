import { sumSessions } from './sessionTotals';
import { compareEstimates, listProjectMinutes } from './taskTrends';
import { buildProject, buildSession, buildTask, NOW_MS } from '../../../test/builders';
import type { Task } from '../schemas/task';

function buildFinishedTasks(count: number): Task[] {
  return Array.from({ length: count }, () =>
    buildTask({ status: 'done', completedAtMs: NOW_MS, estimateMin: 30 }),
  );
}

function sumOneSessionEach(tasks: Task[], plannedFocusMin: number) {
  return sumSessions(tasks.map(({ id }) => buildSession({ taskId: id, plannedFocusMin })));
}

test('groups minutes by project, largest first', () => {
  const project = buildProject();
  const tasks = [null, project.id, project.id].map((projectId) => buildTask({ projectId }));

  expect(listProjectMinutes(sumOneSessionEach(tasks, 25), tasks, [project])).toEqual([
    { project, minutes: 50 },
    { project: undefined, minutes: 25 },
  ]);
});

test.each([
  [4, null],
  [5, 1.3],
])('%i tasks estimated at 30 minutes that took 40 have the ratio %s', (count, expectedRatio) => {
  const tasks = buildFinishedTasks(count);

  expect(compareEstimates(sumOneSessionEach(tasks, 40), tasks).ratio).toBe(expectedRatio);
});

test('excludes open tasks from the comparison', () => {
  const tasks = [buildTask(), ...buildFinishedTasks(1)];

  expect(compareEstimates(sumOneSessionEach(tasks, 40), tasks).taskCount).toBe(1);
});

test('excludes finished tasks without focus time from the comparison', () => {
  expect(compareEstimates(sumSessions([]), buildFinishedTasks(5)).taskCount).toBe(0);
});
