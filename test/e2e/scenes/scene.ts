import type { Page } from '@playwright/test';

import type { AppData } from '@/domain/appData';
import type { LanguageCode, Settings } from '@/domain/schemas/settings';
import { createLocalizer, type Localizer } from '@/shared/i18n/localizer';

import { createSampleData } from '../../../dev/sampleData/sampleData';
import { buildData, NOW_MS } from '../../builders';
import { openPreview } from '../preview';

/** One screen in one state. Screenshots and the accessibility test both visit every scene. */
export interface Scene {
  name: string;
  path?: string;
  /** Derives the scene's data from the sample data. */
  getData?: (sampleData: AppData) => AppData;
  storage?: Record<string, string>;
  /** Interacts with the screen to reach the state. */
  prepare?: (page: Page, localizer: Localizer) => Promise<unknown>;
  /** The viewport height, for a screen that scrolls. */
  height?: number;
}

export function withSettings(data: AppData, settings: Partial<Settings>): AppData {
  return { ...data, settings: { ...data.settings, ...settings } };
}

export function withoutRecords({ settings }: AppData): AppData {
  return buildData({ settings });
}

export async function openScene(page: Page, scene: Scene, lang: LanguageCode, width = 390) {
  const { settings } = buildData({ settings: { lang } });
  const sampleData = createSampleData({ nowMs: NOW_MS, settings });
  const data = scene.getData?.(sampleData) ?? sampleData;
  await page.setViewportSize({ width, height: scene.height ?? (width < 390 ? 664 : 868) });
  await openPreview(page, { path: scene.path, data, storage: scene.storage });
  await scene.prepare?.(page, createLocalizer(data.settings, true));
  // Lets entrance animations finish.
  await page.waitForTimeout(700);
}
