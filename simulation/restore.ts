import type {UnbookedWork} from '@wdm/domain';
import assert from 'node:assert/strict';
import {Goods} from './goods';
import {Model, type Signing} from './model';
import {allPages, type Books, cents, signatureImageOf, thousandths, type World} from './world';

function copyOf({model, signings, handbacks, takings, versions}: Books): Books {
  const copy = structuredClone({model, signings, handbacks, takings, versions});
  Object.setPrototypeOf(copy.model, Model.prototype);
  Object.setPrototypeOf(copy.model.goods, Goods.prototype);
  return copy;
}

/** No order, invoice or credit note may have a number that another had, before any restore. */
export async function compareNumbers({warehouse, numbers}: World) {
  const manager = warehouse.manager();
  const orders = await allPages(query => manager.listOrders({query}));
  const documents = await allPages(query => manager.listDocuments({query}));
  const bills = documents.filter(({kind}) => kind === 'invoice' || kind === 'credit_note');
  for (const {id, number} of [...bills, ...orders.map(order => ({id: order.id, number: order.code}))]) {
    assert.equal(numbers.get(number) ?? id, id, `The number ${number} was issued twice`);
    numbers.set(number, id);
  }
}

/** The model goes back with the server. What drivers did since is still true, and has yet to arrive. */
function goBackTo(world: World, backup: Books) {
  const {model, signings, handbacks, takings} = world;
  Object.assign(world, copyOf(backup));
  for (const order of model.orders.slice(world.model.orders.length)) {
    world.lostOrders.push({...order, state: 'stopped', drivers: [], followUp: undefined});
  }
  for (const {
    tag,
    order,
    receivedAt: _at,
    booked: _booked,
    review: _review,
    unbooked: _kept,
    ...signed
  } of signings.values()) {
    if (!world.signings.has(tag)) world.signings.set(tag, {...signed, tag, order: world.orderOf(order.id)});
  }
  for (const {booked: _booked, unbookedAt: _kept, ...taking} of takings.values()) {
    if (!world.takings.has(taking.cents)) world.takings.set(taking.cents, taking);
  }
  for (const {tag, order, arrived, booked, unbooked, ...goods} of handbacks.values()) {
    const restored = world.handbacks.get(tag) ?? {...goods, tag, order: world.orderOf(order.id)};
    // One that the server refused is no loss.
    world.handbacks.set(tag, {arrived: booked || unbooked ? undefined : arrived, ...restored});
  }
}

/** Gives the function that restores this moment. */
export async function takeBackup(world: World) {
  await world.warehouse.backUp();
  const [books, takenAt] = [copyOf(world), world.warehouse.now()];
  return async () => {
    await compareNumbers(world);
    await world.warehouse.restore();
    goBackTo(world, books);
    world.restoredTo = takenAt;
  };
}

function bookInModel(world: World, {goods, partyId, likelyOrder}: UnbookedWork, signing: Signing, orderId: string) {
  const {warehouse, model} = world;
  if (!likelyOrder) {
    const lines = goods.map(({productId = '', qtyOrdered = '', unitPrice}) => ({
      productId,
      qty: thousandths(qtyOrdered),
      price: Math.round(Number(unitPrice) * 10_000),
    }));
    world.place(orderId, String(partyId), lines);
  }
  const order = world.orderOf(orderId);
  for (const line of order.driverId === null ? order.lines.filter(({removed}) => !removed) : []) {
    world.load(line, signing.quantities.get(line.chain.productId) ?? 0);
  }
  model.review({...signing, order, receivedAt: warehouse.now()}, true, warehouse.now());
}

/** Books the deliveries and payments that a restore left without an order, as the app proposes, and dismisses the rest. */
export async function reviewUnbookedWork(world: World) {
  const manager = world.warehouse.manager();
  for (;;) {
    const [work] = (await manager.listUnbookedWork({query: {limit: 1}})).items;
    if (!work) return;
    const {id, signature, likelyOrder, goods} = work;
    if (work.payment) {
      const taking = world.takings.get(cents(work.payment.amount))!;
      await manager.reviewUnbookedWork({params: {id}, body: {outcome: 'booked', orderId: likelyOrder?.id}});
      world.model.takeMoney(taking, world.restoredTo, Number(taking.unbookedAt));
      world.count('lost payment booked');
      continue;
    }
    const signing = world.signings.get(signature?.signerName ?? '');
    if (signature) {
      const {uri} = await manager.getSignatureImage({params: {id: signature.imageKey}});
      assert.ok(uri.endsWith(signatureImageOf(signature.signerName)), 'Two signatures were crossed');
    }
    const lines = likelyOrder && world.orderOf(likelyOrder.id).lines.filter(({removed}) => !removed);
    const fits = goods.every(
      ({productId, qty}) =>
        !lines || lines.some(line => line.chain.productId === productId && line.qty >= thousandths(qty)),
    );
    const outcome = signing && fits && !work.alreadyDelivered ? 'booked' : 'dismissed';
    world.count(`lost work ${outcome}`);
    const {bookedOrder} = await manager.reviewUnbookedWork({params: {id}, body: {outcome, orderId: likelyOrder?.id}});
    if (!signing || !bookedOrder) continue;
    bookInModel(world, work, signing, bookedOrder.id);
    world.learnFollowUp(await manager.getOrder({params: {id: bookedOrder.id}}));
  }
}
