import {codeKey, MAX_STOPS, type PartyKind} from '@wdm/domain';
import type {AnyContext} from '../../context';
import type {Db} from '../../db';
import {addRound, announceVans, changeRound, findRoundByName, lockRounds, partiesOnRound} from '../../modules/rounds';
import type {Column} from '../../sheets/columns';
import type {Row} from '../../sheets/Row';

/** The customers that a file puts on one round, with the stop numbers that it gives. */
export interface RoundStops {
  name: string;
  stops: {partyId: string; stop?: number}[];
}

type RowWithStop = Pick<Row<{round: Column; stop: Column}>, 'values' | 'refuse' | 'note' | 'isFirst'>;

/** Each customer's round, and its place there from 1. */
export async function readStops(db: Db): Promise<Map<string, {round: string; stop: string}>> {
  const stops = await db
    .selectFrom('round_stops')
    .innerJoin('rounds', 'rounds.id', 'roundId')
    .select(eb => [
      'partyId',
      'name',
      eb.fn
        .agg('row_number')
        .over(by => by.partitionBy('roundId').orderBy('position'))
        .as('stop'),
    ])
    .execute();
  return new Map(stops.map(({partyId, name, stop}) => [partyId, {round: name, stop: String(stop)}]));
}

export async function stopPlanner(db: Db) {
  const stored = await db
    .selectFrom('rounds')
    .leftJoin('round_stops', 'roundId', 'rounds.id')
    .select(eb => ['name', eb.fn.count('partyId').as('size')])
    .groupBy('name')
    .execute();
  const start = (name: string, size = 0) => ({name, size, changed: false, stops: [] as RoundStops['stops']});
  const rounds = new Map(stored.map(({name, size}) => [codeKey(name), start(name, Number(size))]));

  function roundNamed(row: RowWithStop, name: string) {
    const round = rounds.get(codeKey(name)) ?? start(name);
    if (!rounds.has(codeKey(name))) row.note('new_round', {name});
    rounds.set(codeKey(name), round);
    return round;
  }

  return {
    /** Gives the company's round after this row, spelled as it is stored. */
    plan(row: RowWithStop, party: {id: string; kind: PartyKind; round?: string; stop?: string}): string | undefined {
      const {round: name = party.round, stop} = row.values;
      if (!row.values.round && !stop) return name;
      if (!name) return row.refuse('stop', 'stop_without_round');
      if (party.kind === 'supplier') return row.refuse('round', 'supplier_on_round');
      const round = roundNamed(row, name);
      const joins = round.name !== party.round;
      if (joins && ++round.size > MAX_STOPS) return row.refuse('round', 'too_many_stops');
      if (stop && !row.isFirst('stop', `${stop} ${round.name}`)) return undefined;
      round.changed ||= joins || (stop ?? party.stop) !== party.stop;
      round.stops.push({partyId: party.id, stop: stop ? Number(stop) : undefined});
      return round.name;
    },
    changes: (): RoundStops[] =>
      [...rounds.values()].flatMap(({name, stops, changed}) => (changed ? {name, stops} : [])),
  };
}

/** Numbered stops take their places. The others keep their order around them, and newcomers go last. */
function mergeStops(present: readonly string[], stops: RoundStops['stops']): string[] {
  const numbered = stops.flatMap(({partyId, stop}) => (stop ? {partyId, stop} : [])).sort((a, b) => a.stop - b.stop);
  const others = new Set([...present, ...stops.map(({partyId}) => partyId)]);
  for (const {partyId} of numbered) others.delete(partyId);
  const order = [...others];
  let place = -1;
  for (const {partyId, stop} of numbered) {
    place = Math.max(place + 1, Math.ceil(stop) - 1);
    order.splice(place, 0, partyId);
  }
  return order;
}

export async function saveRoundStops(ctx: AnyContext, {name, stops}: RoundStops): Promise<void> {
  const {db} = ctx;
  await lockRounds(db);
  const round = await findRoundByName(db, name);
  const partyIds = mergeStops(round ? await partiesOnRound(db, round.id) : [], stops);
  if (round) await changeRound(db, round, {partyIds});
  else await addRound(db, {name, driverId: null, partyIds});
  announceVans(ctx, [round?.driverId ?? null]);
}
