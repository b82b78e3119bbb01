import type { AppData, RuleContext } from '../appData';
import type { DateKey } from '../dateKey';
import { countRescuesOn } from '../freeLimits';
import { putPlannedSession } from '../plannedSessions';
import type { RescueEvent } from '../schemas/session';
import type { ActiveSession } from '../schemas/timer';
import { MINUTE_MS } from '../time';
import { endActiveSession } from './sessionEnd';
import { replaceActiveSession } from './sessionPause';
import { getRemainingMs } from './sessionTime';

export const EXTENSION_MINUTES = [5, 10, 15] as const;

export type RescueRequest =
  | { kind: 'extend'; minutes: (typeof EXTENSION_MINUTES)[number] }
  | { kind: 'split' }
  | { kind: 'reschedule'; date: DateKey };

/** Returns the minutes that Split or Reschedule would move, rounded up. */
export function getRemainderMin(session: ActiveSession, nowMs: number): number {
  return Math.ceil(getRemainingMs(session, nowMs) / MINUTE_MS);
}

function recordRescue(
  data: AppData,
  session: ActiveSession,
  details: Pick<RescueEvent, 'kind' | 'minutes' | 'newDate'>,
  { nowMs, today, createId }: RuleContext,
): AppData {
  const rescues = [...session.rescues, { id: createId(), ...details, atMs: nowMs }];
  const rescueUsage = { date: today, count: countRescuesOn(data.progress, today) + 1 };
  const progress = { ...data.progress, rescueUsage };
  return replaceActiveSession({ ...data, progress }, { ...session, rescues });
}

/** Extends the active session, or ends it and plans its remainder. */
export function applyRescue(data: AppData, request: RescueRequest, context: RuleContext): AppData {
  const { session } = data.timer;
  if (!session) return data;
  if (request.kind === 'extend') {
    return recordRescue(data, session, { ...request, newDate: null }, context);
  }

  const minutes = getRemainderMin(session, context.nowMs);
  const newDate = request.kind === 'reschedule' ? request.date : null;
  const rescuedData = recordRescue(
    data,
    session,
    { kind: request.kind, minutes, newDate },
    context,
  );
  return putPlannedSession(endActiveSession(rescuedData, context.nowMs), {
    id: context.createId(),
    taskId: session.taskId,
    plannedFocusMin: minutes,
    breakMin: session.breakMin,
    scheduledFor: newDate ?? context.today,
  });
}
