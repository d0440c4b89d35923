import type {Order} from '@wdm/domain';
import {PNG} from 'pngjs';
import {auditBooks} from '../../src/views/audit/auditBooks';
import {catalogueOf} from './catalogue';
import type {TestServer, TestUser} from './testServer';

export function signaturePng(width = 60, height = 20) {
  const png = new PNG({width, height});
  for (let y = 0; y < height; y++) png.data.writeUInt32BE(0x000000ff, (y * width + y) * 4);
  return PNG.sync.write(png);
}

type Line = [product: {id: string}, qty: string, unitPrice?: string];

export const at = (record: {id: string}) => ({params: {id: record.id}});

export const signedBody = (order: Order, quantities?: string[], fields = {}) => ({
  signerName: 'Goods inwards',
  lines: order.lines.map((line, i) => ({lineId: line.id, qtyDelivered: quantities?.[i] ?? line.qtyOrdered})),
  ...fields,
});

/** The steps of an order, each in one call, for tests that are about a later one. */
export async function shopOf(server: TestServer) {
  const {manager, driver} = server;
  const {addProduct} = await catalogueOf(server);
  const shop = {
    async product(salePrice = '10', stock = '0') {
      const product = await addProduct({salePrice});
      if (stock !== '0') await manager.adjustStock({body: {productId: product.id, qty: stock, reason: 'Opening'}});
      return product;
    },
    order: ({user}: TestUser, lines: Line[], fields = {}) =>
      manager.createOrder({
        body: {
          type: user.role === 'supplier' ? 'purchase' : 'sales',
          partyId: user.partyId!,
          lines: lines.map(([product, qty, unitPrice]) => ({productId: product.id, qty, unitPrice})),
          ...fields,
        },
      }),
    check: (order: Order, counts?: string[], fields = {}) =>
      manager.checkOrder({
        ...at(order),
        body: {
          lines: order.lines.map((line, i) => ({lineId: line.id, qtyCounted: counts?.[i] ?? line.qtyOrdered})),
          ...fields,
        },
      }),
    assign: (order: Order, to = driver) => manager.assignOrder({...at(order), body: {driverId: to.user.id}}),
    async dispatch(order: Order, counts?: string[]) {
      const checked = await shop.check(order, counts);
      return checked.status === 'checked' ? shop.assign(order) : checked;
    },
    sign: (order: Order, quantities?: string[], fields = {}, idempotencyKey?: string) =>
      driver.signDelivery({
        ...at(order),
        body: {signedAt: server.runtime.clock().toISOString(), ...signedBody(order, quantities, fields)},
        image: signaturePng(),
        idempotencyKey,
      }),
    deliver: async (order: Order, quantities?: string[]) => shop.sign(await shop.dispatch(order), quantities),
    read: (order: {id: string}) => manager.getOrder(at(order)),
    async followUp(order: Order) {
      const {items} = await manager.listOrders({query: {parentOrderId: order.id, type: order.type}});
      if (items.length !== 1) throw new Error(`${order.code} has ${items.length} follow-ups`);
      return shop.read(items[0]!);
    },
    open: async ({user}: TestUser) =>
      (await manager.listOutstanding({query: {partyId: user.partyId!, resolved: 'false'}})).items,
    debt: async ({user}: TestUser) => (await manager.getDebt({query: {partyId: user.partyId!}})).total,
    stock: async (product: {id: string}) => (await manager.getProduct(at(product))).stockOnHand,
    notices: async (reader: TestUser, order: {id: string}) =>
      (await reader.listNotifications()).items.filter(notice => notice.orderId === order.id),
    audit: () => auditBooks(server.db),
  };
  return shop;
}

export type Shop = Awaited<ReturnType<typeof shopOf>>;
