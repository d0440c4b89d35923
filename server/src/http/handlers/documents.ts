import type {documentRoutes} from '@wdm/domain';
import {getDocumentPdf, getLabelSheet, getPickingSlip, listDocuments} from '../../modules/documents';
import type {Handlers} from './types';

export const documentHandlers: Handlers<typeof documentRoutes> = {
  listDocuments: (ctx, {query}) => listDocuments(ctx, query),
  getDocumentPdf: (ctx, {params}) => getDocumentPdf(ctx, params.id),
  getPickingSlip: (ctx, {params}) => getPickingSlip(ctx, params.id),
  getLabelSheet: (ctx, {query}) => getLabelSheet(ctx, query),
};
