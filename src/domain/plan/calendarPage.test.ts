import { getDefaultDate, getPageRange, listPageCells, shiftPage } from './calendarPage';

test.each([
  [6, '2027-01-09', '2027-01-15'],
  [0, '2027-01-10', '2027-01-16'],
  [1, '2027-01-04', '2027-01-10'],
])('with first weekday %i, the week of 10 January is %s to %s', (firstWeekday, first, last) => {
  expect(getPageRange({ view: 'week', date: '2027-01-10' }, firstWeekday)).toEqual({ first, last });
});

test('ends February of a leap year on the 29th', () => {
  expect(getPageRange({ view: 'month', date: '2028-02-10' }, 1).last).toBe('2028-02-29');
});

test.each([
  ['week', 1, '2027-02-07'],
  ['month', 1, '2027-02-01'],
  ['month', -1, '2026-12-01'],
  ['year', 1, '2028-01-01'],
] as const)('shifts the %s of 31 January by %i to %s', (view, step, expectedDate) => {
  expect(shiftPage({ view, date: '2027-01-31' }, step)).toEqual({ view, date: expectedDate });
});

test.each([
  ['2027-01-10', '2027-01-10'],
  ['2026-12-31', '2027-01-01'],
])('when today is %s, the default date of January is %s', (today, expectedDate) => {
  expect(getDefaultDate({ first: '2027-01-01', last: '2027-01-31' }, today)).toBe(expectedDate);
});

test('lists the twelve months of a year in order', () => {
  const months = listPageCells({ view: 'year', date: '2027-06-15' }, 1).flat();

  expect(months.map((month) => Number(month.slice(5)))).toEqual([
    1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12,
  ]);
});
