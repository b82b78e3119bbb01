import { fireEvent, screen } from '@testing-library/react-native';

import { toLocalTime } from '@/domain/dateKey';
import { listTaskSessions } from '@/domain/history/taskHistory';
import { countCompletedProjectSessions } from '@/domain/tasks/projectCompletion';

import { buildData, buildProject, buildSession, buildTask, TODAY } from '../../../test/builders';
import { enterText, launchApp, pressControl, selectPickerValue } from '../../../test/launchApp';

const ROW_NAME = 'Yesterday, 10:00: planned 25 min, actual 25 min, Completed';

function launchDetail({ sessions = [buildSession({ date: '2027-01-09' })], settings = {} } = {}) {
  const data = buildData({
    projects: [buildProject({ id: 'project' })],
    tasks: [buildTask({ id: 'task', projectId: 'project', estimateMin: 40 })],
    progress: { xp: 35 },
    sessions,
    settings,
  });
  return launchApp({ path: '/task/task', data });
}

function getSessions(app) {
  return listTaskSessions(app.getData().sessionsByMonth, 'task');
}

async function selectStart(date: string, minuteOfDay: number) {
  await pressControl('Date');
  await selectPickerValue(toLocalTime(date));
  await pressControl('Start time');
  await selectPickerValue(toLocalTime(date, minuteOfDay));
}

async function logSession() {
  await pressControl('Log a session');
  await pressControl('Save');
}

async function shortenSession() {
  await pressControl(ROW_NAME);
  await enterText('Actual', '10');
  await pressControl('Save');
}

async function deleteSession() {
  await pressControl(ROW_NAME);
  await pressControl('Delete');
}

test('compares the time spent with the estimate', async () => {
  await launchDetail();

  expect(screen.getByText('1 session · 15m left')).toBeOnTheScreen();
});

test('mounts only the first rows of a long history', async () => {
  await launchDetail({ sessions: Array.from({ length: 500 }, () => buildSession()) });

  expect(screen.getAllByLabelText(/: planned/).length).toBeLessThan(50);
});

describe.each([
  ['logging a session', logSession, 2],
  ['correcting a session to under half', shortenSession, 0],
  ['deleting a session', deleteSession, 0],
])('%s', (_, editHistory, expectedCompletedCount) => {
  test('changes project completion', async () => {
    const app = await launchDetail();

    await editHistory();

    expect(countCompletedProjectSessions(app.getData(), 'project')).toBe(expectedCompletedCount);
  });

  test('changes neither XP, badges nor the streak', async () => {
    const app = await launchDetail();
    const expectedProgress = app.getData().progress;

    await editHistory();

    expect(app.getData().progress).toEqual(expectedProgress);
  });
});

test('the table shows a correction', async () => {
  await launchDetail();

  await shortenSession();

  expect(screen.getByRole('button', { name: /actual 10 min, Abandoned/ })).toBeOnTheScreen();
});

test('a session moved to another month is stored once', async () => {
  const app = await launchDetail();
  await pressControl(ROW_NAME);
  await selectStart('2026-11-03', 9 * 60);

  await pressControl('Save');

  expect(getSessions(app)).toMatchObject([{ date: '2026-11-03', startMinute: 9 * 60 }]);
});

test('Undo restores a deleted session', async () => {
  await launchDetail();
  await deleteSession();

  await pressControl('Undo');

  expect(screen.getByRole('button', { name: ROW_NAME })).toBeOnTheScreen();
});

test('a double tap on Save logs one session', async () => {
  const app = await launchDetail({ sessions: [] });
  await pressControl('Log a session');

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await pressControl('Save');

  expect(getSessions(app)).toHaveLength(1);
});

test('a logged session ends now unless its start is chosen', async () => {
  const app = await launchDetail({ sessions: [] });
  await pressControl('Log a session');
  await enterText('Actual', '90');

  await pressControl('Save');

  expect(getSessions(app)).toMatchObject([{ date: TODAY, startMinute: 8 * 60 + 30 }]);
});

test('a session in the future is refused', async () => {
  const app = await launchDetail({ sessions: [] });
  await pressControl('Log a session');
  await selectStart(TODAY, 11 * 60);

  await pressControl('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/would end in the future/);
  expect(getSessions(app)).toEqual([]);
});

test('a start before the day-start hour is logged in the night after its date', async () => {
  const app = await launchDetail({ sessions: [], settings: { dayStartHour: 4 } });
  await pressControl('Log a session');
  await selectStart('2027-01-09', 2 * 60);

  await pressControl('Save');

  expect(getSessions(app)).toMatchObject([
    { date: '2027-01-09', startedAtMs: toLocalTime(TODAY, 2 * 60).getTime() },
  ]);
});
