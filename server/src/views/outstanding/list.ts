import {formatAmount, formatQty, type Outstanding, type Page} from '@wdm/domain';
import {type InferResult, sql} from 'kysely';
import type {Context} from '../../context';
import {type Db, numberMarks, pageInOrder} from '../../db';
import {vanDriver} from '../../modules/rounds';
import {type Filter, filteredIds} from './filter';

// Left joins keep `outstanding` the outer table, so that a page reads only its own rows.
const outstandingQuery = (db: Db) =>
  db
    .selectFrom('outstanding as item')
    .leftJoin('orders', 'orders.id', 'item.orderId')
    .leftJoin('order_lines as line', 'line.id', 'item.orderLineId')
    .leftJoin('parties', 'parties.id', 'item.partyId')
    .leftJoin('stock_levels as level', 'level.productId', 'item.productId')
    .leftJoin('orders as next', 'next.id', 'item.followUpOrderId')
    .leftJoin('users as driver', join =>
      join.on(eb => eb('driver.id', '=', sql<string>`(select ${vanDriver} from orders where orders.id = next.id)`)),
    )
    .selectAll('item')
    .select(['orders.code as orderCode', 'parties.name as partyName', 'parties.kind as partyKind', 'level.onHand'])
    .select(['line.name', 'line.unit', 'line.qtyBefore', 'line.qtyOrdered'])
    .select(['next.code', 'next.status', 'next.dueDate', 'next.revision', 'next.failedAttempts'])
    .select(['driver.id as driverId', 'driver.displayName as driverName']);

type Row = InferResult<ReturnType<typeof outstandingQuery>>[number];

/** The purchase that is due first, for each product that a customer waits for. */
async function nextPurchases(db: Db, rows: Row[]) {
  const waiting = rows.filter(row => row.outcome === null && row.followUpOrderId && row.partyKind === 'customer');
  if (waiting.length === 0) return new Map<string, Outstanding['nextPurchase']>();
  const purchases = await db
    .selectFrom('order_lines as line')
    .innerJoin('orders', 'orders.id', 'line.orderId')
    .select(['line.productId', 'line.orderId', 'line.qtyOrdered', 'orders.code', 'orders.dueDate'])
    .where(
      'line.productId',
      'in',
      waiting.map(row => row.productId),
    )
    .where('line.pending', '=', 'purchase')
    .orderBy('orders.dueDate', 'desc')
    .execute();
  return new Map(
    purchases.map(({productId, qtyOrdered, ...order}) => [productId, {...order, qty: formatQty(qtyOrdered)}]),
  );
}

function followUpOf({
  code,
  status,
  dueDate,
  revision,
  failedAttempts,
  driverId,
  driverName,
}: Row): Outstanding['followUp'] {
  if (code === null || status === null || dueDate === null) return null;
  return {
    code,
    status,
    dueDate,
    revision: Number(revision),
    failedAttempts: Number(failedAttempts),
    driverId,
    driverName,
  };
}

async function toOutstanding({db, settings}: Context, rows: Row[]): Promise<Outstanding[]> {
  const purchases = await nextPurchases(db, rows);
  return rows.map(row => ({
    id: row.id,
    kind: row.kind,
    orderId: row.orderId,
    orderCode: row.orderCode ?? '',
    orderLineId: row.orderLineId,
    partyId: row.partyId,
    partyName: row.partyName ?? '',
    partyKind: row.partyKind ?? 'customer',
    productId: row.productId,
    name: row.name ?? '',
    unit: row.unit ?? '',
    qty: formatQty(row.qty),
    amount: formatAmount(row.amount, settings.currency),
    qtyFirstOrdered: formatQty((row.qtyBefore ?? 0n) + (row.qtyOrdered ?? 0n)),
    reason: row.reason,
    shortfallNumber: Number(row.shortfallNumber),
    createdAt: row.createdAt,
    resolved: row.resolvedAt !== null,
    resolvedAt: row.resolvedAt,
    outcome: row.outcome,
    resolutionReason: row.resolutionReason,
    stockOnHand: formatQty(row.onHand ?? 0n),
    nextPurchase: (row.partyKind === 'customer' && purchases.get(row.productId)) || null,
    followUpOrderId: row.followUpOrderId,
    followUp: followUpOf(row),
  }));
}

export async function getOutstanding(ctx: Context, id: string): Promise<Outstanding> {
  const [item] = await toOutstanding(ctx, await outstandingQuery(ctx.db).where('item.id', '=', id).execute());
  if (!item) throw new Error(`Outstanding ${id} is missing`);
  return item;
}

export async function listOutstanding(ctx: Context, filter: Filter): Promise<Page<Outstanding>> {
  const marks = filter.q ? await numberMarks(ctx.db) : [];
  const query = outstandingQuery(ctx.db).where('item.id', 'in', filteredIds(ctx, {...filter, marks}));
  const page = await pageInOrder(
    query,
    filter,
    filter.resolved === 'false' ? ['item.partyId', 'item.id'] : ['item.id'],
    'desc',
  );
  return {...page, items: await toOutstanding(ctx, page.items)};
}

export async function countOutstanding({db, today}: Context) {
  const count = db.fn.countAll().as('count');
  const open = await db
    .selectFrom('outstanding')
    .leftJoin('orders', 'orders.id', 'outstanding.followUpOrderId')
    .select(['kind', 'dueDate'])
    .where('resolvedAt', 'is', null)
    .execute();
  const toReview = async (table: 'submissions' | 'unbooked_work') =>
    Number((await db.selectFrom(table).select(count).where('reviewedAt', 'is', null).executeTakeFirstOrThrow()).count);
  const vanItems = await db
    .selectFrom('van_items')
    .select(count)
    .where('settledAt', 'is', null)
    .executeTakeFirstOrThrow();
  const returns = open.filter(item => item.kind === 'returned').length;
  return {
    remainders: open.length - returns,
    overdue: open.filter(item => item.dueDate !== null && item.dueDate < today).length,
    returns,
    submissions: (await toReview('submissions')) + (await toReview('unbooked_work')),
    vanItems: Number(vanItems.count),
  };
}
