import { countMonths, countWeeks } from './periods';
import { getVisibleHistory } from './visibleHistory';
import { getWeekStatistics } from './weekStatistics';
import { buildSession, TODAY } from '../../../test/builders';
import { groupSessionsByMonth } from '../history/sessionsByMonth';

function buildHistory(minutesByDate: Record<string, number>, earliestDate: string | null = null) {
  const sessions = Object.entries(minutesByDate).map(([date, plannedFocusMin]) =>
    buildSession({ date, plannedFocusMin }),
  );
  return getVisibleHistory(groupSessionsByMonth(sessions), earliestDate);
}

test('sums a week across two months, including both ends', () => {
  const history = buildHistory({
    '2026-12-27': 1,
    '2026-12-28': 20,
    '2027-01-03': 30,
    '2027-01-04': 2,
  });

  expect(getWeekStatistics(history, '2026-12-28', TODAY).totals.minutes).toBe(50);
});

test('compares a whole week with the whole previous week', () => {
  const history = buildHistory({ '2026-12-28': 20, '2027-01-03': 30, '2027-01-05': 125 });

  expect(getWeekStatistics(history, '2027-01-04', TODAY).changeMinutes).toBe(75);
});

test('compares a week in progress with the same weekdays only', () => {
  const history = buildHistory({ '2026-12-28': 20, '2027-01-03': 90, '2027-01-05': 25 });

  expect(getWeekStatistics(history, '2027-01-04', '2027-01-05').changeMinutes).toBe(5);
});

test('has no comparison after an empty week', () => {
  const history = buildHistory({ '2027-01-05': 25 });

  expect(getWeekStatistics(history, '2027-01-04', TODAY).changeMinutes).toBeNull();
});

describe('with the dates before 28 December locked', () => {
  const minutesByDate = { '2026-11-02': 5, '2026-12-27': 90, '2026-12-28': 25, '2027-01-05': 50 };
  const history = buildHistory(minutesByDate, '2026-12-28');

  test('the history holds no locked session', () => {
    const dates = Object.values(history.months).flatMap((month) => month.map(({ date }) => date));

    expect(dates).toEqual(['2026-12-28', '2027-01-05']);
  });

  test('a partly locked week covers its visible dates only', () => {
    expect(getWeekStatistics(history, '2026-12-27', TODAY)).toMatchObject({
      firstDate: '2026-12-28',
      totals: { minutes: 25 },
    });
  });

  test('a partly locked week is not used for a comparison', () => {
    expect(getWeekStatistics(history, '2027-01-03', TODAY).changeMinutes).toBeNull();
  });
});

test('locks no date while every session is visible', () => {
  expect(buildHistory({ '2026-12-28': 25 }, '2026-12-28').lockedBefore).toBeNull();
});

test.each([
  ['2027-01-09', 1, 1],
  ['2027-01-09', 0, 2],
  ['2026-12-27', 1, 3],
  ['2027-01-11', 1, 1],
])('from %s to today, with first weekday %i, there are %i weeks', (date, weekday, expected) => {
  expect(countWeeks(date, TODAY, weekday)).toBe(expected);
});

test.each([
  ['2027-01-01', 1],
  ['2026-12-31', 2],
  ['2026-01-31', 13],
  ['2027-02-01', 1],
])('from %s to today there are %i months', (date, expectedCount) => {
  expect(countMonths(date, TODAY)).toBe(expectedCount);
});
