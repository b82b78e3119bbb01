import type { DateKey } from './dateKey';
import type { SessionsByMonth } from './history/sessionsByMonth';
import { INITIAL_PROGRESS, type Progress } from './schemas/progress';
import type { Project } from './schemas/project';
import type { PlannedSession } from './schemas/session';
import { createDefaultSettings, type DeviceDefaults, type Settings } from './schemas/settings';
import { IDLE_TIMER, type Timer } from './schemas/timer';
import { createTaskBuckets, hasTasks, type TaskBuckets } from './tasks/taskBuckets';

/**
 * Everything that is stored. The value is immutable and has the shape of the storage shards:
 * a rule replaces only the shards that it changes, and only those are written.
 */
export interface AppData {
  settings: Settings;
  progress: Progress;
  timer: Timer;
  projects: Project[];
  plannedSessions: PlannedSession[];
  taskBuckets: TaskBuckets;
  sessionsByMonth: SessionsByMonth;
}

/** The inputs that a rule would otherwise read from the device. */
export interface RuleContext {
  nowMs: number;
  today: DateKey;
  createId: () => string;
}

/** Returns true if there is a task or a reward. Rewards stand for closed tasks that are not loaded. */
export function hasUsedApp({ taskBuckets, progress }: AppData): boolean {
  return hasTasks(taskBuckets) || progress.xp > 0 || (progress.counters.finishedTasks ?? 0) > 0;
}

export function createEmptyData(deviceDefaults: DeviceDefaults): AppData {
  return {
    settings: createDefaultSettings(deviceDefaults),
    progress: INITIAL_PROGRESS,
    timer: IDLE_TIMER,
    projects: [],
    plannedSessions: [],
    taskBuckets: createTaskBuckets([]),
    sessionsByMonth: {},
  };
}
