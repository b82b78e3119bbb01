import type { AppData } from '../appData';
import type { Backup } from './backupFormat';
import { groupSessionsByMonth } from '../history/sessionsByMonth';
import type { Settings } from '../schemas/settings';
import { IDLE_TIMER } from '../schemas/timer';
import { createTaskBuckets } from '../tasks/taskBuckets';

export interface PendingRestore {
  exportedAtMs: number;
  /** The data after the restore. */
  data: AppData;
  /** The sessions without a task, and planned sessions without an open task, that `data` omits. */
  omittedSessionCount: number;
  /** The tasks that referred to a missing project, and have none in `data`. */
  detachedTaskCount: number;
}

/**
 * Converts `backup` to app data. `currentSettings` supplies the settings that a backup lacks.
 * Dangling references are repaired, not refused: storage skips damaged records, so a genuine
 * backup can contain them.
 */
export function createPendingRestore(backup: Backup, currentSettings: Settings): PendingRestore {
  const projectIds = new Set(backup.projects.map(({ id }) => id));
  const tasks = backup.tasks.map((task) =>
    task.projectId === null || projectIds.has(task.projectId) ? task : { ...task, projectId: null },
  );
  const statusByTaskId = new Map(tasks.map(({ id, status }) => [id, status]));
  const sessions = backup.sessions.filter(({ taskId }) => statusByTaskId.has(taskId));
  const plannedSessions = backup.plannedSessions.filter(
    ({ taskId }) => statusByTaskId.get(taskId) === 'open',
  );
  const listedSessionCount = backup.sessions.length + backup.plannedSessions.length;

  return {
    exportedAtMs: backup.exportedAtMs,
    data: {
      settings: { ...currentSettings, ...backup.settings },
      progress: backup.progress,
      timer: IDLE_TIMER,
      projects: backup.projects,
      plannedSessions,
      taskBuckets: createTaskBuckets(tasks),
      sessionsByMonth: groupSessionsByMonth(sessions),
    },
    omittedSessionCount: listedSessionCount - sessions.length - plannedSessions.length,
    detachedTaskCount: tasks.filter((task, index) => task !== backup.tasks[index]).length,
  };
}
