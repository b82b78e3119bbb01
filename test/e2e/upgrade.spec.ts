import { expect, test } from '@playwright/test';

import { buildData } from '../builders';
import { getControl, openPreview, pressPanelButton } from './preview';

test('a purchase survives a reload while the store is offline', async ({ page }) => {
  await openPreview(page, { path: '/upgrade', data: buildData() });
  await getControl(page, /^Upgrade/).click();
  await getControl(page, 'Continue').waitFor();

  await pressPanelButton(page, 'offline');
  await page.reload();

  await expect(getControl(page, 'You have Ringlow Pro', 'heading')).toBeVisible();
});

test('a subscription outlives the app’s data, and comes back from the store', async ({ page }) => {
  await openPreview(page, { path: '/upgrade', data: buildData() });
  await getControl(page, /^Upgrade/).click();
  await getControl(page, 'Continue').waitFor();

  await page.evaluate(() => localStorage.removeItem('ringlow/v1/settings'));
  await page.reload();

  await expect(getControl(page, 'You have Ringlow Pro', 'heading')).toBeVisible();
});
