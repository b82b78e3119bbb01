import { DAY_MS } from './time';

/** A calendar date as `YYYY-MM-DD`. Keys sort chronologically as strings. */
export type DateKey = string;
/** A calendar month as `YYYY-MM`. */
export type MonthKey = string;

// Arithmetic on keys runs in UTC, where every day has 24 hours.
function toUtcMs(date: DateKey): number {
  return Date.parse(date);
}

function fromUtcMs(utcMs: number): DateKey {
  return new Date(utcMs).toISOString().slice(0, 10);
}

/** Returns the local date of `timeMs`. A time before `dayStartHour` belongs to the previous date. */
export function getDateKey(timeMs: number, dayStartHour = 0): DateKey {
  const time = new Date(timeMs);
  const dayOffset = time.getHours() < dayStartHour ? -1 : 0;
  return fromUtcMs(Date.UTC(time.getFullYear(), time.getMonth(), time.getDate() + dayOffset));
}

/** Returns the local time `minuteOfDay` on `date`. The default, noon, exists on every date. */
export function toLocalTime(date: DateKey, minuteOfDay = 12 * 60): Date {
  const utc = new Date(toUtcMs(date));
  return new Date(utc.getUTCFullYear(), utc.getUTCMonth(), utc.getUTCDate(), 0, minuteOfDay);
}

/** Returns a time with the wall clock `minuteOfDay`, on a date without a daylight-saving change. */
export function toTimeOfDay(minuteOfDay: number): Date {
  return toLocalTime('2001-01-10', minuteOfDay);
}

/** The inverse of `getDateKey`: a time before `dayStartHour` lies on the date after `date`. */
export function toCalendarDate(date: DateKey, minuteOfDay: number, dayStartHour: number): DateKey {
  return minuteOfDay < dayStartHour * 60 ? shiftDate(date, 1) : date;
}

export function shiftDate(date: DateKey, dayCount: number): DateKey {
  return fromUtcMs(toUtcMs(date) + dayCount * DAY_MS);
}

/** Returns the calendar days from `start` to `end`, negative if `end` is earlier. */
export function countDaysBetween(start: DateKey, end: DateKey): number {
  return (toUtcMs(end) - toUtcMs(start)) / DAY_MS;
}

/** Returns `dayCount` consecutive dates, beginning with `start`. */
export function listDates(start: DateKey, dayCount: number): DateKey[] {
  return Array.from({ length: dayCount }, (_, index) => shiftDate(start, index));
}

/** Returns 0 for Sunday to 6 for Saturday. */
function getWeekdayIndex(date: DateKey): number {
  return new Date(toUtcMs(date)).getUTCDay();
}

/** Returns the first date of the week of `date`. `firstWeekday` is a weekday index. */
export function getFirstDateOfWeek(date: DateKey, firstWeekday: number): DateKey {
  return shiftDate(date, -((getWeekdayIndex(date) - firstWeekday + 7) % 7));
}

export function toMonthKey(date: DateKey): MonthKey {
  return date.slice(0, 7);
}

export function getFirstDateOfMonth(month: MonthKey): DateKey {
  return `${month}-01`;
}

export function shiftMonth(month: MonthKey, monthCount: number): MonthKey {
  const first = new Date(toUtcMs(getFirstDateOfMonth(month)));
  return toMonthKey(fromUtcMs(first.setUTCMonth(first.getUTCMonth() + monthCount)));
}

export function listDatesOfMonth(month: MonthKey): DateKey[] {
  const first = getFirstDateOfMonth(month);
  return listDates(first, countDaysBetween(first, getFirstDateOfMonth(shiftMonth(month, 1))));
}

/** Returns the weeks of `month` as rows of 7 cells. Cells outside the month are null. */
export function listWeeksOfMonth(month: MonthKey, firstWeekday: number): (DateKey | null)[][] {
  const weeks: (DateKey | null)[][] = [];
  let weekStart = getFirstDateOfWeek(getFirstDateOfMonth(month), firstWeekday);
  while (toMonthKey(weekStart) <= month) {
    weeks.push(listDates(weekStart, 7).map((date) => (toMonthKey(date) === month ? date : null)));
    weekStart = shiftDate(weekStart, 7);
  }
  return weeks;
}
