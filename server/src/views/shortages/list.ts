import {type Day, DomainError, formatQty, sum, type Page, type Shortage, type ShortLine} from '@wdm/domain';
import type {AnyContext} from '../../context';
import {type Db, inBatches, pageOfRows, type PageRequest} from '../../db';
import {productName, selectProducts} from '../../modules/catalogue';
import {vanDriver} from '../../modules/rounds';
import {readDrivers} from '../days/layout';
import {arrivalsOf, draftedQuantities, toArrival} from './arrivals';
import {fromShortSharings, goesShort, type Share, type Sharing, sharingsOf} from './shares';

const neededBy = ({lines}: Sharing): Day | null =>
  lines.reduce<Day | null>(
    (day, line) => (goesShort(line) && (day === null || line.dueDate < day) ? line.dueDate : day),
    null,
  );

async function namesOfProducts(db: Db, sharings: readonly {productId: string}[]) {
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
  const short = await fromShortSharings(db, sharing => ({
    id: sharing.productId,
    key: neededBy(sharing) + sharing.productId,
  }));
  const soonestFirst = short.sort((a, b) => (a.key < b.key ? -1 : 1)).map(({id}) => id);
  const {items, nextCursor} = pageOfRows(soonestFirst, request);
  return {items: await toShortages(db, await sharingsOf(db, items)), nextCursor};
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
  const short = await fromShortSharings(db, sharing =>
    sharing.lines.some(isAffected) ? {unshared: needsSharing(sharing)} : [],
  );
  return {short: short.length, unshared: short.filter(({unshared}) => unshared).length};
}

export async function idsOfShortOrders(db: Db): Promise<Set<string>> {
  return new Set(await fromShortSharings(db, ({lines}) => lines.filter(goesShort).map(line => line.orderId)));
}

/** The lines that each unchecked order will be short of. */
export async function shortLinesOfOrders(db: Db): Promise<(orderId: string) => ShortLine[]> {
  const linesOf = new Map<string, ShortLine[]>();
  const short = await fromShortSharings(db, ({productId, lines}) => {
    for (const {orderId, qty, share, fixed} of lines.filter(goesShort)) {
      const own = linesOf.get(orderId) ?? [];
      own.push({productId, name: '', qty: formatQty(qty), share: formatQty(share), isFixed: fixed !== null});
      linesOf.set(orderId, own);
    }
    return {productId};
  });
  const products = await namesOfProducts(db, short);
  return orderId =>
    (linesOf.get(orderId) ?? []).map(line => Object.assign(line, {name: products.get(line.productId)?.name ?? ''}));
}
