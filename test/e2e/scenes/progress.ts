import type { AppData } from '@/domain/appData';
import type { Progress } from '@/domain/schemas/progress';

import { withoutRecords, withSettings, type Scene } from './scene';
import { createSyntheticData } from '../../../dev/sampleData/syntheticData';
import { buildProject, buildSession, buildData, buildTask, NOW_MS } from '../../builders';
import { getControl } from '../preview';

const PROGRESS_HEIGHT = 1700;
const LONG_NAME = 'Renovation of the second floor, the attic and the garden';

function withPro(data: AppData): AppData {
  return withSettings(data, { isPro: true });
}

function withProgress(data: AppData, progress: Partial<Progress>): AppData {
  return { ...data, progress: { ...data.progress, ...progress } };
}

function createLongHistory({ settings }: AppData): AppData {
  const size = { taskCount: 200, openTaskCount: 5, sessionCount: 1400, dayCount: 500 };
  return withPro(createSyntheticData(size, { nowMs: NOW_MS, settings }));
}

function createManyProjects({ settings }: AppData): AppData {
  const ids = Array.from({ length: 9 }, (_, index) => `item-${index}`);
  return buildData({
    settings: { ...settings, isPro: true, timeFormat: '12h', dayStartHour: 4 },
    projects: ids.map((id) => buildProject({ id, name: LONG_NAME })),
    tasks: ids.map((id) => buildTask({ id, projectId: id })),
    sessions: ids.map((taskId) => buildSession({ taskId, plannedFocusMin: 95 })),
  });
}

export const progressScenes: Scene[] = [
  { name: 'progress', path: '/progress', height: PROGRESS_HEIGHT, getData: withPro },
  { name: 'progress-empty', path: '/progress', height: PROGRESS_HEIGHT, getData: withoutRecords },
  {
    name: 'progress-locked',
    path: '/progress',
    height: PROGRESS_HEIGHT,
    getData: (data) => withSettings(data, { firstWeekday: 6 }),
    prepare: async (page, { t }) => {
      await getControl(page, t('progress.previous_week')).click();
      await getControl(page, t('progress.previous_week')).click();
      await getControl(page, t('progress.previous_month')).click();
    },
  },
  {
    name: 'progress-level',
    path: '/progress',
    prepare: (page, { t }) => page.getByRole('button', { name: t('progress.level') }).click(),
  },
  {
    name: 'progress-rhythm',
    path: '/progress',
    prepare: (page, { t }) => page.getByRole('button', { name: t('progress.rhythm') }).click(),
  },
  { name: 'badges', path: '/badges', height: 2100 },
  {
    name: 'badge-unlocked',
    getData: (data) =>
      withProgress(data, {
        counters: { ...data.progress.counters, finishedTasks: 9 },
        challengeDays: [{ date: '2027-01-10', count: 3 }],
      }),
    prepare: (page) => page.getByRole('checkbox').first().click(),
  },
  {
    name: 'summary-level-up',
    path: '/focus',
    getData: (data) => ({
      ...data,
      timer: {
        ...data.timer,
        result: {
          session: buildSession({ taskId: 'report' }),
          earnedXp: 35,
          totalXp: 1510,
          streak: 13,
          unlockedBadgeCodes: ['weekStreak', 'deepWorker'],
        },
      },
    }),
  },
  { name: 'trends', path: '/trends', height: 1900, getData: createLongHistory },
  { name: 'trends-overfull', path: '/trends', height: 2100, getData: createManyProjects },
  { name: 'trends-locked', path: '/trends', height: 1150 },
  { name: 'trends-empty', path: '/trends', getData: (data) => withPro(withoutRecords(data)) },
];
