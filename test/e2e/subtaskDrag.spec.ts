import { expect, test } from '@playwright/test';

import { getControl, openPreview } from './preview';
import { buildData, buildSubtask, buildTask } from '../builders';

test('acceptance check 8: a subtask dragged from position 3 to 1 stays there', async ({ page }) => {
  const subtasks = ['First', 'Second', 'Third'].map((title) => buildSubtask({ title }));
  const data = buildData({ tasks: [buildTask({ id: 'task', subtasks })] });
  await openPreview(page, { path: '/task/task', data });
  await getControl(page, 'Edit').click();
  await getControl(page, 'New subtask', 'textbox').scrollIntoViewIfNeeded();
  await getControl(page, 'Reorder: Third').hover();
  const target = await getControl(page, 'Reorder: First').boundingBox();

  await page.mouse.down();
  // The drag starts after a long press.
  await page.waitForTimeout(600);
  await page.mouse.move(target.x + target.width / 2, target.y + 4, { steps: 20 });
  await page.mouse.up();
  await expect(getControl(page, 'Subtask 1', 'textbox')).toHaveValue('Third');
  await getControl(page, 'Save').click();
  await expect(getControl(page, 'Edit')).toBeVisible();
  await page.reload();

  await expect(page.getByRole('checkbox')).toHaveText(['Third', 'First', 'Second']);
});
