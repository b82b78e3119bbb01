import { createEmptyData, type AppData } from '@/domain/appData';
import { getDateKey, listDates, shiftDate } from '@/domain/dateKey';
import { ENERGY_LEVELS } from '@/domain/schemas/fields';
import type { Project } from '@/domain/schemas/project';
import type { Task } from '@/domain/schemas/task';
import { createTaskBuckets } from '@/domain/tasks/taskBuckets';
import { DAY_MS } from '@/domain/time';

import { createRandom, type Random } from './random';
import { addHistory, createRandomSession, type SampleOptions } from './sampleHistory';

export interface DataSize {
  taskCount: number;
  openTaskCount: number;
  sessionCount: number;
  dayCount: number;
}

export const DATA_SIZES = {
  oneMonth: { taskCount: 30, openTaskCount: 20, sessionCount: 300, dayCount: 30 },
  fiveYears: { taskCount: 2000, openTaskCount: 20, sessionCount: 20_000, dayCount: 1826 },
  fiftyYears: { taskCount: 20_000, openTaskCount: 20, sessionCount: 200_000, dayCount: 18_260 },
} satisfies Record<string, DataSize>;

const VERBS = ['Draft', 'Review', 'Outline', 'Revise', 'Prepare', 'Summarize', 'Translate'];
const NOUNS = ['the report', 'the résumé', 'the budget', 'chapter', 'the slides', 'lecture notes'];
const PROJECT_COLORS = { Thesis: '#7C3AED', Work: '#0D9488', Home: '#DB2777' };

function createTasks(random: Random, size: DataSize, projects: Project[], nowMs: number): Task[] {
  const createTitle = () => `${random.pickItem(VERBS)} ${random.pickItem(NOUNS)}`;
  return Array.from({ length: size.taskCount }, (_, index) => {
    const isDone = index < size.taskCount - size.openTaskCount;
    const createdAtMs = nowMs - Math.ceil((1 - index / size.taskCount) * size.dayCount) * DAY_MS;
    return {
      id: random.createId(),
      title: `${createTitle()} ${index + 1}`,
      notes: index % 5 === 0 ? 'Check the comments on the previous version first.' : '',
      energy: random.pickItem(ENERGY_LEVELS),
      estimateMin: random.pickItem([15, 25, 40, 90, 240, 360, 480]),
      difficulty: random.getInteger(1, 5),
      projectId: index % 2 === 0 ? random.pickItem(projects).id : null,
      status: isDone ? 'done' : 'open',
      createdAtMs,
      completedAtMs: isDone ? createdAtMs + DAY_MS : null,
      isRewarded: isDone,
      sortKey: index + 1,
      subtasks: Array.from({ length: index % 4 === 0 ? 3 : 0 }, () => ({
        id: random.createId(),
        title: createTitle(),
        done: isDone,
        isRewarded: isDone,
      })),
    };
  });
}

/** Generates a reproducible history of `size` that ends yesterday. */
export function createSyntheticData(size: DataSize, options: SampleOptions, seed = 1): AppData {
  const { nowMs, settings } = options;
  const random = createRandom(seed);
  const projects = Object.entries(PROJECT_COLORS).map(([name, color]) => ({
    id: random.createId(),
    name,
    color,
    plannedSessions: 100,
    createdAtMs: nowMs - size.dayCount * DAY_MS,
  }));
  const tasks = createTasks(random, size, projects, nowMs);
  const dates = listDates(shiftDate(getDateKey(nowMs), -size.dayCount), size.dayCount);
  const sessions = Array.from({ length: size.sessionCount }, (_, index) => {
    const fraction = index / size.sessionCount;
    const task = tasks[Math.floor(fraction * tasks.length)] as Task;
    return createRandomSession(
      random,
      task.id,
      dates[Math.floor(fraction * dates.length)] as string,
    );
  });
  const data = { ...createEmptyData(settings), settings, projects };
  return addHistory({ ...data, taskBuckets: createTaskBuckets(tasks) }, sessions);
}
