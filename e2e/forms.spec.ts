import type {Page, Route} from '@playwright/test';
import {readdirSync, readFileSync} from 'node:fs';
import {parse} from 'node:path';
import {button, expect, shown, test} from './support';
import {isWrite, nextWrite, submit, walkForms, type Form, type OpenForm} from './support/formWalk';

// Each file in forms/ exports the `forms` of one feature, and may name files that save no record as `savesNothing`.
// FORM=payment walks only the forms whose name holds that word.
const entries = new URL('forms/', import.meta.url);
const features = await Promise.all(readdirSync(entries).map(file => import(new URL(file, entries).href)));
const allForms: Form[] = features.flatMap(feature => feature.forms ?? []);
const forms = allForms.filter(form => new RegExp(process.env.FORM ?? '', 'i').test(form.name));

const UNCLEAR = {quantity: '1,500', amount: '1.500', whole: '1500 days'};
const FIELDS_THEMSELVES = /^components.(form|money)\b/;
const IN_DOUBT = 'it is not known yet whether that was saved';

const expectIdle = (page: Page) => expect(page.locator('[aria-busy=true]:visible')).toHaveCount(0);

/** Does not wait for the form, which a refresh takes away at any moment once its work is done. */
async function saveAnotherNumber({number, save}: OpenForm) {
  await number?.evaluateAll(([input]: HTMLInputElement[]) => {
    if (!input) return;
    input.focus();
    input.select();
    document.execCommand('insertText', false, '1499');
  });
  await save.evaluateAll(([control]: HTMLElement[]) => control?.click());
}

test.describe.configure({timeout: 400_000});

test('every form of the app is walked', () => {
  const source = new URL('../app/src/', import.meta.url);
  const withForms = readdirSync(source, {recursive: true, encoding: 'utf8'})
    .filter(file => /(?<!\.test)\.tsx?$/.test(file) && !FIELDS_THEMSELVES.test(file))
    .filter(file =>
      /= use(Record)?Form\(|<Stepper\b|<(Number|Amount|CashCount)Field\b/.test(
        readFileSync(new URL(file, source), 'utf8'),
      ),
    );
  const known = [...allForms.flatMap(form => form.files), ...features.flatMap(feature => feature.savesNothing ?? [])];
  expect(
    withForms.filter(file => !known.includes(parse(file).name)),
    'Add these to e2e/forms',
  ).toEqual([]);
});

test('no form saves while a number is unclear, and each saves the number that it then shows', ({server, openAs}) =>
  walkForms(forms, {server, openAs}, async (page, open, form) => {
    const {number, kind = 'quantity', save} = open;
    const written = nextWrite(page);
    written.catch(() => undefined);
    if (number) {
      await number.fill(UNCLEAR[kind]);
      // As on a phone, where a tap leaves the focus in the field.
      await save.dispatchEvent('click');
      if (kind === 'whole') await number.fill('1500');
      else
        await button(page, '1500')
          .or(page.getByRole('radio', {name: '1500'}))
          .click();
      await expect(number).toHaveValue('1500');
    }
    await submit(open);
    const response = await written;
    expect(response.status()).toBe(200);
    const sent = open.queued ? await response.text() : response.request().postData();
    if (number) expect(sent).toMatch(/:"?1500(\.00)?[",}]/);
    if (response.request().method() === 'PUT') expect(form.edits, 'A form that edits needs a rival').toBe(true);
    await expectIdle(page);
  }));

test('a form whose answer is lost says so, finds out, and makes one record', ({server, openAs}) =>
  walkForms(forms, {server, openAs}, async (page, open) => {
    const keys: string[] = [];
    let reconnect = () => {};
    const reconnected = new Promise<void>(resolve => (reconnect = resolve));
    async function loseFirstAnswer(route: Route) {
      const request = route.request();
      if (request.url().endsWith('/keys/close')) await reconnected;
      if (!isWrite(request) || keys.push(request.headers()['idempotency-key']!) > 1) return route.continue();
      // The browser does not hand a test the image of a queued signature, so that request itself is lost.
      if (!open.queued) await route.fetch();
      await route.abort();
    }
    await page.route('**', loseFirstAnswer);
    await open.number?.fill('1500');
    await submit(open);

    if (open.queued) {
      await expect.poll(() => keys).toHaveLength(2);
      expect(keys[1]).toBe(keys[0]);
    } else {
      await expect(shown(page, IN_DOUBT).last()).toBeVisible();
      if (!open.finish) await saveAnotherNumber(open);
      const [found] = await Promise.all([page.waitForResponse('**/keys/close'), reconnect()]);
      expect(await found.json()).toMatchObject({used: true});
      await expect(shown(page, IN_DOUBT)).toHaveCount(0);
      await expectIdle(page);
      await expect(shown(page, /nothing was saved|no connection/)).toHaveCount(0);
      expect(keys).toEqual([found.request().postDataJSON().key]);
    }
    await page.unroute('**');
  }));

test("no form's save undoes what somebody else changed while it was open", ({server, openAs}) =>
  walkForms(
    forms.filter(form => form.edits),
    {server, openAs},
    async (page, open) => {
      const {change, read} = open.rival!;
      await open.number?.fill('1500');
      const before = await read();
      await change();
      const theirs = await read();
      expect(theirs).not.toEqual(before);

      const [response] = await Promise.all([nextWrite(page), submit(open)]);
      expect([200, 409]).toContain(response.status());
      expect(await read()).toEqual(theirs);
      await expectIdle(page);
      if (response.ok()) return;
      await expect(
        page
          .getByRole('alert')
          .filter({hasText: /changed/})
          .first(),
      ).toBeVisible();
      await page.close();
    },
  ));
