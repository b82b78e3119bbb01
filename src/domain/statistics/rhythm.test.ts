import { listDates } from '../dateKey';
import { calculateRhythmScore } from './rhythm';
import {
  buildData,
  buildPlannedSession,
  buildSession,
  TODAY,
  type DataFields,
} from '../../../test/builders';

function getScore(fields: DataFields): number {
  return calculateRhythmScore(buildData(fields), TODAY).score;
}

test('is 0 without sessions', () => {
  expect(getScore({})).toBe(0);
});

test.each([
  [1, 35],
  [13, 95],
  [14, 100],
])('%i active days with every session completed score %i', (dayCount, expectedScore) => {
  const sessions = listDates('2026-12-28', dayCount).map((date) => buildSession({ date }));

  expect(getScore({ sessions })).toBe(expectedScore);
});

test.each(['2026-12-27', '2027-01-11'])('ignores a session on %s', (date) => {
  expect(getScore({ sessions: [buildSession({ date })] })).toBe(0);
});

test('does not count a date with only an abandoned session as active', () => {
  expect(getScore({ sessions: [buildSession({ state: 'abandoned' })] })).toBe(0);
});

test('rounds 5 + 30 × 1/4 = 12.5 up', () => {
  const abandoned = [1, 2, 3].map(() => buildSession({ state: 'abandoned' }));

  expect(getScore({ sessions: [buildSession(), ...abandoned] })).toBe(13);
});

test.each([
  ['2026-12-27', 35],
  ['2026-12-28', 20],
  ['2027-01-09', 20],
  ['2027-01-10', 35],
])('one completed session and one planned for %s score %i', (scheduledFor, expectedScore) => {
  const plannedSessions = [buildPlannedSession({ scheduledFor })];

  expect(getScore({ sessions: [buildSession()], plannedSessions })).toBe(expectedScore);
});
