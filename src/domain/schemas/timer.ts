import * as z from 'zod/mini';

import { countSchema, idSchema, timestampSchema } from './fields';
import { sessionSchema, startedSessionFields } from './session';

const activeSessionSchema = z.object({
  ...startedSessionFields,
  /** Focus time before `runningSinceMs`. */
  accumulatedMs: countSchema,
  /** The time of the last start or resume. Null while paused. */
  runningSinceMs: z.nullable(timestampSchema),
  pausedAtMs: z.nullable(timestampSchema),
  /** The session's position in the long-break cycle. Null if long breaks are off. */
  cycle: z.nullable(z.object({ position: countSchema, length: countSchema })),
});

const sessionResultSchema = z.object({
  session: sessionSchema,
  earnedXp: countSchema,
  totalXp: countSchema,
  streak: countSchema,
  unlockedBadgeCodes: z.array(z.string()),
});

const breakPeriodSchema = z.object({
  taskId: idSchema,
  startedAtMs: timestampSchema,
  endsAtMs: timestampSchema,
});

export const timerSchema = z.object({
  session: z.nullable(activeSessionSchema),
  /** The summary of the last session, until the user dismisses it. */
  result: z.nullable(sessionResultSchema),
  /** Remains after `endsAtMs`, until the user dismisses it or starts a session. */
  breakPeriod: z.nullable(breakPeriodSchema),
});

export type ActiveSession = z.infer<typeof activeSessionSchema>;
export type SessionResult = z.infer<typeof sessionResultSchema>;
export type BreakPeriod = z.infer<typeof breakPeriodSchema>;
export type Timer = z.infer<typeof timerSchema>;

export const IDLE_TIMER: Timer = { session: null, result: null, breakPeriod: null };
