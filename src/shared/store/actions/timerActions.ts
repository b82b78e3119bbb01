import { canRescheduleTo, countRemainingRescues } from '@/domain/freeLimits';
import { IDLE_TIMER } from '@/domain/schemas/timer';
import { applyRescue, type RescueRequest } from '@/domain/timer/rescue';
import { endActiveSession } from '@/domain/timer/sessionEnd';
import { applyPause, applyResume } from '@/domain/timer/sessionPause';
import {
  beginPlannedSession,
  beginSession,
  selectFollowUpTask,
  type SessionChoices,
} from '@/domain/timer/sessionStart';

import type { Dispatcher } from '../dispatcher';

export function createTimerActions({ dispatch }: Dispatcher) {
  return {
    /** Starts the default preset if `choices` is omitted. */
    startSession: (taskId: string, choices?: SessionChoices) =>
      dispatch((data, context) => beginSession(data, taskId, choices, context)),

    startPlannedSession: (plannedSessionId: string) =>
      dispatch((data, context) => beginPlannedSession(data, plannedSessionId, context)),

    startFollowUpSession: () =>
      dispatch((data, context) => {
        const task = selectFollowUpTask(data);
        return task ? beginSession(data, task.id, undefined, context) : data;
      }),

    pauseSession: () => dispatch(applyPause),

    resumeSession: () => dispatch(applyResume),

    endSession: () => dispatch((data, { nowMs }) => endActiveSession(data, nowMs)),

    rescueSession: (request: RescueRequest) =>
      dispatch((data, context) => {
        if (!data.timer.session) return data;
        if (countRemainingRescues(data, context.today) === 0) return 'rescues';
        if (request.kind === 'reschedule') {
          if (request.date < context.today) return data;
          if (!canRescheduleTo(data.settings, request.date, context.today)) return 'rescheduleDate';
        }
        return applyRescue(data, request, context);
      }),

    /** Dismisses the summary. The break continues. */
    dismissResult: () =>
      dispatch((data) =>
        data.timer.result ? { ...data, timer: { ...data.timer, result: null } } : data,
      ),

    /** Dismisses the summary and ends the break. An active session is not affected. */
    dismissBreak: () =>
      dispatch((data) => (data.timer.session ? data : { ...data, timer: IDLE_TIMER })),
  };
}
