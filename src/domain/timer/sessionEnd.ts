import type { AppData } from '../appData';
import { putSession } from '../history/sessionsByMonth';
import { rewardEndedSession } from '../rewards/grantRewards';
import { getCurrentStreak } from '../rewards/streak';
import type { Progress } from '../schemas/progress';
import type { Session, SessionOutcome } from '../schemas/session';
import type { ActiveSession, BreakPeriod, SessionResult } from '../schemas/timer';
import { MINUTE_MS, SECOND_MS } from '../time';
import { countsAsCompleted, getElapsedMs, getScheduledEndMs } from './sessionTime';

/** Derives a session's outcome. Split and Reschedule keep theirs under the 50% mark too. */
export function getSessionOutcome({
  state,
  rescues,
}: Pick<Session, 'state' | 'rescues'>): SessionOutcome {
  const lastRescueKind = rescues.at(-1)?.kind;
  if (lastRescueKind === 'split') return 'split';
  if (lastRescueKind === 'reschedule') return 'rescheduled';
  if (state === 'abandoned') return 'abandoned';
  return lastRescueKind === 'extend' ? 'extended' : 'completed';
}

function toEndedSession(active: ActiveSession, endedAtMs: number): Session {
  const { accumulatedMs, runningSinceMs, pausedAtMs, cycle, ...startedFields } = active;
  const focusMs = getElapsedMs(active, endedAtMs);
  const state = countsAsCompleted(focusMs, active.plannedFocusMin) ? 'completed' : 'abandoned';
  return {
    ...startedFields,
    endedAtMs: Math.max(endedAtMs, active.startedAtMs),
    actualFocusSec: Math.floor(focusMs / SECOND_MS),
    state,
    outcome: getSessionOutcome({ state, rescues: active.rescues }),
  };
}

function createBreakPeriod(session: Session, startedAtMs: number): BreakPeriod | null {
  if (session.state !== 'completed' || session.breakMin === 0) return null;
  const endsAtMs = startedAtMs + session.breakMin * MINUTE_MS;
  return { taskId: session.taskId, startedAtMs, endsAtMs };
}

function createResult(session: Session, before: Progress, after: Progress): SessionResult {
  return {
    session,
    earnedXp: after.xp - before.xp,
    totalXp: after.xp,
    streak: getCurrentStreak(after, session.date),
    unlockedBadgeCodes: after.badges.slice(before.badges.length).map(({ code }) => code),
  };
}

/** Moves the active session to the history, grants its rewards, and starts its break. */
export function endActiveSession(data: AppData, endedAtMs: number): AppData {
  if (!data.timer.session) return data;
  const session = toEndedSession(data.timer.session, endedAtMs);
  const sessionsByMonth = putSession(data.sessionsByMonth, session);
  const rewardedData = rewardEndedSession({ ...data, sessionsByMonth }, session);
  return {
    ...rewardedData,
    timer: {
      session: null,
      result: createResult(session, data.progress, rewardedData.progress),
      breakPeriod: createBreakPeriod(session, endedAtMs),
    },
  };
}

/** Ends a session that reached zero by `nowMs`, at its scheduled end. Otherwise returns `data`. */
export function endExpiredSession(data: AppData, nowMs: number): AppData {
  const endMs = data.timer.session && getScheduledEndMs(data.timer.session);
  return endMs !== null && endMs <= nowMs ? endActiveSession(data, endMs) : data;
}
