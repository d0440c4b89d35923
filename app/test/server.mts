import {addProduct, checkAndAssign, placeOrder} from '../../e2e/support/seed';
import {startTestServer} from '../../server/test/harness';

const server = await startTestServer();
const product = await addProduct(server, {name: 'Jasmine rice 5 kg', stock: '100'});
const order = await checkAndAssign(server, await placeOrder(server, [{productId: product.id, qty: '10'}]));
const {url, manager, driver, customer, supplier} = server;

process.send?.({url, product, order, manager, driver, customer, supplier});
process.on('disconnect', () => process.exit());
