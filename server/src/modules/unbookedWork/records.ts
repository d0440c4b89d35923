import {DomainError, type UnbookedWorkInput} from '@wdm/domain';
import type {Context} from '../../context';
import {newId} from '../../db';
import type {UnbookedWorkRow} from './tables';

export type WorkContent = Omit<UnbookedWorkInput, 'signature' | 'driverId' | 'entryId'>;

export const workOf = ({content}: Pick<UnbookedWorkRow, 'content'>): WorkContent => JSON.parse(content);

/** False if that entry was kept before. Nothing is checked until it is booked, since this is its last resort. */
export async function insertUnbookedWork(
  {db, now}: Context,
  {signature, driverId, entryId, ...content}: UnbookedWorkInput & {driverId: string},
): Promise<boolean> {
  const inserted = await db
    .insertInto('unbooked_work')
    .values({
      id: newId(),
      driverId,
      entryId,
      orderId: content.orderId,
      content: JSON.stringify(content),
      signerName: signature?.signerName,
      image: signature && Buffer.from(signature.image, 'base64'),
      receivedAt: now.toISOString(),
    })
    .onConflict(conflict => conflict.columns(['driverId', 'entryId']).doNothing())
    .returning('id')
    .execute();
  return inserted.length > 0;
}

/** Refuses one that someone has reviewed meanwhile. `book` gives the id of the order that it went on. */
export async function settleUnbookedWork(
  {db, now, user}: Context,
  id: string,
  book: ((work: UnbookedWorkRow) => Promise<string | null>) | null,
): Promise<void> {
  const row = db.updateTable('unbooked_work').where('id', '=', id);
  const work = await row
    .set({outcome: book ? 'booked' : 'dismissed', reviewedAt: now.toISOString(), reviewedBy: user.id})
    .where('outcome', 'is', null)
    .returningAll()
    .executeTakeFirst();
  if (!work) {
    const exists = await db.selectFrom('unbooked_work').select('id').where('id', '=', id).executeTakeFirst();
    throw new DomainError(exists ? 'already_resolved' : 'not_found');
  }
  if (book) await row.set({bookedOrderId: await book(work)}).execute();
}
