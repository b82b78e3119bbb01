// Renders the app icons and the splash image from SVG. Run: npx tsx scripts/generateIcons.ts
import { chromium } from '@playwright/test';

import { findChromium } from './findChromium';

const SIZE = 1024;
const CENTER = SIZE / 2;
const ARC_FRACTION = 0.72;

const BACKGROUND = `
  <linearGradient id="night" x2="0" y2="1">
    <stop stop-color="#0C1024"/><stop offset="0.6" stop-color="#080B16"/>
    <stop offset="1" stop-color="#05070F"/>
  </linearGradient>
  <radialGradient id="halo">
    <stop stop-color="#3566D6" stop-opacity="0.45"/>
    <stop offset="1" stop-color="#3566D6" stop-opacity="0"/>
  </radialGradient>
  <rect width="${SIZE}" height="${SIZE}" fill="url(#night)"/>
  <circle cx="${CENTER}" cy="${CENTER}" r="${SIZE * 0.62}" fill="url(#halo)"/>`;

function drawRing(radius: number, isMonochrome = false): string {
  const strokeWidth = radius * 0.27;
  const angle = 2 * Math.PI * ARC_FRACTION;
  const circle = `cx="${CENTER}" cy="${CENTER}" r="${radius}" fill="none" stroke-width="${strokeWidth}"`;
  const arc = `${circle} stroke="#86AEFF" stroke-linecap="round" pathLength="1"
    stroke-dasharray="${ARC_FRACTION} 1" transform="rotate(-90 ${CENTER} ${CENTER})"`;
  const glow = `
    <filter id="blur" filterUnits="userSpaceOnUse" x="0" y="0" width="${SIZE}" height="${SIZE}">
      <feGaussianBlur stdDeviation="${strokeWidth * 0.55}"/>
    </filter>
    <circle ${circle} stroke="white" stroke-opacity="0.1"/>
    <g filter="url(#blur)" opacity="0.8"><circle ${arc}/></g>`;
  return `${isMonochrome ? '' : glow}<circle ${arc}/>
    <circle cx="${CENTER + radius * Math.sin(angle)}" cy="${CENTER - radius * Math.cos(angle)}"
      r="${strokeWidth * 0.7}" fill="white"/>`;
}

// An adaptive icon shows only the central 61% under every mask.
const IMAGES = {
  icon: BACKGROUND + drawRing(290),
  'adaptive-background': BACKGROUND,
  'adaptive-foreground': drawRing(205),
  'adaptive-monochrome': drawRing(205, true),
  splash: drawRing(300),
};

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } });
  for (const [name, content] of Object.entries(IMAGES)) {
    await page.setContent(
      `<body style="margin:0"><svg display="block" width="${SIZE}" height="${SIZE}">${content}</svg>`,
    );
    await page.screenshot({ path: `assets/images/${name}.png`, omitBackground: name !== 'icon' });
  }
  await browser.close();
}

void generateIcons();
