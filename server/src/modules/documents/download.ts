import type {Context} from '../../context';
import type {FileResponse} from '../../fileResponse';
import type {Content, Snapshot} from './snapshot';

export const pdfFile = (fileName: string, bytes: Buffer): FileResponse => ({
  fileName,
  contentType: 'application/pdf',
  bytes,
});

export const fileNameOf = (kind: Content['kind'], number: string) => `${kind.replace('_', '-')}-${number}.pdf`;

export async function download({db, user}: Context, snapshot: Snapshot): Promise<FileResponse> {
  const {content} = snapshot;
  const signature =
    content.kind === 'delivery_note'
      ? await db
          .selectFrom('signatures')
          .select('image')
          .where('id', '=', content.signatureId)
          .executeTakeFirstOrThrow()
      : undefined;
  // The PDF library and its fonts load on first use, which keeps the server's start quick.
  const {renderSnapshot} = await import('./pdf/orderPapers');
  return pdfFile(
    fileNameOf(content.kind, snapshot.number),
    await renderSnapshot(snapshot, user.locale, signature?.image),
  );
}
