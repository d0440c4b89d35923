import type {Order} from '@wdm/domain';
import type {TestServer} from '../../server/test/harness';

interface ProductFields {
  name: string;
  sku?: string;
  unit?: string;
  salePrice?: string;
  barcode?: string;
  stock?: string;
}

/** Adds a product to the category "Groceries". */
export async function addProduct({manager}: TestServer, {stock, ...fields}: ProductFields) {
  const [existing] = (await manager.listCategories()).items;
  const category = existing ?? (await manager.createCategory({body: {name: 'Groceries'}}));
  const sku = fields.name.toUpperCase().replace(/\W+/g, '-');
  const product = await manager.createProduct({
    body: {sku, unit: 'bag', salePrice: '12.50', categoryId: category.id, ...fields},
  });
  if (stock) await manager.adjustStock({body: {productId: product.id, qty: stock, reason: 'Opening stock'}});
  return product;
}

export function placeOrder({customer}: TestServer, lines: {productId: string; qty: string}[]) {
  return customer.createOrder({body: {lines}});
}

/** Checks a sales order in full and gives it to the server's driver. */
export async function checkAndAssign({manager, driver}: TestServer, order: Order) {
  const params = {id: order.id};
  const lines = order.lines.map(line => ({lineId: line.id, qtyCounted: line.qtyOrdered}));
  await manager.checkOrder({params, body: {lines}});
  return manager.assignOrder({params, body: {driverId: driver.user.id}});
}
