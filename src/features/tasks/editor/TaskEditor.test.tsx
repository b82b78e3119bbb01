import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { IDLE_TIMER } from '@/domain/schemas/timer';
import { listTasks } from '@/domain/tasks/taskBuckets';

import {
  buildActiveSession,
  buildData,
  buildPlannedSession,
  buildSession,
  buildSubtask,
  buildTask,
} from '../../../../test/builders';
import { enterText, launchApp, pressControl, settleApp } from '../../../../test/launchApp';

const SUBTASK_ROW_HEIGHT = 49;

function getTasks(app) {
  return listTasks(app.getData().taskBuckets);
}

function getSubtaskTitles(app) {
  return getTasks(app)[0].subtasks.map(({ title }) => title);
}

function launchEditor(subtaskTitles = ['First', 'Second', 'Third']) {
  const subtasks = subtaskTitles.map((title) => buildSubtask({ title }));
  const data = buildData({ tasks: [buildTask({ id: 'task', subtasks })] });
  return launchApp({ path: '/task/task/edit', data });
}

async function dragSubtask(title: string, rowOffset: number) {
  screen.getAllByRole('button', { name: /^Reorder/ }).forEach((handle, index) => {
    const layout = { x: 0, y: index * SUBTASK_ROW_HEIGHT, width: 350, height: SUBTASK_ROW_HEIGHT };
    fireEvent(handle, 'layout', { nativeEvent: { layout } });
  });
  await settleApp();
  fireEvent(screen.getByRole('button', { name: `Reorder: ${title}` }), 'longPress');
  await settleApp();
  const { handlers } = getByGestureTestId('subtask-drag');
  // `fireGestureHandler` ends the gesture at once, and the list needs a frame after each move.
  for (
    let translationY = 0;
    translationY >= rowOffset * SUBTASK_ROW_HEIGHT - 5;
    translationY -= 10
  ) {
    act(() =>
      handlers.onUpdate({
        state: State.ACTIVE,
        translationY,
        absoluteY: translationY,
        velocityY: -1,
      }),
    );
    await settleApp(20);
  }
  act(() => handlers.onFinalize({ state: State.END }));
  await settleApp(500);
}

describe('a new task', () => {
  test('acceptance check 2: appears in Tasks with its energy, and not in focus blocks', async () => {
    await launchApp({ path: '/tasks' });
    await pressControl('Add task');
    await enterText('Title', 'Draft report');
    await enterText('Estimate', '40');
    await pressControl('High', 'radio');

    await pressControl('Save');

    expect(screen.getByRole('button', { name: 'Draft report' })).toHaveTextContent(/High40 min/);
    expect(screen.getByTestId('energy-dot')).toHaveStyle({ backgroundColor: '#B91C1C' });
    await pressControl('Today', 'tab');
    expect(screen.getByRole('heading', { name: 'In between' })).toBeOnTheScreen();
    expect(screen.queryByRole('heading', { name: 'Focus blocks' })).toBeNull();
  });

  test('needs only a title, which is trimmed', async () => {
    const app = await launchApp({ path: '/task/new' });
    await enterText('Title', '  Draft report ');

    await pressControl('Save');

    expect(getTasks(app)).toMatchObject([
      { title: 'Draft report', energy: 'medium', estimateMin: 25, difficulty: 3, subtasks: [] },
    ]);
  });

  test('accepts an estimate in Arabic-Indic digits', async () => {
    const app = await launchApp({ path: '/task/new' });
    await enterText('Title', 'Draft report');
    await enterText('Estimate', '٤٥');

    await pressControl('Save');

    expect(getTasks(app)[0].estimateMin).toBe(45);
  });

  test.each([
    ['a blank title', 'Title', '   ', 'Enter a title.'],
    ['a 121-character title', 'Title', 'a'.repeat(121), 'Use 120 characters or fewer.'],
    ['5,001 characters of notes', 'Notes', 'a'.repeat(5001), 'Use 5,000 characters or fewer.'],
    ['an estimate of 4', 'Estimate', '4', 'Enter a whole number from 5 to 480.'],
    ['an estimate of 481', 'Estimate', '481', 'Enter a whole number from 5 to 480.'],
    ['text as an estimate', 'Estimate', 'soon', 'Enter a whole number from 5 to 480.'],
    ['a 121-character subtask', 'New subtask', 'a'.repeat(121), 'Use 120 characters or fewer.'],
  ])('refuses %s and keeps the draft', async (_, label, text, expectedMessage) => {
    const app = await launchApp({ path: '/task/new' });
    await enterText('Title', 'Draft report');
    await enterText(label, text);

    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(screen.getByLabelText(label)).toHaveProp('value', text);
    expect(getTasks(app)).toEqual([]);
  });

  test('is saved once and closes one screen after a double tap on Save', async () => {
    const app = await launchApp({ path: '/tasks' });
    await pressControl('Add task');
    await enterText('Title', 'Draft report');

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    await pressControl('Save');

    expect(getTasks(app)).toHaveLength(1);
    expect(app.getPathname()).toBe('/tasks');
  });

  test('stays on screen if the user declines to discard it', async () => {
    await launchApp({ path: '/tasks' });
    await pressControl('Add task');
    await enterText('Title', 'Draft report');

    await pressControl('Close');
    await pressControl('Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Draft report');
  });

  test('is refused as the 21st, and saves after the upgrade without retyping', async () => {
    const tasks = Array.from({ length: 20 }, () => buildTask());
    const app = await launchApp({ path: '/task/new', data: buildData({ tasks }) });
    await enterText('Title', 'Task 21');
    await pressControl('Save');
    await pressControl('Not now');
    expect(getTasks(app)).toHaveLength(20);

    act(() => void app.actions.recordProStatus(true));
    await pressControl('Save');

    expect(getTasks(app).map(({ title }) => title)).toContain('Task 21');
  });
});

