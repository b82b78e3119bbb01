import { AppRegistry, NativeModules } from 'react-native';

import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import { createRuntime } from '@/shared/store/runtime';

import { registerWidgetHandlers } from './registerWidgetHandlers';
import { createDevicePublishers } from './services/widgets/devicePublishers';
import { WidgetRefreshModule } from '../../modules/widget-refresh';
import { buildData, NOW_MS, toStoredEntries } from '../../test/builders';
import { createFakeServices } from '../../test/fakes/services';
import { WIDGET_STATE_FIELDS } from '../../test/widgetBuilders';

jest.mock('expo-linking', () => ({ createURL: (path) => `ringlow://${path}` }));
jest.mock('../../modules/widget-refresh', () => ({
  WidgetRefreshModule: { scheduleRefresh: jest.fn(), cancelRefresh: jest.fn() },
}));
jest.mock('react-native-android-widget', () => {
  jest.requireActual('react-native').NativeModules.AndroidWidget = {
    getWidgetInfo: jest.fn(),
    drawWidgetById: jest.fn(),
  };
  return jest.requireActual('react-native-android-widget');
});

const { getWidgetInfo, drawWidgetById } = NativeModules.AndroidWidget;

beforeEach(() => {
  jest.clearAllMocks();
  getWidgetInfo.mockResolvedValue([{ widgetId: 1, height: 180 }]);
});

function createDevice(state, settings = {}) {
  const services = { ...createFakeServices(), ...createDevicePublishers() };
  const data = buildData({ ...WIDGET_STATE_FIELDS[state], settings });
  for (const [key, text] of toStoredEntries(data)) services.storage.values.set(key, text);
  return services;
}

/** Runs the headless task in a new process that has no screen and no subscriber. */
async function runHeadlessTask(services, taskData = { widgetAction: 'WIDGET_UPDATE' }) {
  const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockReturnValue();
  const runtime = createRuntime(services);
  registerWidgetHandlers(runtime);
  const [, getTask] = registerTask.mock.lastCall;
  await getTask()(taskData);
  return runtime.store.getState();
}

function listNodeProps({ props, children = [] }) {
  return [props, ...children.flatMap(listNodeProps)];
}

function listDrawnProps(mode = 'light') {
  return listNodeProps(drawWidgetById.mock.lastCall[0][mode]);
}

function listDrawnTexts(): string[] {
  return listDrawnProps().flatMap(({ text }) => text ?? []);
}

function findDrawnControl(label: string) {
  return listDrawnProps().find(({ accessibilityLabel }) => accessibilityLabel === label);
}

/** Draws the widget, and returns the task data of a press on its play button. */
async function createPlayClick(services) {
  await runHeadlessTask(services);
  const { clickAction, clickActionData } = findDrawnControl('Quick start 25/5');
  const widgetAction = 'WIDGET_CLICK';
  return { widgetAction, clickAction, clickActionData: JSON.stringify(clickActionData) };
}

describe('play button', () => {
  test('stores a running session', async () => {
    const services = createDevice('next');

    await runHeadlessTask(services, await createPlayClick(services));

    const { data } = await runHeadlessTask(services);
    expect(data.timer.session).toMatchObject({ taskId: 'task', runningSinceMs: NOW_MS });
  });

  test('schedules the alarms of the session and its break', async () => {
    const services = createDevice('next');

    await runHeadlessTask(services, await createPlayClick(services));

    const alarmTimes = services.notifier.listPending().map(({ atMs }) => atMs);
    expect(alarmTimes).toEqual([NOW_MS + 25 * MINUTE_MS, NOW_MS + 30 * MINUTE_MS]);
  });

  test('draws the running session', async () => {
    const services = createDevice('next');

    await runHeadlessTask(services, await createPlayClick(services));

    expect(listDrawnTexts()).toContain('Ends at 10:25');
  });

  test('starts nothing when the same press is delivered again', async () => {
    const services = createDevice('next');
    const click = await createPlayClick(services);
    await runHeadlessTask(services, click);
    services.clock.advanceBy(HOUR_MS);

    const { data } = await runHeadlessTask(services, click);

    expect(data.timer.session).toBeNull();
  });
});

describe('refresh', () => {
  test('is scheduled for the end of a running session', async () => {
    await runHeadlessTask(createDevice('running'));

    const expectedMs = NOW_MS + 25 * MINUTE_MS;
    expect(WidgetRefreshModule.scheduleRefresh).toHaveBeenCalledWith('NextSession', expectedMs);
  });

  test('is cancelled for a paused session', async () => {
    await runHeadlessTask(createDevice('paused'));

    expect(WidgetRefreshModule.cancelRefresh).toHaveBeenCalledWith('NextSession');
  });

  test('draws the break of a session that ended while the app was closed', async () => {
    const services = createDevice('running');
    services.clock.advanceBy(25 * MINUTE_MS);

    await runHeadlessTask(services);

    expect(listDrawnTexts()).toContain('Back at 10:30');
  });
});

describe('layout', () => {
  test.each([
    ['empty', ['Ringlow', 'Add your first task', 'Pick one thing to focus on.', 'Add task']],
    ['next', ['Next best session', 'Draft report', 'High', '40 min', 'Start', '25/5']],
    ['running', ['Focusing', 'Draft report', 'Ends at 10:25', 'Open timer']],
    ['paused', ['Paused', 'Draft report', '15:00 left', 'Open timer']],
    ['break', ['Break', 'Draft report', 'Back at 10:05', 'Open timer']],
  ])('draws the %s state', async (state, expectedTexts) => {
    await runHeadlessTask(createDevice(state));

    expect(listDrawnTexts()).toEqual(expectedTexts);
  });

  test('draws a light and a dark variant', async () => {
    await runHeadlessTask(createDevice('next'));

    const backgrounds = ['light', 'dark'].map((mode) => listDrawnProps(mode)[0].backgroundColor);
    expect(backgrounds).toEqual(['#FFFFFF', '#1C1C22']);
  });

  test('reverses the buttons in Arabic', async () => {
    await runHeadlessTask(createDevice('next', { lang: 'ar' }));

    expect(listDrawnTexts().slice(-2)).toEqual(['٢٥/٥', 'ابدأ']);
  });

  test('omits the heading in a short widget', async () => {
    getWidgetInfo.mockResolvedValue([{ widgetId: 1, height: 110 }]);

    await runHeadlessTask(createDevice('next'));

    expect(listDrawnTexts()).not.toContain('Next best session');
  });

  test('links Start to the start link', async () => {
    await runHeadlessTask(createDevice('next'));

    expect(findDrawnControl('Start')).toMatchObject({
      clickAction: 'OPEN_URI',
      clickActionData: { uri: 'ringlow://start?task=task&sequence=0' },
    });
  });

  test('reports a failed read instead of the empty state', async () => {
    const services = createDevice('next');
    services.storage.isReadFailing = true;

    await runHeadlessTask(services);

    expect(listDrawnTexts()).toContain('Your data could not be opened');
  });
});
