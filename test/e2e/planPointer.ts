import { expect, type Locator, type Page } from '@playwright/test';

/** `key` is a date, or a month in the year view. */
export function getCell(page: Page, key: string): Locator {
  return page.getByTestId(`calendar-cell-${key}`);
}

export async function movePointerTo(page: Page, target: Locator) {
  const { x, y, width, height } = await target.boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 6 });
}

/** Presses the handle of a planned session and moves it far enough to start the drag. */
export async function liftByHandle(page: Page, plannedSessionId: string) {
  const handle = page.getByTestId(`drag-handle-${plannedSessionId}`);
  await handle.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await handle.hover({ position: { x: 28, y: 28 } });
  await page.mouse.down();
  const { x, y } = await handle.boundingBox();
  await page.mouse.move(x + 28, y + 22, { steps: 2 });
  await expect(page.getByTestId('drag-preview')).toBeAttached();
}

/** Stops the page's timers, so that a slow machine cannot lengthen a hover. Needs `clock.install`. */
export async function pauseTimers(page: Page) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60_000);
}
