import { expect, test } from '@playwright/test';

import { getControl, openPreview, pressPanelButton } from './preview';
import { buildData, buildTask } from '../builders';

const data = buildData({ tasks: [buildTask({ id: 'task' })] });

test('starts a session from the start link at launch', async ({ page }) => {
  await openPreview(page, { path: '/start?task=task&sequence=0', data });

  await expect(page).toHaveURL(/\/focus$/);
  await expect(getControl(page, 'Rescue')).toBeVisible();
});

test('starts a session from the link of the widget in a running app', async ({ page }) => {
  await openPreview(page, { data });

  await pressPanelButton(page, 'Open widget link');

  await expect(getControl(page, 'Rescue')).toBeVisible();
});

test('returns to Today from the recovery screen', async ({ page }) => {
  await openPreview(page, { data });
  await pressPanelButton(page, 'Cause render error');
  await expect(getControl(page, 'Something went wrong', 'heading')).toBeVisible();
  // Any change of the clock recomputes the date that the panel made invalid.
  await pressPanelButton(page, '+1 min');

  await getControl(page, 'Try again').click();

  await expect(getControl(page, 'Today', 'heading')).toBeVisible();
});
