import {defineConfig} from '@playwright/test';
import fs from 'node:fs';

const installedBrowser = [process.env.CHROMIUM_PATH, '/usr/bin/chromium', '/usr/bin/google-chrome'].find(
  file => file && fs.existsSync(file),
);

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
