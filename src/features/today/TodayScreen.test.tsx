import { screen } from '@testing-library/react-native';

import { buildData, buildPlannedSession, buildTask } from '../../../test/builders';
import { launchApp, pressControl } from '../../../test/launchApp';

test.each([
  [25, 'Quick wins'],
  [26, 'In between'],
  [49, 'In between'],
  [50, 'Focus blocks'],
])('lists a task of %i minutes under %s', async (estimateMin, expectedHeading) => {
  await launchApp({ data: buildData({ tasks: [buildTask({ estimateMin })] }) });

  const listHeading = screen.getByRole('heading', { name: /Quick wins|In between|Focus blocks/ });
  expect(listHeading).toHaveTextContent(expectedHeading);
});

test('expands a list of more than four tasks on request', async () => {
  const tasks = [1, 2, 3, 4, 5].map((number) => buildTask({ title: `Task ${number}` }));
  await launchApp({ data: buildData({ tasks }) });
  expect(screen.queryByRole('button', { name: 'Task 5' })).toBeNull();

  await pressControl('Show all 5');

  expect(screen.getByRole('button', { name: 'Task 5' })).toBeOnTheScreen();
});

test('shows the all-done state after the last task is checked', async () => {
  await launchApp({ data: buildData({ tasks: [buildTask()] }) });

  await pressControl('Done: Draft report', 'checkbox');

  expect(screen.getByRole('heading', { name: 'All clear' })).toBeOnTheScreen();
});

test('lists overdue planned sessions and omits future ones', async () => {
  const plannedSessions = ['2027-01-09', '2027-01-11'].map((scheduledFor) =>
    buildPlannedSession({ scheduledFor }),
  );
  await launchApp({ data: buildData({ tasks: [buildTask({ id: 'task' })], plannedSessions }) });

  expect(screen.getAllByRole('button', { name: /Start planned session/ })).toHaveLength(1);
  expect(screen.getByText('25 min · Overdue: Yesterday')).toBeOnTheScreen();
});
