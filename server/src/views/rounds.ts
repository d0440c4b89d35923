import {DomainError, type Page, type Party, type Round, type RoundSummary} from '@wdm/domain';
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

/** Adds its round to each company of a page. */
export async function withRounds({db}: AnyContext, page: Page<Party>): Promise<Page<Party>> {
  if (page.items.length === 0) return page;
  const partyIds = page.items.map(party => party.id);
  const stops = await db
    .selectFrom('round_stops')
    .innerJoin('rounds', 'rounds.id', 'round_stops.roundId')
    .select(['partyId', 'roundId', 'name as roundName'])
    .where('partyId', 'in', partyIds)
    .execute();
  const rounds = new Map(stops.map(({partyId, ...round}) => [partyId, round]));
  const items = page.items.map(party => ({...party, roundId: null, roundName: null, ...rounds.get(party.id)}));
  return {...page, items};
}

export const withRound = async (ctx: AnyContext, party: Party): Promise<Party> =>
  (await withRounds(ctx, {items: [party], nextCursor: null})).items[0] ?? party;
