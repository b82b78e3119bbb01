import { memoizeByReference } from '../memoize';
import { listOpenTasks, listTasks, type TaskBuckets } from './taskBuckets';
import type { Energy } from '../schemas/fields';
import type { Task, TaskStatus } from '../schemas/task';

export interface TaskListFilter {
  status: TaskStatus;
  /** Null matches every energy level. */
  energy: Energy | null;
  query: string;
}

const NON_ASCII_CHARACTER = /[\u0080-\uFFFF]/;
/** Latin accents, the Arabic tatweel, and Arabic vowel, hamza and madda marks. */
const IGNORED_MARKS = /[\u0300-\u036F\u0640\u064B-\u065F\u0670]/g;
/** Characters that users type interchangeably and that Unicode does not decompose. */
const EQUIVALENT_CHARACTERS: Record<string, string> = {
  œ: 'oe',
  æ: 'ae',
  '’': "'",
  ٱ: 'ا',
  ى: 'ي',
  ة: 'ه',
};
const REPLACED_CHARACTERS = new RegExp(`[${Object.keys(EQUIVALENT_CHARACTERS).join('')}]`, 'g');

function normalizeSearchText(text: string): string {
  // On Hermes `normalize` calls into the platform, so ASCII text skips it.
  if (!NON_ASCII_CHARACTER.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_MARKS, '')
    .replace(REPLACED_CHARACTERS, (character) => EQUIVALENT_CHARACTERS[character] ?? character);
}

const getSearchText = memoizeByReference(({ title, notes, subtasks }: Task) =>
  normalizeSearchText([title, notes, ...subtasks.map((subtask) => subtask.title)].join('\n')),
);

/** Orders by completion time, latest first, then by creation order, newest first. */
function compareByRecency(first: Task, second: Task): number {
  return (
    (second.completedAtMs ?? 0) - (first.completedAtMs ?? 0) ||
    second.createdAtMs - first.createdAtMs ||
    second.sortKey - first.sortKey
  );
}

function createSortedLister(status: TaskStatus) {
  const listCandidates = status === 'open' ? listOpenTasks : listTasks;
  return memoizeByReference((buckets: TaskBuckets) =>
    listCandidates(buckets)
      .filter((task) => task.status === status)
      .sort(compareByRecency),
  );
}

const SORTED_LISTERS = {
  open: createSortedLister('open'),
  done: createSortedLister('done'),
  archived: createSortedLister('archived'),
};

/** Returns the tasks that have `status`, most recent first. */
export function listTasksByStatus(buckets: TaskBuckets, status: TaskStatus): Task[] {
  return SORTED_LISTERS[status](buckets);
}

/** A task matches `query` if each of its words occurs in the title, the notes or a subtask. */
export function listMatchingTasks(buckets: TaskBuckets, filter: TaskListFilter): Task[] {
  const words = normalizeSearchText(filter.query).split(/\s+/).filter(Boolean);
  return listTasksByStatus(buckets, filter.status).filter(
    (task) =>
      (filter.energy === null || task.energy === filter.energy) &&
      words.every((word) => getSearchText(task).includes(word)),
  );
}

/** Orders open tasks before done and archived ones, each group most recent first. */
export function sortByStatus(tasks: Task[]): Task[] {
  const statusRanks = { open: 0, done: 1, archived: 2 };
  return [...tasks].sort(
    (first, second) =>
      statusRanks[first.status] - statusRanks[second.status] || compareByRecency(first, second),
  );
}
