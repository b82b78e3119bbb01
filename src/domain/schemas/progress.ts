import * as z from 'zod/mini';

import { countSchema, dateKeySchema, timestampSchema } from './fields';

/** `getSessionIncrements` defines which sessions each session counter includes. */
export const counterNameSchema = z.enum([
  'completedSessions',
  'fullSessions',
  'extendedSessions',
  'longSessions',
  'deepSessions',
  'earlySessions',
  'morningSessions',
  'lateSessions',
  'focusMinutes',
  'checkedSubtasks',
  'finishedTasks',
  'activeDays',
  'completedChallenges',
]);

export const progressSchema = z.object({
  xp: countSchema,
  /** The streak on `lastActiveDate`. `getCurrentStreak` gives its value today. */
  streak: countSchema,
  bestStreak: countSchema,
  lastActiveDate: z.nullable(dateKeySchema),
  /** Append-only, in unlock order. */
  badges: z.array(z.object({ code: z.string(), unlockedAtMs: timestampSchema })),
  /** Lifetime totals. They never decrease, and an absent counter is 0. */
  counters: z.partialRecord(counterNameSchema, countSchema),
  /** Progress towards the challenges of the most recently updated dates. */
  challengeDays: z.array(z.object({ date: dateKeySchema, count: countSchema })),
  /** Progress towards seasonal events, by event code. */
  eventCounts: z.record(z.string(), countSchema),
  /** The rescues confirmed on `date`. Kept apart from sessions, so that a deletion refunds none. */
  rescueUsage: z.nullable(z.object({ date: dateKeySchema, count: countSchema })),
});

export type Progress = z.infer<typeof progressSchema>;
export type CounterName = z.infer<typeof counterNameSchema>;
export type Counters = Progress['counters'];

export const INITIAL_PROGRESS: Progress = {
  xp: 0,
  streak: 0,
  bestStreak: 0,
  lastActiveDate: null,
  badges: [],
  counters: {},
  challengeDays: [],
  eventCounts: {},
  rescueUsage: null,
};
