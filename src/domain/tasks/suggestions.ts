import type { AppData } from '../appData';
import { listOpenTasks } from './taskBuckets';
import type { Settings, WorkingStyle } from '../schemas/settings';
import type { Task } from '../schemas/task';

type TaskComparator = (first: Task, second: Task) => number;
export type SuggestionSettings = Pick<Settings, 'workingStyle' | 'lastEnergy'>;

export const TASK_SIZES = ['quickWin', 'inBetween', 'focusBlock'] as const;
export type TaskSize = (typeof TASK_SIZES)[number];

const QUICK_WIN_MAX_MIN = 25;
const FOCUS_BLOCK_MIN_MIN = 50;

const STYLE_COMPARATORS: Record<WorkingStyle, TaskComparator> = {
  finisher: (first, second) => first.estimateMin - second.estimateMin,
  deep: (first, second) =>
    second.difficulty - first.difficulty || second.estimateMin - first.estimateMin,
  consistency: (first, second) => first.createdAtMs - second.createdAtMs,
};

/** Orders by working style, then by a match with the last energy check-in, then oldest first. */
function createComparator({ workingStyle, lastEnergy }: SuggestionSettings): TaskComparator {
  const compareByStyle = STYLE_COMPARATORS[workingStyle];
  return (first, second) =>
    compareByStyle(first, second) ||
    Number(second.energy === lastEnergy) - Number(first.energy === lastEnergy) ||
    first.createdAtMs - second.createdAtMs ||
    first.sortKey - second.sortKey;
}

export function sortSuggestions(tasks: Task[], settings: SuggestionSettings): Task[] {
  return [...tasks].sort(createComparator(settings));
}

/** Returns the task of the next best session, or undefined if no task is open. */
export function selectNextTask(data: Pick<AppData, 'taskBuckets' | 'settings'>): Task | undefined {
  const openTasks = listOpenTasks(data.taskBuckets);
  if (openTasks.length === 0) return undefined;
  const compare = createComparator(data.settings);
  return openTasks.reduce((best, task) => (compare(task, best) < 0 ? task : best));
}

export function getTaskSize({ estimateMin }: Task): TaskSize {
  if (estimateMin <= QUICK_WIN_MAX_MIN) return 'quickWin';
  return estimateMin >= FOCUS_BLOCK_MIN_MIN ? 'focusBlock' : 'inBetween';
}
