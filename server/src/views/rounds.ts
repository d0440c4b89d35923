import {DomainError, type Page, type Round, type RoundSummary} from '@wdm/domain';
import type {AnyContext} from '../context';
import type {Db} from '../db';

const roundsWithDrivers = (db: Db) =>
  db
    .selectFrom('rounds')
    .leftJoin('users', 'users.id', 'rounds.driverId')
    .select(['rounds.id', 'rounds.name', 'rounds.driverId', 'users.displayName as driverName']);

export async function listRounds({db}: AnyContext): Promise<Page<RoundSummary>> {
  const rounds = await roundsWithDrivers(db)
    .select(eb =>
      eb.selectFrom('round_stops').select(eb.fn.countAll().as('n')).whereRef('roundId', '=', 'rounds.id').as('stops'),
    )
    .orderBy('nameKey')
    .execute();
  return {items: rounds.map(({stops, ...round}) => ({...round, stopCount: Number(stops)})), nextCursor: null};
}

export async function getRound({db}: AnyContext, id: string): Promise<Round> {
  const round = await roundsWithDrivers(db).where('rounds.id', '=', id).executeTakeFirst();
  if (!round) throw new DomainError('not_found');
  const stops = await db
    .selectFrom('round_stops')
    .innerJoin('parties', 'parties.id', 'round_stops.partyId')
    .select(['partyId', 'name', 'address'])
    .where('roundId', '=', id)
    .orderBy('position')
    .execute();
  const partyIds = stops.map(stop => stop.partyId);
  return {...round, stopCount: stops.length, partyIds, stops};
}
