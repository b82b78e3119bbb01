import * as z from 'zod/mini';

import { countSchema, dateKeySchema, timestampSchema } from './fields';

export const progressSchema = z.object({
  xp: countSchema,
  /** The streak on `lastActiveDate`. `getCurrentStreak` gives its value today. */
  streak: countSchema,
  bestStreak: countSchema,
  lastActiveDate: z.nullable(dateKeySchema),
  badges: z.array(z.object({ code: z.string(), unlockedAtMs: timestampSchema })),
  /** The rescues confirmed on `date`. Kept apart from sessions, so that a deletion refunds none. */
  rescueUsage: z.nullable(z.object({ date: dateKeySchema, count: countSchema })),
});

export type Progress = z.infer<typeof progressSchema>;

export const INITIAL_PROGRESS: Progress = {
  xp: 0,
  streak: 0,
  bestStreak: 0,
  lastActiveDate: null,
  badges: [],
  rescueUsage: null,
};
