import {
  countDaysBetween,
  getDateKey,
  getFirstDateOfWeek,
  listWeeksOfMonth,
  shiftDate,
  shiftMonth,
  toLocalTime,
} from './dateKey';

test.each([
  [30, 0, '2027-01-01'],
  [30, 4, '2026-12-31'],
  [4 * 60, 4, '2027-01-01'],
  [23 * 60 + 59, 0, '2027-01-01'],
])('minute %i of 1 January with day start %i is on %s', (minute, dayStartHour, expectedDate) => {
  const timeMs = toLocalTime('2027-01-01', minute).getTime();

  expect(getDateKey(timeMs, dayStartHour)).toBe(expectedDate);
});

test.each(['2027-03-14', '2027-11-07'])('the daylight-saving change on %s is one day', (date) => {
  expect(countDaysBetween(date, shiftDate(date, 1))).toBe(1);
});

test('shifts a month across a year boundary', () => {
  expect(shiftMonth('2027-01', -1)).toBe('2026-12');
});

test.each([
  [6, '2027-01-09'],
  [0, '2027-01-10'],
  [1, '2027-01-04'],
])('with first weekday %i the week of Sunday 10 January starts on %s', (firstWeekday, expected) => {
  expect(getFirstDateOfWeek('2027-01-10', firstWeekday)).toBe(expected);
});

test('pads the first week of a month with null cells', () => {
  const [firstWeek] = listWeeksOfMonth('2027-01', 1);

  expect(firstWeek).toEqual([null, null, null, null, '2027-01-01', '2027-01-02', '2027-01-03']);
});
