import {DomainError, type SignedDeliveryInput} from '@wdm/domain';
import {sql} from 'kysely';
import type {Context} from '../../context';
import {type Db, newId} from '../../db';
import {lockChain} from '../orders';
import type {SubmissionRow} from './tables';

export const contentOf = (submission: Pick<SubmissionRow, 'content'>): SignedDeliveryInput =>
  JSON.parse(submission.content);

/** For a row of `orders`: a signature of it that waits for the manager, or null. */
export const submissionInReview = sql<string | null>`(
  select id from submissions where submissions."orderId" = orders.id and "reviewedAt" is null limit 1)`;

type SubmissionKey = Pick<SubmissionRow, 'orderId' | 'driverId' | 'entryKey'>;

export const isSubmitted = async (db: Db, key: SubmissionKey): Promise<boolean> =>
  (
    await db
      .selectFrom('submissions')
      .select('id')
      .where(eb => eb.and(key))
      .execute()
  ).length > 0;

export async function keepSubmission(
  db: Db,
  submission: SubmissionKey & Pick<SubmissionRow, 'signatureId' | 'cause'>,
  input: SignedDeliveryInput,
): Promise<void> {
  await db
    .insertInto('submissions')
    .values({id: newId(), ...submission, content: JSON.stringify(input)})
    .execute();
}

/** Holds its order's chain, and refuses one that someone has reviewed meanwhile. */
export async function markReviewed(
  ctx: Context,
  id: string,
  outcome: SubmissionRow['outcome'],
): Promise<SubmissionRow> {
  const submission = await ctx.db.selectFrom('submissions').selectAll().where('id', '=', id).executeTakeFirst();
  if (!submission) throw new DomainError('not_found');
  await lockChain(ctx.db, submission.orderId);
  const {numUpdatedRows} = await ctx.db
    .updateTable('submissions')
    .set({outcome, reviewedAt: ctx.now.toISOString(), reviewedBy: ctx.user.id})
    .where('id', '=', id)
    .where('outcome', 'is', null)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) throw new DomainError('already_resolved');
  return submission;
}
