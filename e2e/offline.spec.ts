import {
  assignRice,
  button,
  deliverRice,
  expect,
  expectAccessible,
  field,
  heading,
  openFromMenu,
  orderTile,
  RICE,
  sheet,
  shown,
  signAndSubmit,
  signIn,
  tab,
  test,
} from './support';

const readOrder = (server, {id}) => server.manager.getOrder({params: {id}});
const statusOf = (server, order) => expect.poll(async () => (await readOrder(server, order)).status);

/** The driver's phone, with the day's orders on it and then no signal. */
async function leaveRange(server, openAs, order) {
  const page = await openAs(server.driver);
  await expect(orderTile(page, order.code)).toBeVisible();
  await page.evaluate(async () => void (await navigator.serviceWorker.ready));
  await page.context().setOffline(true);
  await expect(shown(page, 'You are offline')).toBeVisible();
  return page;
}

test('Acceptance 8: Offline signature', async ({server, openAs}) => {
  const [order] = await assignRice(server);
  const page = await leaveRange(server, openAs, order);
  const start = new Date().toISOString();
  await deliverRice(page, order.code, '8', 'Lan');
  const end = new Date().toISOString();
  await expect(shown(orderTile(page, order.code), 'pending sync')).toBeVisible();
  expect((await readOrder(server, order)).status).toBe('assigned');

  server.setClock(new Date(Date.now() + 3 * 3600_000));
  await page.context().setOffline(false);
  await expect(shown(orderTile(page, order.code), 'Delivered')).toBeVisible();
  const {status, deliveredAt, signature} = await readOrder(server, order);
  expect(status).toBe('delivered');
  expect(deliveredAt >= start && deliveredAt <= end, `${deliveredAt} is when it was signed`).toBe(true);
  expect(signature).toMatchObject({signedAt: deliveredAt, clockFlagged: false});
});

test('two orders signed after a cold start with no signal survive a restart and an ended token, each with its own signature', async ({
  server,
  openAs,
}) => {
  const [first, second] = await assignRice(server, 2);
  const page = await leaveRange(server, openAs, first);
  await page.reload();
  await deliverRice(page, first.code, '10', 'Lan', [
    [0.1, 0.2],
    [0.9, 0.2],
  ]);
  await deliverRice(page, second.code, '7', 'Minh');
  await page.reload();
  await tab(page, 'Sync').click();
  await expect(heading(page, 'Waiting to be sent · 2')).toBeVisible();
  await expectAccessible(page);
  const imageOf = ({code}) => page.getByTestId(`entry-delivery-${code}`).locator('img').getAttribute('src');
  const drawn = [await imageOf(first), await imageOf(second)];
  expect(drawn[0]).not.toBe(drawn[1]);
  const lastOffline = new Date().toISOString();

  await server.driver.logout();
  await page.context().setOffline(false);
  await signIn(page, server.driver.user.username, server.driver.password);
  await statusOf(server, second).toBe('delivered');

  for (const [index, order] of [first, second].entries()) {
    const {signature, deliveredAt} = await readOrder(server, order);
    expect(signature.signerName).toBe(['Lan', 'Minh'][index]);
    expect((await server.manager.getSignatureImage({params: {id: signature.id}})).uri).toBe(drawn[index]);
    expect(deliveredAt < lastOffline).toBe(true);
  }
});

test('an order stopped meanwhile goes to the manager with its signature, and holds up no other', async ({
  server,
  openAs,
}) => {
  const [stopped, other] = await assignRice(server, 2);
  const page = await leaveRange(server, openAs, stopped);
  await deliverRice(page, stopped.code, '10', 'Lan');
  await deliverRice(page, other.code, '10', 'Minh');
  await server.manager.stopOrder({params: {id: stopped.id}, body: {reason: 'Called off'}});
  await page.context().setOffline(false);

  await statusOf(server, other).toBe('delivered');
  expect((await server.manager.listSubmissions()).items).toMatchObject([
    {cause: 'stopped', signature: {signerName: 'Lan'}},
  ]);
  await tab(page, 'Sync').click();
  await expect(heading(page, 'Needs attention · 1')).toBeVisible();
  const [submission] = (await server.manager.listSubmissions()).items;
  await server.manager.reviewSubmission({params: {id: submission.id}, body: {outcome: 'accepted'}});
  await expect(shown(page, 'Everything is sent')).toBeVisible();
});

test('a refused delivery is corrected and sent with the signature and time it already has', async ({
  server,
  openAs,
}) => {
  const [order] = await assignRice(server);
  const page = await leaveRange(server, openAs, order);
  await deliverRice(page, order.code, '9', 'Lan');
  // The screens allow no such entry, so the stored one is given a quantity that the server refuses.
  const signedAt = await page.evaluate(() => {
    const key = Object.keys(localStorage).find(name => name.startsWith('queue.'));
    localStorage[key] = localStorage[key].replace('"qtyDelivered":"9"', '"qtyDelivered":"12"');
    return localStorage[key].match(/"signedAt":"(.*?)"/)[1];
  });
  await page.reload();
  await page.context().setOffline(false);

  await tab(page, 'Sync').click();
  await expect(shown(page.getByTestId(`entry-delivery-${order.code}`), 'Delivered exceeds ordered')).toBeVisible();
  await button(page, 'Correct').click();
  await field(page, `Delivered quantity of ${RICE}`).fill('10');
  await button(page, 'Get signature').click();
  await button(page, 'Submit delivery').click();
  await statusOf(server, order).toBe('delivered');
  expect(await readOrder(server, order)).toMatchObject({
    deliveredTotal: '125.00',
    signature: {signerName: 'Lan', signedAt},
  });
});

test('signing out with unsent work warns, and a manager on that phone can send it for review', async ({
  server,
  openAs,
}) => {
  const [order] = await assignRice(server);
  const page = await leaveRange(server, openAs, order);
  await deliverRice(page, order.code, '8', 'Lan');
  await openFromMenu(page, 'Sign out');
  await expect(shown(sheet(page), '1 entry has not reached the warehouse')).toBeVisible();
  await button(sheet(page), 'Sign out').click();
  await expect(field(page, 'Email or username')).toBeVisible();

  await page.context().setOffline(false);
  await signIn(page, server.manager.user.username, server.manager.password);
  await button(page, 'Send for review').click();
  await expect(shown(page, 'Sent. Review it under Outstanding.')).toBeVisible();
  expect((await server.manager.listSubmissions()).items).toMatchObject([
    {cause: 'sent_by_manager', driverId: server.driver.user.id, lines: [{qtyDelivered: '8'}]},
  ]);
});

test('a full phone says so and keeps the signature on screen', async ({server, openAs}) => {
  const [order] = await assignRice(server);
  const page = await openAs(server.driver, `deliveries/${order.id}/reconcile`);
  await button(page, 'Get signature').click();
  await page.evaluate(() => {
    localStorage.filler = '';
    for (let size = 2 ** 23; size > 0; size >>= 1) {
      try {
        localStorage.filler += 'x'.repeat(size);
      } catch {
        // Too large: half of it may still fit.
      }
    }
  });
  await signAndSubmit(page, 'Lan');
  await expect(shown(page, 'This phone could not save that')).toBeVisible();

  await page.evaluate(() => localStorage.removeItem('filler'));
  await button(page, 'Submit delivery').click();
  await statusOf(server, order).toBe('delivered');
});
