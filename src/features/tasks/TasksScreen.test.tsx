import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { findTask, listTasks } from '@/domain/tasks/taskBuckets';
import { PlayButton } from '@/features/focus/PlayButton';

import { buildData, buildPlannedSession, buildSubtask, buildTask } from '../../../test/builders';
import { enterText, launchApp, pressControl, settleApp } from '../../../test/launchApp';

// Each render of an open task's row renders its play button, which makes row renders countable.
jest.mock('@/features/focus/PlayButton', () => ({
  PlayButton: jest.fn(jest.requireActual('@/features/focus/PlayButton').PlayButton),
}));

const TASKS = [
  buildTask({ title: 'Archived task', status: 'archived' }),
  buildTask({ title: 'Done task', status: 'done' }),
  buildTask({ title: 'Update the résumé', energy: 'low' }),
  buildTask({ id: 'task', title: 'Draft report', energy: 'high' }),
];

function launchTasksTab(tasks = TASKS) {
  return launchApp({ path: '/tasks', data: buildData({ tasks }) });
}

function listRowTitles() {
  const checkboxes = screen.queryAllByLabelText(/^Done: /);
  return checkboxes.map(({ props }) => props.accessibilityLabel.replace('Done: ', ''));
}

async function swipeRow(taskId: string, translationX: number) {
  fireGestureHandler(getByGestureTestId(`swipe-${taskId}`), [
    { state: State.ACTIVE, translationX: 0 },
    { state: State.ACTIVE, translationX },
    { state: State.END, translationX },
  ]);
  await settleApp();
}

describe('the list', () => {
  test('shows open tasks at first', async () => {
    await launchTasksTab();

    expect(listRowTitles()).toEqual(['Draft report', 'Update the résumé']);
  });

  test.each([
    ['Done', ['Done task']],
    ['Low', ['Update the résumé']],
  ])('is filtered by %s', async (filterName, expectedTitles) => {
    await launchTasksTab();

    await pressControl(filterName, 'radio');

    expect(listRowTitles()).toEqual(expectedTitles);
  });

  test('is filtered by a search', async () => {
    await launchTasksTab();
    await pressControl('Search');

    await enterText('Search tasks', 'RESUME');

    expect(listRowTitles()).toEqual(['Update the résumé']);
  });

  test('restores an archived task', async () => {
    await launchTasksTab();
    await pressControl('Archived', 'radio');

    await pressControl('Restore: Archived task');

    await pressControl('Open', 'radio');
    expect(listRowTitles()).toContain('Archived task');
  });

  test('brings a ticked task back with Undo', async () => {
    await launchTasksTab();
    await pressControl('Done: Draft report', 'checkbox');
    expect(listRowTitles()).not.toContain('Draft report');

    await pressControl('Undo');

    expect(listRowTitles()).toContain('Draft report');
  });

  test.each([
    ['No tasks yet', []],
    ['All done', [buildTask({ status: 'done' })]],
  ])('shows "%s" without open tasks', async (expectedHeading, tasks) => {
    await launchTasksTab(tasks);

    expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  });

  test('offers to clear filters that match nothing', async () => {
    await launchTasksTab();
    await pressControl('Medium', 'radio');

    await pressControl('Clear filters');

    expect(listRowTitles()).toHaveLength(2);
  });

  test('with 2,000 tasks, ticking one renders only the row that moves into view', async () => {
    const tasks = Array.from({ length: 2000 }, (_, index) => buildTask({ title: `Task ${index}` }));
    await launchTasksTab(tasks);
    const mountedRowCount = listRowTitles().length;
    jest.mocked(PlayButton).mockClear();

    await pressControl('Done: Task 1999', 'checkbox');

    const renderedLabels = jest.mocked(PlayButton).mock.calls.map(([{ label }]) => label);
    expect(renderedLabels).toEqual([`Start now: Task ${1999 - mountedRowCount}`]);
  });

  test('adds a task from the quick add field', async () => {
    await launchTasksTab();
    await pressControl('Quick add');
    await enterText('New task', 'Call the bank');

    fireEvent(screen.getByLabelText('New task'), 'submitEditing');
    await settleApp();

    expect(listRowTitles()[0]).toBe('Call the bank');
  });

  test('keeps the quick add text that the free limit refuses', async () => {
    await launchTasksTab(Array.from({ length: 20 }, () => buildTask()));
    await pressControl('Quick add');
    await enterText('New task', 'Task 21');

    await pressControl('Add');
    await pressControl('Not now');

    expect(screen.getByLabelText('New task')).toHaveDisplayValue('Task 21');
  });
});

describe('swipe to delete', () => {
  test('deletes the task after confirmation', async () => {
    await launchTasksTab();
    await swipeRow('task', -60);

    await pressControl('Delete');

    expect(listRowTitles()).toEqual(['Update the résumé']);
  });

  test('keeps the task after Cancel', async () => {
    const app = await launchTasksTab();
    await swipeRow('task', -60);

    await pressControl('Cancel');

    expect(listTasks(app.getData().taskBuckets)).toHaveLength(TASKS.length);
  });

  test('ignores a swipe of under 40 points', async () => {
    await launchTasksTab();

    await swipeRow('task', -39);

    expect(screen.queryByText('Delete this task?')).toBeNull();
  });

  test('runs to the right in a right-to-left layout', async () => {
    const layoutDirection = { isRtl: true, setNextDirection: jest.fn(), restartApp: jest.fn() };
    const data = buildData({ tasks: TASKS, settings: { lang: 'ar' } });
    await launchApp({ path: '/tasks', data, services: { layoutDirection } });

    await swipeRow('task', 60);

    expect(screen.getByText('حذف هذه المهمة؟')).toBeOnTheScreen();
  });

  test('is also an accessibility action', async () => {
    await launchTasksTab();

    fireEvent(screen.getByRole('button', { name: 'Draft report' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });
    await settleApp();

    expect(screen.getByText('Delete this task?')).toBeOnTheScreen();
  });
});

describe('Task Detail', () => {
  function launchDetail(taskFields = {}, plannedSessions = []) {
    const data = buildData({ tasks: [buildTask({ id: 'task', ...taskFields })], plannedSessions });
    return launchApp({ path: '/task/task', data });
  }

  test.each([
    ['Mark as done', 'open', 'done'],
    ['Archive', 'open', 'archived'],
    ['Reopen', 'done', 'open'],
    ['Restore', 'archived', 'open'],
  ])('%s changes the status from %s to %s', async (label, status, expectedStatus) => {
    const app = await launchDetail({ status });

    await pressControl(label);

    expect(findTask(app.getData().taskBuckets, 'task').status).toBe(expectedStatus);
  });

  test('Start opens Session Setup', async () => {
    const app = await launchDetail();

    await pressControl('Start');

    expect(app.getPathname()).toBe('/task/task/setup');
  });

  test('checks a subtask', async () => {
    await launchDetail({ subtasks: [buildSubtask({ title: 'Outline' })] });

    await pressControl('Outline', 'checkbox');

    expect(screen.getByRole('checkbox', { name: 'Outline' })).toBeChecked();
  });

  test('lists a session that is planned for a later date', async () => {
    await launchDetail({}, [buildPlannedSession({ scheduledFor: '2027-02-01' })]);

    expect(screen.getByRole('button', { name: /Start planned session/ })).toBeOnTheScreen();
  });

  test('a double tap on Save in the editor returns to it', async () => {
    const app = await launchTasksTab();
    await pressControl('Draft report');
    await pressControl('Edit');

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    await pressControl('Save');

    expect(app.getPathname()).toBe('/task/task');
  });
});
