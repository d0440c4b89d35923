import {type Delivery, groupedBy, type Page, stageOf} from '@wdm/domain';
import {createHash} from 'node:crypto';
import type {Context} from '../../context';
import {pageInOrder, type PageRequest} from '../../db';
import {parseJson} from '../../jsonText';
import {vansOfOrders} from '../days/vansOfOrders';
import {moneyOfDeliveries} from '../doorMoney';
import {detailQuery, detailsViewer} from '../orders/detail';
import {toSummary} from '../orders/summary';
import {goodsToBringBack, lastAttempts, lastSigners} from './extras';

/** A page ends with the order that reaches this many lines, which bounds its memory and its time. */
const LINES_A_PAGE = 2000;

export const ownOrders = ({db, user}: Context) =>
  db
    .selectFrom('orders')
    .select(['id', 'type', 'stage', 'dueDate', 'deliveredAt', 'deliveredDay', 'lineCount', 'partyId', 'failedAttempts'])
    .where('driverId', '=', user.id);

type OwnOrder = Awaited<ReturnType<ReturnType<typeof ownOrders>['execute']>>[number];

export function howManyFitAPage(orders: readonly OwnOrder[]): number {
  let lines = 0;
  return orders.findIndex(order => (lines += Number(order.lineCount)) >= LINES_A_PAGE) + 1 || orders.length;
}

export async function toDeliveries(
  ctx: Context,
  rows: readonly OwnOrder[],
  toBringBack: Awaited<ReturnType<typeof goodsToBringBack>>,
): Promise<Delivery[]> {
  if (rows.length === 0) return [];
  const ids = rows.map(row => row.id);
  const open = rows.filter(row => row.stage !== null);
  const details = await detailQuery(ctx.db)
    .select('parties.deliveryInstructions')
    .where('orders.id', 'in', ids)
    .execute();
  details.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
  const detailsOf = await detailsViewer(ctx, details);
  const vanOf = await vansOfOrders(ctx, open, ctx.user.id);
  const signers = await lastSigners(
    ctx,
    open.map(row => row.partyId),
  );
  const attempts = await lastAttempts(
    ctx,
    open.filter(row => row.failedAttempts > 0n).map(row => row.id),
  );
  const moneyOf = await moneyOfDeliveries(ctx, rows);
  const bringBackOf = groupedBy(toBringBack, item => item.orderId);

  return details.map(row => {
    const order = Object.assign(parseJson(toSummary(ctx, row)), detailsOf(row));
    const isOpen = stageOf(order) !== null;
    const delivery = Object.assign(order, {
      deliveryInstructions: (isOpen && row.deliveryInstructions) || undefined,
      lastSigners: isOpen ? signers.get(order.partyId) : undefined,
      lastAttemptAt: attempts.get(order.id),
      bringBack: bringBackOf(order.id).map(item => item.goods),
      ...moneyOf(order),
    });
    // Moving one stop renumbers the others, which must not make a phone fetch them again.
    const version = createHash('sha256').update(JSON.stringify(delivery)).digest('base64url').slice(0, 10);
    return Object.assign(delivery, {version, stop: isOpen ? vanOf(order.id)?.stop : undefined});
  });
}

export async function listDeliveries(
  ctx: Context,
  request: PageRequest & {delivered?: string},
): Promise<Page<Delivery>> {
  const own = ownOrders(ctx);
  const pageOf = (limit: number) =>
    request.delivered === 'true'
      ? pageInOrder(own.where('deliveredAt', 'is not', null), {...request, limit}, ['deliveredAt', 'id'], 'desc')
      : pageInOrder(own.where('stage', 'is not', null), {...request, limit}, ['dueDate', 'id']);
  const asked = await pageOf(request.limit);
  const fitting = howManyFitAPage(asked.items);
  const page = fitting < asked.items.length ? await pageOf(fitting) : asked;
  return {...page, items: await toDeliveries(ctx, page.items, await goodsToBringBack(ctx))};
}
