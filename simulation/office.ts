import assert from 'node:assert/strict';
import {UTC_OFFSET, type ModelOrder} from './model';
import {reviewUnbookedWork} from './restore';
import {allPages, decimal, thousandths, type World} from './world';

const todayOf = ({warehouse}: World) => new Date(warehouse.now() + UTC_OFFSET).toISOString().slice(0, 10);

/** Sometimes only a part is loaded, and weighed goods are seldom just what was asked for. */
async function checkLoad(world: World, id: string) {
  const {warehouse, dice} = world;
  const manager = warehouse.manager();
  const {lines} = await manager.getOrder({params: {id}});
  const counts = lines.map(({id: lineId, productId}) => {
    const line = world.orderOf(id).lines.find(each => each.chain.productId === productId)!;
    const tolerance = Number(warehouse.products.find(product => product.id === productId)?.tolerance);
    const spread = tolerance > 0 && world.happens('goods weighed', 0.7) ? Math.floor((line.qty * tolerance) / 80) : 0;
    const qty = world.happens('loaded in part', world.orderOf(id).promisedDay ? 0.6 : 0.15)
      ? dice.between(0, line.qty)
      : dice.between(line.qty - spread, line.qty + spread);
    world.load(line, qty);
    return {lineId, qtyCounted: decimal(qty)};
  });
  return manager.checkOrder({params: {id}, body: {lines: counts}});
}

async function assign({warehouse, model, dice}: World, order: ModelOrder) {
  const driverId = dice.pick(warehouse.drivers.filter(({user}) => user.id !== order.driverId)).user.id;
  await warehouse.manager().assignOrder({params: {id: order.id}, body: {driverId}});
  model.assign(order, driverId);
}

export async function takeOrder(world: World) {
  const {warehouse, dice} = world;
  const partyId = dice.pick(warehouse.partyIds);
  const products = new Set(Array.from({length: dice.between(1, 3)}, () => dice.pick(warehouse.products)));
  const lines = [...products].map(({id, salePrice}) => ({
    productId: id,
    price: Math.round(Number(salePrice) * 10_000),
    qty: dice.chance(0.5) ? dice.between(1, 12) * 1000 : dice.between(1, 9000),
  }));
  const {id} = await warehouse.manager().createOrder({
    body: {
      type: 'sales',
      partyId,
      dueDate: todayOf(world),
      lines: lines.map(({productId, qty}) => ({productId, qty: decimal(qty)})),
    },
  });
  world.place(id, partyId, lines);
  await checkLoad(world, id);
  await assign(world, world.orderOf(id));
}

/** One loading check puts a remainder back on the van that was short. */
export async function loadFollowUps(world: World) {
  for (const {followUp} of world.model.orders) {
    if (followUp?.state !== 'open' || followUp.driverId !== null) continue;
    const driverId = followUp.plannedDriverId;
    const checked = await checkLoad(world, followUp.id);
    assert.deepEqual([checked.driverId, checked.dueDate], [driverId, followUp.promisedDay], 'a loaded follow-up');
    world.model.assign(followUp, String(driverId));
  }
}

/** Puts a customer first on one of today's vans, which may be the one that they are on. */
async function moveStop(world: World) {
  const {warehouse, model, dice} = world;
  const day = todayOf(world);
  const [partyId, driverId] = [dice.pick(warehouse.partyIds), dice.pick(warehouse.drivers).user.id];
  const {vans} = await warehouse.manager().getDay({params: {day}});
  await warehouse.manager().planVan({params: {day, driverId}, body: {partyIds: [partyId]}});
  const stops = vans.flatMap(van => van.stops).filter(stop => stop.partyId === partyId);
  for (const id of stops.flatMap(stop => stop.orderIds)) model.moveToVan(world.orderOf(id), driverId);
}

/** Changes orders behind the drivers' backs. */
export async function meddle(world: World) {
  const {warehouse, model} = world;
  const manager = warehouse.manager();
  if (world.happens('stop moved', 0.25)) await moveStop(world);
  for (const order of model.orders.filter(({state, driverId}) => state === 'open' && driverId !== null)) {
    if (world.happens('order reassigned', 0.06)) await assign(world, order);
    else if (world.happens('order stopped', 0.03)) {
      await manager.stopOrder({params: {id: order.id}, body: {reason: 'Called off'}});
      model.stop(order);
    }
  }
  for (const {order, productId} of model.openRemainders()) {
    if (!world.happens('remainder resolved', 0.05)) continue;
    const open = await allPages(paging => manager.listOutstanding({query: {...paging, resolved: 'false'}}));
    const item = open.find(row => row.followUpOrderId === order.id && row.productId === productId);
    assert.ok(item, 'The server lacks an open remainder');
    await manager.resolveOutstanding({params: {id: item.id}, body: {outcome: 'closed', reason: 'Not needed'}});
    model.closeRemainder(order, productId);
  }
}

export async function doPaperwork(world: World) {
  const {warehouse, model, dice} = world;
  const manager = warehouse.manager();
  await reviewUnbookedWork(world);
  for (const {id, signature} of await allPages(query => manager.listSubmissions({query}))) {
    const signing = world.signings.get(signature.signerName);
    assert.equal(signing?.review, 'waiting', `${signature.signerName} is up for review, and should not be`);
    const outcome = dice.chance(0.7) ? 'accepted' : 'dismissed';
    world.count(`conflict ${outcome}`);
    model.review(signing, outcome === 'accepted', warehouse.now());
    world.learnFollowUp(await manager.reviewSubmission({params: {id}, body: {outcome}}));
  }

  const returned = {resolved: 'false', kind: 'returned'} as const;
  for (const item of await allPages(paging => manager.listOutstanding({query: {...paging, ...returned}}))) {
    const handback = world.handbacks.get(String(item.reason));
    assert.ok(handback?.booked && handback.qty === thousandths(item.qty), `The return ${item.reason} is unexpected`);
    const outcome = dice.pick(['restock', 'write_off', 'reject'] as const);
    await manager.resolveOutstanding({params: {id: item.id}, body: {outcome}});
    model.resolveHandback(handback, outcome, warehouse.now());
  }

  const [partyId, cents] = [dice.pick(warehouse.partyIds), dice.between(1, 20_000)];
  await manager.recordPayment({body: {partyId, amount: (cents / 100).toFixed(2)}});
  model.pay(partyId, cents);
}
