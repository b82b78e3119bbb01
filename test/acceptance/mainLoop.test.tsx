import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';

import { buildData, buildTask, NOW_MS } from '../builders';
import { enterText, launchApp, pressControl, settleApp } from '../launchApp';

function launchWithTask(options = {}) {
  return launchApp({ data: buildData({ tasks: [buildTask({ id: 'task' })] }), ...options });
}

async function startFromToday(presetName: RegExp) {
  await pressControl('Start');
  await pressControl(presetName, 'radio');
  await pressControl('Start');
}

function listSessions(app) {
  return Object.values(app.getData().sessionsByMonth).flat();
}

test('check 1: a fresh install shows the empty prompt and no task', async () => {
  await launchApp();

  expect(screen.getByRole('heading', { name: 'Add your first task' })).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox')).toBeNull();
});

test('check 3: a 25/5 session ends with confetti, a streak of 1 and 35 XP', async () => {
  const app = await launchWithTask();
  await startFromToday(/^25\/5/);

  await app.advanceClock(25 * MINUTE_MS);

  expect(screen.getByTestId('confetti', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(screen.getByText('+35 XP')).toBeOnTheScreen();
  expect(screen.getByText('1 day')).toBeOnTheScreen();
  expect(listSessions(app)).toMatchObject([{ state: 'completed', actualFocusSec: 1500 }]);
  expect(app.getData().progress).toMatchObject({ xp: 35, streak: 1 });
});

test('check 4: finishing a 50/10 session at minute 10 abandons it without a streak', async () => {
  const app = await launchWithTask();
  await startFromToday(/^50\/10/);
  await app.advanceClock(10 * MINUTE_MS);

  await pressControl('Finish early');
  expect(screen.getByText(/will not count for your streak/)).toBeOnTheScreen();
  await pressControl('Finish anyway');

  expect(listSessions(app)).toMatchObject([
    { state: 'abandoned', plannedFocusMin: 50, actualFocusSec: 600 },
  ]);
  expect(app.getData().progress).toMatchObject({ xp: 10, streak: 0 });
});

test('check 4: the history shows 50 planned against 10 actual minutes', async () => {
  const app = await launchWithTask();
  await startFromToday(/^50\/10/);
  await app.advanceClock(10 * MINUTE_MS);
  await pressControl('Finish early');
  await pressControl('Finish anyway');
  await pressControl('Done');

  await pressControl('Draft report');

  const name = /planned 50 min, actual 10 min, Abandoned/;
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test('a double tap on Start starts one session and opens Focus once', async () => {
  const app = await launchWithTask({ path: '/task/task/setup' });
  const startButton = screen.getByRole('button', { name: 'Start' });

  act(() => {
    fireEvent.press(startButton);
    fireEvent.press(startButton);
  });
  await settleApp();
  await pressControl('Close');

  expect(app.getPathname()).toBe('/');
  expect(screen.getAllByRole('timer')).toHaveLength(1);
});

test.each([
  ['finisher', 'Short'],
  ['deep', 'Hard'],
  ['consistency', 'Oldest'],
])('check 7: the %s style suggests the task "%s"', async (workingStyle, expectedTitle) => {
  const tasks = [
    buildTask({ title: 'Short', estimateMin: 15 }),
    buildTask({ title: 'Hard', estimateMin: 60, difficulty: 5 }),
    buildTask({ title: 'Oldest', estimateMin: 30, createdAtMs: NOW_MS - 9 * DAY_MS }),
  ];

  await launchApp({ data: buildData({ tasks, settings: { workingStyle } }) });

  const card = within(screen.getByLabelText('Next best session'));
  expect(card.getByText(expectedTitle)).toBeOnTheScreen();
});

test('check 11: the countdown resumes with the correct time after a kill', async () => {
  const app = await launchWithTask();
  await pressControl('Quick start 25/5');
  app.kill();
  app.services.clock.advanceBy(10 * MINUTE_MS);

  await launchApp({ services: app.services });

  expect(screen.getByRole('timer')).toHaveTextContent('15:00');
});

test('a session paused for 8 hours logs only its running time', async () => {
  const app = await launchWithTask();
  await pressControl('Quick start 25/5');
  await app.advanceClock(15 * MINUTE_MS);
  await pressControl('Pause');
  await app.advanceClock(8 * HOUR_MS);

  await pressControl('Resume');
  await pressControl('Finish early');

  expect(listSessions(app)).toMatchObject([{ state: 'completed', actualFocusSec: 900 }]);
});

test('a session that ended while the app was closed completes once over three launches', async () => {
  let app = await launchWithTask();
  await pressControl('Quick start 25/5');

  for (let launchCount = 0; launchCount < 3; launchCount += 1) {
    app.kill();
    app.services.clock.advanceBy(HOUR_MS);
    app = await launchApp({ services: app.services });
    expect(screen.getByRole('heading', { name: '25 minutes of focus' })).toBeOnTheScreen();
  }

  expect(listSessions(app)).toMatchObject([{ endedAtMs: NOW_MS + 25 * MINUTE_MS }]);
  expect(app.getData().progress.xp).toBe(35);
});

test('a clock moved backwards gives no negative or inflated time', async () => {
  const app = await launchWithTask();
  await pressControl('Quick start 25/5');

  await app.advanceClock(-HOUR_MS);
  expect(screen.getByRole('timer')).toHaveTextContent('25:00');
  await pressControl('Finish early');
  await pressControl('Finish anyway');

  expect(listSessions(app)).toMatchObject([{ actualFocusSec: 0 }]);
});

test.each(['0', '181', 'ten', '', '2.5'])(
  'a focus length of "%s" gets a message and starts nothing',
  async (text) => {
    const app = await launchWithTask({ path: '/task/task/setup' });
    await pressControl('Custom', 'radio');

    await enterText('Focus', text);
    await pressControl('Start');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a whole number from 1 to 180.');
    expect(screen.getByLabelText('Focus')).toHaveDisplayValue(text);
    expect(app.getData().timer.session).toBeNull();
  },
);

test('a custom length in Arabic-Indic digits starts and becomes the default preset', async () => {
  const app = await launchWithTask({ path: '/task/task/setup' });
  await pressControl('Custom', 'radio');

  await enterText('Focus', '٤٥');
  await enterText('Break', '0');
  await pressControl('Start');

  expect(screen.getByRole('timer')).toHaveTextContent('45:00');
  expect(app.getData().settings.lastPreset).toEqual({ focusMin: 45, breakMin: 0 });
});
