import type { Page } from '@playwright/test';

import type { AppData } from '@/domain/appData';
import { groupSessionsByMonth } from '@/domain/history/sessionsByMonth';
import type { Task } from '@/domain/schemas/task';
import { createTaskBuckets, listTasks } from '@/domain/tasks/taskBuckets';
import type { Localizer } from '@/shared/i18n/localizer';

import { withoutRecords, type Scene } from './scene';
import {
  buildActiveSession,
  buildProject,
  buildSession,
  buildSubtask,
  buildTask,
} from '../../builders';
import { getControl } from '../preview';

const LONG_TITLE = 'Prepare the slides, the handout and the speaker notes '.repeat(3).slice(0, 120);

function withTaskChanges(data: AppData, getChanges: (task: Task) => Partial<Task>): AppData {
  const tasks = listTasks(data.taskBuckets).map((task) => ({ ...task, ...getChanges(task) }));
  return { ...data, taskBuckets: createTaskBuckets(tasks) };
}

function withArchivedTask(data: AppData): AppData {
  return withTaskChanges(data, ({ id }) => (id === 'kitchen' ? { status: 'archived' } : {}));
}

function withActiveSession(data: AppData): AppData {
  return { ...data, timer: { ...data.timer, session: buildActiveSession({ taskId: 'chapter' }) } };
}

function withEveryOutcome(data: AppData): AppData {
  const sessions = [
    { id: 'session', date: '2027-01-09', startMinute: 570 },
    { date: '2027-01-08', actualFocusSec: 35 * 60, outcome: 'extended' },
    { date: '2027-01-06', plannedFocusMin: 50, actualFocusSec: 10 * 60, state: 'abandoned' },
    { date: '2027-01-05', actualFocusSec: 17 * 60, outcome: 'split' },
    { date: '2026-12-28', actualFocusSec: 8 * 60, state: 'abandoned', outcome: 'rescheduled' },
  ].map((fields) => buildSession({ taskId: 'report', ...fields }));
  return {
    ...withTaskChanges(data, () => ({ notes: 'Q4: +12% (EMEA), +7% (APAC)', estimateMin: 150 })),
    sessionsByMonth: groupSessionsByMonth(sessions),
  };
}

function withOverfullRecords(data: AppData): AppData {
  const projects = Array.from({ length: 5 }, (_, index) =>
    buildProject({ id: `project-${index}`, name: LONG_TITLE.slice(0, 60), plannedSessions: 100 }),
  );
  const subtasks = Array.from({ length: 100 }, () => buildSubtask({ title: LONG_TITLE }));
  const tasks = Array.from({ length: 2000 }, (_, index) =>
    buildTask({
      id: `long-${index}`,
      title: LONG_TITLE,
      estimateMin: 480,
      projectId: 'project-0',
      subtasks: index === 0 ? subtasks : [],
    }),
  );
  const sessions = Array.from({ length: 300 }, () =>
    buildSession({ taskId: 'long-1', date: '2026-12-28', plannedFocusMin: 180 }),
  );
  return {
    ...data,
    projects,
    plannedSessions: [],
    taskBuckets: createTaskBuckets(tasks),
    sessionsByMonth: groupSessionsByMonth(sessions),
  };
}

function pressDelete(page: Page, { t }: Localizer) {
  return getControl(page, t('common.delete')).click();
}

const listScenes: Scene[] = [
  { name: 'tasks' },
  { name: 'tasks-running', getData: withActiveSession },
  { name: 'tasks-empty', getData: withoutRecords },
  {
    name: 'tasks-all-done',
    getData: (data) =>
      withTaskChanges({ ...data, plannedSessions: [] }, () => ({ status: 'done' })),
  },
  {
    name: 'tasks-no-match',
    prepare: async (page, { t }) => {
      await getControl(page, t('tasks.search')).click();
      await page.getByRole('searchbox').fill('xyz');
    },
  },
  {
    name: 'tasks-done',
    prepare: (page, { t }) => getControl(page, t('tasks.filter_done'), 'radio').click(),
  },
  {
    name: 'tasks-archived',
    getData: withArchivedTask,
    prepare: (page, { t }) => getControl(page, t('tasks.filter_archived'), 'radio').click(),
  },
  {
    name: 'tasks-quick-add',
    prepare: (page, { t }) => getControl(page, t('tasks.quickAdd')).click(),
  },
  { name: 'tasks-overfull', getData: withOverfullRecords },
].map((scene) => ({ ...scene, path: '/tasks' }));

export const tasksScenes: Scene[] = [
  ...listScenes,
  { name: 'task-editor-new', path: '/task/new', height: 1000 },
  { name: 'task-editor', path: '/task/report/edit', height: 1200 },
  {
    name: 'task-editor-invalid',
    path: '/task/new',
    prepare: async (page, { t }) => {
      await getControl(page, t('tasks.estimate'), 'textbox').fill('481');
      await getControl(page, t('common.save')).click();
    },
  },
  {
    name: 'task-editor-overfull',
    path: '/task/long-0/edit',
    getData: withOverfullRecords,
    height: 1400,
  },
  {
    name: 'task-delete-active',
    path: '/task/chapter/edit',
    getData: withActiveSession,
    prepare: pressDelete,
  },
  { name: 'task-detail', path: '/task/report', getData: withEveryOutcome, height: 1200 },
  {
    name: 'task-detail-no-history',
    path: '/task/landlord',
    getData: (data) => ({ ...data, sessionsByMonth: {}, plannedSessions: [] }),
  },
  { name: 'task-detail-done', path: '/task/literature' },
  { name: 'task-detail-archived', path: '/task/kitchen', getData: withArchivedTask },
  { name: 'task-detail-overfull', path: '/task/long-1', getData: withOverfullRecords },
  { name: 'history-log', path: '/task/report/session/new' },
  { name: 'history-correct', path: '/task/report/session/session', getData: withEveryOutcome },
  {
    name: 'history-invalid',
    path: '/task/report/session/session',
    getData: (data) => ({
      ...data,
      sessionsByMonth: groupSessionsByMonth([
        buildSession({ id: 'session', taskId: 'report', startMinute: 570 }),
      ]),
    }),
    prepare: (page, { t }) => getControl(page, t('history.actual'), 'textbox').fill('90'),
  },
  { name: 'project-new', path: '/project/new' },
  { name: 'project', path: '/project/thesis' },
  { name: 'project-delete', path: '/project/thesis', prepare: pressDelete },
  { name: 'project-overfull', path: '/project/project-0', getData: withOverfullRecords },
];
