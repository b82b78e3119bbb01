import { toMonthKey, type DateKey, type MonthKey } from '../dateKey';
import type { SessionsByMonth } from '../history/sessionsByMonth';
import { memoizeByReference } from '../memoize';
import type { Energy } from '../schemas/fields';
import type { Session } from '../schemas/session';
import { toWholeMinutes } from '../time';

export const HOURS_PER_DAY = 24;

/** Each session counts its whole minutes, so every breakdown adds up to `minutes`. */
export interface SessionTotals {
  minutes: number;
  sessionCount: number;
  completedCount: number;
  /** The dates that have a completed session. */
  activeDates: Set<DateKey>;
  minutesByTask: Map<string, number>;
  /** By the check-in at the start of the session. */
  minutesByEnergy: Map<Energy, number>;
  /** By local hour, from 0 to 23. */
  minutesByHour: Map<number, number>;
}

export interface DailySessionTotals extends SessionTotals {
  minutesByDate: Map<DateKey, number>;
}

const NO_SESSIONS: Session[] = [];

export function addToMap<Key>(map: Map<Key, number>, key: Key, amount: number): void {
  map.set(key, (map.get(key) ?? 0) + amount);
}

function createEmptyTotals(): SessionTotals {
  return {
    minutes: 0,
    sessionCount: 0,
    completedCount: 0,
    activeDates: new Set(),
    minutesByTask: new Map(),
    minutesByEnergy: new Map(),
    minutesByHour: new Map(),
  };
}

/** Adds `minutes` consecutive minutes from `startMinute` to the hours that they cover. */
function addToHours(minutesByHour: Map<number, number>, startMinute: number, minutes: number) {
  const endMinute = startMinute + minutes;
  for (let hour = Math.floor(startMinute / 60); hour * 60 < endMinute; hour += 1) {
    const overlap = Math.min(endMinute, (hour + 1) * 60) - Math.max(startMinute, hour * 60);
    addToMap(minutesByHour, hour % HOURS_PER_DAY, overlap);
  }
}

/** Cached by the identity of `sessions`, so an unchanged month is read once. */
export const sumSessions = memoizeByReference((sessions: Session[]): DailySessionTotals => {
  const totals = { ...createEmptyTotals(), minutesByDate: new Map<DateKey, number>() };
  for (const session of sessions) {
    const minutes = toWholeMinutes(session.actualFocusSec);
    totals.minutes += minutes;
    totals.sessionCount += 1;
    if (session.state === 'completed') {
      totals.completedCount += 1;
      totals.activeDates.add(session.date);
    }
    addToMap(totals.minutesByDate, session.date, minutes);
    addToMap(totals.minutesByTask, session.taskId, minutes);
    addToMap(totals.minutesByEnergy, session.energyAtStart, minutes);
    addToHours(totals.minutesByHour, session.startMinute, minutes);
  }
  return totals;
});

export function getMonthTotals(months: SessionsByMonth, month: MonthKey): DailySessionTotals {
  return sumSessions(months[month] ?? NO_SESSIONS);
}

export function getMinutesOn(months: SessionsByMonth, date: DateKey): number {
  return getMonthTotals(months, toMonthKey(date)).minutesByDate.get(date) ?? 0;
}

function mergeMap<Key>(target: Map<Key, number>, source: Map<Key, number>): void {
  source.forEach((amount, key) => addToMap(target, key, amount));
}

/** Merges the cached totals of all `months`. */
export const sumMonths = memoizeByReference((months: SessionsByMonth): SessionTotals => {
  const totals = createEmptyTotals();
  for (const month of Object.values(months).map((sessions) => sumSessions(sessions))) {
    totals.minutes += month.minutes;
    totals.sessionCount += month.sessionCount;
    totals.completedCount += month.completedCount;
    month.activeDates.forEach((date) => totals.activeDates.add(date));
    mergeMap(totals.minutesByTask, month.minutesByTask);
    mergeMap(totals.minutesByEnergy, month.minutesByEnergy);
    mergeMap(totals.minutesByHour, month.minutesByHour);
  }
  return totals;
});
