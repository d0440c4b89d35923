import type {Corrections} from '@wdm/domain';
import type {Context} from '../../context';
import {restateRun} from '../../modules/production';
import {bookStock} from '../stockArrivals';

export async function correctRun(
  ctx: Context,
  productionOrderId: string,
  correction: Corrections['run'],
): Promise<void> {
  const {finishedAt, differences} = await restateRun(ctx, productionOrderId, correction);
  await bookStock(
    ctx,
    differences.map(({productId, figure, by}) => ({
      productId,
      kind: figure === 'made' ? 'production_output' : 'production_use',
      qty: figure === 'made' ? by : -by,
      productionOrderId,
      at: finishedAt,
      reason: correction.reason,
    })),
  );
}
