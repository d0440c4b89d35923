import {type Claim, type Day, groupedBy, max, min, shareOut, sum} from '@wdm/domain';
import {sql, type SqlBool} from 'kysely';
import {setImmediate as nextTurn} from 'node:timers/promises';
import {type Db, inBatches} from '../../db';
import type {OrderLineRow} from '../../modules/orders';
import {ON_SHELF, shelfStock} from '../../modules/stock';

export interface Share extends Claim {
  lineId: string;
  orderId: string;
  dueDate: Day;
  isRemainder: boolean;
  share: bigint;
}

/** How one product's supply goes to the lines that wait for it. */
export interface Sharing {
  productId: string;
  onShelf: bigint;
  supply: bigint;
  needed: bigint;
  lines: Share[];
}

export const isShort = ({needed, supply}: Sharing): boolean => needed > supply;
export const goesShort = ({share, qty}: Share): boolean => share < qty;

/** True for a row of `order_lines` that is sold and not yet checked. */
export const WAITS_FOR_CHECK = sql<SqlBool>`(pending = 'sales' and "qtyLoaded" is null)`;

const linesOfRemainders = (db: Db, productIds: string[]) =>
  db
    .selectFrom('outstanding')
    .select('followUpLineId')
    .where('productId', 'in', productIds)
    .where('resolvedAt', 'is', null);

const waitingLines = (db: Db, productIds: string[], onlyRemainders: boolean) =>
  db
    .selectFrom('order_lines as line')
    .innerJoin('orders', 'orders.id', 'line.orderId')
    .select(['line.id', 'line.productId', 'line.orderId', 'line.qtyOrdered', 'line.fixedShare', 'orders.dueDate'])
    .select(sql<string | null>`nullif(line."rootLineId", line.id)`.as('remainderOf'))
    .where(eb =>
      onlyRemainders ? eb('line.id', 'in', linesOfRemainders(db, productIds)) : eb('line.productId', 'in', productIds),
    )
    .where(WAITS_FOR_CHECK)
    .orderBy('line.productId')
    .orderBy(sql`case when line."rootLineId" = line.id then orders."dueDate" else '' end`)
    // A remainder that is short again keeps the place of its chain's first shortfall.
    .orderBy(
      sql`case when line."rootLineId" = line.id then orders."placedAt" else (
        select min("createdAt") from outstanding
        where outstanding."rootLineId" = line."rootLineId" and kind = 'remainder_next_day') end`,
    )
    .orderBy('line.id')
    .execute();

/** Sound goods to come back, by the first line of their chain. */
async function soundGoodsOnVans(db: Db, productIds: string[]): Promise<Map<string | null, bigint>> {
  const rows = await db
    .selectFrom('van_items')
    .select(({fn}) => ['rootLineId', fn.sum<bigint>('qty').as('qty')])
    .where('productId', 'in', productIds)
    .where('settledAt', 'is', null)
    .where('reason', 'is distinct from', 'damaged')
    .groupBy(['productId', 'rootLineId'])
    .execute();
  return new Map(rows.map(row => [row.rootLineId, row.qty]));
}

/** The one answer to who gets what. Where no share is fixed, remainders come first, and can be asked for alone. */
export async function sharingsOf(
  db: Db,
  productIds: readonly string[],
  {onlyRemainders = false} = {},
): Promise<Sharing[]> {
  const sharings: Sharing[] = [];
  await inBatches([...new Set(productIds)], async ids => {
    const [lines, onVans, stockOf] = await Promise.all([
      waitingLines(db, ids, onlyRemainders),
      soundGoodsOnVans(db, ids),
      shelfStock(db, ids),
    ]);
    const linesOf = groupedBy(lines, line => line.productId);

    for (const productId of ids) {
      const onShelf = max(0n, stockOf(productId).onShelf);
      const claims = linesOf(productId).map(line => ({
        lineId: line.id,
        orderId: line.orderId,
        dueDate: line.dueDate,
        isRemainder: line.remainderOf !== null,
        qty: line.qtyOrdered,
        onVan: min(line.qtyOrdered, onVans.get(line.remainderOf) ?? 0n),
        fixed: line.fixedShare,
      }));
      const supply = onShelf + sum(claims.map(claim => claim.onVan));
      const needed = sum(claims.map(claim => claim.qty));
      sharings.push({productId, onShelf, supply, needed, lines: shareOut(onShelf, claims)});
    }
  });
  return sharings;
}

const LINES_AT_ONCE = 2000n;

/**
 * What `read` takes from each product of which some line goes short, be it only by a fixed share that is no longer needed.
 * The database adds up the waiting lines, so those of other products are not read.
 */
export async function fromShortSharings<Item>(db: Db, read: (sharing: Sharing) => Item | Item[]): Promise<Item[]> {
  const onShelf = sql<bigint>`coalesce((
    select ${ON_SHELF} from stock_levels where stock_levels."productId" = order_lines."productId"), 0)`;
  const products = await db
    .selectFrom('order_lines')
    .select(({fn}) => ['productId', fn.countAll<bigint>().as('lines')])
    .where(WAITS_FOR_CHECK)
    .groupBy('productId')
    .having(sql<SqlBool>`sum("qtyOrdered") > ${onShelf} or count("fixedShare") > 0`)
    .execute();
  const batches = [{ids: [] as string[], lines: 0n}];
  for (const {productId, lines} of products) {
    const last = batches.at(-1)!;
    last.ids.push(productId);
    if ((last.lines += lines) >= LINES_AT_ONCE) batches.push({ids: [], lines: 0n});
  }
  const items: Item[][] = [];
  for (const {ids} of batches) {
    await nextTurn();
    items.push((await sharingsOf(db, ids)).filter(({lines}) => lines.some(goesShort)).flatMap(read));
  }
  return items.flat();
}

type CheckedLine = Pick<OrderLineRow, 'id' | 'productId' | 'qtyOrdered' | 'fixedShare'>;

/** What Order check and the slips expect: a fixed share, and otherwise all that was ordered, whatever stock says. */
export async function expectedQuantities(db: Db, lines: readonly CheckedLine[]) {
  const productIds = lines.flatMap(line => (line.fixedShare === null ? [] : line.productId));
  const shares = (await sharingsOf(db, productIds)).flatMap(sharing => sharing.lines);
  const fixed = new Map(shares.flatMap(line => (line.fixed === null ? [] : [[line.lineId, line.share]])));
  return (line: CheckedLine): bigint => fixed.get(line.id) ?? line.qtyOrdered;
}
