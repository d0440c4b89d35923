import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import {addProduct} from '../../e2e/support/seed';
import {startTestServer} from '../../server/test/harness';
import {at, shopOf, signaturePng} from '../../server/test/harness/shop';

/** The real server, with an account for each role and a record for each kind of screen. */
async function openBusiness() {
  const server = await startTestServer();
  const {url, manager, driver, customer, supplier} = server;
  const shop = await shopOf(server);
  const product = await addProduct(server, {name: 'Jasmine rice 5 kg', barcode: '884912129741', stock: '100'});
  const delivered = await shop.deliver(await shop.order(customer, [[product, '4']]), ['3']);
  const order = await shop.dispatch(await shop.order(customer, [[product, '10']]));
  const today = order.createdAt.slice(0, 10);
  const productId = product.id;
  const price = await supplier.createPriceListItem({body: {productId, unitPrice: '9', effectiveFrom: today}});
  const purchase = await shop.order(supplier, [[product, '3']]);
  const run = await manager.createProductionOrder({
    body: {productId, plannedQty: '40', dueDate: today, managerName: 'Lan'},
  });
  await manager.startProductionOrder(at(run));
  const stocktake = await manager.startStocktake({body: {}});
  const ink = signaturePng().toString('base64');
  return {
    url,
    manager,
    driver,
    customer,
    supplier,
    today,
    product,
    price,
    order,
    delivered,
    purchase,
    run,
    stocktake,
    ink,
  };
}

const opener = createServer(async (_, response) => response.end(JSON.stringify(await openBusiness())));
await once(opener.listen(0, '127.0.0.1'), 'listening');

process.send?.({url: `http://127.0.0.1:${(opener.address() as AddressInfo).port}`});
process.on('disconnect', () => process.exit());
