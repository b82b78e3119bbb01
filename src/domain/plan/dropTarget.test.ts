import { findDropTarget, isPastTarget, type CalendarLayout } from './dropTarget';

/** January 2027 from Monday: 7 columns and 5 rows of 50, below the paging buttons. */
function buildLayout(fields: Partial<CalendarLayout> = {}): CalendarLayout {
  return {
    page: { view: 'month', date: '2027-01-10' },
    firstWeekday: 1,
    isRtl: false,
    grid: { x: 30, y: 200, width: 350, height: 250 },
    previousButton: { x: 290, y: 130, width: 44, height: 44 },
    nextButton: { x: 334, y: 130, width: 44, height: 44 },
    ...fields,
  };
}

describe.each([
  { direction: 'left-to-right', isRtl: false },
  { direction: 'right-to-left', isRtl: true },
])('in a $direction layout', ({ isRtl }) => {
  /** Returns the point at `distance` from the grid's start edge. */
  const getPoint = (distance: number, y: number) => ({
    x: isRtl ? 380 - distance : 30 + distance,
    y,
  });

  test.each([
    [1, 301, '2027-01-11'],
    [49, 349, '2027-01-11'],
    [51, 301, '2027-01-12'],
    [49, 351, '2027-01-18'],
    [349, 449, '2027-01-31'],
  ])('finds the date %i from the start edge at y = %i', (distance, y, key) => {
    expect(findDropTarget(getPoint(distance, y), buildLayout({ isRtl }))).toEqual({
      kind: 'date',
      key,
    });
  });

  test.each([
    [6, '2027-01-09'],
    [0, '2027-01-10'],
    [1, '2027-01-04'],
  ])('with first weekday %i, the first column of the week is %s', (firstWeekday, key) => {
    const layout = buildLayout({ isRtl, firstWeekday, page: { view: 'week', date: '2027-01-10' } });

    expect(findDropTarget(getPoint(25, 440), layout)).toEqual({ kind: 'date', key });
  });

  test('finds a month in the year view', () => {
    const layout = buildLayout({ isRtl, page: { view: 'year', date: '2027-01-10' } });

    expect(findDropTarget(getPoint(100, 325), layout)).toEqual({ kind: 'month', key: '2027-06' });
  });

  test('finds nothing in a blank cell before the first of the month', () => {
    expect(findDropTarget(getPoint(25, 225), buildLayout({ isRtl }))).toBeNull();
  });

  test.each([199, 450])('finds nothing above or below the grid, at y = %i', (y) => {
    expect(findDropTarget(getPoint(25, y), buildLayout({ isRtl }))).toBeNull();
  });

  test.each([
    ['start', -10, -1],
    ['end', 360, 1],
  ])('pages in the margin at the %s edge', (_edge, distance, key) => {
    expect(findDropTarget(getPoint(distance, 300), buildLayout({ isRtl }))).toEqual({
      kind: 'pageStep',
      key,
    });
  });

  test.each([
    [300, -1],
    [350, 1],
  ])('pages on the measured button at x = %i', (x, key) => {
    expect(findDropTarget({ x, y: 150 }, buildLayout({ isRtl }))).toEqual({
      kind: 'pageStep',
      key,
    });
  });
});

test('finds a date in a grid that is scrolled partly off the screen', () => {
  const layout = buildLayout({ grid: { x: 30, y: -100, width: 350, height: 250 } });

  expect(findDropTarget({ x: 55, y: 25 }, layout)).toEqual({ kind: 'date', key: '2027-01-11' });
});

test.each([
  ['date', '2027-01-09', true],
  ['date', '2027-01-10', false],
  ['month', '2026-12', true],
  ['month', '2027-01', false],
] as const)('on 10 January 2027, the %s %s is past: %s', (kind, key, isPast) => {
  expect(isPastTarget({ kind, key }, '2027-01-10')).toBe(isPast);
});
