import { listDates, shiftDate, type DateKey } from '../dateKey';
import { DAYS_PER_WEEK } from './periods';
import { getMinutesOn, sumSessions, type DailySessionTotals } from './sessionTotals';
import { isDateLocked, type VisibleHistory } from './visibleHistory';
import { listSessionsBetween } from '../history/sessionsByMonth';
import { sumBy } from '../numbers';

export interface WeekStatistics {
  dates: DateKey[];
  /** The first date that `totals` covers. It follows the locked dates of the week. */
  firstDate: DateKey;
  lastDate: DateKey;
  totals: DailySessionTotals;
  /**
   * The change against the same weekdays of the previous week, up to the weekday of `today`.
   * Null if one of those dates is locked, or if they have no minutes.
   */
  changeMinutes: number | null;
}

function calculateChange(history: VisibleHistory, dates: DateKey[], today: DateKey): number | null {
  const elapsedDates = dates.filter((date) => date <= today);
  const previousDates = elapsedDates.map((date) => shiftDate(date, -DAYS_PER_WEEK));
  const getMinutes = (date: DateKey) => getMinutesOn(history.months, date);
  const previousMinutes = sumBy(previousDates, getMinutes);
  if (previousMinutes === 0 || previousDates.some((date) => isDateLocked(history, date))) {
    return null;
  }
  return sumBy(elapsedDates, getMinutes) - previousMinutes;
}

export function getWeekStatistics(
  history: VisibleHistory,
  weekStart: DateKey,
  today: DateKey,
): WeekStatistics {
  const dates = listDates(weekStart, DAYS_PER_WEEK);
  const lastDate = shiftDate(weekStart, DAYS_PER_WEEK - 1);
  return {
    dates,
    firstDate: dates.find((date) => !isDateLocked(history, date)) ?? lastDate,
    lastDate,
    totals: sumSessions(listSessionsBetween(history.months, weekStart, lastDate)),
    changeMinutes: calculateChange(history, dates, today),
  };
}
