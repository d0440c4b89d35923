import fs from 'node:fs';

export const installedBrowser = [
  process.env.CHROMIUM_PATH,
  // It opens no browser window for each test, which saves a third of their time.
  '/usr/bin/chromium-headless-shell',
  '/usr/bin/chromium',
  '/usr/bin/google-chrome',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
].find(file => file && fs.existsSync(file));
