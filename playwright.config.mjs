import { defineConfig } from '@playwright/test';

import { PHONE_VIEWPORT } from './scripts/browser/preview.mjs';
import { findChromium } from './scripts/findChromium.mjs';

export default defineConfig({
  testDir: 'test/browser',
  // Node detects the ES modules in src/ itself; Playwright would load them as CommonJS.
  build: { external: ['**/src/**'] },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 10_000 },
  use: {
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium() },
    locale: 'en-GB',
    timezoneId: 'Europe/Zurich',
    viewport: PHONE_VIEWPORT,
  },
});
