import assert from 'node:assert/strict';
import {allPages, decimal, thousandths, type World} from './world';

/** Much of what is to come back stays on its van overnight. */
export async function unloadVans(world: World) {
  const {warehouse, model, dice} = world;
  const manager = warehouse.manager();
  for (const item of await allPages(query => manager.listVanItems({query}))) {
    const line = world.orderOf(item.orderId).lines.find(each => each.chain.productId === item.productId);
    const parcel = model.goods.toComeBack().find(each => each.line === line);
    assert.equal(thousandths(item.qty), parcel?.qty, 'The server and the model differ on places');
    if (!parcel || !world.happens('goods came back', 0.3)) continue;
    const outcome = dice.pick(['shelved', 'shelved', 'written_off', 'lost'] as const);
    await manager.settleVanItem({params: {id: item.id}, body: {outcome}});
    model.goods.settle(parcel, {outcome, at: warehouse.now()});
  }
}

export async function countShelves(world: World) {
  const {warehouse, model, dice} = world;
  for (const {id: productId} of warehouse.products) {
    if (!world.happens('shelf counted', 0.25)) continue;
    const qty = Math.max(0, model.goods.placesOf(productId).onShelf + dice.pick([0, 0, -1500, 250]));
    await warehouse.manager().countShelf({body: {productId, qtyCounted: decimal(qty)}});
    model.goods.count(productId, qty, warehouse.now());
  }
}
