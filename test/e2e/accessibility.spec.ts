import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { SCENES } from './scenes';
import { openScene } from './scenes/scene';

const VARIANTS = [
  { lang: 'en', colorScheme: 'light' },
  { lang: 'ar', colorScheme: 'dark' },
] as const;

for (const scene of SCENES) {
  for (const { lang, colorScheme } of VARIANTS) {
    test(`${scene.name} (${lang}, ${colorScheme}) has no serious violation or page error`, async ({
      page,
    }) => {
      const pageErrors: string[] = [];
      page.on('pageerror', (error) => pageErrors.push(error.message));
      await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
      await openScene(page, scene, lang);

      const { violations } = await new AxeBuilder({ page }).analyze();

      const findings = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
      expect(findings).toEqual([]);
      expect(pageErrors).toEqual([]);
    });
  }
}
