import type { Page } from '@playwright/test';

import type { AppData } from '@/domain/appData';
import { shiftDate } from '@/domain/dateKey';
import { createTaskBuckets } from '@/domain/tasks/taskBuckets';

import { withoutRecords, withSettings, type Scene } from './scene';
import { buildPlannedSession, buildTask, TODAY } from '../../builders';
import { getCell, liftByHandle, movePointerTo } from '../planPointer';
import { getControl } from '../preview';

const LONG_TITLE = 'Prepare the slides, the handout and the speaker notes '.repeat(3).slice(0, 120);
const LATER_DAY_OFFSETS = [3, 11, 23, 25, 31, 38, 52, 54, 66, 95, 97, 130, 250];

function withPro(data: AppData): AppData {
  return withSettings(data, { isPro: true });
}

function withYearOfSessions(data: AppData): AppData {
  const laterSessions = LATER_DAY_OFFSETS.map((dayOffset) =>
    buildPlannedSession({
      taskId: 'report',
      plannedFocusMin: 50,
      breakMin: 10,
      scheduledFor: shiftDate(TODAY, dayOffset),
    }),
  );
  return withPro({ ...data, plannedSessions: [...data.plannedSessions, ...laterSessions] });
}

function withOverfullPlan(data: AppData): AppData {
  const tasks = Array.from({ length: 2000 }, (_, index) =>
    buildTask({ id: `long-${index}`, title: LONG_TITLE }),
  );
  const plannedSessions = tasks.map(({ id }, index) =>
    buildPlannedSession({ taskId: id, scheduledFor: shiftDate(TODAY, index % 70) }),
  );
  return withPro({ ...data, taskBuckets: createTaskBuckets(tasks), plannedSessions });
}

async function dragOver(page: Page, date: string) {
  await liftByHandle(page, 'planned-1');
  // Lets the calendar scroll back into view.
  await page.waitForTimeout(700);
  await movePointerTo(page, getCell(page, date));
}

const TUESDAY = { path: '/plan?date=2027-01-12', getData: withYearOfSessions };

export const planScenes: Scene[] = [
  { name: 'plan-month', ...TUESDAY },
  {
    name: 'plan-week',
    ...TUESDAY,
    prepare: (page, { t }) => getControl(page, t('plan.view_week'), 'radio').click(),
  },
  {
    name: 'plan-year',
    ...TUESDAY,
    prepare: (page, { t }) => getControl(page, t('plan.view_year'), 'radio').click(),
  },
  { name: 'plan-drag', ...TUESDAY, prepare: (page) => dragOver(page, '2027-01-14') },
  { name: 'plan-drag-refused', ...TUESDAY, prepare: (page) => dragOver(page, '2027-01-06') },
  {
    name: 'plan-menu',
    ...TUESDAY,
    prepare: (page) => page.getByTestId('drag-row-planned-1').getByRole('button').click(),
  },
  { name: 'plan-empty', path: '/plan', getData: (data) => withPro(withoutRecords(data)) },
  {
    name: 'plan-overdue',
    path: '/plan',
    getData: (data) =>
      withPro({
        ...data,
        plannedSessions: [buildPlannedSession({ taskId: 'report', scheduledFor: '2027-01-07' })],
      }),
  },
  { name: 'plan-overfull', path: '/plan', getData: withOverfullPlan },
  { name: 'plan-locked', path: '/plan' },
  { name: 'plan-editor', path: '/planned-session/planned-1', getData: withPro },
  { name: 'plan-chooser', path: '/planned-session/new', getData: withPro },
  { name: 'plan-chooser-overfull', path: '/planned-session/new', getData: withOverfullPlan },
  {
    name: 'plan-chooser-no-match',
    path: '/planned-session/new',
    getData: withPro,
    prepare: (page, { t }) => page.getByLabel(t('tasks.searchTasks')).fill('zzz'),
  },
  {
    name: 'plan-chooser-empty',
    path: '/planned-session/new',
    getData: (data) => withPro(withoutRecords(data)),
  },
];
