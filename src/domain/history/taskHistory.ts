import { memoizeByReference } from '../memoize';
import type { SessionsByMonth } from './sessionsByMonth';
import type { Session } from '../schemas/session';

const groupSessionsByTask = memoizeByReference((sessions: Session[]) => {
  const groups = new Map<string, Session[]>();
  for (const session of sessions) {
    const group = groups.get(session.taskId);
    if (group) group.push(session);
    else groups.set(session.taskId, [session]);
  }
  return groups;
});

/** Returns the ended sessions of a task, latest first. */
export function listTaskSessions(months: SessionsByMonth, taskId: string): Session[] {
  return Object.values(months)
    .flatMap((sessions) => groupSessionsByTask(sessions).get(taskId) ?? [])
    .sort((first, second) => second.startedAtMs - first.startedAtMs);
}
