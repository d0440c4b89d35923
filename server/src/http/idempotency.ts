import {DomainError, idempotencyKeyField} from '@wdm/domain';
import type {FastifyRequest} from 'fastify';
import {z} from 'zod';
import {type AnyContext, type KeepAnswer, type Runtime, runWrite} from '../context';
import type {Content} from '../idempotency/fingerprint';
import {oncePerKey} from '../idempotency/firstAnswers';
import type {Call, Session} from '../modules/accounts';

export const idempotencyHeader = z.object({'idempotency-key': idempotencyKeyField.optional()});

export interface AnyStepsHandler<Input> {
  inSteps(call: Call<Session>, input: Input, keepAnswer: KeepAnswer<unknown>): Promise<unknown>;
}

const UNANSWERED = new DomainError('not_found');

/** Runs a write of several transactions at most once for the request's key. */
export async function runInSteps<Input>(
  runtime: Runtime,
  {session, headers, ip}: FastifyRequest,
  handler: AnyStepsHandler<Input>,
  {content, input}: {content: Content; input(): Input},
): Promise<string | DomainError> {
  if (!session) throw new DomainError('not_signed_in');
  const {user} = session;
  const idempotencyKey = idempotencyHeader.parse(headers)['idempotency-key'] ?? null;
  const firstAnswerOr = (ctx: AnyContext, answer: () => string | DomainError) =>
    oncePerKey({...ctx, user, idempotencyKey}, content, async () => answer());
  const firstAnswer = async () =>
    idempotencyKey ? runWrite(runtime, {user}, ctx => firstAnswerOr(ctx, () => UNANSWERED)) : UNANSWERED;
  const first = await firstAnswer();
  if (first !== UNANSWERED) return first;

  let own: string | undefined;
  async function keepAnswer(ctx: AnyContext, answer: unknown): Promise<void> {
    own = undefined;
    await firstAnswerOr(ctx, () => (own = JSON.stringify(answer)));
    if (!own) throw new DomainError('idempotency_mismatch');
  }
  try {
    return JSON.stringify(await handler.inSteps({runtime, address: ip, session}, input(), keepAnswer));
  } catch (error) {
    // The same request, sent twice at once, may have been refused only for coming second.
    const twinsAnswer = error instanceof DomainError && !own && (await firstAnswer());
    if (typeof twinsAnswer === 'string') return twinsAnswer;
    throw error;
  }
}
