import {formatAmount, formatQty, groupedBy, type Order, type OrderEvent, type OrderSummary} from '@wdm/domain';
import {type InferResult, sql} from 'kysely';
import type {Context} from '../../context';
import {type Db, prepared, type Slots} from '../../db';
import {filedSignatures, submissionInReview, toSignature} from '../../modules/delivery';
import {discrepanciesOf, isLive, linesOfOrders, type Scope, scopeOf, within} from '../../modules/orders';
import {vanDriver} from '../../modules/rounds';
import {lineViewer} from './lineView';
import {seesReceipts, summaryQuery} from './summary';

export const detailQuery = (db: Db) =>
  summaryQuery(db).select([
    'orders.status',
    'orders.deliveredAt',
    'orders.note',
    'orders.qrToken',
    'orders.signatureId',
    vanDriver.as('vanDriverId'),
    submissionInReview.as('submissionId'),
    sql<string>`coalesce(orders."finalPartyAddress", parties.address)`.as('partyAddress'),
    'parties.phone as partyPhone',
  ]);

export type DetailRow = InferResult<ReturnType<typeof detailQuery>>[number];

const eventsOfOrders = (db: Db, ids: Slots<string[]>) =>
  db
    .selectFrom('order_events as event')
    .select(['event.id', 'event.orderId', 'event.kind', 'event.status', 'event.at', 'event.dueDate'])
    .where('event.orderId', 'in', ids)
    .orderBy('event.id', 'desc');

const publicEvents = prepared((db, ids: Slots<string[]>) =>
  eventsOfOrders(db, ids).where('event.kind', 'in', ['status', 'date_changed']),
);

const allEvents = prepared((db, ids: Slots<string[]>) =>
  eventsOfOrders(db, ids)
    .innerJoin('users as author', 'author.id', 'event.userId')
    .leftJoin('users as driver', 'driver.id', 'event.driverId')
    .select(['event.lat', 'event.lng', 'event.reason', 'event.changes', 'event.driverId'])
    .select(['author.displayName as byName', 'driver.displayName as driverName']),
);

async function visibleEvents({db, user}: Context, ids: string[]): Promise<OrderEvent[]> {
  if (user.role !== 'manager') return publicEvents(db, ids);
  return (await allEvents(db, ids)).map(event =>
    Object.assign(event, {changes: JSON.parse(event.changes ?? 'null') ?? undefined}),
  );
}

const childrenInScope = prepared((db, {ids, scope}: Slots<{ids: string[]; scope: Scope}>) =>
  db
    .selectFrom('orders')
    .select(['id', 'parentOrderId', 'code', 'type', 'status', 'dueDate', 'stoppedAt', 'deliveredTotal'])
    .where('parentOrderId', 'in', ids)
    .where(within(scope)),
);

const linkedOrders = async ({db, user}: Context, ids: string[]) =>
  ids.length === 0 ? [] : childrenInScope(db, {ids, scope: scopeOf(user)});

type Details = Omit<Order, keyof OrderSummary> & Pick<Order, 'shortOfStock'>;

/** What the user may see of each order beyond its summary, in the same few queries for one or for a page. */
export async function detailsViewer(ctx: Context, rows: DetailRow[]): Promise<(row: DetailRow) => Details> {
  const {currency} = ctx.settings;
  const idsWhere = (test: (row: DetailRow) => unknown) => rows.filter(test).map(row => row.id);
  const ids = idsWhere(() => true);
  const deliveredIds = idsWhere(row => row.deliveredAt);
  const signedIds = idsWhere(row => row.signatureId);
  const [lines, events, links, filed] = await Promise.all([
    linesOfOrders(ctx.db, ids),
    visibleEvents(ctx, ids),
    linkedOrders(ctx, deliveredIds),
    filedSignatures(ctx.db, signedIds),
  ]);
  const linesOf = groupedBy(lines, line => line.orderId);
  const eventsOf = groupedBy(events, event => event.orderId);
  const linksOf = groupedBy(links, link => link.parentOrderId);
  const signaturesOf = groupedBy(filed, signature => signature.orderId);
  const viewLine = await lineViewer(ctx, rows, linesOf);

  return row => {
    const live = linesOf(row.id).filter(isLive);
    const signatures = signaturesOf(row.id).map(toSignature);
    const order: Details = {
      note: row.note,
      partyAddress: row.partyAddress,
      partyPhone: row.partyPhone || null,
      lines: live.map(line => viewLine(line, row)),
      events: eventsOf(row.id),
      signature: signatures.find(signature => signature.id === row.signatureId) ?? null,
      linkedOrders: linksOf(row.id).map(({parentOrderId, deliveredTotal, ...link}) => ({
        ...link,
        deliveredTotal: deliveredTotal === null ? null : formatAmount(deliveredTotal, currency),
      })),
    };
    if (seesReceipts(ctx) && row.type !== 'return') {
      order.qrToken = row.qrToken;
      order.discrepancies = discrepanciesOf(live, currency).lines.map(({line, net}) => ({
        lineId: line.id,
        difference: formatQty(line.difference),
        amount: formatAmount(net, currency),
        weighed: line.isWeighed || undefined,
      }));
    }
    if (ctx.user.role === 'manager') {
      order.removedLines = linesOf(row.id).flatMap(line => (isLive(line) ? [] : viewLine(line, row)));
      order.otherSignatures = signatures.filter(signature => signature.id !== row.signatureId);
      order.inReview = row.submissionId !== null;
      order.plannedDriverId = row.stage === 'to_check' ? row.vanDriverId : null;
      order.shortOfStock = order.lines.some(line => line.stockAvailable?.startsWith('-'));
    }
    return order;
  };
}
