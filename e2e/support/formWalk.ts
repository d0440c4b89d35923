import {expect, test, type BrowserContextOptions, type Locator, type Page, type Request} from '@playwright/test';
import type {Role} from '@wdm/domain';
import type {TestServer, TestUser} from '../../server/test/harness';
import {shopOf, type Shop} from '../../server/test/harness/shop';

export interface Scene {
  page: Page;
  server: TestServer;
  shop: Shop;
  /** New for each form: sold by the kg at 10.00, with 2,000 in stock. */
  product: Awaited<ReturnType<Shop['product']>>;
  /** Shows a screen without loading the app again. */
  visit: (path: string) => Promise<void>;
}

export interface OpenForm {
  /** The field that the walks put 1500 into. Everything else is filled in already. */
  number?: Locator;
  /** Its `NumberField` kind, unless it reads like a quantity. */
  kind?: 'amount' | 'whole';
  save: Locator;
  /** Any steps between `save` and the write. */
  finish?: () => Promise<unknown>;
  /** The write goes through the driver's queue. */
  queued?: boolean;
  /** For a form that edits something: somebody else's change while it is open, and how to read that back. */
  rival?: {change: () => Promise<unknown>; read: () => Promise<unknown>};
}

export interface Form {
  name: string;
  /** The app's files that hold its form hook or number fields, without folder or ending. */
  files: string[];
  as?: Role;
  desk?: boolean;
  /** It changes a record that others can change too, so `open` gives a `rival`. */
  edits?: boolean;
  open: (scene: Scene) => Promise<OpenForm>;
}

export const isWrite = (request: Request) =>
  request.method() !== 'GET' &&
  !/^\/(keys|scan|notifications|correction-previews)\b/.test(new URL(request.url()).pathname);

export const nextWrite = (page: Page) => page.waitForResponse(response => isWrite(response.request()));

export async function submit({save, finish}: OpenForm) {
  await save.click();
  await finish?.();
}

interface Fixtures {
  server: TestServer;
  openAs: (user: TestUser, path: string, options: BrowserContextOptions) => Promise<Page>;
}

/** Opens each form in turn, on one page for each role, and reports every form that fails. */
export async function walkForms(
  forms: Form[],
  {server, openAs}: Fixtures,
  tryForm: (page: Page, open: OpenForm, form: Form) => Promise<void>,
) {
  const shop = await shopOf(server);
  const pages = new Map<Role, Page>();
  for (const form of forms) {
    const role = form.as ?? 'manager';
    const page = pages.get(role) ?? (await openAs(server[role], 'profile', {serviceWorkers: 'block'}));
    pages.set(role, page);
    await page.setViewportSize({width: form.desk ? 1366 : 390, height: 844});
    const visit = async (path: string) => {
      await expect(page.getByRole('heading').first()).toBeVisible();
      await page.evaluate(address => {
        history.pushState(null, '', address);
        dispatchEvent(new PopStateEvent('popstate'));
      }, `/app/${path}`);
    };
    try {
      await test.step(form.name, async () => {
        const product = await shop.product('10', '2000');
        await tryForm(page, await form.open({page, server, shop, product, visit}), form);
      });
    } catch (error) {
      await page.screenshot({path: test.info().outputPath(`${form.name}.png`)});
      expect.soft(String(error), form.name).toBe('');
      await page.close();
    }
    if (page.isClosed()) pages.delete(role);
  }
}
