import { defineConfig } from '@playwright/test';

import { LAUNCH_OPTIONS, PHONE_VIEWPORT } from './test/support/browserOptions';

const SCREENSHOT_VIEWPORTS = {
  '320': { width: 320, height: 568 },
  '390': PHONE_VIEWPORT,
  tablet: { width: 820, height: 1180 },
  landscape: { width: 844, height: 390 },
};

process.env.POWERSHELL_TELEMETRY_OPTOUT = '1';
process.env.POWERSHELL_UPDATECHECK = 'Off';

export default defineConfig({
  globalSetup: './test/e2e/support/globalSetup.ts',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes on its retry is listed as flaky in the summary.
  retries: process.env.CI ? 1 : 0,
  reporter: 'line',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: LAUNCH_OPTIONS,
    actionTimeout: 20_000,
    hasTouch: true,
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e', use: { viewport: PHONE_VIEWPORT } },
    ...Object.entries(SCREENSHOT_VIEWPORTS).map(([size, viewport]) => ({
      name: `screenshots-${size}`,
      testDir: 'test/screenshots',
      use: { viewport, deviceScaleFactor: 2 },
    })),
  ],
});
