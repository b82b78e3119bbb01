import type { AppData, RuleContext } from '../appData';
import type { DateKey } from '../dateKey';
import { getTimerTaskId } from './timerPhase';
import { listSessionsBetween } from '../history/sessionsByMonth';
import { dropPlannedSession } from '../plannedSessions';
import type { Energy } from '../schemas/fields';
import type { Preset } from '../schemas/session';
import type { Task } from '../schemas/task';
import { IDLE_TIMER, type ActiveSession } from '../schemas/timer';
import { selectNextTask } from '../tasks/suggestions';
import { findTask } from '../tasks/taskBuckets';
import { getMinuteOfDay } from '../time';

/** The choices of Session Setup. They become the defaults of the next session. */
export interface SessionChoices {
  preset: Preset;
  energy: Energy;
}

function getNextCycle({ settings, sessionsByMonth }: AppData, today: DateKey) {
  if (!settings.longBreakOn) return null;
  const completedCount = listSessionsBetween(sessionsByMonth, today, today).filter(
    (session) => session.state === 'completed',
  ).length;
  const length = settings.longBreakInterval;
  return { position: (completedCount % length) + 1, length };
}

/** Returns the break after a session that starts on `today`: `breakMin`, or the long break. */
export function getNextBreakMin(data: AppData, breakMin: number, today: DateKey): number {
  const cycle = getNextCycle(data, today);
  const isLongBreak = cycle !== null && cycle.position === cycle.length;
  return isLongBreak ? Math.max(breakMin, data.settings.longBreakMin) : breakMin;
}

function canStartSession(data: AppData, taskId: string): boolean {
  return data.timer.session === null && findTask(data.taskBuckets, taskId)?.status === 'open';
}

function activateSession(
  data: AppData,
  taskId: string,
  preset: Preset,
  { nowMs, today, createId }: RuleContext,
): AppData {
  const session: ActiveSession = {
    id: createId(),
    taskId,
    plannedFocusMin: preset.focusMin,
    breakMin: getNextBreakMin(data, preset.breakMin, today),
    startedAtMs: nowMs,
    date: today,
    startMinute: getMinuteOfDay(nowMs),
    energyAtStart: data.settings.lastEnergy,
    rescues: [],
    accumulatedMs: 0,
    runningSinceMs: nowMs,
    pausedAtMs: null,
    cycle: getNextCycle(data, today),
  };
  return { ...data, timer: { ...IDLE_TIMER, session } };
}

/** Starts a session, by default with the last choices. Ignored while another one is active. */
export function beginSession(
  data: AppData,
  taskId: string,
  choices: SessionChoices | undefined,
  context: RuleContext,
): AppData {
  if (!canStartSession(data, taskId)) return data;
  const settings = choices
    ? { ...data.settings, lastPreset: choices.preset, lastEnergy: choices.energy }
    : data.settings;
  return activateSession({ ...data, settings }, taskId, settings.lastPreset, context);
}

/** Starts and consumes a planned session. Its length does not become the default preset. */
export function beginPlannedSession(
  data: AppData,
  plannedSessionId: string,
  context: RuleContext,
): AppData {
  const planned = data.plannedSessions.find(({ id }) => id === plannedSessionId);
  if (!planned || !canStartSession(data, planned.taskId)) return data;
  const preset = { focusMin: planned.plannedFocusMin, breakMin: planned.breakMin };
  return activateSession(dropPlannedSession(data, planned.id), planned.taskId, preset, context);
}

/** Returns the task for the session after a break: the same one if open, else the next best. */
export function selectFollowUpTask(data: AppData): Task | undefined {
  const lastTaskId = getTimerTaskId(data.timer);
  const lastTask = lastTaskId === null ? undefined : findTask(data.taskBuckets, lastTaskId);
  return lastTask?.status === 'open' ? lastTask : selectNextTask(data);
}
