import { MINUTE_MS } from '@/domain/time';

import { buildData } from '../../../test/builders';
import { flushAsyncWork, launchRuntime } from '../../../test/launchRuntime';
import { WIDGET_STATE_FIELDS } from '../../../test/widgetBuilders';

function launchInState(state) {
  return launchRuntime({ data: buildData(WIDGET_STATE_FIELDS[state]) });
}

function getPublishedSnapshot(services) {
  return services.publishWidget.mock.lastCall[0].current;
}

function listActivityStates(services) {
  return services.publishLiveActivity.mock.calls.map(([content]) => content?.current.state ?? null);
}

test('publishes the next best session at launch', async () => {
  const { services } = await launchInState('next');

  expect(getPublishedSnapshot(services)).toMatchObject({ state: 'next', title: 'Draft report' });
});

test('publishes nothing while a session counts down', async () => {
  const { services } = await launchInState('running');

  services.clock.advanceBy(10 * MINUTE_MS);
  await flushAsyncWork(MINUTE_MS);

  expect(services.publishWidget).toHaveBeenCalledTimes(1);
  expect(services.publishLiveActivity).toHaveBeenCalledTimes(1);
});

test('updates the Live Activity once for each state change', async () => {
  const { actions, services } = await launchInState('running');

  actions.pauseSession();
  actions.resumeSession();
  services.clock.advanceBy(25 * MINUTE_MS);
  services.clock.advanceBy(5 * MINUTE_MS);
  await flushAsyncWork();

  expect(listActivityStates(services)).toEqual(['running', 'paused', 'running', 'break', null]);
});

test('retries a refused Live Activity on foreground', async () => {
  const { actions, services } = await launchInState('next');
  services.publishLiveActivity.mockRejectedValueOnce(new Error('Target is not foreground'));
  actions.startSession('task');
  await flushAsyncWork();

  services.clock.advanceBy(0);
  await flushAsyncWork();

  expect(listActivityStates(services)).toEqual([null, 'running', 'running']);
});

test('ends the Live Activity when quiet hours are turned on', async () => {
  const { actions, services } = await launchInState('running');

  actions.updateSettings({ quietHoursOn: true, quietStart: 9 * 60, quietEnd: 11 * 60 });
  await flushAsyncWork();

  expect(listActivityStates(services)).toEqual(['running', null]);
});

test('publishes the widget again after a language change', async () => {
  const { actions, services } = await launchInState('next');

  actions.updateSettings({ lang: 'fr' });
  await flushAsyncWork();

  expect(getPublishedSnapshot(services).heading).toBe('Prochaine session');
});

test('clears the widget and the Live Activity when all data is deleted', async () => {
  const { actions, services } = await launchInState('running');

  void actions.deleteAllData();
  await flushAsyncWork();

  expect(services.publishWidget.mock.lastCall[0]).toMatchObject({
    current: { state: 'empty', title: 'Add your first task' },
    upcoming: [],
  });
  expect(services.publishLiveActivity).toHaveBeenLastCalledWith(null);
});
