import { canUsePlan } from '@/domain/freeLimits';
import { dropPlannedSession, putPlannedSession } from '@/domain/plannedSessions';
import type { PlannedSession } from '@/domain/schemas/session';

import type { Dispatcher } from '../dispatcher';

export function createPlanActions({ dispatch }: Dispatcher) {
  return {
    /** Adds, edits or moves a planned session. A date before today is refused. */
    planSession: (plannedSession: PlannedSession) =>
      dispatch((data, { today }) => {
        if (!canUsePlan(data.settings)) return 'plan';
        return plannedSession.scheduledFor < today ? data : putPlannedSession(data, plannedSession);
      }),

    removePlannedSession: (plannedSessionId: string) =>
      dispatch((data) => dropPlannedSession(data, plannedSessionId)),

    /** Undoes a move or removal, for every user and also onto a past date. */
    restorePlannedSession: (plannedSession: PlannedSession) =>
      dispatch((data) => putPlannedSession(data, plannedSession)),
  };
}
