import {button, expect, expectAccessible, field, heading, openFromMenu, sheet, shown, signIn, test} from './support';

test('Acceptance 2: Wrong password', async ({page, server}) => {
  await page.goto('');
  await signIn(page, server.customer.user.username, 'not the password');
  await expect(page.getByRole('alert')).toContainText('wrong credentials');
  await expect(field(page, 'Email or username')).toHaveValue(server.customer.user.username);
  await expect(page.getByRole('tab')).toHaveCount(0);
  await expectAccessible(page);
});

test('a changed password is the one that signs in next', async ({openAs, server}) => {
  const {user, password} = server.driver;
  const page = await openAs(server.driver, 'profile');
  await expect(heading(page, 'Profile')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Change password').click();
  await page.getByLabel('Current password').fill('not the password');
  await page.getByLabel('New password').fill('short');
  await button(sheet(page), 'Change password').click();
  await expect(shown(page, 'At least 10 characters')).toBeVisible();
  await page.getByLabel('New password').fill('a much longer one');
  await button(sheet(page), 'Change password').click();
  await expect(shown(page, 'Your current password is not right')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await page.getByLabel('Current password').fill(password);
  await button(sheet(page), 'Change password').click();
  await expect(shown(page, 'Password changed')).toBeVisible();
  await server.anonymous.login({body: {identifier: user.username, password: 'a much longer one'}});
});
