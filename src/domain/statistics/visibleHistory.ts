import { toMonthKey, type DateKey } from '../dateKey';
import type { SessionsByMonth } from '../history/sessionsByMonth';

/** The input of every chart. It holds no session that the user's tier may not see. */
export interface VisibleHistory {
  months: SessionsByMonth;
  /** The earliest date that a chart pages back to. Null without any session. */
  firstDate: DateKey | null;
  /** The dates before this one are locked. Null if no session is hidden. */
  lockedBefore: DateKey | null;
}

function findFirstDate(months: SessionsByMonth): DateKey | null {
  for (const month of Object.keys(months).sort()) {
    const [firstDate] = (months[month] ?? []).map(({ date }) => date).sort();
    if (firstDate) return firstDate;
  }
  return null;
}

/** Removes the sessions before `earliestDate`. Null keeps all of them. */
export function getVisibleHistory(
  months: SessionsByMonth,
  earliestDate: DateKey | null,
): VisibleHistory {
  const firstDate = findFirstDate(months);
  if (earliestDate === null || firstDate === null || firstDate >= earliestDate) {
    return { months, firstDate, lockedBefore: null };
  }
  const visibleEntries = Object.entries(months)
    .filter(([month]) => month >= toMonthKey(earliestDate))
    .map(([month, sessions]) => [month, sessions.filter(({ date }) => date >= earliestDate)]);
  return {
    months: Object.fromEntries(visibleEntries),
    firstDate: earliestDate,
    lockedBefore: earliestDate,
  };
}

export function isDateLocked({ lockedBefore }: VisibleHistory, date: DateKey): boolean {
  return lockedBefore !== null && date < lockedBefore;
}
