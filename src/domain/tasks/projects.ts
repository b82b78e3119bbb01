import type { AppData, RuleContext } from '../appData';
import { removeWhere, upsertById } from '../collections';
import { listTasks, putTask, type TaskBuckets } from './taskBuckets';
import { purgeTasks } from './taskDeletion';
import type { Project } from '../schemas/project';
import type { Task } from '../schemas/task';

/** The validated output of the Project Editor. An unknown `id` creates a project. */
export type ProjectDraft = Omit<Project, 'createdAtMs'>;
export type MemberTaskPolicy = 'keepTasks' | 'deleteTasks';

export function findProject(projects: Project[], projectId: string | null): Project | undefined {
  return projects.find((project) => project.id === projectId);
}

export function listProjectTasks(buckets: TaskBuckets, projectId: string): Task[] {
  return listTasks(buckets).filter((task) => task.projectId === projectId);
}

export function applyProjectDraft(
  data: AppData,
  draft: ProjectDraft,
  { nowMs }: RuleContext,
): AppData {
  const createdAtMs = findProject(data.projects, draft.id)?.createdAtMs ?? nowMs;
  return { ...data, projects: upsertById(data.projects, { ...draft, createdAtMs }) };
}

/** Removes a project. `data` must hold the whole history. */
export function purgeProject(data: AppData, projectId: string, policy: MemberTaskPolicy): AppData {
  const memberTasks = listProjectTasks(data.taskBuckets, projectId);
  const projects = removeWhere(data.projects, ({ id }) => id === projectId);
  if (policy === 'deleteTasks') {
    return purgeTasks({ ...data, projects }, new Set(memberTasks.map(({ id }) => id)));
  }
  const taskBuckets = memberTasks.reduce(
    (buckets, task) => putTask(buckets, { ...task, projectId: null }),
    data.taskBuckets,
  );
  return { ...data, projects, taskBuckets };
}
