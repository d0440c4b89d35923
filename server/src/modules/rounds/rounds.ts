import {codeKey, DomainError, type RoundInput} from '@wdm/domain';
import {inBatches, insertRows, lockName, newId, type Db} from '../../db';
import type {RoundRow} from './tables';

/** One lock for all rounds, since a change to one can take customers off the others. */
export const lockRounds = (db: Db): Promise<void> => lockName(db, 'rounds');

export const findRoundByName = (db: Db, name: string): Promise<RoundRow | undefined> =>
  db.selectFrom('rounds').selectAll().where('nameKey', '=', codeKey(name)).executeTakeFirst();

export async function lockRound(db: Db, id: string): Promise<RoundRow> {
  await lockRounds(db);
  const round = await db.selectFrom('rounds').selectAll().where('id', '=', id).executeTakeFirst();
  if (!round) throw new DomainError('not_found');
  return round;
}

export async function partiesOnRound(db: Db, roundId: string): Promise<string[]> {
  const stops = db.selectFrom('round_stops').select('partyId').where('roundId', '=', roundId).orderBy('position');
  return (await stops.execute()).map(stop => stop.partyId);
}

export async function usualCustomersOf(db: Db, driverId: string): Promise<Set<string>> {
  const rounds = db.selectFrom('rounds').select('id').where('driverId', '=', driverId);
  const stops = await db.selectFrom('round_stops').select('partyId').where('roundId', 'in', rounds).execute();
  return new Set(stops.map(stop => stop.partyId));
}

async function nameColumns(db: Db, id: string, name: string) {
  const owner = await findRoundByName(db, name);
  if (owner && owner.id !== id) throw new DomainError('round_exists', {name: owner.name});
  return {name, nameKey: codeKey(name)};
}

const takeOffRounds = (db: Db, partyIds: readonly string[]) =>
  inBatches(partyIds, batch => db.deleteFrom('round_stops').where('partyId', 'in', batch).execute());

async function setStops(db: Db, roundId: string, partyIds: readonly string[]): Promise<void> {
  await db.deleteFrom('round_stops').where('roundId', '=', roundId).execute();
  await takeOffRounds(db, partyIds);
  const stops = partyIds.map((partyId, index) => ({partyId, roundId, position: BigInt(index)}));
  await insertRows(db, 'round_stops', stops);
}

export async function addRound(db: Db, {name, driverId, partyIds}: RoundInput): Promise<string> {
  await lockRounds(db);
  const id = newId();
  await insertRows(db, 'rounds', [{id, ...(await nameColumns(db, id, name)), driverId}]);
  await setStops(db, id, partyIds);
  return id;
}

export async function changeRound(db: Db, round: RoundRow, changes: Partial<RoundInput>): Promise<void> {
  const {name = round.name, driverId = round.driverId, partyIds} = changes;
  const columns = {...(await nameColumns(db, round.id, name)), driverId};
  await db.updateTable('rounds').set(columns).where('id', '=', round.id).execute();
  if (partyIds) await setStops(db, round.id, partyIds);
}

export async function removeRound(db: Db, {id}: RoundRow): Promise<void> {
  await setStops(db, id, []);
  await db.deleteFrom('rounds').where('id', '=', id).execute();
}

/** Makes a customer the last stop of a round, unless it is on it already. Null takes it off its round. */
export async function putOnRound(db: Db, partyId: string, roundId: string | null): Promise<void> {
  await lockRounds(db);
  if (roundId === null) return takeOffRounds(db, [partyId]);
  const round = await lockRound(db, roundId);
  const partyIds = await partiesOnRound(db, roundId);
  if (!partyIds.includes(partyId)) await changeRound(db, round, {partyIds: [...partyIds, partyId]});
}
