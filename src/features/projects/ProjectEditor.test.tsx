import { act, screen } from '@testing-library/react-native';

import { IDLE_TIMER } from '@/domain/schemas/timer';
import { listTasks } from '@/domain/tasks/taskBuckets';

import {
  buildActiveSession,
  buildData,
  buildPlannedSession,
  buildProject,
  buildSession,
  buildTask,
} from '../../../test/builders';
import { enterText, launchApp, pressControl } from '../../../test/launchApp';

async function openProject(timer = {}) {
  const data = buildData({
    projects: [buildProject({ id: 'project', plannedSessions: 4 })],
    tasks: [buildTask({ id: 'task', projectId: 'project' })],
    sessions: [buildSession({ date: '2025-03-05' })],
    plannedSessions: [buildPlannedSession()],
    timer,
  });
  const app = await launchApp({ path: '/tasks', data });
  await pressControl('Thesis');
  return app;
}

test('saves the name, colour and planned sessions of a new project', async () => {
  const app = await launchApp({ path: '/project/new' });
  await enterText('Name', 'Thesis');
  await pressControl('Teal', 'radio');
  await enterText('Planned sessions', '12');

  await pressControl('Save');

  expect(app.getData().projects).toMatchObject([
    { name: 'Thesis', color: '#0D9488', plannedSessions: 12 },
  ]);
});

test.each([
  ['a blank name', 'Name', ' ', 'Enter a name.'],
  ['a 61-character name', 'Name', 'a'.repeat(61), 'Use 60 characters or fewer.'],
  ['0 sessions', 'Planned sessions', '0', 'Enter a whole number from 1 to 100.'],
  ['101 sessions', 'Planned sessions', '101', 'Enter a whole number from 1 to 100.'],
])('refuses %s', async (_, label, text, expectedMessage) => {
  const app = await launchApp({ path: '/project/new' });
  await enterText('Name', 'Thesis');
  await enterText(label, text);

  await pressControl('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(app.getData().projects).toEqual([]);
});

test('refuses the 4th project, and saves it after the upgrade without retyping', async () => {
  const projects = [buildProject(), buildProject(), buildProject()];
  const app = await launchApp({ path: '/project/new', data: buildData({ projects }) });
  await enterText('Name', 'Fourth');
  await pressControl('Save');
  await pressControl('Not now');
  expect(app.getData().projects).toHaveLength(3);

  act(() => void app.actions.recordProStatus(true));
  await pressControl('Save');

  expect(app.getData().projects[3].name).toBe('Fourth');
});

test('completion includes months that load after the launch', async () => {
  await openProject();

  expect(screen.getByText('25%')).toBeOnTheScreen();
});

test('Add task creates a member of the project', async () => {
  await openProject();
  await pressControl('Add task');
  await enterText('Title', 'Write chapter three');

  await pressControl('Save');

  expect(screen.getByRole('button', { name: 'Write chapter three' })).toHaveTextContent(/Thesis/);
});

test('deleting it and keeping its tasks clears their project', async () => {
  const app = await openProject();
  await pressControl('Delete');

  await pressControl('Delete, keep tasks');

  expect(app.getData().projects).toEqual([]);
  expect(listTasks(app.getData().taskBuckets)).toMatchObject([{ id: 'task', projectId: null }]);
});

test('the delete prompt mentions an active session', async () => {
  await openProject({ session: buildActiveSession() });

  await pressControl('Delete');

  expect(screen.getByText(/A session is in progress/)).toBeOnTheScreen();
});

test('deleting it with its tasks leaves no timer and no stored record', async () => {
  const app = await openProject({ session: buildActiveSession() });
  await pressControl('Delete');

  await pressControl('Delete with tasks');

  expect(app.getData().timer).toEqual(IDLE_TIMER);
  expect([...app.services.storage.values.values()].join()).not.toMatch(/"task"|"project"/);
});
