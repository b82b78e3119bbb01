import { putSession, removeSessions } from '@/domain/history/sessionsByMonth';
import type { Session } from '@/domain/schemas/session';
import { findTask } from '@/domain/tasks/taskBuckets';

import type { Dispatcher } from '../dispatcher';

/** These actions change the history only, never XP, badges or the streak. */
export function createHistoryActions({ dispatchWithHistory }: Dispatcher) {
  return {
    /** Logs a past session, or corrects the session `session.id`. */
    saveSession: (session: Session) =>
      dispatchWithHistory((data) => {
        if (!findTask(data.taskBuckets, session.taskId)) return data;
        const otherSessions = removeSessions(data.sessionsByMonth, ({ id }) => id === session.id);
        return { ...data, sessionsByMonth: putSession(otherSessions, session) };
      }),

    deleteSession: (sessionId: string) =>
      dispatchWithHistory((data) => ({
        ...data,
        sessionsByMonth: removeSessions(data.sessionsByMonth, ({ id }) => id === sessionId),
      })),
  };
}
