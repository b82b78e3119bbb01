import { applyPause, applyResume } from './sessionPause';
import { getElapsedMs } from './sessionTime';
import { buildActiveSession, buildContext, buildData, NOW_MS } from '../../../test/builders';
import { toLocalTime } from '../dateKey';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time';

function pauseAndResume(session, pauseAtMs: number, resumeAtMs: number) {
  const pausedData = applyPause(buildData({ timer: { session } }), buildContext(pauseAtMs));
  return applyResume(pausedData, buildContext(resumeAtMs)).timer.session;
}

test('elapsed time is clamped to the duration', () => {
  expect(getElapsedMs(buildActiveSession(), NOW_MS + DAY_MS)).toBe(25 * MINUTE_MS);
});

test('a clock moved backwards during a pause keeps the elapsed time', () => {
  const resumeAtMs = NOW_MS - HOUR_MS;

  const session = pauseAndResume(buildActiveSession(), NOW_MS + 10 * MINUTE_MS, resumeAtMs);

  expect(getElapsedMs(session, resumeAtMs)).toBe(10 * MINUTE_MS);
});

test.each([
  [HOUR_MS, '2027-01-10'],
  [HOUR_MS + 1, '2027-01-11'],
])('a pause of %i ms over midnight dates the session %s', (pauseMs, expectedDate) => {
  const pauseAtMs = toLocalTime('2027-01-10', 23 * 60 + 40).getTime();
  const session = buildActiveSession({ startMinute: 23 * 60 + 30 });

  expect(pauseAndResume(session, pauseAtMs, pauseAtMs + pauseMs).date).toBe(expectedDate);
});
