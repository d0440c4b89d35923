import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {startTestServer} from '../server/test/harness';
import {
  addProduct,
  assignRice,
  button,
  expect,
  expectAccessible,
  heading,
  placeOrder,
  sheet,
  shown,
  tab,
} from './support';
import {test as base} from './support/fixtures';

const WIFI_PAGE = '<!doctype html><h1>Welcome to Café Wi-Fi</h1>';
const PHONE = {hasTouch: true, isMobile: true};

/** The server gets a copy of the built app, which a test may change under it. */
const test = base.extend<{webDir: string}>({
  webDir: async ({}, provide) => {
    const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'wdm-web-'));
    fs.cpSync('app/dist', folder, {recursive: true});
    await provide(folder);
    fs.rmSync(folder, {recursive: true});
  },
  server: async ({webDir}, provide) => {
    const server = await startTestServer({env: {WDM_WEB_DIR: webDir}});
    await provide(server);
    await server.close();
  },
});

const picture = (page, name: string) =>
  page.screenshot({path: `${test.info().project.outputDir}/screens/webApp/${name}.png`});

test('a driver is asked to install, takes an update, and still starts behind a Wi-Fi sign-in page', async ({
  server,
  openAs,
  webDir,
}) => {
  const [order] = await assignRice(server);
  const page = await openAs(server.driver, '', PHONE);
  await expect(button(page, 'Install')).toBeVisible();
  await page.evaluate(async () => void (await navigator.serviceWorker.ready));
  await picture(page, 'install');
  const chrome = await page.context().newCDPSession(page);
  const {installabilityErrors} = await chrome.send('Page.getInstallabilityErrors');
  expect(installabilityErrors.filter(({errorId}) => errorId !== 'in-incognito')).toEqual([]);
  expect(await chrome.send('Page.getAppManifest')).toMatchObject({errors: [], manifest: {name: 'Warehouse'}});
  await button(page, 'Install').click();
  await expectAccessible(page);
  await picture(page, 'install-steps');
  await button(sheet(page), 'Got it').click();
  await expect(button(page, 'Install')).toHaveCount(0);

  const pageFile = path.join(webDir, 'index.html');
  fs.writeFileSync(pageFile, fs.readFileSync(pageFile, 'utf8').replace(/("build" content=")\w+/, '$1newer'));
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(shown(page, 'A new version is ready.')).toBeVisible();
  await picture(page, 'update');
  await button(page, 'Update').click();
  await expect(page.locator('meta[name=build]')).toHaveAttribute('content', 'newer');
  await expect(button(page, 'Install')).toBeVisible();

  fs.writeFileSync(pageFile, WIFI_PAGE);
  await page.reload();
  await expect(shown(page, order.code).first()).toBeVisible();
});

test("someone else's answer counts as no signal, and an answer that breaks a screen leaves a way on", async ({
  server,
  openAs,
}) => {
  const [order] = await assignRice(server);
  const page = await openAs(server.customer);
  await tab(page, 'My orders').click();
  await expect(shown(page, order.code)).toBeVisible();
  const api = (url: URL) => !url.pathname.startsWith('/app/');

  for (const status of [200, 401, 502]) {
    await page.route(api, route => route.fulfill({status, contentType: 'text/html', body: WIFI_PAGE}));
    await page.reload();
    await expect(shown(page, /^You are offline/)).toBeVisible();
    await expect(shown(page, order.code)).toBeVisible();
    await page.unroute(api);
  }

  // React reports the error that this test causes.
  await page.addInitScript(() => (console.error = () => {}));
  await page.route('**/settings', route => route.fulfill({contentType: 'application/json', body: 'null'}));
  await page.reload();
  await expect(shown(page, 'This screen stopped working')).toBeVisible();
  await picture(page, 'failure');
  await page.unroute('**/settings');
  await button(page, 'Start again').click();
  await expect(tab(page, 'Catalogue')).toBeVisible();
});

test('one touch unlocks a sound that is loaded later', async ({server, openAs}) => {
  const {id: productId} = await addProduct(server, {name: 'Rice', stock: '5'});
  const page = await openAs(server.manager);
  await page.evaluate(() => {
    AudioBufferSourceNode.prototype.start = function () {
      document.body.dataset.played = `${this.context.state} ${this.buffer!.length > 0}`;
    };
  });
  await tab(page, 'Outstanding').click();
  await placeOrder(server, [{productId, qty: '1'}]);
  await expect(page.locator('body')).toHaveAttribute('data-played', 'running true');
});

test("a manager's other screens come once the signal is back, and an unchanged list is not downloaded again", async ({
  server,
  openAs,
}) => {
  const [order] = await assignRice(server);
  const page = await openAs(server.manager);
  await page.route('**/laterScreens-*', route => route.abort());
  await page.reload();
  await expect(shown(page, order.code)).toBeVisible();
  await tab(page, 'Production').click();
  await expect(button(page, 'Try again')).toBeVisible();
  await picture(page, 'screens-not-fetched');
  await page.unroute('**/laterScreens-*');
  await button(page, 'Try again').click();
  await expect(heading(page, 'Production')).toBeVisible();

  const [answer] = await Promise.all([page.waitForResponse('**/orders?*'), tab(page, 'Orders').click()]);
  expect(answer.status()).toBe(304);
  await expect(shown(page, order.code)).toBeVisible();
});

test('a stored list is refreshed at the start where no socket gets through', async ({server, openAs}) => {
  const {id: productId} = await addProduct(server, {name: 'Rice'});
  const page = await openAs(server.manager);
  await page.waitForFunction(() => Object.keys(localStorage).some(key => key.includes('listOrders')));
  await page.routeWebSocket(/socket\.io/, () => {});
  await page.goto(`${server.url}/app/profile`);
  const order = await placeOrder(server, [{productId, qty: '1'}]);
  await page.goto(`${server.url}/app/orders`);
  await expect(shown(page, order.code)).toBeVisible();
});
