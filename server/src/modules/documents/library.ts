import {
  DOCUMENT_KINDS,
  type DocumentKind,
  DomainError,
  formatAmount,
  type IssuedDocument,
  type Page,
} from '@wdm/domain';
import type {Context} from '../../context';
import {newestIds, pageById, type PageRequest, unindexed} from '../../db';
import type {FileResponse} from '../../fileResponse';
import {download, fileNameOf} from './download';

/** A company is a customer or a supplier and never both, so its documents are already the right kinds for it. */
function readableDocuments({db, user}: Context) {
  const all = db.selectFrom('documents');
  if (user.role === 'manager') return all;
  return all.where(eb =>
    unindexed(user.role === 'driver' ? eb('driverId', '=', user.id) : eb('partyId', '=', user.partyId)),
  );
}

function newestDocuments({db, user}: Context, {kind, limit, cursor}: PageRequest & {kind?: DocumentKind}) {
  const parties = user.partyId ? [user.partyId] : db.selectFrom('parties').select('id as value');
  const [owner, ids] = user.role === 'driver' ? ['driverId', [user.id]] : ['partyId', parties];
  const groups = {[owner]: ids, kind: kind ? [kind] : DOCUMENT_KINDS};
  return newestIds(db, {table: 'documents', groups, limit, cursor});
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
  const {orderId, kind} = request;
  if (kind) query = query.where(eb => unindexed(eb('kind', '=', kind)));
  query = orderId ? query.where('orderId', '=', orderId) : query.where('id', 'in', newestDocuments(ctx, request));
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
