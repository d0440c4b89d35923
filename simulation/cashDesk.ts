import assert from 'node:assert/strict';
import {cashIn, cashOf} from './money';
import {allPages, cents, type World} from './world';

/** Drivers hand in what is in their pocket, whether or not their phone has sent it. */
export async function countCash(world: World) {
  const {warehouse, model, takings} = world;
  for (const {user} of warehouse.drivers) {
    if (!world.happens('cash handed in', 0.5)) continue;
    const expected = cashOf(takings.values(), user.id);
    const counted = Math.max(0, expected + world.dice.pick([0, 0, -500, 1250]));
    const answer = await warehouse
      .manager()
      .handInCash({body: {driverId: user.id, amount: (counted / 100).toFixed(2)}});
    assert.equal(cents(answer.expected), expected, 'The server and the model differ on cash');
    const handIn = {driverId: user.id, at: warehouse.now(), counted};
    model.handIns.push(handIn);
    for (const taking of cashIn(takings.values(), user.id)) taking.booked = {handIn};
  }
}

export async function compareCash({warehouse, model, takings}: World) {
  const manager = warehouse.manager();
  const held = await allPages(query => manager.listHeldCash({query}));
  const handIns = await allPages(query => manager.listHandIns({query}));
  const driverIds = warehouse.drivers.map(({user}) => user.id);
  assert.deepEqual(
    {
      held: driverIds.map(id => cents(held.find(each => each.driverId === id)?.amount ?? '0')),
      differences: handIns.toReversed().map(handIn => cents(handIn.difference)),
    },
    {
      held: driverIds.map(id => cashOf(takings.values(), id)),
      differences: model.handIns.map(handIn => handIn.counted - cashOf(takings.values(), handIn.driverId, handIn)),
    },
    'The server and the model differ on cash',
  );
}
