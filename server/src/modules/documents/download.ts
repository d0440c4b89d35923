import type {Context} from '../../context';
import type {FileResponse} from '../../fileResponse';
import {print} from './print';
import type {Content, Snapshot} from './snapshot';

export const fileNameOf = (kind: Content['kind'], number: string) => `${kind.replace('_', '-')}-${number}.pdf`;

export async function download(ctx: Context, snapshot: Snapshot): Promise<FileResponse> {
  const {content} = snapshot;
  const signature =
    content.kind === 'delivery_note'
      ? await ctx.db
          .selectFrom('signatures')
          .select('image')
          .where('id', '=', content.signatureId)
          .executeTakeFirstOrThrow()
      : undefined;
  return print(ctx, fileNameOf(content.kind, snapshot.number), {
    kind: 'snapshot',
    snapshot,
    signature: signature?.image,
  });
}
