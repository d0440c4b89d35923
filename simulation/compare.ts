import assert from 'node:assert/strict';
import {auditBooks} from '../server/src/views/audit/auditBooks';
import type {Phone} from './phone';
import {allPages, cents, signatureImageOf, thousandths, type World} from './world';

const sameItems = (actual: string[], expected: string[], what: string) =>
  assert.deepEqual(actual.sort(), expected.sort(), `The server and the model differ on ${what}`);

/** Stock, its places, debt and remainders. These agree at any moment, whatever is still on the phones. */
export async function compareBooks({warehouse, model}: World) {
  const manager = warehouse.manager();
  for (const {id} of warehouse.products) {
    const product = await manager.getProduct({params: {id}});
    const {onShelf, offShelf} = model.goods.placesOf(id);
    assert.deepEqual(
      [product.stockOnHand, product.onShelf, product.loaded].map(thousandths),
      [onShelf + offShelf, onShelf, offShelf],
      'The server and the model differ on places',
    );
  }
  for (const partyId of warehouse.partyIds) {
    const {total, credit} = await manager.getDebt({query: {partyId, limit: 1}});
    assert.equal(cents(total) - cents(credit), model.balanceOf(partyId), 'The server and the model differ on debt');
  }
  const open = {resolved: 'false', kind: 'remainder_next_day'} as const;
  const remainders = await allPages(paging => manager.listOutstanding({query: {...paging, ...open}}));
  sameItems(
    remainders.map(item => `${item.followUpOrderId} ${item.productId} ${thousandths(item.qty)}`),
    model.openRemainders().map(({order, productId, qty}) => `${order.id} ${productId} ${qty}`),
    'remainders',
  );
}

/** Once the phones have sent everything: all that a driver was told was saved has arrived, and only once. */
export async function compareRecords({warehouse, model, signings, handbacks, takings}: World, phones: Phone[]) {
  const manager = warehouse.manager();
  for (const tag of phones.flatMap(phone => [...phone.promised])) {
    const signing = signings.get(tag);
    assert.ok(!signing || signing.booked || signing.review || signing.unbooked, `The signed delivery ${tag} was lost`);
    const handback = handbacks.get(tag);
    assert.ok(!handback || handback.arrived, `The return ${tag} was lost`);
    const taking = takings.get(Number(tag));
    assert.ok(!taking || taking.booked, `The payment of ${tag} cents was lost`);
  }

  const reviewed = await allPages(paging => manager.listSubmissions({query: {...paging, reviewed: 'true'}}));
  sameItems(
    reviewed.map(({signature}) => signature.signerName),
    [...signings.values()].filter(signing => signing.review).map(signing => signing.tag),
    'conflicts',
  );
  const returns = await allPages(paging => manager.listOutstanding({query: {...paging, kind: 'returned'}}));
  sameItems(
    returns.map(item => String(item.reason)),
    [...handbacks.values()].filter(handback => handback.booked).map(handback => handback.tag),
    'returns',
  );

  for (const {id, signing} of model.orders) {
    const {signature} = await manager.getOrder({params: {id}});
    assert.equal(signature?.signerName, signing?.tag, 'The server and the model differ on who signed');
    if (!signature || !signing) continue;
    assert.equal(Date.parse(signature.signedAt), signing.signedAt, 'A signature lost its time');
    const {uri} = await manager.getSignatureImage({params: {id: signature.id}});
    assert.ok(uri.endsWith(signatureImageOf(signing.tag)), 'Two signatures were crossed');
  }
  const unbooked = await allPages(paging => manager.listUnbookedWork({query: {...paging, reviewed: 'true'}}));
  sameItems(
    unbooked
      .filter(work => !work.payment)
      .map(({signature, goods}) => String(signature?.signerName ?? goods[0]?.reason)),
    [...signings.values(), ...handbacks.values()].filter(work => work.unbooked).map(work => work.tag),
    'work that a restore left unbooked',
  );
  assert.deepEqual(await auditBooks(warehouse.db()), []);
}