describe('subtasks', () => {
  test('acceptance check 8: a drag from position 3 to 1 persists', async () => {
    const app = await launchEditor();
    await dragSubtask('Third', -2);
    await pressControl('Save');
    app.kill();

    await launchApp({ path: '/task/task/edit', services: app.services });

    const titles = screen.getAllByLabelText(/^Subtask \d/).map((input) => input.props.value);
    expect(titles).toEqual(['Third', 'First', 'Second']);
  });

  test.each([
    ['moveUp', ['Second', 'First', 'Third']],
    ['moveDown', ['First', 'Third', 'Second']],
  ])('the accessibility action %s moves a subtask', async (actionName, expectedTitles) => {
    const app = await launchEditor();

    fireEvent(screen.getByRole('button', { name: 'Reorder: Second' }), 'accessibilityAction', {
      nativeEvent: { actionName },
    });
    await pressControl('Save');

    expect(getSubtaskTitles(app)).toEqual(expectedTitles);
  });

  test('Return adds the subtask and clears the field for the next', async () => {
    await launchEditor([]);
    await enterText('New subtask', 'First');

    fireEvent(screen.getByLabelText('New subtask'), 'submitEditing');
    await settleApp();

    expect(screen.getByLabelText('Subtask 1')).toHaveDisplayValue('First');
    expect(screen.getByLabelText('New subtask')).toHaveDisplayValue('');
  });

  test('Save includes a subtask that was typed but not added', async () => {
    const app = await launchEditor(['First']);
    await enterText('New subtask', 'Second');

    await pressControl('Save');

    expect(getSubtaskTitles(app)).toEqual(['First', 'Second']);
  });

  test('a subtask can be renamed', async () => {
    const app = await launchEditor();
    await enterText('Subtask 2', 'Renamed');

    await pressControl('Save');

    expect(getSubtaskTitles(app)).toEqual(['First', 'Renamed', 'Third']);
  });

  test('a subtask can be removed', async () => {
    const app = await launchEditor();
    await pressControl('Remove: First');

    await pressControl('Save');

    expect(getSubtaskTitles(app)).toEqual(['Second', 'Third']);
  });

  test('a blank subtask is refused', async () => {
    await launchEditor();
    await enterText('Subtask 2', '');

    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Name this subtask or remove it.');
  });

  test('the limit replaces the field after 100 subtasks', async () => {
    await launchEditor(Array(100).fill('Step'));

    expect(screen.getByText('A task holds up to 100 subtasks.')).toBeOnTheScreen();
    expect(screen.queryByLabelText('New subtask')).toBeNull();
  });
});

describe('deleting the task of the active session', () => {
  async function openDeleteDialog() {
    const data = buildData({
      tasks: [buildTask({ id: 'task' })],
      sessions: [buildSession({ date: '2025-03-05' })],
      plannedSessions: [buildPlannedSession()],
      timer: { session: buildActiveSession() },
    });
    const app = await launchApp({ path: '/tasks', data });
    await pressControl('Draft report');
    await pressControl('Edit');
    await pressControl('Delete');
    return app;
  }

  test('says that the timer will stop', async () => {
    await openDeleteDialog();

    expect(screen.getByText(/has a session in progress/)).toBeOnTheScreen();
  });

  test('leaves no timer and no stored record of the task', async () => {
    const app = await openDeleteDialog();

    await pressControl('Delete');

    expect(app.getData().timer).toEqual(IDLE_TIMER);
    expect([...app.services.storage.values.values()].join()).not.toContain('"task"');
  });

  test('returns to the Tasks tab', async () => {
    const app = await openDeleteDialog();

    await pressControl('Delete');

    expect(app.getPathname()).toBe('/tasks');
  });

  test('offers to archive it instead', async () => {
    const app = await openDeleteDialog();

    await pressControl('Archive instead');

    expect(getTasks(app)[0].status).toBe('archived');
  });
});

test.each([
  '/task/deleted',
  '/task/deleted/edit',
  '/task/deleted/session/new',
  '/task/deleted/session/deleted',
  '/project/deleted',
])('%s shows the not-found screen', async (path) => {
  await launchApp({ path });

  expect(screen.getByRole('heading', { name: 'Nothing here' })).toBeOnTheScreen();
});
