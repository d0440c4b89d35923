import {type Db, prepared, type Slots} from '../../db';
import type {PartyRow} from './tables';

/** What placing an order needs to know of its company. */
export type OrderParty = Pick<PartyRow, 'id' | 'kind' | 'creditLimit' | 'archivedAt'>;

const partyById = prepared((db, id: Slots<string>) =>
  db.selectFrom('parties').select(['id', 'kind', 'creditLimit', 'archivedAt']).where('id', '=', id),
);

export const readOrderParty = async (db: Db, id: string): Promise<OrderParty | undefined> =>
  (await partyById(db, id))[0];
