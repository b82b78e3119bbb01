import type { Page } from '@playwright/test';

import type { AppData } from '@/domain/appData';
import { encodeBackup } from '@/domain/backup/encodeBackup';
import { DAY_MS } from '@/domain/time';
import type { Localizer } from '@/shared/i18n/localizer';

import { withoutRecords, withSettings, type Scene } from './scene';
import { createSyntheticData, DATA_SIZES } from '../../../dev/sampleData/syntheticData';
import { buildActiveSession, buildData, buildSession, buildTask, NOW_MS } from '../../builders';
import { pickFile } from '../pickFile';
import { getControl } from '../preview';

const SETTINGS_PATH = '/settings';
const BACKUP_PATH = '/settings/backup';
const ABOUT_PATH = '/settings/about';

function withActiveSession(data: AppData): AppData {
  return { ...data, timer: { ...data.timer, session: buildActiveSession({ taskId: 'report' }) } };
}

async function pickBackup(page: Page, { t }: Localizer, data: AppData) {
  await pickFile(page, t('backup.restore'), await encodeBackup(data, NOW_MS - 3 * DAY_MS));
}

function createFiveYears(): AppData {
  const options = { nowMs: NOW_MS, settings: buildData().settings };
  return createSyntheticData(DATA_SIZES.fiveYears, options);
}

async function selectOppositeDirection(page: Page, { t, language }: Localizer) {
  await getControl(page, t('settings.language')).click();
  await getControl(page, language === 'ar' ? 'English' : 'العربية', 'radio').click();
}

export const settingsScenes: Scene[] = [
  { name: 'settings', path: SETTINGS_PATH },
  {
    name: 'settings-expanded',
    path: SETTINGS_PATH,
    height: 2100,
    getData: (data) =>
      withSettings(data, { isPro: true, quietHoursOn: true, remindersOn: true, longBreakOn: true }),
  },
  {
    name: 'settings-working-style',
    path: SETTINGS_PATH,
    prepare: (page, { t }) => getControl(page, t('settings.workingStyle')).click(),
  },
  {
    name: 'settings-day-start',
    path: SETTINGS_PATH,
    prepare: (page, { t }) => getControl(page, t('settings.dayStart')).click(),
  },
  {
    name: 'settings-language',
    path: SETTINGS_PATH,
    prepare: (page, { t }) => getControl(page, t('settings.language')).click(),
  },
  {
    name: 'settings-restart-prompt',
    path: SETTINGS_PATH,
    getData: withActiveSession,
    prepare: selectOppositeDirection,
  },
  {
    name: 'settings-restart-postponed',
    path: SETTINGS_PATH,
    prepare: async (page, localizer) => {
      await selectOppositeDirection(page, localizer);
      await getControl(page, /^(Later|لاحقًا)$/).click();
      await page.getByRole('heading').first().scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'settings-delete',
    path: SETTINGS_PATH,
    getData: withActiveSession,
    prepare: (page, { t }) => getControl(page, t('backup.deleteAll')).click(),
  },
  { name: 'about', path: ABOUT_PATH, height: 1000 },
  {
    name: 'about-license',
    path: ABOUT_PATH,
    prepare: (page) => getControl(page, 'IBM Plex Sans Arabic').click(),
  },
  { name: 'backup', path: BACKUP_PATH },
  { name: 'backup-empty', path: BACKUP_PATH, getData: withoutRecords },
  {
    name: 'backup-progress',
    path: BACKUP_PATH,
    prepare: async (page, localizer) => {
      // Slows the yield between batches, so that the operation outlasts the screenshot.
      await page.evaluate(() => {
        const { setTimeout } = window;
        window.setTimeout = (handler, delayMs) =>
          setTimeout(handler, delayMs === 0 ? 200 : delayMs);
      });
      await pickBackup(page, localizer, createFiveYears());
      await page.getByRole('progressbar').waitFor();
    },
  },
  {
    name: 'backup-restore',
    path: BACKUP_PATH,
    prepare: async (page, localizer) => {
      await pickBackup(page, localizer, createFiveYears());
      await page.getByRole('dialog').waitFor();
    },
  },
  {
    name: 'backup-restore-warnings',
    path: BACKUP_PATH,
    getData: withActiveSession,
    prepare: (page, localizer) => {
      const tasks = [buildTask({ projectId: 'missing' })];
      const sessions = [buildSession({ taskId: 'missing' })];
      return pickBackup(page, localizer, buildData({ tasks, sessions }));
    },
  },
  {
    name: 'backup-invalid',
    path: BACKUP_PATH,
    prepare: (page, localizer) =>
      pickBackup(page, localizer, buildData({ tasks: [buildTask({ estimateMin: 0 })] })),
  },
];
