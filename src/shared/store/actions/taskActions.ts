import { canCreateProject, canOpenAnotherTask } from '@/domain/freeLimits';
import type { TaskStatus } from '@/domain/schemas/task';
import {
  applyProjectDraft,
  findProject,
  purgeProject,
  type MemberTaskPolicy,
  type ProjectDraft,
} from '@/domain/tasks/projects';
import { findTask } from '@/domain/tasks/taskBuckets';
import { purgeTasks } from '@/domain/tasks/taskDeletion';
import { applyTaskDraft, setSubtaskDone, type TaskDraft } from '@/domain/tasks/taskEditing';
import {
  applyTaskStatus,
  createStatusSnapshot,
  restoreStatusSnapshot,
  type TaskStatusSnapshot,
} from '@/domain/tasks/taskStatus';

import type { Dispatcher } from '../dispatcher';

export function createTaskActions({ dispatch, dispatchWithHistory }: Dispatcher) {
  return {
    /** Creates or edits the task `draft.id`, so a repeated call creates no duplicate. */
    saveTask: (draft: TaskDraft) =>
      dispatch((data, context) =>
        findTask(data.taskBuckets, draft.id) || canOpenAnotherTask(data)
          ? applyTaskDraft(data, draft, context)
          : 'openTasks',
      ),

    /** Returns the argument for `undoTaskStatus`, or null if the status did not change. */
    setTaskStatus(taskId: string, status: TaskStatus): TaskStatusSnapshot | null {
      let snapshot: TaskStatusSnapshot | null = null;
      dispatch((data, context) => {
        const task = findTask(data.taskBuckets, taskId);
        if (!task || task.status === status) return data;
        if (status === 'open' && !canOpenAnotherTask(data)) return 'openTasks';
        snapshot = createStatusSnapshot(data, task);
        return applyTaskStatus(data, task, status, context);
      });
      return snapshot;
    },

    /** Ignores the open-task limit, so that a user above it can undo a mistaken tap. */
    undoTaskStatus: (snapshot: TaskStatusSnapshot) =>
      dispatch((data) => restoreStatusSnapshot(data, snapshot)),

    setSubtaskDone: (taskId: string, subtaskId: string, done: boolean) =>
      dispatch((data) => setSubtaskDone(data, taskId, subtaskId, done)),

    deleteTask: (taskId: string) =>
      dispatchWithHistory((data) => purgeTasks(data, new Set([taskId]))),

    saveProject: (draft: ProjectDraft) =>
      dispatch((data, context) =>
        findProject(data.projects, draft.id) || canCreateProject(data)
          ? applyProjectDraft(data, draft, context)
          : 'projects',
      ),

    deleteProject: (projectId: string, policy: MemberTaskPolicy) =>
      dispatchWithHistory((data) => purgeProject(data, projectId, policy)),
  };
}
