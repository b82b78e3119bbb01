import * as z from 'zod/mini';

import { getDateKey, toCalendarDate, toLocalTime } from '../dateKey';
import { createNumberFieldSchema, dateKeySchema, minuteOfDaySchema } from '../schemas/fields';
import type { Session } from '../schemas/session';
import type { Settings } from '../schemas/settings';
import { getMinuteOfDay, MINUTE_MS, SECOND_MS, toWholeMinutes } from '../time';
import { getSessionOutcome } from '../timer/sessionEnd';
import { countsAsCompleted } from '../timer/sessionTime';

/** These ranges exceed `FOCUS_RANGE`, since Extend makes a session longer than its preset. */
export const PLANNED_MINUTES_RANGE = { min: 1, max: 720 };
export const ACTUAL_MINUTES_RANGE = { min: 0, max: 720 };

const sessionEntrySchema = z.object({
  /** The date that the session counts for, by the day-start setting. */
  date: dateKeySchema,
  startMinute: minuteOfDaySchema,
  plannedFocusMin: createNumberFieldSchema(PLANNED_MINUTES_RANGE),
  actualFocusMin: createNumberFieldSchema(ACTUAL_MINUTES_RANGE),
});

/** The values of a history row that the user can enter. */
export type SessionEntry = z.output<typeof sessionEntrySchema>;

/** Returns the date and start time of a session that starts at `timeMs`. */
export function getSessionStart(timeMs: number, dayStartHour: number) {
  return { date: getDateKey(timeMs, dayStartHour), startMinute: getMinuteOfDay(timeMs) };
}

/** Returns a completed session of the default preset that ends at `nowMs`, to log from. */
export function createSessionEndingAt(
  nowMs: number,
  ids: Pick<Session, 'id' | 'taskId'>,
  { lastPreset, lastEnergy, dayStartHour }: Settings,
): Session {
  const startedAtMs = nowMs - lastPreset.focusMin * MINUTE_MS;
  return {
    ...ids,
    plannedFocusMin: lastPreset.focusMin,
    breakMin: lastPreset.breakMin,
    startedAtMs,
    endedAtMs: nowMs,
    ...getSessionStart(startedAtMs, dayStartHour),
    energyAtStart: lastEnergy,
    rescues: [],
    actualFocusSec: lastPreset.focusMin * 60,
    state: 'completed',
    outcome: 'completed',
  };
}

/**
 * Returns `session` with the values of `entry`, and the state that the 50% rule gives it.
 * An unchanged value keeps its stored precision and time zone.
 */
export function applySessionEntry(
  session: Session,
  entry: SessionEntry,
  dayStartHour: number,
): Session {
  const { date, startMinute, plannedFocusMin, actualFocusMin } = entry;
  const isSameStart = date === session.date && startMinute === session.startMinute;
  const isSameLength = actualFocusMin === toWholeMinutes(session.actualFocusSec);
  const startedAtMs = isSameStart
    ? session.startedAtMs
    : toLocalTime(toCalendarDate(entry.date, startMinute, dayStartHour), startMinute).getTime();
  const actualFocusSec = isSameLength ? session.actualFocusSec : actualFocusMin * 60;
  const focusMs = actualFocusSec * SECOND_MS;
  const state = countsAsCompleted(focusMs, plannedFocusMin) ? 'completed' : 'abandoned';
  return {
    ...session,
    date,
    startMinute,
    plannedFocusMin,
    startedAtMs,
    endedAtMs: isSameStart && isSameLength ? session.endedAtMs : startedAtMs + focusMs,
    actualFocusSec,
    state,
    outcome: getSessionOutcome({ state, rescues: session.rescues }),
  };
}

/** Validates an entry for `session`. It must not end after `getNowMs()`, or start before 1970. */
export function createSessionEntrySchema(
  session: Session,
  dayStartHour: number,
  getNowMs: () => number,
) {
  const applyEntry = (entry: SessionEntry) => applySessionEntry(session, entry, dayStartHour);
  return sessionEntrySchema.check(
    z.refine((entry) => applyEntry(entry).endedAtMs <= getNowMs(), { path: ['startMinute'] }),
    z.refine((entry) => applyEntry(entry).startedAtMs >= 0, { path: ['date'] }),
  );
}
