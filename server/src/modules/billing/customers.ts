import {DomainError} from '@wdm/domain';
import type {Context} from '../../context';
import type {Db} from '../../db';

export async function requireCustomer(db: Db, partyId: string) {
  const party = await db
    .selectFrom('parties')
    .select(['kind', 'code', 'name'])
    .where('id', '=', partyId)
    .executeTakeFirst();
  if (!party) throw new DomainError('not_found');
  if (party.kind !== 'customer') throw new DomainError('not_a_customer');
  return party;
}

/** Whose books a request reads. Only a manager may choose, and a manager who does not reads everyone's. */
export function readableParty({user}: Context, asked: string | undefined): string | undefined {
  if (user.role === 'manager') return asked;
  if (!user.partyId || (asked && asked !== user.partyId)) throw new DomainError('not_found');
  return user.partyId;
}
