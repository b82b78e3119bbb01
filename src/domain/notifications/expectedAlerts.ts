import type { AppData } from '../appData';
import { isQuietTime } from '../quietHours';
import { listReminders, type Reminder } from './reminders';
import type { Task } from '../schemas/task';
import { findTask } from '../tasks/taskBuckets';
import { MINUTE_MS } from '../time';
import { selectFollowUpTask } from '../timer/sessionStart';
import { getScheduledEndMs } from '../timer/sessionTime';

/** A notification for the time `atMs`. */
export type ExpectedAlert =
  | { kind: 'focusEnd'; atMs: number; task: Task | undefined; breakMin: number }
  | { kind: 'breakEnd'; atMs: number; nextTask: Task | undefined }
  | Reminder;

/** The id depends on the time, so it is the same before and after a session ends. */
export function getAlertId({ kind, atMs }: ExpectedAlert): string {
  return `${kind}:${atMs}`;
}

function createFocusEnd(
  data: AppData,
  { taskId, breakMin }: { taskId: string; breakMin: number },
  atMs: number,
): ExpectedAlert {
  return { kind: 'focusEnd', atMs, task: findTask(data.taskBuckets, taskId), breakMin };
}

function createBreakEnd(data: AppData, atMs: number): ExpectedAlert {
  return { kind: 'breakEnd', atMs, nextTask: selectFollowUpTask(data) };
}

function listTimerAlerts(data: AppData, nowMs: number): ExpectedAlert[] {
  const { session, result, breakPeriod } = data.timer;
  const alerts: ExpectedAlert[] = [];
  const endMs = session && getScheduledEndMs(session);
  if (session && endMs !== null) {
    alerts.push(createFocusEnd(data, session, endMs));
    if (session.breakMin > 0) {
      alerts.push(createBreakEnd(data, endMs + session.breakMin * MINUTE_MS));
    }
  }
  // If the clock is set back, an ended session must not be announced again.
  if (result && result.session.endedAtMs <= nowMs) {
    alerts.push(createFocusEnd(data, result.session, result.session.endedAtMs));
  }
  if (breakPeriod) alerts.push(createBreakEnd(data, breakPeriod.endsAtMs));
  return alerts;
}

/**
 * Returns every notification that should exist for `data`, and none in quiet hours. An alert whose
 * time has passed is included while it is still true, since the system may deliver it late.
 */
export function listExpectedAlerts(data: AppData, nowMs: number): ExpectedAlert[] {
  return [...listTimerAlerts(data, nowMs), ...listReminders(data, nowMs)].filter(
    ({ atMs }) => !isQuietTime(atMs, data.settings),
  );
}
