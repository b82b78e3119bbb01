import { createLiveActivityContent } from './liveActivityContent';
import { buildWidgetContext } from '../../../test/widgetBuilders';

/** The quiet hours are in minutes after 10:00, the start of the 25/5 session. */
function createInQuietHours(state, startOffsetMin, endOffsetMin) {
  const quietStart = 10 * 60 + startOffsetMin;
  const settings = { quietHoursOn: true, quietStart, quietEnd: 10 * 60 + endOffsetMin };
  return createLiveActivityContent(buildWidgetContext(state, { settings }));
}

test.each(['empty', 'next'])('expects no activity in the %s state', (state) => {
  expect(createLiveActivityContent(buildWidgetContext(state))).toBeNull();
});

test('follows a running session with its break', () => {
  expect(createLiveActivityContent(buildWidgetContext('running'))).toMatchObject({
    current: { state: 'running', title: 'Draft report' },
    afterCountdown: { state: 'break', details: 'Back at 10:30' },
  });
});

test('follows a break with its end', () => {
  const { afterCountdown } = createLiveActivityContent(buildWidgetContext('break'));

  expect(afterCountdown).toMatchObject({ state: 'ended', heading: 'Break is over' });
});

test.each(['running', 'paused', 'break'])('expects no %s activity in quiet hours', (state) => {
  expect(createInQuietHours(state, -60, 60)).toBeNull();
});

test('expects no activity for a session that runs into quiet hours', () => {
  expect(createInQuietHours('running', 20, 60)).toBeNull();
});

test('expects no activity for a session that contains the quiet hours', () => {
  expect(createInQuietHours('running', 10, 15)).toBeNull();
});

test('expects an activity from the end of quiet hours', () => {
  expect(createInQuietHours('running', -60, 0)).not.toBeNull();
});

test('omits the countdown of a break that runs into quiet hours', () => {
  const { afterCountdown } = createInQuietHours('running', 28, 60);

  expect(afterCountdown).toMatchObject({ state: 'ended', heading: 'Session complete' });
});
