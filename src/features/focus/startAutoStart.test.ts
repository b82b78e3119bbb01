import { MINUTE_MS } from '@/domain/time';

import { buildActiveSession, buildData, buildTask } from '../../../test/builders';
import { launchRuntime } from '../../../test/launchRuntime';

async function launchOnBreak(autoStartOn: boolean) {
  const timer = { session: buildActiveSession() };
  const data = buildData({ tasks: [buildTask({ id: 'task' })], timer, settings: { autoStartOn } });
  const app = await launchRuntime({ data });
  app.services.clock.advanceBy(25 * MINUTE_MS);
  return app;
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
  app.services.appVisibility.setVisible(false);

  app.services.clock.advanceBy(5 * MINUTE_MS);
  app.services.appVisibility.setVisible(true);

  expect(app.store.getState().timerPhase).toBe('breakOver');
});
