import {DomainError} from '@wdm/domain';
import type {AnyContext} from '../../context';
import {lockName, type Db} from '../../db';
import {digest} from './secrets';
import {normaliseIdentifier} from './users';

// Wrong passwords are counted three ways: for a name from one source, for the name, and for the source.
// Only a source is ever made to wait, never an account, so that a stranger cannot lock its owner out.
const FREE_TRIES = 5;
const FREE_TRIES_UNDER_ATTACK = 1;
const ATTACK_THRESHOLD = 20;
const FREE_TRIES_PER_SOURCE = 50;
const MAX_WAIT_MINUTES = 15;
const MINUTE_MS = 60_000;
const FORGET_AFTER_MS = 60 * MINUTE_MS;
const ANY = '*';

export interface Attempt {
  /** As typed. Names that exist and names that do not are counted alike. */
  identifier: string;
  /** A network, or a device or sign-in that has proved the password before. */
  source: string;
  trusted: boolean;
}

// Hashed and cut short, since people type their password into the name field.
const accountKey = (identifier: string) => digest(normaliseIdentifier(identifier)).slice(0, 6);

const forgottenBefore = (now: Date) => new Date(now.getTime() - FORGET_AFTER_MS).toISOString();

function waitEnds(counter: {count: bigint; lastAt: string} | undefined, freeTries: number): number {
  if (!counter || counter.count < freeTries) return 0;
  return Date.parse(counter.lastAt) + Math.min(MAX_WAIT_MINUTES, 2 ** (Number(counter.count) - freeTries)) * MINUTE_MS;
}

export async function assertMayTry(db: Db, now: Date, {identifier, source, trusted}: Attempt): Promise<void> {
  const account = accountKey(identifier);
  const counters = await db
    .selectFrom('sign_in_failures')
    .selectAll()
    .where('account', 'in', [account, ANY])
    .where('source', 'in', [source, ANY])
    .where('lastAt', '>', forgottenBefore(now))
    .execute();
  const counter = (of: string, from: string) => counters.find(row => row.account === of && row.source === from);

  const underAttack = !trusted && (counter(account, ANY)?.count ?? 0) >= ATTACK_THRESHOLD;
  const until = Math.max(
    waitEnds(counter(account, source), underAttack ? FREE_TRIES_UNDER_ATTACK : FREE_TRIES),
    waitEnds(counter(ANY, source), FREE_TRIES_PER_SOURCE),
  );
  const minutes = Math.ceil((until - now.getTime()) / MINUTE_MS);
  if (minutes > 0) throw new DomainError('too_many_attempts', {minutes});
}

/** Counts a checked password. It asks `assertMayTry` again, in turn, so that guesses sent at once learn nothing more. */
export async function settleAttempt({db, now}: AnyContext, attempt: Attempt, wasRight: boolean): Promise<void> {
  await lockName(db, 'sign_in_failures');
  await assertMayTry(db, now, attempt);
  const {source} = attempt;
  const account = accountKey(attempt.identifier);
  if (wasRight) {
    await db.deleteFrom('sign_in_failures').where('account', '=', account).where('source', '=', source).execute();
    return;
  }
  const first = {count: 1n, lastAt: now.toISOString()};
  await db.deleteFrom('sign_in_failures').where('lastAt', '<=', forgottenBefore(now)).execute();
  await db
    .insertInto('sign_in_failures')
    .values([
      {...first, account, source},
      {...first, account, source: ANY},
      {...first, account: ANY, source},
    ])
    .onConflict(conflict =>
      conflict
        .columns(['account', 'source'])
        .doUpdateSet(eb => ({count: eb('sign_in_failures.count', '+', 1n), lastAt: first.lastAt})),
    )
    .execute();
}

/** Ends every wait that could hold up these names: their own, and those of whole sources. */
export async function forgetFailures(db: Db, identifiers: string[]): Promise<void> {
  await db
    .deleteFrom('sign_in_failures')
    .where('account', 'in', [...identifiers.map(accountKey), ANY])
    .execute();
}
