import {addProduct, expect, RICE, test as base} from './support';
import {hasWebKit, openWebKit} from './support/webkit';

const test = base.extend<{webkit: Awaited<ReturnType<typeof openWebKit>>}>({
  webkit: async ({}, provide) => {
    const webkit = await openWebKit();
    await provide(webkit);
    webkit.stop();
  },
});

test.skip(!hasWebKit, "Needs Debian's webkit2gtk-driver, xvfb and xauth");

test("in Safari's engine, a customer orders 10, the driver delivers 8, and 2 follow", async ({server, webkit}) => {
  test.slow();
  const {press, fill, expectText} = webkit;
  await addProduct(server, {name: RICE, stock: '40'});
  await webkit.goto(`${server.url}/app/`);

  async function signInAs({user, password}) {
    await webkit.evaluate(() => localStorage.removeItem('accessToken'));
    await webkit.goto(`${server.url}/app/`);
    await fill('Email or username', user.username);
    await fill('Password', password);
    await press('Sign in');
  }

  await signInAs(server.customer);
  await press('Groceries');
  await press(`Add ${RICE}`);
  await fill(`Quantity of ${RICE}`, '10');
  await press('Cart');
  await press('Place order');
  await expectText('SO-1001');

  await signInAs(server.manager);
  await expectText('SO-1001');
  const [{id}] = (await server.manager.listOrders()).items;
  const status = () => expect.poll(async () => (await server.manager.getOrder({params: {id}})).status);
  await webkit.goto(`${server.url}/app/orders/${id}`);
  await press('Check and load');
  await press('Set all to expected');
  await press('Confirm');
  await press('Assign a driver');
  await press(server.driver.user.displayName);
  await status().toBe('assigned');

  await signInAs(server.driver);
  await press('Reconcile and deliver');
  await fill(`Delivered quantity of ${RICE}`, '8');
  await press('Get signature');
  await fill('Signer’s name', 'Lan Pham');
  await webkit.draw(
    'Signature pad',
    [-120, -60, 0, 60, 120].map((x, index) => [x, index % 2 ? -40 : 40]),
  );
  await press('Submit delivery');
  await status().toBe('delivered');

  await signInAs(server.customer);
  await press('Debt');
  await expectText('$100.00');
  expect((await server.manager.countOutstanding()).remainders).toBe(1);
});
