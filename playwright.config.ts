import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/findChromium';

// Tests build their data in this process, so it needs the time zone of the browser.
const TIME_ZONE = 'America/New_York';
process.env.TZ = TIME_ZONE;

const executablePath = findChromium();
const port = Number(process.env.PREVIEW_PORT ?? 4173);

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${port}`,
    actionTimeout: 30_000,
    locale: 'en-GB',
    timezoneId: TIME_ZONE,
    viewport: { width: 390, height: 868 },
    launchOptions: { executablePath },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testDir: 'test/e2e', testMatch: 'screenshots.ts' },
    {
      name: 'benchmark',
      testDir: 'benchmark',
      testMatch: 'screens.ts',
      timeout: 600_000,
      use: { launchOptions: { executablePath, args: ['--js-flags=--jitless'] } },
    },
  ],
  webServer: {
    command: `serve dev/dist --single --no-request-logging --no-clipboard --listen tcp://localhost:${port}`,
    env: { NO_UPDATE_CHECK: '1' },
    port,
  },
});
