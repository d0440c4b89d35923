import {formatAmount, formatQty, type Outstanding, type Page} from '@wdm/domain';
import {type Expression, type InferResult, sql} from 'kysely';
import type {Context} from '../../context';
import {type Db, numberMarks, pageInOrder} from '../../db';
import {vanDriver} from '../../modules/rounds';
import {type Filter, filteredIds} from './filter';
import {prospectsOf} from './prospects';

// Left joins keep `outstanding` the outer table, so that a page reads only its own rows. They are picked before the
// joins, since PostgreSQL does not reorder more than eight tables.
const outstandingQuery = (db: Db, ids: string[] | Expression<string>) =>
  db
    .selectFrom(db.selectFrom('outstanding').selectAll().where('id', 'in', ids).as('item'))
    .leftJoin('orders', 'orders.id', 'item.orderId')
    .leftJoin('order_lines as line', 'line.id', 'item.orderLineId')
    .leftJoin('parties', 'parties.id', 'item.partyId')
    .leftJoin('stock_levels as level', 'level.productId', 'item.productId')
    .leftJoin('orders as next', 'next.id', 'item.followUpOrderId')
    .leftJoin('order_lines as nextLine', 'nextLine.id', 'item.followUpLineId')
    .leftJoin('users as driver', join =>
      join.on(eb => eb('driver.id', '=', sql<string>`(select ${vanDriver} from orders where orders.id = next.id)`)),
    )
    .selectAll('item')
    .select(['orders.code as orderCode', 'parties.name as partyName', 'parties.kind as partyKind', 'level.onHand'])
    .select(['line.name', 'line.unit', 'line.qtyBefore', 'line.qtyOrdered', 'nextLine.qtyLoaded'])
    .select(['next.code', 'next.status', 'next.dueDate', 'next.revision', 'next.failedAttempts'])
    .select(['driver.id as driverId', 'driver.displayName as driverName']);

type Row = InferResult<ReturnType<typeof outstandingQuery>>[number];

const isOwedToCustomer = (row: Row) =>
  row.outcome === null && row.followUpOrderId !== null && row.partyKind === 'customer';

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

async function toOutstanding(ctx: Context, rows: Row[]): Promise<Outstanding[]> {
  const prospects = await prospectsOf(ctx, rows.filter(isOwedToCustomer));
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
    amount: formatAmount(row.amount, ctx.settings.currency),
    qtyFirstOrdered: formatQty((row.qtyBefore ?? 0n) + (row.qtyOrdered ?? 0n)),
    reason: row.reason,
    shortfallNumber: Number(row.shortfallNumber),
    createdAt: row.createdAt,
    resolved: row.resolvedAt !== null,
    resolvedAt: row.resolvedAt,
    outcome: row.outcome,
    resolutionReason: row.resolutionReason,
    stockOnHand: formatQty(row.onHand ?? 0n),
    ...(isOwedToCustomer(row) ? prospects(row) : {nextPurchase: null}),
    followUpOrderId: row.followUpOrderId,
    followUp: followUpOf(row),
  }));
}

export async function getOutstanding(ctx: Context, id: string): Promise<Outstanding> {
  const [item] = await toOutstanding(ctx, await outstandingQuery(ctx.db, [id]).execute());
  if (!item) throw new Error(`Outstanding ${id} is missing`);
  return item;
}

export async function listOutstanding(ctx: Context, filter: Filter): Promise<Page<Outstanding>> {
  const marks = filter.q ? await numberMarks(ctx.db) : [];
  const query = outstandingQuery(ctx.db, filteredIds(ctx, {...filter, marks}));
  const isOpen = filter.resolved === 'false';
  const page =
    isOpen && filter.by === 'product'
      ? await pageInOrder(query, filter, ['line.name', 'item.productId', 'item.id'])
      : await pageInOrder(query, filter, isOpen ? ['item.partyId', 'item.id'] : ['item.id'], 'desc');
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
