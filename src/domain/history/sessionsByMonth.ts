import { removeWhere, upsertById } from '../collections';
import { shiftMonth, toMonthKey, type DateKey, type MonthKey } from '../dateKey';
import type { Session } from '../schemas/session';

/** Ended sessions by the month of their `date`. Older months are absent until they are loaded. */
export type SessionsByMonth = Record<MonthKey, Session[]>;

export function groupSessionsByMonth(sessions: Session[]): SessionsByMonth {
  const months: SessionsByMonth = {};
  for (const session of sessions) (months[toMonthKey(session.date)] ??= []).push(session);
  return months;
}

export function putSession(months: SessionsByMonth, session: Session): SessionsByMonth {
  const month = toMonthKey(session.date);
  return { ...months, [month]: upsertById(months[month] ?? [], session) };
}

export function removeSessions(
  months: SessionsByMonth,
  isRemoved: (session: Session) => boolean,
): SessionsByMonth {
  return Object.fromEntries(
    Object.entries(months).map(([month, sessions]) => [month, removeWhere(sessions, isRemoved)]),
  );
}

/** Returns the sessions dated from `start` to `end` inclusive. Reads only those months. */
export function listSessionsBetween(
  months: SessionsByMonth,
  start: DateKey,
  end: DateKey,
): Session[] {
  const sessions: Session[] = [];
  for (let month = toMonthKey(start); month <= toMonthKey(end); month = shiftMonth(month, 1)) {
    for (const session of months[month] ?? []) {
      if (session.date >= start && session.date <= end) sessions.push(session);
    }
  }
  return sessions;
}
