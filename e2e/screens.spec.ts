import type {Page} from '@playwright/test';
import fs from 'node:fs';
import {expect, expectAccessible, test} from './support';
import {awkwardBusiness} from './tour/awkwardBusiness';
import {doubleTextSize, layoutFaults} from './tour/layout';
import {TOURS} from './tour/stops';

const DEVICES = [
  {device: 'small', locale: 'vi', viewport: {width: 360, height: 640}, colorScheme: 'light'},
  {device: 'large-text', locale: 'en', viewport: {width: 390, height: 844}, colorScheme: 'light'},
  {device: 'desk', locale: 'en', viewport: {width: 1280, height: 800}, colorScheme: 'dark'},
] as const;

async function expectLoaded(page: Page) {
  await expect(page.locator('h1:visible').first()).toBeVisible();
  await expect(page.getByRole('progressbar', {name: /^(Loading|Đang tải)/})).toHaveCount(0);
}

async function pressInTurn(page: Page, labels: RegExp[]) {
  for (const name of labels) await page.getByRole('button', {name}).or(page.getByRole('tab', {name})).last().click();
}

// Each device takes over a minute, and the small one shows the most faults.
for (const {device, locale, ...look} of process.env.ALL_DEVICES ? DEVICES : DEVICES.slice(0, 1)) {
  for (const {name, role, stopsIn} of TOURS) {
    test(`every screen of the ${name} is whole and accessible: ${device}`, async ({server, openAs}, {project}) => {
      test.setTimeout(400_000);
      const stops = stopsIn(await awkwardBusiness(server, locale)).filter(
        ([stop]) => stop !== 'menu' || device !== 'desk',
      );
      const page = await openAs(server[role], '', look);
      if (device === 'large-text') await doubleTextSize(page);

      for (const [stop, path, ...presses] of stops) {
        await page.goto(`${server.url}/app/${path}`);
        // One stop that cannot be reached must not hide the faults of the others.
        await expect.soft(pressInTurn(page, presses), stop).resolves.toBeUndefined();
        await expectLoaded(page);
        await expectAccessible(page, stop);
        expect.soft(await layoutFaults(page), stop).toEqual([]);
        await page.screenshot({path: `${project.outputDir}/screens/${device}/${stop}.png`});
      }
    });
  }
}

test('the tours leave out no screen', async ({server}) => {
  const business = await awkwardBusiness(server, 'en');
  const visited = TOURS.flatMap(tour => tour.stopsIn(business)).map(([, path]) => path.split('?')[0]);
  const source = ['entries', 'screens'].map(file => fs.readFileSync(`app/src/navigation/${file}.ts`, 'utf8')).join();
  const patterns = [...source.matchAll(/path: '(.+?)'/g)].map(([, path]) => `^${path.replace(/:\w+/g, '[^/]+')}$`);

  expect(patterns.length).toBeGreaterThan(40);
  expect(patterns.filter(pattern => !visited.some(path => path.match(pattern)))).toEqual([]);
});
