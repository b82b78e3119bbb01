import { selectNextTask } from './suggestions';
import { buildData, buildTask, NOW_MS } from '../../../test/builders';

function selectTitle(tasks, settings) {
  return selectNextTask(buildData({ tasks: tasks.map(buildTask), settings }))?.title;
}

test('Deep Worker prefers the longer of two equally hard tasks', () => {
  const tasks = [
    { title: 'Short', estimateMin: 30 },
    { title: 'Long', estimateMin: 60 },
  ];

  expect(selectTitle(tasks, { workingStyle: 'deep' })).toBe('Long');
});

test('a tie goes to the task that matches the last energy check-in', () => {
  const tasks = [
    { title: 'Older', energy: 'high', createdAtMs: 0 },
    { title: 'Matching', energy: 'low' },
  ];

  expect(selectTitle(tasks, { lastEnergy: 'low' })).toBe('Matching');
});

test('a remaining tie goes to the oldest task', () => {
  const tasks = [
    { title: 'Newer', createdAtMs: NOW_MS },
    { title: 'Older', createdAtMs: 0 },
  ];

  expect(selectTitle(tasks, {})).toBe('Older');
});

test('done and archived tasks are never suggested', () => {
  expect(selectTitle([{ status: 'done' }, { status: 'archived' }], {})).toBeUndefined();
});
