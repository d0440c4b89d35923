import fc from 'fast-check';
import type {TestServer} from '../harness';
import {signaturePng} from '../harness/shop';

export const START = Date.parse('2026-03-25T00:00:00Z');
const PRODUCTS = 3;
const MINUTE = 60_000;

const dayOf = (at: number, timeZone: string) => new Intl.DateTimeFormat('en-CA', {timeZone}).format(at);
export const dayAfter = (day: string, days: number) => dayOf(Date.parse(day) + days * 1440 * MINUTE, 'UTC');

// Quarter hours, and a minute less, fall on either side of midnight in every zone.
const minutes = (days: number) =>
  fc.tuple(fc.nat(days * 96), fc.nat(1)).map(([quarters, early]) => Math.max(0, quarters * 15 - early) * MINUTE);
const pick = (count: number) => fc.nat(count - 1);
const perProduct = <T>(each: fc.Arbitrary<T>) => fc.array(each, {minLength: PRODUCTS, maxLength: PRODUCTS});
const thousandths = fc.oneof(fc.constant(1), fc.integer({min: 1, max: 30_000}));

const visit = fc.record({
  checkAfter: minutes(1),
  signAfter: minutes(1),
  driver: pick(2),
  percents: fc.oneof(
    fc.constant([100, 100, 100]),
    fc.constant([0, 0, 0]),
    perProduct(fc.constantFrom(0, 40, 100, 130)),
  ),
  reason: fc.constantFrom(null, 'out_of_stock' as const, 'damaged' as const),
});

export const orderScript = fc.record({
  type: fc.constantFrom('sales' as const, 'sales' as const, 'purchase' as const),
  party: pick(2),
  placedAfter: minutes(8),
  promisedIn: fc.nat(2),
  lines: fc.uniqueArray(
    fc.record({product: pick(PRODUCTS), qty: thousandths, cents: fc.integer({min: 1, max: 5000})}),
    {
      minLength: 1,
      selector: line => line.product,
    },
  ),
  fate: fc.oneof(
    {weight: 2, arbitrary: fc.constant('deliver')},
    {weight: 1, arbitrary: fc.constantFrom('draft', 'cancel', 'wait', 'customer_wish', 'other')},
  ),
  visits: fc.array(visit, {minLength: 1, maxLength: 2}),
  takenBack: fc.option(
    fc.record({
      after: minutes(2),
      reason: fc.constantFrom('Mouldy', 'mouldy', 'Wrong item'),
      outcome: fc.constantFrom(null, 'restock' as const, 'write_off' as const, 'reject' as const),
    }),
    {freq: 2},
  ),
});

export const runScript = fc.record({
  product: pick(PRODUCTS),
  after: minutes(10),
  planned: thousandths,
  made: fc.nat(30_000),
  used: thousandths,
});

type ScriptOf<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Script> ? Script : never;
type OrderScript = ScriptOf<typeof orderScript>;

/** One thing that happened to one product, with quantities in thousandths and values in cents. */
export interface Entry {
  kind: 'receipt' | 'delivery' | 'shortfall' | 'return' | 'restock' | 'made' | 'used';
  day: string;
  productId: string;
  qty: number;
  value: number;
  orderId?: string;
  partyId?: string;
  driverId?: string;
  cause?: string;
  planned?: number;
}

export interface Commitment {
  orderId: string;
  type: string;
  partyId: string;
  driverId: string;
  promised: string;
  lines: {productId: string; ordered: number; value: number; filled: number; inFull: boolean; handed: number}[];
  isOpen: boolean;
  deliveredDay?: string;
  firstHandedOn?: string;
  secondsToCheck?: number;
  secondsToDeliver?: number;
}

const qtyText = (qty: number) => (qty / 1000).toFixed(3);
const worth = (qty: number, cents: number) => Math.floor((qty * cents + 500) / 1000);

