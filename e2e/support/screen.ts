import {AxeBuilder} from '@axe-core/playwright';
import {expect, type Locator, type Page} from '@playwright/test';

type Scope = Page | Locator;
type Name = string | RegExp;

export const button = (scope: Scope, name: Name) => scope.getByRole('button', {name, exact: true});
export const field = (scope: Scope, name: Name) => scope.getByRole('textbox', {name, exact: true});
export const heading = (scope: Scope, name: Name) => scope.getByRole('heading', {name, exact: true});
/** A tab or a segment, whatever count follows its name. */
export const tab = (scope: Scope, name: string) => scope.getByRole('tab', {name: new RegExp(`^${name}(,? \\d+)?$`)});
/** Leaves out the screens that are kept mounted behind the one in front. */
export const shown = (scope: Scope, text: Name) => scope.getByText(text).filter({visible: true});
export const sheet = (page: Page) => page.getByRole('dialog').last();

export async function openFromMenu(page: Page, name: string) {
  await button(page, 'Menu').click();
  await button(page, name).click();
}

export async function signIn(page: Page, identifier: string, password: string) {
  await field(page, 'Email or username').fill(identifier);
  await page.getByLabel('Password', {exact: true}).fill(password);
  await button(page, 'Sign in').click();
}

export async function signOut(page: Page) {
  await openFromMenu(page, 'Sign out');
  await button(sheet(page), 'Sign out').click();
  await expect(field(page, 'Email or username')).toBeVisible();
}

/** Fails on anything that axe rates serious or critical. */
export async function expectAccessible(page: Page, screen?: string) {
  // A pressed control is dimmed until its spring settles, which would be measured as low contrast.
  await expect
    .soft(async () => {
      const {violations} = await new AxeBuilder({page}).setLegacyMode().analyze();
      const serious = violations
        .filter(({impact}) => impact === 'serious' || impact === 'critical')
        .flatMap(({id, nodes}) => nodes.map(node => `${id}: ${node.failureSummary} ${node.html.slice(0, 300)}`));
      expect(serious, screen).toEqual([]);
    })
    .toPass({timeout: 15_000});
}
