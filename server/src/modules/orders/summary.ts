import {formatAmount, type OrderSummary} from '@wdm/domain';
import type {InferResult} from 'kysely';
import type {Context} from '../../context';
import type {Db} from '../../db';

export const summaryQuery = (db: Db) =>
  db
    .selectFrom('orders')
    .leftJoin('parties', 'parties.id', 'orders.partyId')
    .leftJoin('users', 'users.id', 'orders.driverId')
    .leftJoin('orders as parent', 'parent.id', 'orders.parentOrderId')
    .select([
      'orders.id',
      'orders.code',
      'orders.type',
      'orders.status',
      'orders.partyId',
      'orders.createdBy',
      'orders.createdAt',
      'orders.dueDate',
      'orders.checkedAt',
      'orders.acceptedAt',
      'orders.deliveredAt',
      'orders.stoppedAt',
      'orders.revision',
      'orders.driverId',
      'orders.parentOrderId',
      'orders.total',
      'orders.lineCount',
      'orders.previewLines',
      'orders.shortLines',
      'orders.discrepancyTotal',
      'orders.creditHeldAt',
      'parties.name as partyName',
      'users.displayName as driverName',
      'parent.code as parentOrderCode',
    ]);

type SummaryRow = InferResult<ReturnType<typeof summaryQuery>>[number];

export const seesReceipts = ({user}: Context): boolean => user.role === 'manager' || user.role === 'supplier';

export function toSummary(ctx: Context, row: SummaryRow): OrderSummary {
  const {currency} = ctx.settings;
  const discrepancyTotal = row.discrepancyTotal === null ? null : formatAmount(row.discrepancyTotal, currency);
  return {
    id: row.id,
    code: row.code,
    type: row.type,
    status: row.status,
    partyId: row.partyId,
    partyName: row.partyName ?? '',
    createdBy: row.createdBy,
    createdAt: row.createdAt,
    dueDate: row.dueDate,
    checkedAt: row.checkedAt,
    acceptedAt: row.acceptedAt,
    deliveredAt: row.deliveredAt,
    stoppedAt: row.stoppedAt,
    revision: Number(row.revision),
    driverId: row.driverId,
    driverName: row.driverName,
    parentOrderId: row.parentOrderId,
    parentOrderCode: row.parentOrderCode,
    total: formatAmount(row.total, currency),
    lineCount: Number(row.lineCount),
    previewLines: JSON.parse(row.previewLines),
    hasShortfall: row.shortLines > 0n,
    discrepancyTotal: seesReceipts(ctx) ? discrepancyTotal : undefined,
    overCreditLimit: ctx.user.role === 'manager' ? row.creditHeldAt !== null : undefined,
  };
}
