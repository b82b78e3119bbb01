import { calculateCompletionPercent, countCompletedProjectSessions } from './projectCompletion';
import { putTask } from './taskBuckets';
import { buildData, buildSession, buildTask } from '../../../test/builders';

const task = buildTask({ id: 'task', projectId: 'project' });

test.each([
  [0, 10, 0],
  [6, 10, 60],
  [2, 3, 67],
  [12, 10, 100],
])('%i of %i sessions is %i percent', (completedCount, plannedCount, expectedPercent) => {
  expect(calculateCompletionPercent(completedCount, plannedCount)).toBe(expectedPercent);
});

test('counts completed sessions of every month', () => {
  const sessions = [buildSession(), buildSession({ date: '2024-03-05' })];

  expect(countCompletedProjectSessions(buildData({ tasks: [task], sessions }), 'project')).toBe(2);
});

test('does not count abandoned sessions', () => {
  const sessions = [buildSession({ state: 'abandoned' })];

  expect(countCompletedProjectSessions(buildData({ tasks: [task], sessions }), 'project')).toBe(0);
});

test('stops counting the sessions of a task that left the project', () => {
  const data = buildData({ tasks: [task], sessions: [buildSession()] });
  expect(countCompletedProjectSessions(data, 'project')).toBe(1);

  const taskBuckets = putTask(data.taskBuckets, { ...task, projectId: null });

  expect(countCompletedProjectSessions({ ...data, taskBuckets }, 'project')).toBe(0);
});
