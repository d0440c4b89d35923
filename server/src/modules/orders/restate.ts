import {netOf} from '@wdm/domain';
import type {AnyContext} from '../../context';
import {allLines} from './lines';
import {saveOrder} from './saveOrder';

/** Amounts are stored in minor units, so the orders that were never placed are worked out again in a new currency. */
export async function restateDrafts(ctx: AnyContext): Promise<void> {
  for (const order of await ctx.db.selectFrom('orders').selectAll().where('placedAt', 'is', null).execute()) {
    const lines = await allLines(ctx.db, order.id);
    for (const line of lines)
      line.amount = netOf({qty: line.qtyOrdered, unitPrice: line.unitPrice}, ctx.settings.currency);
    await saveOrder(ctx, order, order, lines);
  }
}
