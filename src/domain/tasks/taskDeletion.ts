import type { AppData } from '../appData';
import { removeWhere } from '../collections';
import { removeTasks } from './taskBuckets';
import { removeSessions } from '../history/sessionsByMonth';
import { IDLE_TIMER } from '../schemas/timer';
import { getTimerTaskId } from '../timer/timerPhase';

/** Removes tasks with their sessions and their timer. `data` must hold the whole history. */
export function purgeTasks(data: AppData, taskIds: Set<string>): AppData {
  const timerTaskId = getTimerTaskId(data.timer);
  const belongsToTask = ({ taskId }: { taskId: string }) => taskIds.has(taskId);
  return {
    ...data,
    taskBuckets: removeTasks(data.taskBuckets, taskIds),
    plannedSessions: removeWhere(data.plannedSessions, belongsToTask),
    sessionsByMonth: removeSessions(data.sessionsByMonth, belongsToTask),
    timer: timerTaskId !== null && taskIds.has(timerTaskId) ? IDLE_TIMER : data.timer,
  };
}
