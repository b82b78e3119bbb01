import { expect, test, type Page } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { pickFile } from './pickFile';
import { getControl, openPreview } from './preview';
import { buildData, buildTask } from '../builders';

async function getTabX(page: Page, name: string): Promise<number> {
  return (await getControl(page, name, 'tab').boundingBox()).x;
}

async function restartInLanguage(page: Page, rowName: string, languageName: string) {
  await getControl(page, rowName).click();
  await getControl(page, languageName, 'radio').click();
  const reload = page.waitForEvent('load');
  await getControl(page, /^(Restart now|إعادة التشغيل الآن)$/).click();
  await reload;
}

test('acceptance check 10: mirrors the layout after a restart in Arabic', async ({ page }) => {
  await openPreview(page, { path: '/settings' });

  await restartInLanguage(page, 'Language', 'العربية');

  await expect(getControl(page, 'الإعدادات', 'heading')).toBeVisible();
  expect(await getTabX(page, 'اليوم')).toBeGreaterThan(await getTabX(page, 'الإعدادات'));
});

test('returns to a left-to-right layout after a restart in English', async ({ page }) => {
  await openPreview(page, { path: '/settings', data: buildData({ settings: { lang: 'ar' } }) });

  await restartInLanguage(page, 'اللغة', 'English');

  expect(await getTabX(page, 'Today')).toBeLessThan(await getTabX(page, 'Settings'));
});

test('restores the backup that was made before deleting all data', async ({ page }) => {
  const data = buildData({ tasks: [buildTask({ title: 'صياغة التقرير' })] });
  await openPreview(page, { path: '/settings', data });
  await getControl(page, 'Delete all data').click();
  const download = page.waitForEvent('download');
  await getControl(page, 'Back up first').click();
  const backupText = readFileSync(await (await download).path(), 'utf8');
  await getControl(page, 'Delete everything').click();
  await expect(getControl(page, 'Add your first task', 'heading')).toBeVisible();

  await getControl(page, 'Settings', 'tab').click();
  await getControl(page, 'Back up and restore').click();
  await pickFile(page, 'Restore from a backup', backupText);
  await getControl(page, 'Replace my data').click();
  await expect(page.getByText('Backup restored')).toBeVisible();
  await page.goto('/');

  await expect(page.getByText('صياغة التقرير').first()).toBeVisible();
});
