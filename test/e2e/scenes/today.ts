import { createTaskBuckets, listTasks } from '@/domain/tasks/taskBuckets';

import { withoutRecords, type Scene } from './scene';
import { buildPlannedSession, buildTask } from '../../builders';
import { getControl, pressPanelButton } from '../preview';

const LONG_TITLE = 'Prepare the slides, the handout and the speaker notes '.repeat(3).slice(0, 120);

export const todayScenes: Scene[] = [
  { name: 'today' },
  { name: 'today-empty', getData: withoutRecords },
  {
    name: 'today-all-done',
    getData: (data) => ({
      ...data,
      plannedSessions: [],
      taskBuckets: createTaskBuckets(
        listTasks(data.taskBuckets).map((task) => ({ ...task, status: 'done' })),
      ),
    }),
  },
  {
    name: 'today-overfull',
    height: 1200,
    getData: (data) => ({
      ...data,
      plannedSessions: [buildPlannedSession({ taskId: 'long-0', scheduledFor: '2027-01-07' })],
      taskBuckets: createTaskBuckets(
        Array.from({ length: 2000 }, (_, index) =>
          buildTask({ id: `long-${index}`, title: LONG_TITLE }),
        ),
      ),
    }),
  },
  {
    name: 'storage-write-failed',
    prepare: async (page) => {
      await pressPanelButton(page, 'failWrites');
      await page.getByRole('checkbox').first().click();
    },
  },
  {
    name: 'storage-read-failed',
    prepare: async (page) => {
      await pressPanelButton(page, 'failReads');
      await page.reload();
      await getControl(page, 'Retry').waitFor();
    },
  },
  { name: 'storage-newer-format', storage: { 'ringlow/v2/settings': '{}' } },
  { name: 'storage-damaged-record', storage: { 'ringlow/v1/projects': '[{"id":' } },
  { name: 'not-found', path: '/unknown' },
];
