import type { AppData } from './appData';
import { removeWhere, upsertById } from './collections';
import type { DateKey } from './dateKey';
import type { PlannedSession } from './schemas/session';
import { findTask } from './tasks/taskBuckets';

/** Adds or replaces a planned session. Ignored unless its task is open. */
export function putPlannedSession(data: AppData, plannedSession: PlannedSession): AppData {
  if (findTask(data.taskBuckets, plannedSession.taskId)?.status !== 'open') return data;
  return { ...data, plannedSessions: upsertById(data.plannedSessions, plannedSession) };
}

export function dropPlannedSession(data: AppData, plannedSessionId: string): AppData {
  const plannedSessions = removeWhere(data.plannedSessions, ({ id }) => id === plannedSessionId);
  return { ...data, plannedSessions };
}

export function sortByScheduledDate(plannedSessions: PlannedSession[]): PlannedSession[] {
  return [...plannedSessions].sort(
    (first, second) =>
      Number(first.scheduledFor > second.scheduledFor) -
      Number(first.scheduledFor < second.scheduledFor),
  );
}

/** Returns the sessions planned for `today` or earlier, earliest first. */
export function listDueSessions(
  plannedSessions: PlannedSession[],
  today: DateKey,
): PlannedSession[] {
  return sortByScheduledDate(plannedSessions.filter(({ scheduledFor }) => scheduledFor <= today));
}
