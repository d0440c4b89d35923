import {copyTables} from '../server/src/backup/copyTables';
import {recordRestore} from '../server/src/db/restores';
import {startTestServer} from '../server/test/harness';
import {
  assignRice,
  button,
  checkAndAssign,
  deliverRice,
  expect,
  expectAccessible,
  orderTile,
  placeOrder,
  shown,
  signIn,
  test,
} from './support';

const copy = (from, to) => to.db.transaction().execute(target => copyTables(from.db, target));

test('a phone sends its signatures again to a restored server, and the manager books the one whose order is gone', async ({
  server,
  openAs,
}) => {
  const [kept] = await assignRice(server);
  const backup = await startTestServer();
  await copy(server, backup);
  const debt = () => expect.poll(async () => (await server.customer.getDebt()).total);

  const phone = await openAs(server.driver);
  await deliverRice(phone, kept.code, '10', 'Lan');
  const lost = await checkAndAssign(server, await placeOrder(server, [{productId: kept.lines[0].productId, qty: '4'}]));
  await deliverRice(phone, lost.code, '3', 'Minh');
  await expect(shown(orderTile(phone, lost.code), /^Delivered$/)).toBeVisible();

  // In place, since the phone's storage belongs to this server's address.
  await copy(backup, server);
  await backup.close();
  await recordRestore(server.db, {now: new Date(), backupAt: new Date(), continueNumbers: false});
  await server.driver.logout();
  await debt().toBe('0.00');
  await phone.reload();
  await signIn(phone, server.driver.user.username, server.driver.password);
  await debt().toBe('125.00');

  const desk = await openAs(server.manager, 'outstanding');
  await button(desk, 'Review').click();
  await expect(desk.getByTestId(`unbooked-delivery-${lost.code}`)).toContainText(/3 of 4\sbags.*Signed by Minh/);
  await expectAccessible(desk);
  await button(desk, 'Book as a new order').click();
  await debt().toBe('162.50');
});
