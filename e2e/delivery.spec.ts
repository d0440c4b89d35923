import {PNG} from 'pngjs';
import {
  addProduct,
  assignRice,
  button,
  checkAndAssign,
  deliverRice,
  drawSignature,
  expect,
  expectAccessible,
  field,
  orderTile,
  placeOrder,
  RICE,
  sheet,
  shown,
  signAndSubmit,
  signaturePad,
  tab,
  test,
} from './support';

const DELIVERED_RICE = `Delivered quantity of ${RICE}`;
const HERE = {permissions: ['geolocation'], geolocation: {latitude: 10.77, longitude: 106.7}};

const readOrder = (server, {id}) => server.manager.getOrder({params: {id}});
const statusOf = (server, order) => expect.poll(async () => (await readOrder(server, order)).status);

test('Acceptance 7: Over-delivery', async ({server, openAs}) => {
  const [order] = await assignRice(server);
  const page = await openAs(server.driver, `deliveries/${order.id}/reconcile`);

  await field(page, DELIVERED_RICE).fill('12');
  await expect(shown(page, 'Delivered exceeds ordered')).toBeVisible();
  await expect(button(page, 'Get signature')).toBeDisabled();

  await field(page, DELIVERED_RICE).fill('8');
  await expect(shown(page, /^2 to deliver/)).toBeVisible();
  await expect(shown(page, '$100.00')).toBeVisible();
  await expect(button(page, 'Get signature')).toBeEnabled();
  await expectAccessible(page);

  await button(page, 'Get signature').click();
  await expect(signaturePad(page)).toBeVisible();
  await page.reload();
  await expect(field(page, DELIVERED_RICE), 'a reload keeps the count and shows it again').toHaveValue('8');
});

test('a place is recorded at accept, start and signature, and a finished order says why it cannot be delivered', async ({
  server,
  openAs,
}) => {
  const [order] = await assignRice(server);
  const page = await openAs(server.driver, '', HERE);
  await button(page, 'Accept').dblclick();
  await statusOf(server, order).toBe('accepted');
  await button(page, 'Start delivery').click();
  await statusOf(server, order).toBe('in_transit');
  await expectAccessible(page);
  await deliverRice(page, order.code, '10', 'Lan');

  await statusOf(server, order).toBe('delivered');
  const located = (await readOrder(server, order)).events.filter(({lat, lng}) => lat === 10.77 && lng === 106.7);
  expect(located.map(event => event.status)).toEqual(['delivered', 'in_transit', 'accepted']);
  await orderTile(page, order.code).click();
  await expect(button(page, 'Reconcile and deliver')).toBeDisabled();
  await expect(shown(page, 'Already delivered')).toBeVisible();
  await expectAccessible(page);
});

test('denied location saves the step without coordinates, under a banner', async ({server, openAs}) => {
  const [order] = await assignRice(server);
  const page = await openAs(server.driver, '', {permissions: []});
  await button(page, 'Accept').click();
  await expect(shown(page, 'Location is not allowed')).toBeVisible();
  await statusOf(server, order).toBe('accepted');
  expect((await readOrder(server, order)).events[0]).toMatchObject({lat: null, lng: null});
});

