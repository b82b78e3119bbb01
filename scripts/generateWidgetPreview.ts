// Renders the image of Android's widget picker. Run: npx tsx scripts/generateWidgetPreview.ts
import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { createPalette } from '@/shared/theme/palette';

import { findChromium } from './findChromium';

const FONT_PATH = '@expo-google-fonts/plus-jakarta-sans/700Bold/PlusJakartaSans_700Bold.ttf';
const font = readFileSync(require.resolve(FONT_PATH), 'base64');
const colors = createPalette({ theme: 'cobalt', customAccent: null, isPro: false }, 'light');

const HTML = `
  <style>
    @font-face { font-family: Brand; src: url(data:font/ttf;base64,${font}); }
    body { margin: 0; font: 12px Brand; }
    main { box-sizing: border-box; height: 100vh; padding: 16px; border-radius: 22px;
      display: flex; flex-direction: column; gap: 4px; background: ${colors.card}; }
    div { display: flex; align-items: center; gap: 6px; }
    .button { height: 44px; padding: 0 14px; border-radius: 22px; justify-content: center; }
  </style>
  <main>
    <div style="color: ${colors.accent}">
      <svg width="14" viewBox="0 0 24 24" fill="none" stroke="currentColor" stroke-width="4">
        <circle cx="12" cy="12" r="9" opacity="0.25"/>
        <path d="M12 3a9 9 0 1 1-8.84 10.69" stroke-linecap="round"/>
      </svg>
      Next best session
    </div>
    <div style="font-size: 17px; color: ${colors.primary}">Draft the report</div>
    <div style="color: ${colors.secondary}">
      <span style="width: 8px; height: 8px; border-radius: 4px; background: ${colors.high}"></span>
      <span style="color: ${colors.high}">High</span> 40 min
    </div>
    <div style="margin-top: auto; gap: 8px">
      <div class="button" style="flex: 1; font-size: 15px; color: white; background: ${colors.fill}">
        Start
      </div>
      <div class="button" style="font-size: 13px; color: ${colors.accent}; background: ${colors.tint}">
        <svg width="13" viewBox="0 0 24 24" fill="currentColor"><path d="M5 1l18 11L5 23z"/></svg>
        25/5
      </div>
    </div>
  </main>`;

async function generateWidgetPreview(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({
    viewport: { width: 250, height: 160 },
    deviceScaleFactor: 3,
  });
  await page.setContent(HTML);
  await page.screenshot({ path: 'assets/images/widget-preview.png', omitBackground: true });
  await browser.close();
}

void generateWidgetPreview();
