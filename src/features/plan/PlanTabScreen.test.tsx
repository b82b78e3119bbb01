import { act, fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { toLocalTime } from '@/domain/dateKey';
import type { Point, LayoutRect } from '@/domain/plan/dropTarget';
import { DAY_MS } from '@/domain/time';

import {
  buildData,
  buildPlannedSession,
  buildTask,
  TODAY,
  type DataFields,
} from '../../../test/builders';
import { createFakeServices } from '../../../test/fakes/services';
import {
  enterText,
  launchApp,
  pressControl,
  selectPickerValue,
  settleApp,
} from '../../../test/launchApp';

// Jest has no layout. January 2027 is 7 columns and 5 rows of 50.
const FRAME_RECT = { x: 0, y: 60, width: 390, height: 780 };
const VIEW_RECTS: Record<string, LayoutRect> = {
  'calendar-previous': { x: 280, y: 130, width: 44, height: 44 },
  'calendar-next': { x: 324, y: 130, width: 44, height: 44 },
  'calendar-grid': { x: 20, y: 200, width: 350, height: 250 },
  'drag-row-planned': { x: 20, y: 520, width: 290, height: 58 },
};
const JANUARY_5 = { x: 95, y: 275 };
const JANUARY_12 = { x: 95, y: 325 };
const MARCH = { x: 240, y: 240 };

beforeAll(() => {
  View.prototype.getBoundingClientRect = function getBoundingClientRect() {
    return VIEW_RECTS[this.props.testID] ?? FRAME_RECT;
  };
});

async function launchPlan(
  { settings, ...fields }: DataFields = {},
  { path = '/plan', services = {} } = {},
) {
  const data = buildData({
    tasks: [buildTask({ id: 'task' })],
    plannedSessions: [buildPlannedSession({ id: 'planned' })],
    settings: { isPro: true, ...settings },
    ...fields,
  });
  const app = await launchApp({ path, data, services });
  return { ...app, getScheduledDate: () => app.getData().plannedSessions[0].scheduledFor };
}

/** Drags the row to `point`. The gesture reports y coordinates offset by `windowOffsetY`. */
async function dragRowTo(point: Point, { windowOffsetY = 0, endState = State.END } = {}) {
  const start = { x: 100, y: 30, absoluteX: 120, absoluteY: 550 + windowOffsetY };
  const end = { absoluteX: point.x, absoluteY: point.y + windowOffsetY };
  await act(async () => {
    fireGestureHandler(getByGestureTestId('drag-row-planned'), [
      { state: State.BEGAN, ...start },
      { state: State.ACTIVE, ...start },
      { state: State.ACTIVE, ...end },
      { state: endState, ...end },
    ]);
  });
  await settleApp();
}

describe('dragging', () => {
  test('moves a session to the date under the finger', async () => {
    const app = await launchPlan();

    await dragRowTo(JANUARY_12);

    expect(app.getScheduledDate()).toBe('2027-01-12');
  });

  test('mirrors the columns in a right-to-left layout', async () => {
    const layoutDirection = { ...createFakeServices().layoutDirection, isRtl: true };
    const app = await launchPlan({ settings: { lang: 'ar' } }, { services: { layoutDirection } });

    await dragRowTo(JANUARY_12);

    expect(app.getScheduledDate()).toBe('2027-01-16');
  });

  test('corrects an offset between window and layout coordinates', async () => {
    const app = await launchPlan();

    await dragRowTo(JANUARY_12, { windowOffsetY: 48 });

    expect(app.getScheduledDate()).toBe('2027-01-12');
  });

  test('plays a haptic on lifting, on reaching a date and on dropping', async () => {
    const app = await launchPlan();

    await dragRowTo(JANUARY_12);

    const hapticKinds = app.services.playHaptic.mock.calls.flat();
    expect(hapticKinds).toEqual(['confirmation', 'selection', 'success']);
  });

  test('refuses a past date and says why', async () => {
    const app = await launchPlan();

    await dragRowTo(JANUARY_5);

    expect(app.getScheduledDate()).toBe(TODAY);
    expect(screen.getByText('That’s in the past. Choose today or a later day.')).toBeOnTheScreen();
  });

  test('moves nothing when the system cancels the gesture', async () => {
    const app = await launchPlan();

    await dragRowTo(JANUARY_12, { endState: State.CANCELLED });

    expect(app.getScheduledDate()).toBe(TODAY);
  });

  test('returns an overdue session to its past date with Undo', async () => {
    const plannedSessions = [buildPlannedSession({ id: 'planned', scheduledFor: '2027-01-07' })];
    const app = await launchPlan({ plannedSessions });
    await dragRowTo(JANUARY_12);

    await pressControl('Undo');

    expect(app.getScheduledDate()).toBe('2027-01-07');
  });

  test('asks for the day after a drop on a month that has not opened', async () => {
    await launchPlan();
    await pressControl('Year', 'radio');

    await dragRowTo(MARCH);

    expect(screen.getByTestId('date-time-picker')).toHaveProp('value', toLocalTime('2027-03-01'));
  });
});

describe('the menu of a session', () => {
  test('moves it to a picked date and shows that month', async () => {
    const app = await launchPlan();
    await pressControl('Draft report');

    await pressControl('Move to date');
    await selectPickerValue(toLocalTime('2027-03-02'));

    expect(app.getScheduledDate()).toBe('2027-03-02');
    expect(screen.getByRole('heading', { name: 'March 2027' })).toBeOnTheScreen();
  });

  test('offers Move to date as an accessibility action of the row', async () => {
    const app = await launchPlan();

    fireEvent(screen.getByRole('button', { name: 'Draft report' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveToDate' },
    });
    await selectPickerValue(toLocalTime('2027-01-20'));

    expect(app.getScheduledDate()).toBe('2027-01-20');
  });

  test('starts it', async () => {
    const app = await launchPlan();
    await pressControl('Draft report');

    await pressControl('Start now');

    expect(app.getData().timer.session).toMatchObject({ taskId: 'task', plannedFocusMin: 25 });
  });

  test('removes it', async () => {
    const app = await launchPlan();
    await pressControl('Draft report');

    await pressControl('Remove from plan');

    expect(app.getData().plannedSessions).toEqual([]);
  });

  test('edits its length', async () => {
    const app = await launchPlan();
    await pressControl('Draft report');
    await pressControl('Edit session');

    await pressControl(/90\/30/, 'radio');
    await pressControl('Save');

    expect(app.getData().plannedSessions).toMatchObject([{ id: 'planned', plannedFocusMin: 90 }]);
  });
});

describe('planning a session', () => {
  test('uses the selected date', async () => {
    const app = await launchPlan({ plannedSessions: [] });
    await pressControl('Thursday 14 January', 'radio');

    await pressControl('Plan a session');
    await pressControl('Draft report');
    await pressControl('Save');

    expect(app.getScheduledDate()).toBe('2027-01-14');
  });

  test('selects a changed date in the calendar after saving', async () => {
    await launchPlan({ plannedSessions: [] });
    await pressControl('Plan a session');
    await pressControl('Draft report');

    await pressControl('Sunday 10 January');
    await selectPickerValue(toLocalTime('2027-02-03'));
    await pressControl('Save');

    expect(screen.getByRole('heading', { name: 'Wednesday 3 · 25m' })).toBeOnTheScreen();
  });

  test('returns to the same view after saving', async () => {
    await launchPlan({ plannedSessions: [] });
    await pressControl('Week', 'radio');

    await pressControl('Plan a session');
    await pressControl('Draft report');
    await pressControl('Save');

    expect(screen.getByRole('radio', { name: 'Week' })).toBeChecked();
  });

  test('does not save an invalid custom length', async () => {
    const app = await launchPlan({}, { path: '/planned-session/planned' });
    await pressControl('Custom', 'radio');

    await enterText('Focus', '181');
    await pressControl('Save');

    expect(screen.getByText('Enter a whole number from 1 to 180.')).toBeOnTheScreen();
    expect(app.getData().plannedSessions[0].plannedFocusMin).toBe(25);
  });

  test('finds one of 2,000 open tasks by search', async () => {
    const tasks = Array.from({ length: 2000 }, (_, index) => buildTask({ title: `Task ${index}` }));
    await launchPlan({ tasks, plannedSessions: [] }, { path: '/planned-session/new' });

    await enterText('Search tasks', '1999');

    expect(screen.getAllByRole('button', { name: /^Task/ })).toHaveLength(1);
  });
});

describe('the calendar', () => {
  test.each([
    [6, 'Saturday 9 January'],
    [0, 'Sunday 10 January'],
    [1, 'Monday 4 January'],
  ] as const)(
    'with first weekday %i, starts the week on %s',
    async (firstWeekday, expectedDate) => {
      await launchPlan({ settings: { firstWeekday } });

      await pressControl('Week', 'radio');

      const [firstCell] = screen.getAllByRole('radio', { name: /January/ });
      expect(firstCell).toHaveAccessibleName(new RegExp(`^${expectedDate}`));
    },
  );

  test('names the planned minutes of a day', async () => {
    const plannedSessions = [90, 25].map((plannedFocusMin) =>
      buildPlannedSession({ plannedFocusMin, scheduledFor: '2027-01-12' }),
    );
    await launchPlan({ plannedSessions });

    const cell = screen.getByRole('radio', { name: 'Tuesday 12 January · 115 minutes planned' });
    expect(cell).toHaveTextContent(/1h55/);
  });

  test('shows the next month after a swipe towards the start edge', async () => {
    await launchPlan();

    act(() => fireGestureHandler(getByGestureTestId('calendar-swipe'), [{ translationX: -90 }]));

    expect(screen.getByRole('heading', { name: 'February 2027' })).toBeOnTheScreen();
  });

  test.each([
    ['2027-03-02', 'March 2027'],
    ['2027-02-31', 'January 2027'],
  ])('opens a link with the date %s on %s', async (date, expectedTitle) => {
    await launchPlan({}, { path: `/plan?date=${date}` });

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });

  test('selects the new day after midnight', async () => {
    const app = await launchPlan();

    await app.advanceClock(DAY_MS);

    expect(screen.getByRole('radio', { name: 'Monday 11 January · Today' })).toBeChecked();
  });
});

describe('a free user', () => {
  test('is led to the upgrade instead of the calendar', async () => {
    const app = await launchPlan({ settings: { isPro: false } });
    expect(screen.queryByRole('radio', { name: 'Month' })).toBeNull();

    await pressControl('Unlock Plan');

    expect(app.getPathname()).toBe('/upgrade');
  });

  test('cannot plan a session through a link to the editor', async () => {
    const fields = { settings: { isPro: false }, plannedSessions: [] };
    const app = await launchPlan(fields, { path: '/planned-session/new' });
    await pressControl('Draft report');

    await pressControl('Save');

    expect(app.getData().plannedSessions).toEqual([]);
  });
});
