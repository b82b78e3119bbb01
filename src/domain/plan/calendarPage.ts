import {
  getFirstDateOfMonth,
  getFirstDateOfWeek,
  listDates,
  listWeeksOfMonth,
  shiftDate,
  shiftMonth,
  toMonthKey,
  type DateKey,
  type MonthKey,
} from '../dateKey';

export const CALENDAR_VIEWS = ['week', 'month', 'year'] as const;
export type CalendarView = (typeof CALENDAR_VIEWS)[number];

/** The week, month or year that contains `date`. */
export interface CalendarPage {
  view: CalendarView;
  date: DateKey;
}

/** Both ends are inclusive. */
export interface DateRange {
  first: DateKey;
  last: DateKey;
}

export type PageStep = -1 | 1;

const YEAR_GRID_ROWS = [
  ['01', '02', '03', '04'],
  ['05', '06', '07', '08'],
  ['09', '10', '11', '12'],
];

export function getMonthRange(month: MonthKey): DateRange {
  const last = shiftDate(getFirstDateOfMonth(shiftMonth(month, 1)), -1);
  return { first: getFirstDateOfMonth(month), last };
}

export function getPageRange({ view, date }: CalendarPage, firstWeekday: number): DateRange {
  if (view === 'month') return getMonthRange(toMonthKey(date));
  if (view === 'year') {
    const year = date.slice(0, 4);
    return { first: `${year}-01-01`, last: `${year}-12-31` };
  }
  const first = getFirstDateOfWeek(date, firstWeekday);
  return { first, last: shiftDate(first, 6) };
}

export function isInRange(date: DateKey, { first, last }: DateRange): boolean {
  return first <= date && date <= last;
}

/** Returns `today` if `range` contains it, else the first date of `range`. */
export function getDefaultDate(range: DateRange, today: DateKey): DateKey {
  return isInRange(today, range) ? today : range.first;
}

export function shiftPage({ view, date }: CalendarPage, step: PageStep): CalendarPage {
  if (view === 'week') return { view, date: shiftDate(date, 7 * step) };
  const monthCount = view === 'year' ? 12 * step : step;
  return { view, date: getFirstDateOfMonth(shiftMonth(toMonthKey(date), monthCount)) };
}

/**
 * Returns the grid of `page` as rows in reading order: month keys in the year view, else dates.
 * A blank cell is null. Rendering and hit-testing both use this grid.
 */
export function listPageCells(
  { view, date }: CalendarPage,
  firstWeekday: number,
): (DateKey | MonthKey | null)[][] {
  if (view === 'week') return [listDates(getFirstDateOfWeek(date, firstWeekday), 7)];
  if (view === 'month') return listWeeksOfMonth(toMonthKey(date), firstWeekday);
  return YEAR_GRID_ROWS.map((row) => row.map((month) => `${date.slice(0, 4)}-${month}`));
}
