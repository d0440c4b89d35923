import {DomainError, formatAmount, type DocumentKind, type IssuedDocument, type Page} from '@wdm/domain';
import type {Context} from '../../context';
import {pageById, type PageRequest} from '../../db';
import type {FileResponse} from '../../http/handlers';
import {download, fileNameOf} from './download';

/** A company is a customer or a supplier and never both, so its documents are already the right kinds for it. */
function readableDocuments({db, user}: Context) {
  const all = db.selectFrom('documents');
  if (user.role === 'manager') return all;
  return user.role === 'driver' ? all.where('driverId', '=', user.id) : all.where('partyId', '=', user.partyId);
}

export async function listDocuments(
  ctx: Context,
  request: PageRequest & {orderId?: string; kind?: DocumentKind},
): Promise<Page<IssuedDocument>> {
  let query = readableDocuments(ctx).select([
    'id',
    'kind',
    'number',
    'orderId',
    'orderCode',
    'partyId',
    'total',
    'issuedAt',
  ]);
  if (request.orderId) query = query.where('orderId', '=', request.orderId);
  if (request.kind) query = query.where('kind', '=', request.kind);
  const page = await pageById(query, request);
  const items = page.items.map(row => ({
    ...row,
    total: row.total === null ? null : formatAmount(row.total, ctx.settings.currency),
    fileName: fileNameOf(row.kind, row.number),
  }));
  return {...page, items};
}

export async function getDocumentPdf(ctx: Context, id: string): Promise<FileResponse> {
  const document = await readableDocuments(ctx).select('snapshot').where('id', '=', id).executeTakeFirst();
  if (!document) throw new DomainError('not_found');
  return download(ctx, JSON.parse(document.snapshot));
}
