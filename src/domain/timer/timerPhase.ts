import { getScheduledEndMs } from './sessionTime';
import type { Timer } from '../schemas/timer';

export type TimerPhase = 'idle' | 'running' | 'paused' | 'break' | 'breakOver';

export function getTimerPhase({ session, breakPeriod }: Timer, nowMs: number): TimerPhase {
  if (session) return session.runningSinceMs === null ? 'paused' : 'running';
  if (breakPeriod) return nowMs < breakPeriod.endsAtMs ? 'break' : 'breakOver';
  return 'idle';
}

/** Returns the time at which the running session or break ends, or null if neither runs. */
export function getPhaseEndMs({ session, breakPeriod }: Timer, nowMs: number): number | null {
  if (session) return getScheduledEndMs(session);
  return breakPeriod && nowMs < breakPeriod.endsAtMs ? breakPeriod.endsAtMs : null;
}

export function getTimerTaskId({ session, result, breakPeriod }: Timer): string | null {
  return session?.taskId ?? result?.session.taskId ?? breakPeriod?.taskId ?? null;
}
