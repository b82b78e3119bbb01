import { AppState } from 'react-native';

import { MINUTE_MS } from '@/domain/time';

import { buildActiveSession, buildData, buildTask } from '../../../test/builders';
import { launchRuntime } from '../../../test/launchRuntime';

async function launchOnBreak(autoStartOn: boolean) {
  AppState.currentState = 'active';
  AppState.addEventListener.mockClear();
  const timer = { session: buildActiveSession() };
  const data = buildData({ tasks: [buildTask({ id: 'task' })], timer, settings: { autoStartOn } });
  const app = await launchRuntime({ data });
  app.services.clock.advanceBy(25 * MINUTE_MS);
  return app;
}

function setAppStatus(status: string) {
  AppState.currentState = status;
  for (const [, listener] of AppState.addEventListener.mock.calls) listener(status);
}

test.each([
  [true, 'running'],
  [false, 'breakOver'],
])('with autoStartOn %s, a break that ends in the foreground leads to %s', async (isOn, phase) => {
  const app = await launchOnBreak(isOn);

  app.services.clock.advanceBy(5 * MINUTE_MS);

  expect(app.store.getState().timerPhase).toBe(phase);
});

test('a break that ends in the background starts nothing, also on return', async () => {
  const app = await launchOnBreak(true);
  setAppStatus('background');

  app.services.clock.advanceBy(5 * MINUTE_MS);
  setAppStatus('active');

  expect(app.store.getState().timerPhase).toBe('breakOver');
});
