import type {documentRoutes} from '@wdm/domain';
import type {Handlers} from '../../http/handlers';
import {getLabelSheet} from './labelSheet';
import {getDocumentPdf, listDocuments} from './library';
import {getPickingSlip} from './slips';

export const documentHandlers: Handlers<typeof documentRoutes> = {
  listDocuments: (ctx, {query}) => listDocuments(ctx, query),
  getDocumentPdf: (ctx, {params}) => getDocumentPdf(ctx, params.id),
  getPickingSlip: (ctx, {params}) => getPickingSlip(ctx, params.id),
  getLabelSheet: (ctx, {query}) => getLabelSheet(ctx, query),
};
