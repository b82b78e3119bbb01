import { expect, test } from '@playwright/test';

import { getControl, openPreview, pressPanelButton } from './preview';
import { buildActiveSession, buildData, buildTask } from '../builders';

test('a new user adds a task, completes a session, and keeps the reward after a reload', async ({
  page,
}) => {
  await openPreview(page);
  await getControl(page, 'Add task').click();
  await getControl(page, 'Title', 'textbox').fill('Draft report');
  await getControl(page, 'Save').click();
  await getControl(page, 'Start').click();
  await expect(getControl(page, 'New session', 'heading')).toBeVisible();
  await getControl(page, 'Start').click();
  await expect(page.getByRole('timer').first()).toBeVisible();

  await pressPanelButton(page, '+25 min');
  await expect(page.getByTestId('confetti')).toBeAttached();
  await getControl(page, 'Skip break').click();
  await expect(page.getByText('35 / 100 XP')).toBeVisible();
  await page.reload();

  await expect(page.getByText('35 / 100 XP')).toBeVisible();
  await expect(page.getByLabel('Streak: 1 day')).toBeVisible();
});

test('the countdown runs in real time and continues after a reload', async ({ page }) => {
  const timer = { session: buildActiveSession({ startMinute: 9 * 60 + 50 }) };
  await openPreview(page, {
    path: '/focus',
    data: buildData({ tasks: [buildTask({ id: 'task' })], timer }),
  });
  await expect(page.getByRole('timer')).toHaveText(/^14:/);

  await page.reload();
  const clockText = await page.getByRole('timer').textContent();

  expect(clockText).toMatch(/^14:/);
  await expect(page.getByRole('timer')).not.toHaveText(clockText);
});
