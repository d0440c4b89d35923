import type {DeliveryChanges, driverDayRoutes, RouteRequest} from '@wdm/domain';
import {startOfDayIn} from '@wdm/domain';
import type {Context} from '../../context';
import {inBatches, toPage, unindexed} from '../../db';
import {cashForOtherOrders} from '../doorMoney';
import {howManyFitAPage, ownOrders, toDeliveries} from './deliveries';
import {goodsToBringBack} from './extras';

/** How many delivered orders a return can be taken from without a signal, if today's are fewer. */
const KEPT_DELIVERED = 50;
const ORDERS_A_PAGE = 200;

/** The orders that belong on the driver's phone, by id. */
async function ordersToKeep(ctx: Context, withGoodsToBringBack: string[]) {
  const own = ownOrders(ctx);
  const delivered = own.where('deliveredAt', 'is not', null);
  const rows = [
    ...(await own.where('stage', 'is not', null).execute()),
    ...(await delivered.orderBy('deliveredAt', 'desc').orderBy('id', 'desc').limit(KEPT_DELIVERED).execute()),
    ...(await delivered
      .where('deliveredAt', '>=', startOfDayIn(ctx.today, ctx.settings.timeZone).toISOString())
      .execute()),
  ];
  await inBatches([...new Set(withGoodsToBringBack)], async ids => {
    const byId = own.clearWhere().where('id', 'in', ids);
    rows.push(...(await byId.where(eb => unindexed(eb('driverId', '=', ctx.user.id))).execute()));
  });
  return [...new Map(rows.map(row => [row.id, row])).values()].sort((a, b) => (a.id < b.id ? -1 : 1));
}

async function finishedReviews({db, user}: Context, orderIds: string): Promise<DeliveryChanges['reviews']> {
  if (orderIds === '') return [];
  const submissions = await db
    .selectFrom('submissions')
    .select(['entryKey', 'outcome'])
    .where('orderId', 'in', orderIds.split(','))
    .where('driverId', '=', user.id)
    .execute();
  return submissions.flatMap(({entryKey, outcome}) => (outcome ? {entryKey, accepted: outcome !== 'dismissed'} : []));
}

export async function listDeliveryChanges(
  ctx: Context,
  {known, inReview, cursor = ''}: RouteRequest<typeof driverDayRoutes.listDeliveryChanges>['query'],
): Promise<DeliveryChanges> {
  // Read first, so that the orders already show the outcome of each.
  const reviews = await finishedReviews(ctx, inReview);
  const toBringBack = await goodsToBringBack(ctx);
  const all = await ordersToKeep(
    ctx,
    toBringBack.map(item => item.orderId),
  );
  const rest = all.filter(row => row.id > cursor);
  const {items, nextCursor} = toPage(rest, howManyFitAPage(rest.slice(0, ORDERS_A_PAGE)), row => row.id);
  const deliveries = await toDeliveries(ctx, items, toBringBack);

  const versions = known === '' ? [] : known.split(',');
  const stops = new Map(deliveries.map(({version, stop}) => [version, stop ?? 0]));
  const held = new Set<string | undefined>(versions);
  return {
    items: deliveries.filter(({version}) => !held.has(version)),
    knownStops: versions.map(version => stops.get(version) ?? null),
    reviews,
    otherCash: await cashForOtherOrders(
      ctx,
      all.map(row => row.id),
    ),
    now: ctx.now.toISOString(),
    nextCursor,
  };
}
