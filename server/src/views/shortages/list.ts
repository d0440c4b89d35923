import {type Day, DomainError, formatQty, groupedBy, sum, type Page, type Shortage, type ShortLine} from '@wdm/domain';
import type {AnyContext} from '../../context';
import {type Db, inBatches, pageOfRows, type PageRequest} from '../../db';
import {productName, selectProducts} from '../../modules/catalogue';
import {vanDriver} from '../../modules/rounds';
import {readDrivers} from '../days/layout';
import {arrivalsOf, draftedQuantities, toArrival} from './arrivals';
import {goesShort, type Share, type Sharing, sharingsOf, shortSharings} from './shares';

const neededBy = ({lines}: Sharing): Day | null =>
  lines.reduce<Day | null>(
    (day, line) => (goesShort(line) && (day === null || line.dueDate < day) ? line.dueDate : day),
    null,
  );

async function namesOfProducts(db: Db, sharings: readonly Sharing[]) {
  const names = new Map<string, ReturnType<typeof productName>>();
  await inBatches(sharings, async batch => {
    const ids = batch.map(sharing => sharing.productId);
    for (const row of await selectProducts(db).where('id', 'in', ids).execute()) names.set(row.id, productName(row));
  });
  return names;
}

async function describeOrders(db: Db, lines: readonly Share[]) {
  const orders = new Map<string, {code: string; partyName: string; driverId: string | null}>();
  await inBatches([...new Set(lines.map(line => line.orderId))], async ids => {
    const rows = db
      .selectFrom('orders')
      .innerJoin('parties', 'parties.id', 'orders.partyId')
      .select(['orders.id', 'orders.code', 'parties.name as partyName', vanDriver.as('driverId')])
      .where('orders.id', 'in', ids);
    for (const row of await rows.execute()) orders.set(row.id, row);
  });
  return orders;
}

async function toShortages(db: Db, sharings: readonly Sharing[]): Promise<Shortage[]> {
  const [products, orders, drivers, arrivals, drafted] = await Promise.all([
    namesOfProducts(db, sharings),
    describeOrders(
      db,
      sharings.flatMap(sharing => sharing.lines),
    ),
    readDrivers(db),
    arrivalsOf(
      db,
      sharings.map(sharing => sharing.productId),
    ),
    draftedQuantities(db),
  ]);
  function toLine({orderId, lineId, dueDate, isRemainder, qty, onVan, share, fixed}: Share) {
    const {code = '', partyName = '', driverId = null} = orders.get(orderId) ?? {};
    return {
      orderId,
      orderCode: code,
      lineId,
      partyName,
      driverName: drivers.get(driverId)?.displayName ?? null,
      dueDate,
      isRemainder,
      qty: formatQty(qty),
      onVan: formatQty(onVan),
      share: formatQty(share),
      fixed: fixed === null ? null : formatQty(fixed),
    };
  }
  return sharings.flatMap(sharing => {
    const product = products.get(sharing.productId);
    if (!product) return [];
    const {id: productId, name, unit, wholeUnits} = product;
    return {
      productId,
      name,
      unit,
      wholeUnits,
      needed: formatQty(sharing.needed),
      supply: formatQty(sharing.supply),
      neededBy: neededBy(sharing),
      coming: arrivals(productId).map(toArrival),
      drafted: formatQty(drafted.get(productId) ?? 0n),
      lines: sharing.lines.map(toLine),
    };
  });
}

export async function listShortages({db}: AnyContext, request: PageRequest): Promise<Page<Shortage>> {
  const soonestFirst = (await shortSharings(db))
    .map(sharing => ({sharing, key: neededBy(sharing) + sharing.productId}))
    .sort((a, b) => (a.key < b.key ? -1 : 1))
    .map(({sharing}) => sharing);
  const {items, nextCursor} = pageOfRows(soonestFirst, request);
  return {items: await toShortages(db, items), nextCursor};
}

export async function getShortage({db}: AnyContext, productId: string): Promise<Shortage> {
  const [shortage] = await toShortages(db, await sharingsOf(db, [productId]));
  if (!shortage) throw new DomainError('not_found');
  return shortage;
}

export async function countShortages({db, today}: AnyContext, day?: Day) {
  const isOnDay = ({dueDate}: Share) => day === undefined || day === (dueDate < today ? today : dueDate);
  const isAffected = (line: Share) => goesShort(line) && isOnDay(line);
  const needsSharing = ({lines, supply}: Sharing) =>
    lines.some(line => isAffected(line) && line.fixed === null) || sum(lines.map(line => line.share)) < supply;
  const short = (await shortSharings(db)).filter(({lines}) => lines.some(isAffected));
  return {short: short.length, unshared: short.filter(needsSharing).length};
}

export async function idsOfShortOrders(db: Db): Promise<Set<string>> {
  const lines = (await shortSharings(db)).flatMap(sharing => sharing.lines.filter(goesShort));
  return new Set(lines.map(line => line.orderId));
}

/** The lines that each unchecked order will be short of. */
export async function shortLinesOfOrders(db: Db): Promise<(orderId: string) => ShortLine[]> {
  const sharings = await shortSharings(db);
  const products = await namesOfProducts(db, sharings);
  const linesOf = groupedBy(
    sharings.flatMap(({productId, lines}) => lines.filter(goesShort).map(line => ({productId, line}))),
    ({line}) => line.orderId,
  );
  return orderId =>
    linesOf(orderId).map(({productId, line}) => ({
      productId,
      name: products.get(productId)?.name ?? '',
      qty: formatQty(line.qty),
      share: formatQty(line.share),
      isFixed: line.fixed !== null,
    }));
}
