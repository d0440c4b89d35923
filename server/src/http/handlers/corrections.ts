import {correctionRoutes} from '@wdm/domain';
import {asOrder} from '../../views/orders/getOrder';
import {getOutstanding} from '../../views/outstanding/list';
import {getProductionOrder} from '../../views/production/queries';
import {correctOrder} from '../../workflows/corrections/correctOrder';
import {correctReturned} from '../../workflows/corrections/correctReturned';
import {correctRun} from '../../workflows/corrections/correctRun';
import {correctVanItem} from '../../workflows/corrections/correctVanItem';
import {previewCorrection} from '../../workflows/corrections/preview';
import {type Handlers, ok} from './types';

export const correctionHandlers: Handlers<typeof correctionRoutes> = {
  correctOrder: (ctx, {params, body}) => asOrder(ctx, correctOrder(ctx, params.id, body)),
  correctReturned: async (ctx, {params, body}) => getOutstanding(ctx, await correctReturned(ctx, params.id, body)),
  correctVanItem: (ctx, {params, body}) => correctVanItem(ctx, params.id, body).then(ok),
  correctRun: (ctx, {params, body}) => correctRun(ctx, params.id, body).then(() => getProductionOrder(ctx, params.id)),
  previewCorrection: (ctx, {body}) => previewCorrection(ctx, body),
};
