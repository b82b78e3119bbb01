import { expect, test, type Page } from '@playwright/test';

import { createLocalizer } from '@/shared/i18n/localizer';

import { getCell, liftByHandle, movePointerTo, pauseTimers } from './planPointer';
import { getControl, openPreview } from './preview';
import { buildData, buildPlannedSession, buildTask } from '../builders';

/** Longer than one hover delay, and shorter than two. */
const HOVER_DURATION_MS = 1000;

for (const lang of ['en', 'ar'] as const) {
  const data = buildData({
    tasks: [buildTask({ id: 'task' })],
    plannedSessions: [buildPlannedSession({ id: 'planned' })],
    settings: { lang, isPro: true, firstWeekday: 0 },
  });
  const { t, formatDate } = createLocalizer(data.settings, true);

  /** Reloads the app and expects the session's minutes in the cell of `date`, a date of 2027. */
  async function expectStoredOn(page: Page, date: string) {
    await page.clock.resume();
    await page.reload();
    for (let month = 1; month < Number(date.slice(5, 7)); month += 1) {
      await getControl(page, t('plan.next_month')).click();
    }
    const total = t('common.minutes', { count: 25 });
    await expect(getCell(page, date)).toHaveAccessibleName(new RegExp(total));
  }

  test.describe(`in ${lang}`, () => {
    test.beforeEach(async ({ page }) => {
      await page.clock.install();
      await openPreview(page, { path: '/plan', data });
    });

    test('a long press drags a session to a date of the month', async ({ page }) => {
      await getControl(page, 'Draft report').hover();
      await page.mouse.down();
      await expect(page.getByTestId('drag-preview')).toBeVisible();

      await movePointerTo(page, getCell(page, '2027-01-19'));
      await page.mouse.up();

      await expectStoredOn(page, '2027-01-19');
    });

    test('the handle drags a session to a date of the week', async ({ page }) => {
      await getControl(page, t('plan.view_week'), 'radio').click();

      await liftByHandle(page, 'planned');
      await movePointerTo(page, getCell(page, '2027-01-15'));
      await page.mouse.up();

      await expectStoredOn(page, '2027-01-15');
    });

    test('hovering over a month of the year opens its days', async ({ page }) => {
      await getControl(page, t('plan.view_year'), 'radio').click();
      await liftByHandle(page, 'planned');
      await pauseTimers(page);

      await movePointerTo(page, getCell(page, '2027-03'));
      await page.clock.runFor(HOVER_DURATION_MS);
      await movePointerTo(page, getCell(page, '2027-03-09'));
      await page.mouse.up();

      await expectStoredOn(page, '2027-03-09');
    });

    test('hovering over the paging button shows the next month', async ({ page }) => {
      await liftByHandle(page, 'planned');
      await pauseTimers(page);

      await movePointerTo(page, getControl(page, t('plan.next_month')));
      await page.clock.runFor(HOVER_DURATION_MS);
      await movePointerTo(page, getCell(page, '2027-02-18'));
      await page.mouse.up();

      await expectStoredOn(page, '2027-02-18');
    });

    test('a past date refuses the drop', async ({ page }) => {
      await getControl(page, 'Draft report').hover();
      await page.mouse.down();
      await expect(page.getByTestId('drag-preview')).toBeVisible();

      await movePointerTo(page, getCell(page, '2027-01-05'));
      await expect(page.getByTestId('drag-preview')).toContainText(t('plan.dragPast'));
      await page.mouse.up();

      await expect(page.getByRole('status')).toHaveText(t('plan.pastRefused'));
      await expect(page.getByRole('dialog')).toBeHidden();
      await expectStoredOn(page, '2027-01-10');
    });

    test('a drag from a scrolled list finds the date below an open panel', async ({ page }) => {
      await page.setViewportSize({ width: 320, height: 760 });
      await page.emulateMedia({ reducedMotion: 'reduce' });
      await page.reload();
      await page.getByLabel('Developer panel').click();

      await liftByHandle(page, 'planned');
      await expect(getControl(page, t('plan.next_month'))).toBeInViewport({ ratio: 1 });
      await movePointerTo(page, getCell(page, '2027-01-12'));
      await expect(page.getByTestId('drag-preview')).toContainText(
        formatDate('2027-01-12', 'weekdayDayMonth'),
      );
      await page.mouse.up();

      await expectStoredOn(page, '2027-01-12');
    });
  });
}
