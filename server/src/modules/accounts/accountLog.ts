import type {AnyContext} from '../../context';
import {newId} from '../../db';
import type {AccountEventTable} from './tables';

type AccountEvent = Pick<AccountEventTable, 'userId' | 'kind'> & {detail?: string; address?: string};

export async function logAccountEvent({db, now}: AnyContext, event: AccountEvent): Promise<void> {
  await db
    .insertInto('account_events')
    .values({id: newId(), at: now.toISOString(), ...event})
    .execute();
}
