import {expect, vi} from 'vitest';
import {finishIdleImports} from '../src/workflows/batches';
import {at} from './harness/shop';
import {MORNING, shopTest as test} from './harness/shopTest';

const PRODUCTS = 260;
const after = minutes => new Date(Date.parse(MORNING) + minutes * 60_000).toISOString();

async function stocktakeOfTwoParts({manager}) {
  const rows = Array.from({length: PRODUCTS}, (_, index) => `P${index},Tea ${index},Food,kg,1,100`);
  await manager.importList({
    params: {kind: 'products'},
    upload: `sku,name,category,unit,price,stock\n${rows.join('\n')}`,
  });
  const stocktake = at(await manager.startStocktake({body: {}}));
  const {products} = await manager.getStocktakeSheet(stocktake);
  const countAll = (qtyCounted, time) =>
    manager.saveStocktakeCounts({
      ...stocktake,
      body: {counts: products.map(({id}) => ({productId: id, qtyCounted, at: time})), sentAt: time},
    });
  return {stocktake, products, countAll};
}

test('a posting that ends halfway is finished once, and allows for all that happened meanwhile', async ({
  server,
  shop,
}) => {
  const {manager, customer, runtime} = server;
  const {stocktake, products, countAll} = await stocktakeOfTwoParts(server);
  const [booked, [sold, misloaded, recounted]] = [products[0], products.slice(-3)];
  const order = await shop.order(customer, [
    [booked, '10'],
    [misloaded, '10'],
  ]);
  await shop.check(order, ['1', '1']);
  server.setClock(after(1));
  await countAll('90', after(1));

  server.setClock(after(2));
  vi.spyOn(runtime, 'publish').mockImplementationOnce(() => {
    throw new Error('The process ends after the first part');
  });
  const post = idempotencyKey => manager.postStocktake({...stocktake, body: {}, idempotencyKey});
  await expect(post('first')).rejects.toMatchObject({status: 500});
  expect(await Promise.all([booked, sold].map(shop.stock))).toEqual(['91', '100']);
  expect(await shop.audit()).toEqual([]);
  expect(await post('first')).toEqual(await manager.getStocktake(stocktake));
  await expect(post('second')).rejects.toMatchObject({code: 'stocktake_posted'});

  await shop.deliver(await shop.order(customer, [[sold, '30']]));
  const lines = order.lines.map(({id}) => ({lineId: id, qtyCounted: '10'}));
  await manager.correctOrder({...at(order), body: {reason: 'mistyped', lines}});
  await manager.countShelf({body: {productId: recounted.id, qtyCounted: '95'}});
  await manager.updateProduct({...at(sold), body: {shelf: 'A-1'}});

  server.setClock(after(3));
  await Promise.all([finishIdleImports(runtime), finishIdleImports(runtime)]);
  expect(await Promise.all([booked, sold, misloaded, recounted].map(shop.stock))).toEqual(['100', '60', '100', '95']);
  const {findings} = await manager.getStocktake(stocktake);
  expect(findings).toEqual({different: PRODUCTS - 2, matching: 1, overtaken: 1, uncounted: 0});
});

test('of postings that arrive together one is booked, and its twin gets the same answer', async ({server, shop}) => {
  const {stocktake, products, countAll} = await stocktakeOfTwoParts(server);
  await countAll('90', MORNING);
  const post = idempotencyKey =>
    server.manager.postStocktake({...stocktake, body: {}, idempotencyKey}).then(
      review => review.missingValue,
      error => error.code,
    );
  const answers = await Promise.all(['a', 'a', 'b', 'b'].map(post));
  expect(answers.toSorted()).toEqual(['2600.00', '2600.00', 'stocktake_posted', 'stocktake_posted']);
  expect(await shop.stock(products.at(-1))).toBe('90');
});
