import {formatAmount, type OrderSummary} from '@wdm/domain';
import type {InferResult} from 'kysely';
import type {Context} from '../../context';
import {asJsonText, storedJson, type Db} from '../../db';
import {withFields, type JsonText} from '../../jsonText';
import {dueDateOfDraft} from '../../modules/orders';

export const summaryQuery = (db: Db) =>
  db
    .selectFrom('orders')
    .leftJoin('parties', 'parties.id', 'orders.partyId')
    .leftJoin('users', 'users.id', 'orders.driverId')
    .leftJoin('orders as parent', 'parent.id', 'orders.parentOrderId')
    .select(['orders.id', 'orders.dueDate', 'orders.total', 'orders.shortLines'])
    .select(['orders.deliveredTotal', 'orders.discrepancyTotal', 'orders.rejects', 'orders.creditHeldAt'])
    .select(['orders.type', 'orders.stage', 'orders.deliveredDay', 'orders.status', 'orders.promisedDate'])
    .select(({ref, fn}) =>
      asJsonText(db, {
        id: ref('orders.id'),
        code: ref('orders.code'),
        type: ref('orders.type'),
        status: ref('orders.status'),
        partyId: ref('orders.partyId'),
        partyName: fn.coalesce('orders.finalPartyName', 'parties.name').$notNull(),
        createdBy: ref('orders.createdBy'),
        createdAt: ref('orders.createdAt'),
        checkedAt: ref('orders.checkedAt'),
        acceptedAt: ref('orders.acceptedAt'),
        deliveredAt: ref('orders.deliveredAt'),
        stoppedAt: ref('orders.stoppedAt'),
        revision: ref('orders.revision').$castTo<number>(),
        driverId: ref('orders.driverId'),
        driverName: ref('users.displayName'),
        parentOrderId: ref('orders.parentOrderId'),
        parentOrderCode: ref('parent.code'),
        lineCount: ref('orders.lineCount').$castTo<number>(),
        failedAttempts: ref('orders.failedAttempts').$castTo<number>(),
        previewLines: storedJson<OrderSummary['previewLines']>(db, ref('orders.previewLines')),
      }).as('shownAsStored'),
    );

type SummaryRow = InferResult<ReturnType<typeof summaryQuery>>[number];

export const seesReceipts = ({user}: Context): boolean => user.role === 'manager' || user.role === 'supplier';

export function toSummary(
  ctx: Context,
  row: SummaryRow,
  {van, shortOfStock}: Pick<OrderSummary, 'van' | 'shortOfStock'> = {},
): JsonText<OrderSummary> {
  const {currency} = ctx.settings;
  const ifAny = (amount: bigint | null) => (amount === null ? null : formatAmount(amount, currency));
  return withFields(row.shownAsStored, {
    dueDate: row.status === 'draft' ? dueDateOfDraft(ctx, row) : row.dueDate,
    total: formatAmount(row.total, currency),
    deliveredTotal: ifAny(row.deliveredTotal),
    hasShortfall: row.shortLines > 0n,
    discrepancyTotal: seesReceipts(ctx) ? ifAny(row.discrepancyTotal) : undefined,
    rejects: row.rejects === null ? undefined : JSON.parse(row.rejects),
    overCreditLimit: ctx.user.role === 'manager' ? row.creditHeldAt !== null : undefined,
    awaitingApproval: (ctx.user.role === 'customer' && row.creditHeldAt !== null) || undefined,
    van,
    shortOfStock,
  });
}
