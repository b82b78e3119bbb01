import { act, screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/domain/time';

import {
  buildActiveSession,
  buildData,
  buildTask,
  NOW_MS,
  type DataFields,
} from '../../../test/builders';
import { launchApp, pressControl, settleApp } from '../../../test/launchApp';

function launchAt(path: string, fields: DataFields = {}) {
  return launchApp({ path, data: buildData({ tasks: [buildTask({ id: 'task' })], ...fields }) });
}

function expectControl(role: string, name: string | RegExp) {
  expect(screen.getByRole(role, { name })).toBeOnTheScreen();
}

describe('badges', () => {
  const finisherProgress = { badges: [{ code: 'finisher', unlockedAtMs: NOW_MS }] };

  test('lists an unlock date or the progress of each badge', async () => {
    await launchAt('/badges', { progress: { ...finisherProgress, counters: { deepSessions: 3 } } });

    expectControl('group', 'Finisher · Get 10 tasks done · Unlocked 10 Jan 2027');
    expectControl('group', 'Deep Worker · Finish 5 sessions of 90 minutes · 3 of 5');
  });

  test('announces an unlock outside a session and keeps Undo', async () => {
    await launchAt('/', { progress: { counters: { finishedTasks: 9 } } });

    await pressControl('Done: Draft report', 'checkbox');

    expectControl('button', 'New badge: Finisher');
    expectControl('button', 'Undo');
  });

  test('hides the announcement after six seconds', async () => {
    await launchAt('/', { progress: { counters: { finishedTasks: 9 } } });
    await pressControl('Done: Draft report', 'checkbox');

    await settleApp(6000);

    expect(screen.queryByText(/New badge/)).toBeNull();
  });

  test('does not announce a stored badge', async () => {
    await launchAt('/', { progress: finisherProgress });

    expect(screen.queryByText(/New badge/)).toBeNull();
  });

  test('does not announce a restored badge', async () => {
    const app = await launchAt('/');

    await act(() => app.actions.replaceData(buildData({ progress: finisherProgress })));

    expect(screen.queryByText(/New badge/)).toBeNull();
  });
});

describe('the session summary', () => {
  async function completeSession(xp: number) {
    const timer = { session: buildActiveSession() };
    const app = await launchAt('/focus', { timer, progress: { xp } });
    await app.advanceClock(25 * MINUTE_MS);
  }

  test('shows a badge of the session once', async () => {
    await completeSession(0);

    expect(screen.getAllByText('First light')).toHaveLength(1);
  });

  test('shows no level-up at 99 XP', async () => {
    await completeSession(64);

    expect(screen.getByText('1 XP to level 1')).toBeOnTheScreen();
    expect(screen.queryByText('Level up!')).toBeNull();
  });

  test('shows a level-up at 100 XP', async () => {
    await completeSession(65);

    expect(screen.getByText('You reached level 1')).toBeOnTheScreen();
  });
});
