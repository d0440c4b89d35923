import type {documentRoutes} from '@wdm/domain';
import {getDocumentPdf, getLabelSheet, listDocuments} from '../../modules/documents';
import {getDayPapers, getOrderPapers, getPickingSlip} from '../../views/days/papers';
import type {Handlers} from './types';

export const documentHandlers: Handlers<typeof documentRoutes> = {
  listDocuments: (ctx, {query}) => listDocuments(ctx, query),
  getDocumentPdf: (ctx, {params}) => getDocumentPdf(ctx, params.id),
  getPickingSlip: (ctx, {params}) => getPickingSlip(ctx, params.id),
  getDayPapers: (ctx, {params, query}) => getDayPapers(ctx, params.day, query.driverId),
  getOrderPapers: (ctx, {body}) => getOrderPapers(ctx, body.orderIds),
  getLabelSheet: (ctx, {query}) => getLabelSheet(ctx, query),
};
