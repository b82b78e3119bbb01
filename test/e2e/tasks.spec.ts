import { expect, test } from '@playwright/test';

import { getControl, openPreview } from './preview';
import { buildData, buildTask } from '../builders';

test('a swipe asks to delete the task without opening it', async ({ page }) => {
  await openPreview(page, { path: '/tasks', data: buildData({ tasks: [buildTask()] }) });
  const row = await getControl(page, 'Draft report').boundingBox();
  const centerY = row.y + row.height / 2;

  await page.mouse.move(row.x + 200, centerY);
  await page.mouse.down();
  await page.mouse.move(row.x + 100, centerY, { steps: 10 });
  await page.mouse.up();
  await getControl(page, 'Delete').click();

  await expect(page.getByText('No tasks yet')).toBeVisible();
});

test('the subtask field stays in view while Return adds subtasks', async ({ page }) => {
  await openPreview(page, { path: '/task/new' });
  const field = getControl(page, 'New subtask', 'textbox');
  await field.click();

  for (const title of ['First', 'Second', 'Third', 'Fourth']) {
    await page.keyboard.type(title);
    await page.keyboard.press('Enter');
  }

  await expect(getControl(page, 'Subtask 4', 'textbox')).toHaveValue('Fourth');
  await expect(field).toBeInViewport({ ratio: 1 });
});

test('the focused field and Save stay in view when the viewport shrinks', async ({ page }) => {
  await openPreview(page, { path: '/task/new' });
  const field = getControl(page, 'Estimate', 'textbox');
  await field.click();

  // A phone's keyboard reduces the height of the form in the same way.
  await page.setViewportSize({ width: 390, height: 420 });

  await expect(field).toBeInViewport({ ratio: 1 });
  await expect(getControl(page, 'Save')).toBeInViewport({ ratio: 1 });
});
