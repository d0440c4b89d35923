import {expect, shown, test} from './support';

const LISTS = {
  manager: ['orders', 'outstanding', 'production', 'reports', 'products', 'notifications'],
  driver: ['deliveries', 'returns'],
  customer: ['catalogue', 'orders', 'debt', 'documents'],
  supplier: ['orders', 'prices', 'history'],
} as const;

const asksForRecords = (url: URL) => !/^\/(app|settings|me|health|socket\.io)\b/.test(url.pathname);
const FAILURE = {status: 500, json: {code: 'internal'}};

function forgetSavedLists() {
  for (const key of Object.keys(localStorage)) if (key.startsWith('cache')) localStorage.removeItem(key);
}

for (const [role, paths] of Object.entries(LISTS)) {
  test(`each list of the ${role} shows loading, failure, empty and offline`, async ({server, openAs}, {project}) => {
    for (const path of paths) {
      const page = await openAs(server[role as keyof typeof LISTS], 'profile', {serviceWorkers: 'block'});
      await expect(shown(page, 'Change password')).toBeVisible();
      const loading = page.getByRole('progressbar', {name: /^Loading/});
      const picture = (state: string) =>
        page.screenshot({path: `${project.outputDir}/screens/states/${role}-${path}-${state}.png`});
      let fail = () => {};
      const failing = new Promise<void>(resolve => (fail = resolve));
      await page.route(asksForRecords, route => failing.then(() => route.fulfill(FAILURE)));
      // A socket that connects would refresh the list before the button is pressed.
      await page.routeWebSocket(/socket\.io/, () => {});
      await page.addInitScript(forgetSavedLists);
      await page.goto(`${server.url}/app/${path}`);
      await expect(loading.first()).toBeVisible();
      await picture('loading');

      fail();
      const tryAgain = page.getByRole('button', {name: 'Try again'}).first();
      await expect(tryAgain).toBeVisible();
      await picture('failed');

      await page.unroute(asksForRecords);
      await tryAgain.click();
      await expect(shown(page, /^No/).first()).toBeVisible();
      await expect(loading).toHaveCount(0);
      await page.context().setOffline(true);
      await expect(shown(page, /^You are offline/)).toBeVisible();
      await picture('empty-offline');
      await page.context().close();
    }
  });
}
