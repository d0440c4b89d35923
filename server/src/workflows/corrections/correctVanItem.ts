import type {Corrections} from '@wdm/domain';
import type {Context} from '../../context';
import {resettleVanItem} from '../../modules/stock';
import {announceStockArrived} from '../stockArrivals';
import {noteOutcome} from './noteOutcome';

export async function correctVanItem(
  ctx: Context,
  id: string,
  {outcome, reason}: Corrections['vanItem'],
): Promise<void> {
  const item = await resettleVanItem(ctx, id, outcome);
  if (!item) return;
  await noteOutcome(ctx, item, {from: String(item.outcome), to: outcome}, reason);
  await announceStockArrived(ctx, [item.productId]);
}
