import * as swiftUi from '@expo/ui/swift-ui';
import * as modifiers from '@expo/ui/swift-ui/modifiers';
import { createElement } from 'react';
import { act, create } from 'react-test-renderer';

import { MINUTE_MS } from '@/domain/time';
import { createLiveActivityContent } from '@/features/widget/liveActivityContent';
import { createWidgetTimeline } from '@/features/widget/widgetTimeline';

import { createDevicePublishers } from './devicePublishers';
import { NOW_MS } from '../../../../test/builders';
import { FakeExpoWidgets } from '../../../../test/fakes/expoWidgets';
import { buildWidgetContext, WIDGET_STATE_NAMES } from '../../../../test/widgetBuilders';

jest.mock('expo-linking', () => ({ createURL: (path) => `ringlow://${path}` }));
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  requireNativeView: (_moduleName, viewName) => viewName,
  requireNativeModule: (moduleName) =>
    moduleName === 'ExpoWidgets'
      ? jest.requireActual('../../../../test/fakes/expoWidgets').FakeExpoWidgets
      : {},
}));

function createLayoutElement(type, { children, ...props }) {
  return createElement(type, props, ...[children].flat(Infinity));
}

/** Evaluates the compiled `layout` with only the globals that the widget extension defines. */
function evaluateLayout(layout: string, props: object, environment: object) {
  const jsx = { _jsx: createLayoutElement, _jsxs: createLayoutElement };
  const globals = { ...swiftUi, ...modifiers, ...jsx };
  const createLayout = new Function(...Object.keys(globals), `return ${layout}`);
  return createLayout(...Object.values(globals))(props, environment);
}

function renderViews(element) {
  let renderer;
  act(() => void (renderer = create(element)));
  return renderer.root.findAll(({ type }) => typeof type === 'string');
}

function listTexts(views): string[] {
  return views.flatMap(({ props }) => props.text ?? []);
}

function listModifiers(views) {
  return views.flatMap(({ props }) => props.modifiers ?? []);
}

beforeEach(() => FakeExpoWidgets.reset());

describe('home screen widget', () => {
  async function publishWidget(state, settings = {}) {
    const timeline = createWidgetTimeline(buildWidgetContext(state, { settings }));
    await createDevicePublishers().publishWidget(timeline);
    return FakeExpoWidgets.widget;
  }

  async function renderWidget(state, environment, settings = {}) {
    const { layout, entries } = await publishWidget(state, settings);
    return renderViews(evaluateLayout(layout, entries[0].props, environment));
  }

  describe.each(['systemSmall', 'systemMedium'])('%s', (widgetFamily) => {
    test.each([
      ['empty', ['Ringlow', 'Add your first task', 'Add task']],
      ['next', ['Next best session', 'Draft report', 'High', '40 min', 'Start']],
      ['running', ['Focusing', 'Draft report', 'Ends at 10:25']],
      ['paused', ['Paused', 'Draft report', '15:00']],
      ['break', ['Break', 'Draft report', 'Back at 10:05']],
    ])('draws the %s state', async (state, expectedTexts) => {
      const views = await renderWidget(state, { widgetFamily });

      expect(listTexts(views)).toEqual(expect.arrayContaining(expectedTexts));
    });
  });

  test('draws the dark colours in the dark appearance', async () => {
    const views = await renderWidget('next', { colorScheme: 'dark' });

    expect(listModifiers(views)).toContainEqual(modifiers.containerBackground('#1C1C22', 'widget'));
  });

  test('reverses a row in Arabic', async () => {
    const views = await renderWidget('next', {}, { lang: 'ar' });

    expect(listTexts(views).slice(2, 4)).toEqual(['٤٠ دقيقة', 'عالية']);
  });

  test('links the whole small widget to the start link', async () => {
    const views = await renderWidget('next', { widgetFamily: 'systemSmall' });

    const expectedModifier = modifiers.widgetURL('ringlow://start?task=task&sequence=0');
    expect(listModifiers(views)).toContainEqual(expectedModifier);
  });

  test('links the button of the medium widget to the start link', async () => {
    const views = await renderWidget('next', { widgetFamily: 'systemMedium' });

    const link = views.find(({ type }) => type === 'LinkView');
    expect(link.props.destination).toBe('ringlow://start?task=task&sequence=0');
  });

  test('draws the placeholder, which has no props', async () => {
    const { layout } = await publishWidget('empty');

    expect(renderViews(evaluateLayout(layout, {}, {}))).not.toHaveLength(0);
  });

  test('stores an entry for the end of the session and of its break', async () => {
    const { entries } = await publishWidget('running');

    const expectedTimestamps = [NOW_MS + 25 * MINUTE_MS, NOW_MS + 30 * MINUTE_MS];
    expect(entries.slice(1).map(({ timestamp }) => timestamp)).toEqual(expectedTimestamps);
  });

  test.each(WIDGET_STATE_NAMES)('stores the %s state as a valid property list', async (state) => {
    const { entries } = await publishWidget(state);

    const json = JSON.stringify(entries, (_, value) => value ?? null);
    expect(json).not.toContain('null');
  });
});

describe('Live Activity', () => {
  /** Each call uses new publishers, as a relaunched app does. */
  async function publishActivity(state) {
    const content = createLiveActivityContent(buildWidgetContext(state));
    await createDevicePublishers().publishLiveActivity(content);
  }

  function evaluateActivity(environment = {}) {
    const { activityLayout, activities } = FakeExpoWidgets;
    return evaluateLayout(activityLayout, JSON.parse(activities[0].props), environment);
  }

  test('links to Focus and becomes stale at the end of the session', async () => {
    await publishActivity('running');

    expect(FakeExpoWidgets.activities).toMatchObject([
      { url: 'ringlow://focus', staleDateMs: NOW_MS + 25 * MINUTE_MS },
    ]);
  });

  test('lets the system count down', async () => {
    await publishActivity('running');

    const [clock] = renderViews(evaluateActivity().compactTrailing);
    expect(clock.props.timerInterval).toEqual({ lower: NOW_MS, upper: NOW_MS + 25 * MINUTE_MS });
  });

  test('updates the existing activity on a pause', async () => {
    await publishActivity('running');

    await publishActivity('paused');

    const texts = listTexts(renderViews(evaluateActivity().banner));
    expect(texts).toEqual(['Paused', 'Draft report', '15:00']);
  });

  test.each([
    ['running', 'Break'],
    ['break', 'Break is over'],
  ])('follows a stale %s state with "%s"', async (state, expectedHeading) => {
    await publishActivity(state);

    const { banner } = evaluateActivity({ isStale: true });
    expect(listTexts(renderViews(banner))).toContain(expectedHeading);
  });

  test('ends the activity when the timer is idle', async () => {
    await publishActivity('running');

    await publishActivity('next');

    expect(FakeExpoWidgets.activities).toEqual([]);
  });
});
