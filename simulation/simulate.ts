import assert from 'node:assert/strict';
import {compareCosts, receiveGoods} from './buyer';
import {compareCash, countCash} from './cashDesk';
import {compareBooks, compareRecords} from './compare';
import {createDice} from './dice';
import {createNetwork, type Transport} from './network';
import {doPaperwork, loadFollowUps, meddle, takeOrder} from './office';
import {createPhone} from './phone';
import {compareNumbers, takeBackup} from './restore';
import {countShelves, unloadVans} from './stockroom';
import {OPENING_STOCK, openWarehouse, type Warehouse} from './warehouse';
import {World} from './world';

const HOUR = 3_600_000;
/** 06:30 on a Thursday at the warehouse, which is still Wednesday in UTC. */
const FIRST_MORNING = Date.parse('2027-01-06T23:30:00Z');
const ROUNDS_A_DAY = 4;
/** Phones keep what they sent for 7 days, so an older backup may lose work. */
const OLDEST_BACKUP = 5 * 24 * HOUR;

export interface Run {
  seed: number;
  /** The run ends on the evening of the day on which this many orders have been delivered. */
  deliveries: number;
  leastDays?: number;
  ordersADay: number;
  /** For each quarter of a day. */
  restoreChance?: number;
  afterwards?: (world: World) => Promise<unknown>;
  /** Faults planted on purpose, to show that the run would notice. */
  spoilTransport?: (transport: Transport) => Transport;
  spoilServer?: (warehouse: Warehouse) => Promise<unknown>;
}

async function play(
  world: World,
  {
    deliveries,
    leastDays = 0,
    ordersADay,
    afterwards,
    restoreChance = 0.04,
    spoilTransport = transport => transport,
  }: Run,
) {
  const {warehouse} = world;
  const network = createNetwork(world);
  const transportFor = (token: string) => spoilTransport(request => network.send(token, request));
  const phones = warehouse.drivers.map(driver => createPhone(world, driver, transportFor));
  let backedUpOn = FIRST_MORNING;
  let restoreBackup: (() => Promise<void>) | undefined;
  const delivered = () => world.model.orders.filter(order => order.state === 'delivered').length;
  for (const {id} of warehouse.products) world.model.goods.changeShelf(id, OPENING_STOCK * 1000);

  const earliestEnd = FIRST_MORNING + leastDays * 24 * HOUR;
  for (let morning = FIRST_MORNING; delivered() < deliveries || morning < earliestEnd; morning += 24 * HOUR) {
    world.count('days');
    warehouse.setClock(morning);
    await loadFollowUps(world);
    for (let taken = 0; taken < ordersADay; taken++) await takeOrder(world);
    const inRange = phones.filter(() => !world.happens('whole day without signal', 0.15));
    for (const phone of phones) await phone.refresh();

    for (let round = 1; round <= ROUNDS_A_DAY; round++) {
      warehouse.setClock(morning + round * 4.5 * HOUR);
      for (const phone of phones) await phone.work();
      await meddle(world);
      if (round === 2) await receiveGoods(world);
      if (world.happens('server restarted', 0.04)) await warehouse.restart();
      if (restoreBackup && world.happens('backup restored', restoreChance)) {
        await restoreBackup();
        network.dropStragglers();
      } else if (!restoreBackup || world.happens('backup taken', 0.2) || morning - backedUpOn >= OLDEST_BACKUP) {
        [restoreBackup, backedUpOn] = [await takeBackup(world), morning];
      }
      for (const phone of inRange) {
        if (world.dice.chance(0.7)) await phone.sync();
        if (world.dice.chance(0.25)) await phone.refresh();
      }
      if (world.dice.chance(0.3)) await network.deliverStragglers();
    }

    for (const phone of phones) {
      if (phone.hasWaiting() && world.happens('manager sent for a driver', 0.08)) await phone.handToManager();
    }
    await unloadVans(world);
    await countCash(world);
    await countShelves(world);
    await doPaperwork(world);
    await compareBooks(world);
  }

  world.calm = true;
  // More than once, since a return waits for the review of its delivery.
  for (let round = 1; round <= 3; round++) {
    for (const phone of phones) await phone.refresh().then(phone.sync);
    await network.deliverStragglers();
    await doPaperwork(world);
  }
  assert.ok(!phones.some(phone => phone.hasWaiting()), 'A queue is stuck although the network is well');
  await compareBooks(world);
  await compareCash(world);
  await compareCosts(world);
  await compareRecords(world, phones);
  await compareNumbers(world);
  await afterwards?.(world);
  return {...world.tally, deliveries: delivered()};
}

/** Plays a business's days with the app's queue against the server. Rejects at the first difference from the model. */
export async function simulate(run: Run): Promise<Record<string, number>> {
  const warehouse = await openWarehouse(FIRST_MORNING);
  try {
    await run.spoilServer?.(warehouse);
    return await play(new World(warehouse, createDice(run.seed)), run);
  } finally {
    await warehouse.close();
  }
}
