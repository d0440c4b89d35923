import assert from 'node:assert/strict';
import {costsOf} from './costs';
import {OPENING_STOCK} from './warehouse';
import {cents, decimal, type World} from './world';

const tenThousandths = (price: string | null) => (price === null ? undefined : Math.round(Number(price) * 10_000));

/** Goods come in while signatures still wait on the phones, each day at other prices. */
export async function receiveGoods(world: World) {
  const {warehouse, model} = world;
  const manager = warehouse.manager();
  const serial = world.count('receipts');
  const goods = warehouse.products
    .filter((_, index) => (serial + index) % 3 === 0)
    .map(({id, salePrice}) => ({
      productId: id,
      qty: 20_125 + serial * 333,
      price: Math.round(Number(salePrice) * (5000 + ((serial * 2371) % 6000))),
    }));
  const {id, lines} = await manager.createOrder({
    body: {
      type: 'purchase',
      partyId: warehouse.supplierId,
      lines: goods.map(({productId, qty, price}) => ({
        productId,
        qty: decimal(qty),
        unitPrice: (price / 10_000).toFixed(4),
      })),
    },
  });
  await manager.checkOrder({
    params: {id},
    body: {lines: lines.map(line => ({lineId: line.id, qtyCounted: line.qtyOrdered}))},
  });
  for (const line of goods) {
    model.goods.changeShelf(line.productId, line.qty);
    model.goods.events.push({...line, at: warehouse.now()});
  }
}

export async function compareCosts({warehouse, model}: World) {
  const manager = warehouse.manager();
  const expected = {costOfSales: 0, margin: 0, losses: 0, stockValue: 0};
  for (const {id, openingCost} of warehouse.products) {
    const events = model.goods.events.filter(event => event.productId === id);
    const figures = costsOf(events, {qty: OPENING_STOCK * 1000, cost: tenThousandths(openingCost)});
    const {unitCost} = await manager.getProduct({params: {id}});
    assert.equal(tenThousandths(unitCost), figures.average, 'The server and the model differ on costs');
    for (const name of Object.keys(expected) as (keyof typeof expected)[]) expected[name] += figures[name];
  }
  const {costOfSales, margin, costs} = await manager.reportSummary({query: {from: '2027-01-01', to: '2099-12-31'}});
  const reported = {costOfSales, margin, losses: costs?.lossValue, stockValue: costs?.stockValue};
  assert.deepEqual(
    Object.fromEntries(Object.entries(reported).map(([name, amount]) => [name, cents(amount ?? '0')])),
    expected,
    `The server and the model differ on costs: ${JSON.stringify([reported, expected])}`,
  );
}
