import {defineConfig} from '@playwright/test';
import {installedBrowser} from './scripts/browser.mjs';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  // Most tests work on the real day, and one that runs through midnight fails. The report names any that ran twice.
  retries: process.env.CI ? 1 : 0,
  timeout: 90_000,
  expect: {timeout: 10_000},
  reporter: 'list',
  use: {
    viewport: {width: 390, height: 844},
    locale: 'en-GB',
    timezoneId: 'UTC',
    actionTimeout: 15_000,
    contextOptions: {reducedMotion: 'reduce'},
    screenshot: 'only-on-failure',
    // Without a path, Playwright takes the browser that `playwright install chromium` fetched.
    launchOptions: {executablePath: installedBrowser},
  },
});