test('a signature needs a name and more than a dot, and a long downward stroke draws while the page stays still', async ({
  server,
  openAs,
}) => {
  const [order] = await assignRice(server);
  const page = await openAs(server.driver, `deliveries/${order.id}/reconcile`, {
    hasTouch: true,
    viewport: {width: 360, height: 640},
  });
  await button(page, 'Get signature').click();
  await drawSignature(page);
  await button(page, 'Clear').click();
  await signaturePad(page).click();
  await button(page, 'Submit delivery').click();
  await expect(shown(page, 'Required')).toBeVisible();
  await expect(shown(page, 'Ask the customer to sign in the box')).toBeVisible();
  await expectAccessible(page);

  await field(page, 'Signer’s name').fill('Lan');
  await expect(shown(page, 'Required')).toBeHidden();
  const box = await signaturePad(page).boundingBox();
  const finger = await page.context().newCDPSession(page);
  for (let y = box.y + 8; y < 640; y += 20) {
    const type = y === box.y + 8 ? 'touchStart' : 'touchMove';
    await finger.send('Input.dispatchTouchEvent', {type, touchPoints: [{x: box.x + box.width / 2, y}]});
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
  await finger.send('Input.dispatchTouchEvent', {type: 'touchEnd', touchPoints: []});
  await expect(shown(page, 'Ask the customer to sign in the box')).toBeHidden();
  expect(await signaturePad(page).boundingBox()).toEqual(box);
  await button(page, 'Submit delivery').click();
  await statusOf(server, order).toBe('delivered');

  const {signature} = await readOrder(server, order);
  const {uri} = await server.manager.getSignatureImage({params: {id: signature.id}});
  const {width, height, data} = PNG.sync.read(Buffer.from(uri.split(',')[1], 'base64'));
  const inkedRows = Array.from({length: height}, (_, y) => data[(y * width + Math.floor(width / 2)) * 4]).filter(
    red => red < 128,
  );
  expect(inkedRows.length).toBeGreaterThan(height * 0.85);
});

test('could not deliver needs a reason, moves the order and invoices nothing', async ({server, openAs}) => {
  const [order] = await assignRice(server);
  const page = await openAs(server.driver, `deliveries/${order.id}`);
  await button(page, 'Could not deliver').click();
  await button(sheet(page), /^Move to/).click();
  await expect(shown(page, 'Required')).toBeVisible();
  await page.getByRole('radio', {name: 'Closed'}).click();
  await button(sheet(page), /^Move to/).click();

  const attempt = expect.objectContaining({kind: 'attempt_failed', reason: 'closed'});
  await expect.poll(async () => (await readOrder(server, order)).events).toContainEqual(attempt);
  expect((await server.customer.listInvoices()).items).toEqual([]);
});

test('a quantity typed in one line of a long order stays on that line', async ({server, openAs}) => {
  const lines = [];
  for (let number = 1; number <= 60; number++) {
    lines.push({productId: (await addProduct(server, {name: `Item ${number}`})).id, qty: '10'});
  }
  const order = await checkAndAssign(server, await placeOrder(server, lines));
  const page = await openAs(server.driver, `deliveries/${order.id}/reconcile`);
  await field(page, 'Delivered quantity of Item 1').fill('8');
  await page.mouse.move(100, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(field(page, 'Delivered quantity of Item 60')).toHaveValue('10', {timeout: 300});
  }).toPass();
  await button(page, 'Get signature').click();
  await signAndSubmit(page, 'Lan');

  await statusOf(server, order).toBe('delivered');
  expect((await readOrder(server, order)).lines.map(line => line.qtyDelivered)).toEqual(['8', ...Array(59).fill('10')]);
});

test('a driver takes a signed return offline, capped at what is left, and a manager uses the same form', async ({
  server,
  openAs,
}) => {
  const [order] = await assignRice(server);
  const page = await openAs(server.driver, '', HERE);
  await expect(orderTile(page, order.code)).toBeVisible();
  await page.context().setOffline(true);
  await deliverRice(page, order.code, '8', 'Lan');

  await tab(page, 'Returns').click();
  await button(page, 'New return').click();
  await sheet(page).getByRole('searchbox').fill('Somebody else');
  await expect(shown(page, 'Only your own deliveries are listed')).toBeVisible();
  await sheet(page).getByRole('searchbox').fill(order.code);
  await sheet(page).getByText(order.code).click();
  await field(page, `Returned quantity of ${RICE}`).fill('5');
  await button(page, 'Save return').click();
  await expect(shown(page, 'Required')).toBeVisible();
  await page.getByRole('radio', {name: 'Damaged'}).click();
  await button(page, 'Add signature (optional)').click();
  await field(page, 'Signer’s name').fill('Lan');
  await drawSignature(page);
  await button(page, 'Use this signature').click();
  await expectAccessible(page);
  await button(page, 'Save return').click();
  await expect(shown(page.getByTestId(`entry-return-${order.code}`), 'Pending sync')).toBeVisible();
  await page.context().setOffline(false);
  await expect(shown(page, `From ${order.code}`)).toBeVisible();
  const [{id}] = (await server.manager.listOrders({query: {type: 'return'}})).items;
  expect(await readOrder(server, {id})).toMatchObject({total: '62.50', signature: {signerName: 'Lan'}});

  const desk = await openAs(server.manager, `orders/${order.id}/return`);
  await field(desk, `Returned quantity of ${RICE}`).fill('4');
  await expect(shown(desk, /^Only 3\sbags can be returned/)).toBeVisible();
  await expect(button(desk, 'Save return')).toBeDisabled();
  await field(desk, `Returned quantity of ${RICE}`).fill('3');
  await field(desk, `Reason for returning ${RICE}`).fill('Not wanted');
  await button(desk, 'Save return').click();
  await expect.poll(async () => (await readOrder(server, order)).lines[0].qtyReturnable).toBe('0');
});
