import { defineConfig } from '@playwright/test';
import { LAUNCH_OPTIONS, PHONE } from './test/browser/support/chromium';

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.ts',
  globalSetup: './test/browser/support/globalSetup.ts',
  forbidOnly: !!process.env.CI,
  // A test that passes only on its retry is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  workers: 2,
  // Generous, so that no test depends on the machine's speed.
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    ...PHONE,
    launchOptions: LAUNCH_OPTIONS,
    // Storing the app would slow every test. Those that need it allow it.
    serviceWorkers: 'block',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
