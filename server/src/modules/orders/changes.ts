import {type Change, formatPrice, formatQty, requestedQty} from '@wdm/domain';
import type {Audience, Context} from '../../context';
import {notifyAbout} from './announce';
import {isLive, type LooseLine} from './lines';
import type {OrderRow} from './tables';

/** How each line's figures differ. A line that is new, or taken off, counts as 0 on the other side. */
export function lineChanges({settings}: Context, before: readonly LooseLine[], after: readonly LooseLine[]): Change[] {
  const earlier = new Map(before.filter(isLive).map(line => [line.id, line]));
  return after.flatMap(line => {
    const [was, now] = [earlier.get(line.id), isLive(line) ? line : undefined];
    const change = (
      figure: Change['figure'],
      read: (side: LooseLine) => bigint | null,
      format = formatQty,
    ): Change[] => {
      const [from, to] = [(was && read(was)) ?? 0n, (now && read(now)) ?? 0n];
      return from === to ? [] : [{name: line.name, unit: line.unit, figure, from: format(from), to: format(to)}];
    };
    return [
      ...change('ordered', requestedQty),
      ...(now ? change('loaded', side => side.qtyLoaded) : []),
      ...change(line.qtyLoaded === null ? 'received' : 'delivered', side => side.qtyDelivered),
      ...(was && now
        ? change(
            'price',
            side => side.unitPrice,
            price => formatPrice(price, settings.currency),
          )
        : []),
    ];
  });
}

const MOST_CHANGES_TOLD = 5;

/** Tells the driver of every change, and the company of all but the load, which is the warehouse's own affair. */
export async function notifyOfChanges(
  ctx: Context,
  order: OrderRow,
  kind: 'lines_changed' | 'order_corrected',
  changes: readonly Change[],
): Promise<void> {
  async function tell(to: Audience, told: readonly Change[]) {
    if (told.length === 0) return;
    const others = Math.max(0, told.length - MOST_CHANGES_TOLD);
    const first = JSON.stringify(told.slice(0, MOST_CHANGES_TOLD));
    await notifyAbout(ctx, order, to, kind, {changes: first, others, context: others > 0 ? 'more' : 'listed'});
  }
  await tell(
    {partyId: order.partyId},
    changes.filter(change => change.figure !== 'loaded'),
  );
  await tell({userIds: [order.driverId]}, changes);
}
