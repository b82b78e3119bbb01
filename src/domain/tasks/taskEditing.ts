import type { AppData, RuleContext } from '../appData';
import { findTask, listOpenTasks, putTask } from './taskBuckets';
import type { Subtask, Task } from '../schemas/task';

/** The validated output of the Task Editor. An unknown `id` creates a task. */
export interface TaskDraft extends Pick<
  Task,
  'id' | 'title' | 'notes' | 'energy' | 'estimateMin' | 'difficulty' | 'projectId'
> {
  subtasks: Pick<Subtask, 'id' | 'title'>[];
}

export const TASK_DEFAULTS = { energy: 'medium', estimateMin: 25, difficulty: 3 } as const;

function createInitialTaskFields(data: AppData, nowMs: number) {
  const maxSortKey = listOpenTasks(data.taskBuckets).reduce(
    (max, task) => Math.max(max, task.sortKey),
    0,
  );
  return {
    status: 'open',
    createdAtMs: nowMs,
    completedAtMs: null,
    isRewarded: false,
    sortKey: maxSortKey + 1,
  } as const;
}

/** Creates or edits a task. Subtasks keep their stored `done` and `isRewarded` values. */
export function applyTaskDraft(data: AppData, draft: TaskDraft, { nowMs }: RuleContext): AppData {
  const storedTask = findTask(data.taskBuckets, draft.id);
  const hasProject = data.projects.some((project) => project.id === draft.projectId);
  const task: Task = {
    ...(storedTask ?? createInitialTaskFields(data, nowMs)),
    ...draft,
    projectId: hasProject ? draft.projectId : null,
    subtasks: draft.subtasks.map(({ id, title }) => {
      const stored = storedTask?.subtasks.find((subtask) => subtask.id === id);
      return { id, title, done: stored?.done ?? false, isRewarded: stored?.isRewarded ?? false };
    }),
  };
  return { ...data, taskBuckets: putTask(data.taskBuckets, task) };
}

export function setSubtaskDone(
  data: AppData,
  taskId: string,
  subtaskId: string,
  done: boolean,
): AppData {
  const task = findTask(data.taskBuckets, taskId);
  if (!task) return data;
  const subtasks = task.subtasks.map((subtask) =>
    subtask.id === subtaskId ? { ...subtask, done } : subtask,
  );
  return { ...data, taskBuckets: putTask(data.taskBuckets, { ...task, subtasks }) };
}
