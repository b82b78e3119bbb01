import { expect, type Locator, type Page } from '@playwright/test';

import type { AppData } from '@/domain/appData';

import { NOW_MS, toStoredEntries } from '../builders';

export const PANEL_HEIGHT = 24;

export interface PreviewOptions {
  path?: string;
  /** Omit it for a fresh install. Arabic data also selects the right-to-left layout. */
  data?: AppData;
  /** Further localStorage entries, such as the outcome of a fake. */
  storage?: Record<string, string>;
  nowMs?: number;
}

/** Opens the preview at 10:00 on 10 January 2027. The clock runs on, also across reloads. */
export async function openPreview(page: Page, options: PreviewOptions = {}) {
  const { path = '/', data, storage, nowMs = NOW_MS } = options;
  const devSettings = { state: { clockOffsetMs: nowMs - Date.now() }, version: 0 };
  const entries = {
    ...Object.fromEntries(data ? toStoredEntries(data) : []),
    'ringlow-dev/settings': JSON.stringify(devSettings),
    'ringlow-dev/direction': data?.settings.lang === 'ar' ? 'rtl' : 'ltr',
    ...storage,
  };
  await page.addInitScript((initialEntries) => {
    if (localStorage.length === 0) Object.assign(localStorage, initialEntries);
  }, entries);
  await page.goto(path);
  await expect(page.getByRole('heading').first()).toBeAttached();
}

/** Opens the developer panel, presses the button `label`, and closes the panel. */
export async function pressPanelButton(page: Page, label: string) {
  // Dispatched directly, so that an open dialog does not intercept the click.
  const toggle = page.getByLabel('Developer panel');
  await toggle.dispatchEvent('click');
  await page.getByLabel(label, { exact: true }).dispatchEvent('click');
  await toggle.dispatchEvent('click');
}

/** Finds a visible control by its role and its exact accessible name. */
export function getControl(page: Page, name: string | RegExp, role = 'button'): Locator {
  return page.getByRole(role, { name, exact: true });
}
