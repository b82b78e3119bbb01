import { listDates, listDatesOfMonth, toMonthKey, type DateKey } from '../dateKey';
import { memoizeByReference } from '../memoize';
import { sumBy } from '../numbers';
import { sortByScheduledDate } from '../plannedSessions';
import { getPageRange, type CalendarPage, type DateRange } from './calendarPage';
import type { PlannedSession } from '../schemas/session';

export interface AgendaSection {
  /** Null for the overdue sessions of all earlier dates. */
  date: DateKey | null;
  sessions: PlannedSession[];
}

const NO_SESSIONS: PlannedSession[] = [];

const indexByDate = memoizeByReference((plannedSessions: PlannedSession[]) => {
  const sessionsByDate = new Map<DateKey, PlannedSession[]>();
  for (const session of plannedSessions) {
    const sessions = sessionsByDate.get(session.scheduledFor) ?? [];
    sessions.push(session);
    sessionsByDate.set(session.scheduledFor, sessions);
  }
  return sessionsByDate;
});

/** The result keeps its identity while `plannedSessions` does. */
export function listSessionsOn(plannedSessions: PlannedSession[], date: DateKey): PlannedSession[] {
  return indexByDate(plannedSessions).get(date) ?? NO_SESSIONS;
}

export function sumPlannedMinutes(sessions: PlannedSession[]): number {
  return sumBy(sessions, (session) => session.plannedFocusMin);
}

export function listSessionsInRange(
  plannedSessions: PlannedSession[],
  { first, last }: DateRange,
): PlannedSession[] {
  return plannedSessions.filter(
    ({ scheduledFor }) => first <= scheduledFor && scheduledFor <= last,
  );
}

function listAgendaDates(page: CalendarPage, firstWeekday: number): DateKey[] {
  if (page.view === 'month') return [page.date];
  if (page.view === 'year') return listDatesOfMonth(toMonthKey(page.date));
  const { last } = getPageRange(page, firstWeekday);
  return listDates(page.date, 7).filter((date) => date <= last);
}

/**
 * Returns the list below the calendar, where `page.date` is the selected date. The month view
 * lists that date, the week view also the rest of its week, and the year view its whole month.
 * Overdue sessions follow while today is selected in the week or month view.
 */
export function listAgendaSections(
  plannedSessions: PlannedSession[],
  page: CalendarPage,
  firstWeekday: number,
  today: DateKey,
): AgendaSection[] {
  const isDateSelected = page.view !== 'year';
  const sections: AgendaSection[] = listAgendaDates(page, firstWeekday)
    .map((date) => ({ date, sessions: listSessionsOn(plannedSessions, date) }))
    .filter(({ date, sessions }) => sessions.length > 0 || (isDateSelected && date === page.date));
  if (!isDateSelected || page.date !== today) return sections;
  const overdue = plannedSessions.filter(({ scheduledFor }) => scheduledFor < today);
  if (overdue.length === 0) return sections;
  return [...sections, { date: null, sessions: sortByScheduledDate(overdue) }];
}
