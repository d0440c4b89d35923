import {canDo, type Delivery, type Order, type User} from '@wdm/domain';
import {fetchDeliveryChanges} from '../app/src/services/fetchDeliveryChanges';
import {createQueue} from '../app/src/services/queue/createQueue';
import {draftOf} from '../app/src/services/queue/drafts';
import {isWaiting, isWithManager, needsAttention, type Work} from '../app/src/services/queue/entries';
import {withAnswer, withPendingWork} from '../app/src/services/queue/withPendingWork';
import {createApi} from '../server/test/harness';
import type {Transport} from './network';
import {memoryStorage} from './wire';
import {decimal, signatureImageOf, thousandths, type World} from './world';

const HOUR = 3_600_000;
const CLOCK_ERRORS = [-30 * 24 * HOUR, -9 * HOUR, 20 * HOUR, 400 * 24 * HOUR];

class Killed extends Error {}

export type Phone = ReturnType<typeof createPhone>;

/** A driver with the app's real queue, on a phone that can die at any write. */
export function createPhone(
  world: World,
  driver: {user: User; token: string},
  transportFor: (token: string) => Transport,
) {
  const {dice, warehouse} = world;
  const {user} = driver;
  const disk = new Map<string, string>();
  const storage = memoryStorage(disk);
  /** The tags of all that the app told the driver was saved. */
  const promised = new Set<string>();
  let kept: Delivery[] = [];
  /** The model's version of each order, as it was when this phone got it. */
  const versions = new Map<string, number>();
  let tokenOf = () => driver.token;
  let restoreId: string | undefined;
  let isDead = false;
  let clockError = 0;

  async function mortal(write: () => Promise<void>) {
    isDead ||= world.happens('phone died before a write', 0.02);
    if (!isDead) await write();
    isDead ||= world.happens('phone died after a write', 0.02);
    if (isDead) throw new Killed();
  }

  const boot = () =>
    createQueue({
      storage: {
        ...storage,
        setItem: (key, value) => mortal(() => storage.setItem(key, value)),
        removeItem: key => mortal(() => storage.removeItem(key)),
      },
      transport: request => transportFor(tokenOf())(request),
      signedInUserId: () => user.id,
      restoreId: () => restoreId,
      newId: () => `entry-${world.count('entries')}`,
      async onSent(entry, order) {
        kept = withAnswer(kept, entry, order);
        if (order.id === entry.orderId) versions.set(order.id, world.versionOf(order));
      },
    });
  let queue = boot();

  async function surviving(use: () => Promise<unknown>) {
    try {
      await use();
    } catch (error) {
      if (!(error instanceof Killed)) throw error;
      isDead = false;
      queue = boot();
      await queue.load();
    }
  }

  // Until it has a signal, a phone knows nothing of a restore.
  function signIn() {
    if (restoreId !== warehouse.restoreId()) kept = [];
    restoreId = warehouse.restoreId();
  }

  const time = () => warehouse.now() + clockError;
  const stamp = () => new Date(time()).toISOString();

  function sign(order: Order, tag: string): Work {
    const lines = order.lines.map(line => {
      const ordered = thousandths(line.qtyOrdered);
      const loaded = Math.min(ordered, thousandths(line.qtyCounted ?? '0'));
      const qty = dice.pick([loaded, loaded, loaded, dice.between(0, ordered), 0]);
      const notWanted = qty < ordered && world.happens('rest not wanted', 0.2);
      return {line, qty, notWanted, reason: qty < loaded && dice.chance(0.25) ? ('damaged' as const) : null};
    });
    world.signings.set(tag, {
      tag,
      order: world.orderOf(order.id),
      driverId: user.id,
      version: Number(versions.get(order.id)),
      signedAt: time(),
      quantities: new Map(lines.map(({line, qty}) => [line.productId, qty])),
      damaged: new Set(lines.flatMap(({line, reason}) => (reason ? line.productId : []))),
      notWanted: new Set(lines.flatMap(({line, notWanted}) => (notWanted ? line.productId : []))),
    });
    const body = {
      signerName: tag,
      signedAt: stamp(),
      revision: order.revision,
      lines: lines.map(({line, qty, ...rest}) => ({lineId: line.id, qtyDelivered: decimal(qty), ...rest})),
    };
    return {kind: 'delivery', body, image: signatureImageOf(tag)};
  }

  function takeBack(order: Order, tag: string): Work | undefined {
    const {id, productId, qtyReturnable = '0'} = dice.pick(order.lines);
    if (thousandths(qtyReturnable) === 0) return undefined;
    const qty = dice.between(1, thousandths(qtyReturnable));
    world.handbacks.set(tag, {tag, order: world.orderOf(order.id), driverId: user.id, productId, qty});
    return {kind: 'return', body: {at: stamp(), lines: [{lineId: id, qty: decimal(qty), reason: tag}]}};
  }

  async function takeMoney(order: Order) {
    const cents = dice.between(0, 9) * 1000 + world.count('payments taken');
    if (world.takings.has(cents)) return;
    const method = dice.pick(['cash', 'cash', 'card'] as const);
    const taking = {cents, orderId: order.id, partyId: order.partyId, driverId: user.id, at: time()};
    world.takings.set(cents, {...taking, isCash: method === 'cash'});
    await queue.add(
      draftOf({kind: 'payment', body: {amount: (cents / 100).toFixed(2), method, at: stamp()}}, order, user),
    );
    promised.add(String(cents));
  }

  function nextWork(order: Order, tag: string): Work | undefined {
    const step = (['accept', 'start'] as const).find(action => canDo(action, order, 'driver'));
    if (step && dice.chance(0.4)) return {kind: step, body: {at: stamp()}};
    if (canDo('deliver', order, 'driver')) {
      if (world.happens('could not deliver', 0.08))
        return {kind: 'attempt', body: {at: stamp(), reason: 'closed', laterToday: dice.chance(0.5)}};
      return dice.chance(0.6) ? sign(order, tag) : undefined;
    }
    return canDo('return', order, 'driver') && dice.chance(0.4 / kept.length) ? takeBack(order, tag) : undefined;
  }

  return {
    promised,
    entries: () => queue.entries(),
    hasWaiting: () => queue.entries().some(isWaiting),

    async work() {
      if (world.happens('phone clock went wrong', 0.06)) clockError = dice.pick(CLOCK_ERRORS);
      else if (dice.chance(0.4)) clockError = 0;
      for (const order of withPendingWork(kept, queue.entries(), warehouse.settings)) {
        const tag = `Visit ${world.count('visits')}`;
        const work = nextWork(order, tag);
        if (work) await surviving(() => queue.add(draftOf(work, order, user)).then(() => promised.add(tag)));
        if (work?.kind === 'delivery' && dice.chance(0.3)) await surviving(() => takeMoney(order));
      }
    },

    async sync() {
      signIn();
      for (let tries = dice.between(1, 20); tries > 0; tries--) await surviving(() => queue.send());
      for (const entry of queue.entries().filter(needsAttention)) {
        await surviving(() =>
          world.happens('sent again by hand', 0.4) ? queue.sendAgain(entry.id) : queue.dismiss(entry),
        );
      }
    },

    async refresh() {
      signIn();
      const api = createApi(warehouse.url(), driver.token);
      const inReview = queue
        .entries()
        .filter(isWithManager)
        .map(entry => entry.orderId);
      const {orders, ...news} = await fetchDeliveryChanges(kept, inReview, query => api.listDeliveryChanges({query}));
      kept = orders;
      for (const order of kept) versions.set(order.id, world.versionOf(order));
      await surviving(() => queue.endReviews(news));
      await surviving(() => queue.dropExpiredCopies(Math.min(Date.parse(news.now), time())));
    },

    async handToManager() {
      signIn();
      tokenOf = warehouse.managerToken;
      await surviving(() => queue.handOver());
      tokenOf = () => driver.token;
    },
  };
}