/** Plays scripts against the server, and keeps its own plain record of what it did. */
export async function openHistory(server: TestServer, timeZone: string) {
  const {manager} = server;
  await manager.updateSettings({body: {timeZone}});
  const category = await manager.createCategory({body: {name: 'Goods'}});
  const productIds: string[] = [];
  for (let index = 0; index < PRODUCTS; index++) {
    const body = {sku: `P${index}`, name: `Product ${index}`, unit: 'kg', salePrice: '1', categoryId: category.id};
    productIds.push((await manager.createProduct({body: {...body, lowStockLevel: String(index * 5)}})).id);
  }
  const parties = {
    sales: [server.customer, await server.addUser('customer')],
    purchase: [server.supplier, await server.addUser('supplier')],
  };
  const drivers = [server.driver, await server.addUser('driver')];
  const entries: Entry[] = [];
  const commitments: Commitment[] = [];
  let now = START;
  const moveClock = (to: number) => server.setClock(new Date((now = to)));
  const today = () => dayOf(now, timeZone);

  async function deliver(script: OrderScript, commitment: Commitment, firstOrderId: string) {
    const {type} = script;
    const {partyId} = commitment;
    let orderId: string | undefined = firstOrderId;
    for (const {checkAfter, signAfter, driver, percents, reason} of script.visits) {
      if (!orderId) return;
      const params: {id: string} = {id: orderId};
      const isFirst = orderId === firstOrderId;
      const driverId = type === 'sales' ? drivers[driver]!.user.id : '';
      const parts = (await manager.getOrder({params})).lines.map(({id: lineId, productId}) => {
        const line = commitment.lines.find(each => each.productId === productId)!;
        const {cents, product} = script.lines[commitment.lines.indexOf(line)]!;
        const owed = line.ordered - line.handed;
        const qty = Math.floor((owed * Math.min(percents[product]!, type === 'sales' ? 100 : 130)) / 100);
        const value = worth(line.handed + qty, cents) - worth(line.handed, cents);
        const rest = worth(line.ordered, cents) - worth(line.handed + qty, cents);
        return {lineId, productId, line, owed, qty, value, rest};
      });

      moveClock(now + checkAfter);
      await manager.checkOrder({
        params,
        body: {lines: parts.map(({lineId, qty}) => ({lineId, qtyCounted: qtyText(qty)}))},
      });
      if (type === 'sales') {
        if ((await manager.getOrder({params})).driverId !== driverId)
          await manager.assignOrder({params, body: {driverId}});
        moveClock(now + signAfter);
        const lines = parts.map(({lineId, qty}) => ({lineId, qtyDelivered: qtyText(qty), reason}));
        const body = {signerName: 'Anh', signedAt: new Date(now).toISOString(), lines};
        await drivers[driver]!.signDelivery({params, body, image: signaturePng()});
      }

      for (const {productId, line, owed, qty, value, rest} of parts) {
        const about = {day: today(), orderId, partyId, driverId, productId};
        if (qty > 0) entries.push({...about, kind: type === 'sales' ? 'delivery' : 'receipt', qty, value});
        if (qty > 0) commitment.firstHandedOn ??= today();
        if (type === 'sales' && qty < owed) {
          entries.push({...about, kind: 'shortfall', qty: owed - qty, value: rest, cause: reason ?? ''});
        }
        if (isFirst) Object.assign(line, {filled: Math.min(value, line.value), inFull: qty >= owed});
        line.handed += qty;
      }
      if (isFirst) {
        const times = {secondsToCheck: checkAfter / 1000, secondsToDeliver: signAfter / 1000};
        Object.assign(commitment, {driverId, deliveredDay: today(), ...times});
      }
      orderId = (await manager.listOrders({query: {parentOrderId: orderId, type}})).items[0]?.id;
    }
  }

  async function takeBack({takenBack, lines}: OrderScript, commitment: Commitment, lineId: string) {
    const {productId, handed} = commitment.lines[0]!;
    const qty = Math.floor(handed / 2);
    if (!takenBack || qty === 0 || commitment.type !== 'sales') return;
    const {after, reason, outcome} = takenBack;
    moveClock(now + after);
    const body = {lines: [{lineId, qty: qtyText(qty), reason}]};
    const {id: orderId} = await manager.createReturn({params: {id: commitment.orderId}, body});
    const {partyId, driverId} = commitment;
    const about = {day: today(), orderId, partyId, driverId, productId, qty, value: worth(qty, lines[0]!.cents)};
    if (outcome !== 'reject') entries.push({...about, kind: 'return', cause: reason.toLowerCase()});
    if (outcome === 'restock') entries.push({...about, kind: 'restock'});
    if (!outcome) return;
    const {items} = await manager.listOutstanding({query: {kind: 'returned', limit: 1}});
    await manager.resolveOutstanding({params: {id: items[0]!.id}, body: {outcome, reason: 'Looked at'}});
  }

  async function playOrder(script: OrderScript) {
    const {type, fate} = script;
    moveClock(START + script.placedAfter);
    const partyId = parties[type][script.party]!.user.partyId!;
    const promised = dayAfter(today(), script.promisedIn);
    const lines = script.lines.map(({product, qty, cents}) => ({
      productId: productIds[product]!,
      qty: qtyText(qty),
      unitPrice: (cents / 100).toFixed(2),
    }));
    const order = await manager.createOrder({body: {type, partyId, lines, dueDate: promised, draft: fate === 'draft'}});
    const params = {id: order.id};
    if (fate === 'cancel') await manager.cancelOrder({params, body: {}});
    if (fate === 'customer_wish' || fate === 'other') {
      await manager.acknowledgeOrder({params, body: {}});
      await manager.stopOrder({params, body: {reason: 'Stopped', cause: fate}});
    }
    // Moving the due date must not move the promise.
    if (fate === 'wait') await manager.rescheduleOrder({params, body: {dueDate: dayAfter(promised, 20)}});
    if (fate === 'draft' || fate === 'cancel' || fate === 'customer_wish') return;

    const commitment: Commitment = {
      ...{orderId: order.id, type, partyId, driverId: '', promised, isOpen: fate !== 'other'},
      lines: script.lines.map(({product, qty, cents}) => ({
        ...{productId: productIds[product]!, ordered: qty, value: worth(qty, cents)},
        ...{filled: 0, inFull: false, handed: 0},
      })),
    };
    commitments.push(commitment);
    if (fate !== 'deliver') return;
    await deliver(script, commitment, order.id);
    await takeBack(script, commitment, order.lines[0]!.id);
  }

  async function playRun({product, after, planned, made, used}: ScriptOf<typeof runScript>) {
    moveClock(START + after);
    const [productId, materialId] = [productIds[product]!, productIds[(product + 1) % PRODUCTS]!];
    const materials = [{productId: materialId, qty: qtyText(used)}];
    const body = {productId, plannedQty: qtyText(planned), dueDate: today(), managerName: 'Lan', materials};
    const params = {id: (await manager.createProductionOrder({body})).id};
    await manager.startProductionOrder({params});
    await manager.completeProductionOrder({params, body: {producedQty: qtyText(made)}});
    entries.push({kind: 'made', day: today(), productId, qty: made, planned, value: 0});
    entries.push({kind: 'used', day: today(), productId: materialId, qty: used, value: 0});
  }

  return {productIds, entries, commitments, playOrder, playRun, moveClock, today};
}

export type History = Awaited<ReturnType<typeof openHistory>>;
