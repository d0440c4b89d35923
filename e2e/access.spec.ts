import {setActive} from '../server/src/modules/accounts/administration';
import {
  addProduct,
  button,
  expect,
  expectAccessible,
  field,
  heading,
  openFromMenu,
  placeOrder,
  sheet,
  shown,
  signIn,
  signOut,
  tab,
  test,
} from './support';

const tabNames = page => page.getByRole('tablist').last().getByRole('tab');
const storedText = page => page.evaluate(() => JSON.stringify(localStorage));

test('Acceptance 1: Sign-in and role routing', async ({page, server}) => {
  await page.goto('');
  await expect(page.getByText(/sign up|register/i)).toHaveCount(0);
  await signIn(page, server.customer.user.email.toUpperCase(), server.customer.password);
  await expect(tab(page, 'Catalogue')).toHaveAttribute('aria-selected', 'true');
  await expect(tabNames(page)).toHaveText([/Catalogue/, /Cart/, /My orders/, /Debt/, /Documents/]);

  await page.goto('reports');
  await expect(heading(page, 'Catalogue')).toBeVisible();
});

test('Acceptance 2: Wrong password', async ({page, server}) => {
  await page.goto('');
  await signIn(page, server.customer.user.username, 'not the password');
  await expect(page.getByRole('alert')).toContainText('wrong credentials');
  await expect(shown(page, 'Your administrator can give you a new password')).toBeVisible();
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

test('a forgotten password is for the administrator', async ({page}) => {
  await page.goto('');
  await button(page, 'Forgot password?').click();
  await expect(shown(page, 'contact your administrator')).toBeVisible();
});

test('signing in offline says so, and keeps what was typed', async ({page, context, server}) => {
  await page.goto('');
  await expect(button(page, 'Sign in')).toBeVisible();
  await context.setOffline(true);
  await signIn(page, server.manager.user.username, server.manager.password);
  await expect(page.getByRole('alert')).toContainText('offline, try again');
  await expect(shown(page, 'Check this device’s Wi-Fi or mobile data')).toBeVisible();
  await context.setOffline(false);
  await button(page, 'Sign in').click();
  await expect(heading(page, 'Orders')).toBeVisible();
});

test('an account disabled mid-use returns to sign-in untouched, and cannot sign in again', async ({openAs, server}) => {
  const {user, password} = server.supplier;
  const page = await openAs(server.supplier);
  await expect(heading(page, 'Orders to me')).toBeVisible();
  await server.run(ctx => setActive(ctx, user.username, false));
  await expect(shown(page, 'Your sign-in has ended')).toBeVisible({timeout: 20_000});
  expect(await storedText(page)).not.toContain(server.supplier.token);
  await signIn(page, user.username, password);
  await expect(page.getByRole('alert')).toContainText('account disabled');
  await expect(shown(page, 'Ask your administrator to enable it again')).toBeVisible();
});

for (const leaving of ['signs out', 'has their token ended']) {
  test(`when a user ${leaving}, the next one on that phone sees nothing of theirs`, async ({openAs, server}) => {
    const rice = await addProduct(server, {name: 'Jasmine rice'});
    const order = await placeOrder(server, [{productId: rice.id, qty: '2'}]);
    const next = await server.addUser('customer');
    const page = await openAs(server.customer);
    await page.getByRole('searchbox').fill('rice');
    await button(page, 'Add Jasmine rice').click();
    await tab(page, 'My orders').click();
    await expect(shown(page, order.code)).toBeVisible();
    await expect.poll(() => storedText(page)).toContain(order.code);

    if (leaving === 'signs out') {
      await signOut(page);
      await expect(server.customer.getMe()).rejects.toMatchObject({status: 401});
    } else {
      await server.customer.logout();
    }
    await signIn(page, next.user.username, next.password);
    await expect(heading(page, 'Catalogue')).toBeVisible();
    await expect(page.getByRole('tab', {name: 'Cart', exact: true})).toBeVisible();
    expect(await storedText(page)).not.toContain(order.code);
  });
}

test('a bookmark opens its page after sign-in, and Back leads home', async ({page, server}) => {
  await page.goto('notifications');
  await signIn(page, server.manager.user.username, server.manager.password);
  await expect(shown(page, 'No notifications yet')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page).toHaveURL(/\/app\/orders$/);
});

test('the language follows the account, from the sign-in screen or the profile', async ({page, server}) => {
  const {user, password} = server.driver;
  await page.goto('');
  await page.getByRole('radio', {name: 'Tiếng Việt'}).click();
  await field(page, 'Email hoặc tên đăng nhập').fill(user.username);
  await page.getByLabel('Mật khẩu', {exact: true}).fill(password);
  await page.keyboard.press('Enter');
  await openFromMenu(page, 'Hồ sơ');
  expect((await server.driver.getMe()).locale).toBe('vi');
  await page.getByRole('radio', {name: 'English'}).click();
  await expect(heading(page, 'Profile')).toBeVisible();
  expect((await server.driver.getMe()).locale).toBe('en');
});
