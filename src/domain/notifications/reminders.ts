import type { AppData } from '../appData';
import {
  getDateKey,
  listDates,
  shiftDate,
  toCalendarDate,
  toLocalTime,
  type DateKey,
} from '../dateKey';
import { canUseReminders } from '../freeLimits';
import { listSessionsBetween, type SessionsByMonth } from '../history/sessionsByMonth';
import { listDueSessions } from '../plannedSessions';
import { isQuietTime } from '../quietHours';
import type { Settings } from '../schemas/settings';
import type { Task } from '../schemas/task';
import { selectNextTask } from '../tasks/suggestions';
import { findTask } from '../tasks/taskBuckets';
import { getPhaseEndMs } from '../timer/timerPhase';

const REMINDER_DAY_COUNT = 7;
/** At most 28, so that the months loaded at launch contain the whole period. */
const HISTORY_DAY_COUNT = 28;
const MIN_ACTIVE_DAY_COUNT = 5;

export interface Reminder {
  kind: 'reminder';
  atMs: number;
  task: Task;
  /** The length of the due planned session, or null if `task` is the next best task. */
  plannedFocusMin: number | null;
}

/**
 * Returns the hour (0 to 23) in which a session started on the most recent days; the earliest on a
 * tie. Returns null until sessions exist on `MIN_ACTIVE_DAY_COUNT` of the recent days.
 */
export function getUsualFocusHour(months: SessionsByMonth, today: DateKey): number | null {
  const sessions = listSessionsBetween(months, shiftDate(today, 1 - HISTORY_DAY_COUNT), today);
  if (new Set(sessions.map(({ date }) => date)).size < MIN_ACTIVE_DAY_COUNT) return null;

  const datesByHour = Array.from({ length: 24 }, () => new Set<DateKey>());
  for (const { date, startMinute } of sessions)
    datesByHour[Math.floor(startMinute / 60)]?.add(date);
  const dayCounts = datesByHour.map((dates) => dates.size);
  return dayCounts.indexOf(Math.max(...dayCounts));
}

function getTimeOnDate(date: DateKey, minuteOfDay: number, dayStartHour: number): number {
  return toLocalTime(toCalendarDate(date, minuteOfDay, dayStartHour), minuteOfDay).getTime();
}

/** Uses the chosen time if there is no usual hour, or if it lies in quiet hours. */
function getReminderTime(date: DateKey, usualHour: number | null, settings: Settings): number {
  const chosenMs = getTimeOnDate(date, settings.reminderMinute, settings.dayStartHour);
  if (usualHour === null) return chosenMs;
  const usualMs = getTimeOnDate(date, usualHour * 60, settings.dayStartHour);
  return isQuietTime(usualMs, settings) ? chosenMs : usualMs;
}

function hasSessionOn({ timer, sessionsByMonth }: AppData, date: DateKey): boolean {
  return (
    timer.session?.date === date || listSessionsBetween(sessionsByMonth, date, date).length > 0
  );
}

/** Returns one reminder for each of the next days that has no session yet, including today. */
export function listReminders(data: AppData, nowMs: number): Reminder[] {
  const { settings } = data;
  const nextTask = settings.remindersOn && canUseReminders(settings) && selectNextTask(data);
  if (!nextTask) return [];

  const today = getDateKey(nowMs, settings.dayStartHour);
  const usualHour = getUsualFocusHour(data.sessionsByMonth, today);
  const timerEndMs = getPhaseEndMs(data.timer, nowMs);
  return listDates(today, REMINDER_DAY_COUNT)
    .filter((date) => !hasSessionOn(data, date))
    .map((date): Reminder => {
      const [planned] = listDueSessions(data.plannedSessions, date);
      const plannedTask = planned && findTask(data.taskBuckets, planned.taskId);
      return {
        kind: 'reminder',
        atMs: getReminderTime(date, usualHour, settings),
        task: plannedTask ?? nextTask,
        plannedFocusMin: plannedTask ? planned.plannedFocusMin : null,
      };
    })
    .filter(({ atMs }) => timerEndMs === null || atMs > timerEndMs);
}
