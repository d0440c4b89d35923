import type {deliveryRoutes, driverDayRoutes, outstandingRoutes, unbookedWorkRoutes} from '@wdm/domain';
import {signatureImage} from '../../modules/delivery';
import {listDeliveryChanges} from '../../views/driver/changes';
import {listDeliveries} from '../../views/driver/deliveries';
import {asOrder} from '../../views/orders/getOrder';
import {countOutstanding, getOutstanding, listOutstanding} from '../../views/outstanding/list';
import {listVanItems} from '../../views/stock/vanItems';
import {listSubmissions} from '../../views/submissions';
import {getUnbookedWork, listUnbookedWork} from '../../views/unbookedWork';
import {closeRemainders, resolveOutstanding} from '../../workflows/resolveOutstanding';
import {createReturn, resolveReturn} from '../../workflows/returns';
import {reviewSubmission} from '../../workflows/reviewSubmission';
import {sendWithOrder} from '../../workflows/sendWithOrder';
import {signDelivery, submitForDriver} from '../../workflows/signDelivery';
import {keepUnbookedWork, reviewUnbookedWork} from '../../workflows/unbookedWork';
import {settleReturnedLoad} from '../../workflows/vanItems';
import {acceptDelivery, recordAttempt, startDelivery} from '../../workflows/visits';
import {type Handlers, ok} from './types';

export const deliveryHandlers: Handlers<
  typeof deliveryRoutes & typeof driverDayRoutes & typeof unbookedWorkRoutes & typeof outstandingRoutes
> = {
  listDeliveries: (ctx, {query}) => listDeliveries(ctx, query),
  listDeliveryChanges: (ctx, {query}) => listDeliveryChanges(ctx, query),
  acceptDelivery: (ctx, {params, body}) => asOrder(ctx, acceptDelivery(ctx, params.id, body)),
  startDelivery: (ctx, {params, body}) => asOrder(ctx, startDelivery(ctx, params.id, body)),
  recordAttempt: (ctx, {params, body}) => recordAttempt(ctx, params.id, body),
  signDelivery: (ctx, {params, body, image}) => signDelivery(ctx, params.id, {...body, image}),
  createReturn: (ctx, {params, body}) => asOrder(ctx, createReturn(ctx, params.id, body)),
  getSignatureImage: (ctx, {params}) => signatureImage(ctx, params.id),
  submitForDriver: (ctx, {params, body, image}) => submitForDriver(ctx, params.id, {...body, image}).then(ok),
  listSubmissions: (ctx, {query}) => listSubmissions(ctx, query),
  reviewSubmission: (ctx, {params, body}) => reviewSubmission(ctx, params.id, body.outcome),
  keepUnbookedWork: (ctx, {body}) => keepUnbookedWork(ctx, body),
  listUnbookedWork: (ctx, {query}) => listUnbookedWork(ctx, query),
  reviewUnbookedWork: (ctx, {params, body}) =>
    reviewUnbookedWork(ctx, params.id, body).then(() => getUnbookedWork(ctx, params.id)),

  listOutstanding: (ctx, {query}) => listOutstanding(ctx, query),
  countOutstanding,
  resolveOutstanding: (ctx, {params, body}) =>
    resolveOutstanding(ctx, params.id, body).then(() => getOutstanding(ctx, params.id)),
  closeRemainders: (ctx, {body}) => closeRemainders(ctx, body.ids, body.reason),
  sendWithOrder: (ctx, {params, body}) => asOrder(ctx, sendWithOrder(ctx, params.id, body.orderId)),
  resolveReturn: (ctx, {params, body}) => asOrder(ctx, resolveReturn(ctx, params.id, body)),
  listVanItems: (ctx, {query}) => listVanItems(ctx, query),
  settleVanItem: (ctx, {params, body}) => settleReturnedLoad(ctx, [{id: params.id, outcome: body.outcome}]).then(ok),
};
