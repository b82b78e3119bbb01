import { MINUTE_MS } from '@/domain/time';
import { registerAlertHandlers } from '@/root/registerAlertHandlers';
import { createRuntime } from '@/shared/store/runtime';

import { buildActiveSession, buildData, buildTask, NOW_MS } from '../../../test/builders';
import { launchRuntime } from '../../../test/launchRuntime';

/** Returns the services of a phone whose app process was killed during a 25/5 session. */
async function killDuringSession() {
  const tasks = [buildTask({ id: 'task' })];
  const data = buildData({ tasks, timer: { session: buildActiveSession() } });
  const { services, stop } = await launchRuntime({ data });
  stop();
  services.appVisibility.setVisible(false);
  return services;
}

/** Sends `event` to a new process that has no loaded data, no subscriber and no screen. */
function emitToNewProcess(services, event) {
  registerAlertHandlers(createRuntime(services));
  return services.notifier.emitEvent(event);
}

test('a running session has a countdown with Pause', async () => {
  const { notifier } = await killDuringSession();

  expect(notifier.getCountdown()).toMatchObject({
    title: 'Draft report',
    body: 'Focusing until 10:25',
    endsAtMs: NOW_MS + 25 * MINUTE_MS,
    expiresAtMs: NOW_MS + 25 * MINUTE_MS,
    action: { id: 'pause', label: 'Pause' },
  });
});

test('Pause replaces the countdown with the remaining time and Resume', async () => {
  const services = await killDuringSession();
  services.clock.advanceBy(10 * MINUTE_MS);

  await emitToNewProcess(services, 'pause');

  expect(services.notifier.getCountdown()).toMatchObject({
    body: 'Paused with 15:00 left',
    endsAtMs: null,
    action: { id: 'resume', label: 'Resume' },
  });
});

test('Pause cancels the alerts', async () => {
  const services = await killDuringSession();

  await emitToNewProcess(services, 'pause');

  expect(services.notifier.listPending()).toEqual([]);
});

test('Resume in a later process moves the alerts by the length of the pause', async () => {
  const services = await killDuringSession();
  await emitToNewProcess(services, 'pause');
  services.clock.advanceBy(7 * MINUTE_MS);

  await emitToNewProcess(services, 'resume');

  expect(services.notifier.listPending()).toMatchObject([
    { atMs: NOW_MS + 32 * MINUTE_MS },
    { atMs: NOW_MS + 37 * MINUTE_MS },
  ]);
});

describe('the delivery of a session end', () => {
  async function deliverSessionEnd() {
    const services = await killDuringSession();
    services.clock.advanceBy(25 * MINUTE_MS);
    services.notifier.deliverDue(services.clock.getNowMs());
    await emitToNewProcess(services, 'delivered');
    return services.notifier;
  }

  test('starts the countdown of the break', async () => {
    const notifier = await deliverSessionEnd();

    expect(notifier.getCountdown()).toMatchObject({ body: 'On a break until 10:30', action: null });
  });

  test('leaves the delivered alert on the lock screen', async () => {
    const notifier = await deliverSessionEnd();

    expect(notifier.listDelivered()).toMatchObject([{ title: 'Session complete' }]);
  });
});
