import * as z from 'zod/mini';

import { countDaysBetween, type DateKey } from '../dateKey';
import bundledFlags from './featureFlags.json';
import { createTitleSchema, dateKeySchema, idSchema } from '../schemas/fields';
import { counterNameSchema, type Counters, type Progress } from '../schemas/progress';
import { LANGUAGES } from '../schemas/settings';

/** Declared outside the flag file, so that an unlocked badge outlives its event. */
export const EVENT_BADGE_CODES = ['winter2027', 'spring2027', 'summer2027', 'autumn2027'] as const;

const eventSchema = z
  .object({
    code: idSchema,
    name: z.record(z.enum(LANGUAGES), createTitleSchema(40)),
    startsOn: dateKeySchema,
    /** Inclusive. */
    endsOn: dateKeySchema,
    goal: z.object({
      // `advanceEvents` receives no increments of `completedChallenges`.
      metric: counterNameSchema.check(z.refine((name) => name !== 'completedChallenges')),
      target: z.int().check(z.gte(1)),
    }),
    rewardBadge: z.enum(EVENT_BADGE_CODES),
  })
  .check(z.refine(({ startsOn, endsOn }) => startsOn <= endsOn));

export type SeasonalEvent = z.infer<typeof eventSchema>;

function hasUniqueCodes(events: SeasonalEvent[]): boolean {
  return new Set(events.map(({ code }) => code)).size === events.length;
}

const flagsSchema = z.object({
  seasonalEvents: z.array(eventSchema).check(z.refine(hasUniqueCodes)),
});

/** Returns the events of `flags`, or none if `flags` is absent or any part of it is invalid. */
export function parseSeasonalEvents(flags: unknown): SeasonalEvent[] {
  return flagsSchema.safeParse(flags).data?.seasonalEvents ?? [];
}

export const SEASONAL_EVENTS = parseSeasonalEvents(bundledFlags);

export function listActiveEvents(date: DateKey): SeasonalEvent[] {
  return SEASONAL_EVENTS.filter(({ startsOn, endsOn }) => startsOn <= date && date <= endsOn);
}

/** Counts `today` too, so the result is 1 on the last date of `event`. */
export function countRemainingDays(event: SeasonalEvent, today: DateKey): number {
  return countDaysBetween(today, event.endsOn) + 1;
}

export function getEventCount({ eventCounts }: Progress, event: SeasonalEvent): number {
  return eventCounts[event.code] ?? 0;
}

export function advanceEvents(progress: Progress, increments: Counters, date: DateKey): Progress {
  const eventCounts = { ...progress.eventCounts };
  for (const event of listActiveEvents(date)) {
    eventCounts[event.code] = getEventCount(progress, event) + (increments[event.goal.metric] ?? 0);
  }
  return { ...progress, eventCounts };
}
