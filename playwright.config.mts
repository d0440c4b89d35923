import {defineConfig} from '@playwright/test';
import {installedBrowser} from './scripts/browser.mjs';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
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
