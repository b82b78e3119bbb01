import { addToMap, type SessionTotals } from './sessionTotals';
import { sumBy } from '../numbers';
import type { Project } from '../schemas/project';
import type { Task } from '../schemas/task';

export const MIN_ESTIMATE_SAMPLE_SIZE = 5;

export interface ProjectMinutes {
  /** Absent for the tasks that have no project. */
  project?: Project;
  minutes: number;
}

/** Groups the minutes by the current project of each task, largest first. */
export function listProjectMinutes(
  { minutesByTask }: SessionTotals,
  tasks: Task[],
  projects: Project[],
): ProjectMinutes[] {
  const projectsById = new Map<string | null, Project>(projects.map((item) => [item.id, item]));
  const minutesByProject = new Map<Project | undefined, number>();
  for (const task of tasks) {
    const minutes = minutesByTask.get(task.id);
    if (minutes) addToMap(minutesByProject, projectsById.get(task.projectId), minutes);
  }
  return Array.from(minutesByProject, ([project, minutes]) => ({ project, minutes })).sort(
    (first, second) => second.minutes - first.minutes,
  );
}

export interface EstimateComparison {
  taskCount: number;
  estimatedMinutes: number;
  actualMinutes: number;
  /** Actual over estimated minutes, to one decimal. Null below `MIN_ESTIMATE_SAMPLE_SIZE` tasks. */
  ratio: number | null;
}

/** Compares the finished tasks that have focus time. The totals must cover the whole history. */
export function compareEstimates(
  { minutesByTask }: SessionTotals,
  tasks: Task[],
): EstimateComparison {
  const getActualMinutes = (task: Task) => minutesByTask.get(task.id) ?? 0;
  const sample = tasks.filter((task) => task.completedAtMs !== null && getActualMinutes(task) > 0);
  const estimatedMinutes = sumBy(sample, (task) => task.estimateMin);
  const actualMinutes = sumBy(sample, getActualMinutes);
  const ratio =
    sample.length < MIN_ESTIMATE_SAMPLE_SIZE
      ? null
      : Math.max(1, Math.round((actualMinutes * 10) / estimatedMinutes)) / 10;
  return { taskCount: sample.length, estimatedMinutes, actualMinutes, ratio };
}
