import {
  countDaysBetween,
  getFirstDateOfWeek,
  toMonthKey,
  type DateKey,
  type MonthKey,
} from '../dateKey';

export const DAYS_PER_WEEK = 7;
export const MONTHS_PER_YEAR = 12;

/** Counts the weeks from that of `firstDate` to that of `today` inclusive, at least 1. */
export function countWeeks(firstDate: DateKey, today: DateKey, firstWeekday: number): number {
  const dayCount = countDaysBetween(getFirstDateOfWeek(firstDate, firstWeekday), today);
  return Math.max(1, Math.floor(dayCount / DAYS_PER_WEEK) + 1);
}

function toMonthNumber(month: MonthKey): number {
  return Number(month.slice(0, 4)) * MONTHS_PER_YEAR + Number(month.slice(5));
}

/** Counts the months from that of `firstDate` to that of `today` inclusive, at least 1. */
export function countMonths(firstDate: DateKey, today: DateKey): number {
  return Math.max(1, toMonthNumber(toMonthKey(today)) - toMonthNumber(toMonthKey(firstDate)) + 1);
}
