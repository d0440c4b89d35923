import {MAX_ASKED_REVIEWS, MAX_KNOWN_DELIVERIES, type Delivery, type DeliveryChanges} from '@wdm/domain';

type Ask = (query: {known: string; inReview: string; cursor?: string}) => Promise<DeliveryChanges>;

/** The driver's orders as they are now. Only those that differ from `kept` are downloaded. */
export async function fetchDeliveryChanges(kept: readonly Delivery[], ordersInReview: readonly string[], ask: Ask) {
  const known = kept.filter(order => order.version).slice(0, MAX_KNOWN_DELIVERIES);
  const query = {
    known: known.map(order => order.version).join(),
    inReview: ordersInReview.slice(0, MAX_ASKED_REVIEWS).join(),
  };
  const orders: Delivery[] = [];
  let cursor: string | undefined;
  for (;;) {
    const {items, knownStops, nextCursor, reviews, now, otherCash} = await ask({...query, cursor});
    for (const [index, order] of known.entries()) {
      const stop = knownStops[index];
      if (stop !== null) orders.push((order.stop ?? 0) === stop ? order : {...order, stop: stop || undefined});
    }
    orders.push(...items);
    if (nextCursor === null) return {orders: orders.sort((a, b) => (a.id < b.id ? -1 : 1)), reviews, now, otherCash};
    cursor = nextCursor;
  }
}
