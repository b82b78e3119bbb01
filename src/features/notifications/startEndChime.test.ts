import { AppState } from 'react-native';

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time';

import { buildActiveSession, buildData, buildTask } from '../../../test/builders';
import { launchRuntime } from '../../../test/launchRuntime';

async function launchWithSession(settings = {}) {
  const tasks = [buildTask({ id: 'task' })];
  const data = buildData({ tasks, settings, timer: { session: buildActiveSession() } });
  const runtime = await launchRuntime({ data });
  return { ...runtime, ...runtime.services };
}

test('plays the chime and a haptic when a session ends on screen', async () => {
  const { clock, playChime, playHaptic } = await launchWithSession();

  clock.advanceBy(25 * MINUTE_MS);

  expect(playChime).toHaveBeenCalledTimes(1);
  expect(playHaptic.mock.calls).toEqual([['success']]);
});

test('plays the chime again when the break ends', async () => {
  const { clock, playChime } = await launchWithSession();
  clock.advanceBy(25 * MINUTE_MS);

  clock.advanceBy(5 * MINUTE_MS);

  expect(playChime).toHaveBeenCalledTimes(2);
});

test('plays the chime once when the end of a break auto-starts the next session', async () => {
  AppState.currentState = 'active';
  const { clock, store, playChime } = await launchWithSession({ autoStartOn: true });
  clock.advanceBy(25 * MINUTE_MS);
  playChime.mockClear();

  clock.advanceBy(5 * MINUTE_MS);

  expect(store.getState().timerPhase).toBe('running');
  expect(playChime).toHaveBeenCalledTimes(1);
});

test('plays only the haptic if sound is off', async () => {
  const { clock, playChime, playHaptic } = await launchWithSession({ soundOn: false });

  clock.advanceBy(25 * MINUTE_MS);

  expect(playChime).not.toHaveBeenCalled();
  expect(playHaptic).toHaveBeenCalled();
});

test('plays the chime without notification permission', async () => {
  const { clock, notifier, playChime } = await launchWithSession();
  notifier.setPermission({ status: 'denied' });

  clock.advanceBy(25 * MINUTE_MS);

  expect(playChime).toHaveBeenCalled();
});

test.each(['pauseSession', 'endSession'])('is silent after %s', async (actionName) => {
  const { clock, actions, playChime } = await launchWithSession();
  clock.advanceBy(20 * MINUTE_MS);

  actions[actionName]();

  expect(playChime).not.toHaveBeenCalled();
});

test('is silent in the background', async () => {
  const { clock, appVisibility, playChime } = await launchWithSession();
  appVisibility.setVisible(false);

  clock.advanceBy(25 * MINUTE_MS);

  expect(playChime).not.toHaveBeenCalled();
});

test('is silent if the user returns just after the notification', async () => {
  const { clock, appVisibility, actions, playChime } = await launchWithSession();
  appVisibility.setVisible(false);
  // The process is suspended, so no clock listener runs.
  jest.spyOn(clock, 'getNowMs').mockReturnValue(clock.getNowMs() + 25 * MINUTE_MS + 3 * SECOND_MS);

  appVisibility.setVisible(true);
  actions.refreshTime();

  expect(playChime).not.toHaveBeenCalled();
});

test('is silent for an end that the clock jumped far past', async () => {
  const { clock, playChime } = await launchWithSession();

  clock.advanceBy(HOUR_MS);

  expect(playChime).not.toHaveBeenCalled();
});

test('is silent at a launch after the end', async () => {
  const { clock, services, stop, playChime } = await launchWithSession();
  stop();
  clock.advanceBy(25 * MINUTE_MS + SECOND_MS);

  await launchRuntime({ services });

  expect(playChime).not.toHaveBeenCalled();
});
