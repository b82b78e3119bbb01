import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { HOUR_MS } from '@/domain/time';

import { buildActiveSession, buildData, buildTask } from '../../../test/builders';
import { launchApp, settleApp } from '../../../test/launchApp';

const LINK = '/start?task=task&sequence=0';
const tasks = [buildTask({ id: 'task' }), buildTask({ id: 'finished', status: 'done' })];
const runningData = buildData({ tasks, timer: { session: buildActiveSession({ id: 'first' }) } });

async function openLink(path: string) {
  act(() => router.navigate(path));
  await settleApp();
}

async function navigateBack() {
  act(() => router.back());
  await settleApp();
}

function getPublishedLink({ services }): string {
  return services.publishWidget.mock.lastCall[0].current.action.path;
}

test('starts the default preset and opens Focus from a cold app', async () => {
  const settings = { lastPreset: { focusMin: 50, breakMin: 10 } };

  const app = await launchApp({ path: LINK, data: buildData({ tasks, settings }) });

  expect(app.getData().timer.session).toMatchObject({ taskId: 'task', plannedFocusMin: 50 });
  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});

test('starts a session and opens Focus from a warm app', async () => {
  const app = await launchApp({ data: buildData({ tasks }) });

  await openLink(getPublishedLink(app));

  expect(app.getData().timer.session).not.toBeNull();
  expect(app.getPathname()).toBe('/focus');
});

test('leaves only Today under Focus after a repeated link', async () => {
  const app = await launchApp({ path: LINK, data: buildData({ tasks }) });
  await openLink(LINK);

  await navigateBack();

  expect([app.getPathname(), router.canGoBack()]).toEqual(['/', false]);
});

test('leads to the active session instead of starting a second one', async () => {
  const app = await launchApp({ path: LINK, data: runningData });

  expect([app.getData().timer.session.id, app.getPathname()]).toEqual(['first', '/focus']);
});

test.each([
  ['started a session', buildData({ tasks })],
  ['was refused', runningData],
])('starts nothing when a relaunch redelivers a link that %s', async (_, data) => {
  const firstApp = await launchApp({ path: LINK, data });
  firstApp.kill();
  firstApp.services.clock.advanceBy(HOUR_MS);

  const app = await launchApp({ path: LINK, services: firstApp.services });

  expect(app.getData().timer.session).toBeNull();
});

test('shows the pending summary once when a relaunch redelivers a link', async () => {
  const firstApp = await launchApp({ path: LINK, data: buildData({ tasks }) });
  firstApp.kill();
  firstApp.services.clock.advanceBy(HOUR_MS);
  const app = await launchApp({ path: LINK, services: firstApp.services });
  expect(app.getPathname()).toBe('/focus');

  await navigateBack();

  expect([app.getPathname(), router.canGoBack()]).toEqual(['/', false]);
});

test('accepts the link that the widget shows after a session ended in a closed app', async () => {
  const firstApp = await launchApp({ path: LINK, data: buildData({ tasks }) });
  const { upcoming } = firstApp.services.publishWidget.mock.lastCall[0];
  firstApp.kill();
  firstApp.services.clock.advanceBy(HOUR_MS);

  const { path } = upcoming.at(-1).snapshot.action;
  const app = await launchApp({ path, services: firstApp.services });

  expect([app.store.getState().timerPhase, app.getPathname()]).toEqual(['running', '/focus']);
});

test('publishes a working link after a stale one', async () => {
  const path = '/start?task=deleted&sequence=0';
  const app = await launchApp({ path, data: buildData({ tasks }) });

  await openLink(getPublishedLink(app));

  expect(app.getData().timer.session).not.toBeNull();
});

test.each([
  '/start',
  '/start?task=task',
  '/start?sequence=0',
  '/start?task=&sequence=',
  '/start?task=task&sequence=1',
  '/start?task=task&sequence=-1',
  '/start?task=task&sequence=zero',
  '/start?task=task&task=task&sequence=0',
  '/start?task=%E0%A4%A&sequence=0',
  '/start?task=deleted&sequence=0',
  '/start?task=finished&sequence=0',
])('starts nothing and shows Today for %s', async (path) => {
  const app = await launchApp({ path, data: buildData({ tasks }) });

  expect([app.getData().timer.session, app.getPathname()]).toEqual([null, '/']);
  expect(app.services.reportError).not.toHaveBeenCalled();
});
