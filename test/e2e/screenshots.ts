import { test } from '@playwright/test';

import { PANEL_HEIGHT } from './preview';
import { SCENES } from './scenes';
import { openScene } from './scenes/scene';

const VARIANTS = [
  { name: 'light', lang: 'en', colorScheme: 'light' },
  { name: 'dark', lang: 'en', colorScheme: 'dark' },
  { name: 'french', lang: 'fr', colorScheme: 'light' },
  { name: 'arabic', lang: 'ar', colorScheme: 'dark' },
] as const;

for (const scene of SCENES) {
  for (const { name: variantName, lang, colorScheme } of VARIANTS) {
    for (const width of [390, 320]) {
      const fileName = `${scene.name}.${variantName}.${width}.png`;
      test(fileName, async ({ page }) => {
        await page.emulateMedia({ colorScheme });
        await openScene(page, scene, lang, width);
        const height = page.viewportSize().height - PANEL_HEIGHT;
        const clip = { x: 0, y: PANEL_HEIGHT, width, height };
        await page.screenshot({ path: `screenshots/${fileName}`, clip });
      });
    }
  }
}
