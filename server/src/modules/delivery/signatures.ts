import {bookedTime, type BookedTime, DomainError, type Signature} from '@wdm/domain';
import type {Context} from '../../context';
import {type Db, insertRows, newId, prepared, type Slots} from '../../db';
import {type OrderRow, visibleTo} from '../orders';
import {checkedSignatureImage} from './signatureImage';
import type {SignatureRow} from './tables';

export type SignatureFacts = Omit<SignatureRow, 'image'>;

const SIGNATURE_FACTS = ['id', 'orderId', 'signerName', 'signedAt', 'receivedAt', 'clockFlaggedAt', 'filedAt'] as const;

export const reportedTime = (order: OrderRow, claimedAt: string | undefined, receivedAt: Date): BookedTime =>
  bookedTime(new Date(claimedAt ?? receivedAt), receivedAt, new Date(order.placedAt ?? order.createdAt));

export interface Signing {
  signerName: string;
  signedAt: string;
  image: Buffer | undefined;
}

export async function storeSignature(
  ctx: Context,
  order: OrderRow,
  {signerName, signedAt, image}: Signing,
  state: 'filed' | 'for_review',
): Promise<SignatureFacts> {
  const receivedAt = ctx.now.toISOString();
  const facts = {
    id: newId(),
    orderId: order.id,
    signerName,
    signedAt,
    receivedAt,
    clockFlaggedAt: reportedTime(order, signedAt, ctx.now).flagged ? receivedAt : null,
    filedAt: state === 'filed' ? receivedAt : null,
  };
  await insertRows(ctx.db, 'signatures', [{...facts, image: checkedSignatureImage(image)}]);
  return facts;
}

const filedFor = prepared((db, orderIds: Slots<string[]>) =>
  db.selectFrom('signatures').select(SIGNATURE_FACTS).where('orderId', 'in', orderIds).where('filedAt', 'is not', null),
);

export const filedSignatures = async (db: Db, orderIds: string[]): Promise<SignatureFacts[]> =>
  orderIds.length === 0 ? [] : filedFor(db, orderIds);

export const toSignature = (row: Omit<SignatureFacts, 'filedAt'>): Signature => ({
  id: row.id,
  orderId: row.orderId,
  signerName: row.signerName,
  imageKey: row.id,
  signedAt: row.signedAt,
  receivedAt: row.receivedAt,
  clockFlagged: row.clockFlaggedAt !== null,
});

/** The manager may see any signature; others only the one on an order of theirs. */
export async function signatureImage({db, user}: Context, id: string): Promise<{uri: string}> {
  const signature = await db
    .selectFrom('signatures')
    .select('image')
    .where('id', '=', id)
    .$if(user.role !== 'manager', query =>
      query.where(({exists}) =>
        exists(
          db
            .selectFrom('orders')
            .select('id')
            .where('id', '=', db.selectFrom('signatures').select('orderId').where('id', '=', id))
            .where('signatureId', '=', id)
            .where(visibleTo(user)),
        ),
      ),
    )
    .executeTakeFirst();
  const unbooked = db.selectFrom('unbooked_work').select('image').where('id', '=', id);
  const {image} = signature ?? (user.role === 'manager' ? await unbooked.executeTakeFirst() : undefined) ?? {};
  if (!image) throw new DomainError('not_found');
  return {uri: `data:image/png;base64,${image.toString('base64')}`};
}

/** Makes a signature that waited for review part of its order's record. */
export const fileSignature = ({db, now}: Context, id: string): Promise<SignatureFacts> =>
  db
    .updateTable('signatures')
    .set({filedAt: now.toISOString()})
    .where('id', '=', id)
    .returning(SIGNATURE_FACTS)
    .executeTakeFirstOrThrow();
