import {
  dayIn,
  DomainError,
  isFollowUp,
  RETURN_OUTCOMES,
  type OutstandingOutcome,
  type ReasonCode,
  type ReturnResolution,
} from '@wdm/domain';
import type {AnyContext, Context} from '../../context';
import {type Db, inBatches, insertRows, newId} from '../../db';
import {lockChain, type LooseLine, type OrderLineRow, type OrderRow} from '../orders';
import type {OutstandingRow} from './tables';

export type SettledLine = OrderLineRow & {qtyDelivered: bigint; shortfallReason?: string | null};

const resolution = (ctx: Context, outcome: OutstandingOutcome, resolutionReason: string | null = null) => ({
  outcome,
  resolutionReason,
  resolvedAt: ctx.now.toISOString(),
  resolvedBy: ctx.user.id,
});

type OutstandingContent = Pick<OutstandingRow, 'kind' | 'qty' | 'amount' | 'reason'> &
  Partial<Pick<OutstandingRow, 'shortfallNumber' | 'followUpOrderId' | 'followUpLineId'>>;

export async function insertOutstanding(
  ctx: Context,
  order: OrderRow,
  at: Date,
  entries: readonly [LooseLine, OutstandingContent][],
  closedAtOnceAs?: ReasonCode,
): Promise<void> {
  const day = dayIn(at, ctx.settings.timeZone);
  const rows = entries.map(([line, content]) => ({
    id: newId(),
    orderId: order.id,
    orderLineId: line.id,
    rootLineId: line.rootLineId,
    partyId: order.partyId,
    productId: line.productId,
    shortfallNumber: 0n,
    day,
    createdAt: at.toISOString(),
    ...content,
    ...(closedAtOnceAs && resolution(ctx, 'closed', closedAtOnceAs)),
  }));
  await insertRows(ctx.db, 'outstanding', rows);
}

/** Resolves the remainders that a follow-up carried. Returns how many shortfalls its chain has had. */
export async function settleFollowUp(
  ctx: Context,
  order: OrderRow,
  lines: readonly SettledLine[],
  whenShort: 'carried' | 'closed',
): Promise<bigint> {
  if (!isFollowUp(order)) return 0n;
  let shortfalls = 0n;
  const settle = (settled: SettledLine[], outcome: OutstandingOutcome) =>
    inBatches(settled, async batch => {
      const [row] = await ctx.db
        .updateTable('outstanding')
        .set(resolution(ctx, outcome))
        .where('followUpOrderId', '=', order.id)
        .where(
          'followUpLineId',
          'in',
          batch.map(line => line.id),
        )
        .returning('shortfallNumber')
        .execute();
      shortfalls = row?.shortfallNumber ?? shortfalls;
    });
  await settle(
    lines.filter(line => line.qtyDelivered >= line.qtyOrdered),
    'delivered',
  );
  await settle(
    lines.filter(line => line.qtyDelivered < line.qtyOrdered),
    whenShort,
  );
  return shortfalls;
}

export async function closeRemaindersOn(ctx: Context, followUp: OrderRow, reason: string | null): Promise<void> {
  await ctx.db
    .updateTable('outstanding')
    .set(resolution(ctx, 'closed', reason))
    .where('followUpOrderId', '=', followUp.id)
    .where('outcome', 'is', null)
    .execute();
}

export async function markStockAnnounced({db, now}: AnyContext, id: string): Promise<void> {
  await db.updateTable('outstanding').set({stockAnnouncedAt: now.toISOString()}).where('id', '=', id).execute();
}

/** Refuses if someone has resolved any of them meanwhile. */
const resolveAll = (db: Db, column: 'id' | 'orderLineId', ids: string[], resolved: ReturnType<typeof resolution>) =>
  inBatches(ids, async batch => {
    const {numUpdatedRows} = await db
      .updateTable('outstanding')
      .set(resolved)
      .where(column, 'in', batch)
      .where('outcome', 'is', null)
      .executeTakeFirstOrThrow();
    if (numUpdatedRows < batch.length) throw new DomainError('already_resolved');
  });

/** Holds their chains. */
export async function closeItems(ctx: Context, items: readonly OutstandingRow[], reason?: string): Promise<void> {
  for (const orderId of new Set(items.map(item => item.orderId))) await lockChain(ctx.db, orderId);
  const ids = items.map(item => item.id);
  await resolveAll(ctx.db, 'id', ids, resolution(ctx, 'closed', reason));
}

/** The caller holds the chain of these returned lines. */
export async function resolveReturned(ctx: Context, decisions: ReturnResolution['lines'], reason?: string) {
  for (const outcome of RETURN_OUTCOMES) {
    const lineIds = decisions.flatMap(decision => (decision.outcome === outcome ? decision.lineId : []));
    await resolveAll(ctx.db, 'orderLineId', lineIds, resolution(ctx, outcome, reason));
  }
}

export const readOutstanding = (db: Db, id: string): Promise<OutstandingRow> =>
  db
    .selectFrom('outstanding')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new DomainError('not_found'));

/** Stores what a correction worked out. A remainder of nothing never was one. */
export async function restateOutstanding(db: Db, rows: readonly OutstandingRow[]): Promise<void> {
  await insertRows(db, 'outstanding', rows, ['qty', 'amount', 'outcome']);
  const emptied = rows.filter(row => row.qty === 0n).map(row => row.id);
  await inBatches(emptied, ids => db.deleteFrom('outstanding').where('id', 'in', ids).execute());
}
