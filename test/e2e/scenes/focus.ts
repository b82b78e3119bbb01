import type { AppData } from '@/domain/appData';
import type { ActiveSession } from '@/domain/schemas/timer';
import { MINUTE_MS } from '@/domain/time';
import { endActiveSession } from '@/domain/timer/sessionEnd';

import { withSettings, type Scene } from './scene';
import { buildActiveSession, NOW_MS } from '../../builders';
import { getControl } from '../preview';

/** Adds a 25/5 session that started `elapsedMin` minutes ago. */
export function withSession(
  data: AppData,
  elapsedMin: number,
  fields: Partial<ActiveSession> = {},
) {
  const startMinute = 10 * 60 - elapsedMin;
  const session = buildActiveSession({ taskId: 'report', startMinute, ...fields });
  return { ...data, timer: { ...data.timer, session } };
}

function withoutResult(data: AppData): AppData {
  return { ...data, timer: { ...data.timer, result: null } };
}

const focusScene = { path: '/focus', getData: (data: AppData) => withSession(data, 8) };

export const focusScenes: Scene[] = [
  { name: 'setup', path: '/task/report/setup' },
  {
    name: 'setup-custom-error',
    path: '/task/report/setup',
    prepare: async (page, { t }) => {
      await getControl(page, t('focus.preset_custom'), 'radio').click();
      await getControl(page, t('focus.focusLength'), 'textbox').fill('0');
    },
  },
  {
    name: 'setup-quiet-hours',
    path: '/task/report/setup',
    getData: (data) => withSettings(data, { quietHoursOn: true, quietStart: 600, quietEnd: 720 }),
  },
  { name: 'focus', ...focusScene },
  {
    name: 'focus-paused-long',
    path: '/focus',
    getData: (data) =>
      withSession(data, 8, {
        taskId: 'chapter',
        plannedFocusMin: 180,
        accumulatedMs: 8 * MINUTE_MS,
        runningSinceMs: null,
        pausedAtMs: NOW_MS,
        cycle: { position: 2, length: 4 },
      }),
  },
  {
    name: 'focus-ring-only',
    ...focusScene,
    prepare: (page, { t }) => getControl(page, t('focus.ringOnly')).click(),
  },
  {
    name: 'focus-finish-dialog',
    ...focusScene,
    prepare: (page, { t }) => getControl(page, t('focus.endEarly')).click(),
  },
  { name: 'focus-timer-bar', getData: focusScene.getData },
  {
    name: 'rescue',
    ...focusScene,
    prepare: (page, { t }) => getControl(page, t('focus.rescue')).click(),
  },
  {
    name: 'rescue-reschedule',
    ...focusScene,
    prepare: async (page, { t }) => {
      await getControl(page, t('focus.rescue')).click();
      await getControl(page, t('rescue.reschedule')).click();
    },
  },
  { name: 'summary', path: '/focus', getData: (data) => withSession(data, 25) },
  {
    name: 'summary-abandoned',
    path: '/focus',
    getData: (data) => endActiveSession(withSession(data, 8), NOW_MS),
  },
  {
    name: 'break',
    path: '/focus',
    getData: (data) => withoutResult(endActiveSession(withSession(data, 26), NOW_MS - MINUTE_MS)),
  },
  {
    name: 'break-over',
    path: '/focus',
    getData: (data) =>
      withoutResult(endActiveSession(withSession(data, 35), NOW_MS - 10 * MINUTE_MS)),
  },
];
