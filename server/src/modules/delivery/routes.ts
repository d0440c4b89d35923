import type {deliveryRoutes, outstandingRoutes} from '@wdm/domain';
import {ok, type Handlers} from '../../http/handlers';
import {listDeliveries} from '../orders/list';
import {asOrder} from '../orders/queries';
import {countOutstanding, getOutstanding, listOutstanding} from './outstandingList';
import {resolveOutstanding} from './resolveOutstanding';
import {createReturn} from './returns';
import {signatureImage} from './signatures';
import {signDelivery, submitForDriver} from './signDelivery';
import {listSubmissions, reviewSubmission} from './submissions';
import {listVanItems, settleVanItem} from './vanItems';
import {acceptDelivery, recordAttempt, startDelivery} from './visits';

export const deliveryHandlers: Handlers<typeof deliveryRoutes & typeof outstandingRoutes> = {
  listDeliveries: (ctx, {query}) => listDeliveries(ctx, query),
  acceptDelivery: (ctx, {params, body}) => asOrder(ctx, acceptDelivery(ctx, params.id, body)),
  startDelivery: (ctx, {params, body}) => asOrder(ctx, startDelivery(ctx, params.id, body)),
  recordAttempt: (ctx, {params, body}) => asOrder(ctx, recordAttempt(ctx, params.id, body)),
  signDelivery: (ctx, {params, body, image}) => signDelivery(ctx, params.id, {...body, image}),
  createReturn: (ctx, {params, body}) => asOrder(ctx, createReturn(ctx, params.id, body)),
  getSignatureImage: (ctx, {params}) => signatureImage(ctx, params.id),
  submitForDriver: (ctx, {params, body, image}) => submitForDriver(ctx, params.id, {...body, image}).then(ok),
  listSubmissions: (ctx, {query}) => listSubmissions(ctx, query),
  reviewSubmission: (ctx, {params, body}) => reviewSubmission(ctx, params.id, body.outcome),

  listOutstanding: (ctx, {query}) => listOutstanding(ctx, query),
  countOutstanding,
  resolveOutstanding: (ctx, {params, body}) =>
    resolveOutstanding(ctx, params.id, body).then(() => getOutstanding(ctx, params.id)),
  listVanItems: (ctx, {query}) => listVanItems(ctx, query),
  settleVanItem: (ctx, {params, body}) => settleVanItem(ctx, params.id, body.outcome).then(ok),
};
