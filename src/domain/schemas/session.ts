import * as z from 'zod/mini';

import {
  countSchema,
  createIntegerSchema,
  dateKeySchema,
  energySchema,
  idSchema,
  minuteOfDaySchema,
  timestampSchema,
} from './fields';

export const FOCUS_RANGE = { min: 1, max: 180 };
export const BREAK_RANGE = { min: 0, max: 60 };

export const presetSchema = z.object({
  focusMin: createIntegerSchema(FOCUS_RANGE),
  breakMin: createIntegerSchema(BREAK_RANGE),
});

const rescueEventSchema = z.object({
  id: idSchema,
  kind: z.enum(['extend', 'split', 'reschedule']),
  /** The minutes added by Extend, or moved by Split and Reschedule. */
  minutes: countSchema,
  newDate: z.nullable(dateKeySchema),
  atMs: timestampSchema,
});

const timeboxFields = {
  id: idSchema,
  taskId: idSchema,
  /** Has no maximum: the remainder of an extended session can exceed `FOCUS_RANGE`. */
  plannedFocusMin: z.int().check(z.gte(1)),
  breakMin: createIntegerSchema(BREAK_RANGE),
};

/** The fields that an active session and an ended session share. */
export const startedSessionFields = {
  ...timeboxFields,
  startedAtMs: timestampSchema,
  /** The local date that the session counts for. A time zone change does not alter it. */
  date: dateKeySchema,
  /** The local start time, in minutes since midnight. */
  startMinute: minuteOfDaySchema,
  energyAtStart: energySchema,
  rescues: z.array(rescueEventSchema),
};

export const plannedSessionSchema = z.object({ ...timeboxFields, scheduledFor: dateKeySchema });

export const sessionSchema = z.object({
  ...startedSessionFields,
  endedAtMs: timestampSchema,
  actualFocusSec: countSchema,
  state: z.enum(['completed', 'abandoned']),
  outcome: z.enum(['completed', 'extended', 'split', 'rescheduled', 'abandoned']),
});

export type Preset = z.infer<typeof presetSchema>;
export type RescueEvent = z.infer<typeof rescueEventSchema>;
export type PlannedSession = z.infer<typeof plannedSessionSchema>;
/** A session that has ended: one row of the history. */
export type Session = z.infer<typeof sessionSchema>;
export type SessionOutcome = Session['outcome'];
