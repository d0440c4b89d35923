import {assertUnchanged, formatQty, type ProductionResult} from '@wdm/domain';
import type {Context} from '../context';
import {markRunDone} from '../modules/production';
import type {Movement} from '../modules/stock';
import {bookStock} from './stockArrivals';

export async function finishRun(ctx: Context, productionOrderId: string, result: ProductionResult): Promise<void> {
  const run = await markRunDone(ctx, productionOrderId, result);
  if (result.plannedMaterials) {
    const planned = run.materials.filter(({qty}) => qty > 0n);
    assertUnchanged({plannedMaterials: planned.map(({productId, qty}) => ({productId, qty: formatQty(qty)}))}, result);
  }
  await bookStock(ctx, [
    ...run.materials.map(({productId, usedQty}): Movement => ({
      productId,
      kind: 'production_use',
      qty: -usedQty,
      productionOrderId,
    })),
    {productId: run.productId, kind: 'production_output', qty: run.producedQty, productionOrderId},
  ]);
}
