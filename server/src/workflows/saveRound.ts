import {DomainError, mergeStopOrder, type RoundInput} from '@wdm/domain';
import type {AnyContext} from '../context';
import {inBatches, type Db} from '../db';
import {isActiveDriver} from '../modules/accounts';
import {addRound, announceVans, changeRound, lockRound, partiesOnRound, removeRound} from '../modules/rounds';
import type {VanKey} from '../modules/rounds';
import {stopsOfVan} from '../views/days/layout';

export async function assertDriver(db: Db, driverId: string): Promise<void> {
  if (!(await isActiveDriver(db, driverId))) throw new DomainError('not_a_driver');
}

export const assertCustomers = (db: Db, partyIds: readonly string[]): Promise<void> =>
  inBatches(partyIds, async ids => {
    const found = await db.selectFrom('parties').select('kind').where('id', 'in', ids).execute();
    if (found.filter(party => party.kind === 'customer').length < ids.length) throw new DomainError('not_a_customer');
  });

export async function createRound(ctx: AnyContext, input: RoundInput): Promise<string> {
  if (input.driverId !== null) await assertDriver(ctx.db, input.driverId);
  await assertCustomers(ctx.db, input.partyIds);
  announceVans(ctx, [input.driverId]);
  return addRound(ctx.db, input);
}

export async function updateRound(ctx: AnyContext, id: string, changes: Partial<RoundInput>): Promise<string> {
  const round = await lockRound(ctx.db, id);
  if (changes.driverId && changes.driverId !== round.driverId) await assertDriver(ctx.db, changes.driverId);
  await assertCustomers(ctx.db, changes.partyIds ?? []);
  await changeRound(ctx.db, round, changes);
  announceVans(ctx, [round.driverId, changes.driverId ?? null]);
  return id;
}

export async function deleteRound(ctx: AnyContext, id: string): Promise<void> {
  const round = await lockRound(ctx.db, id);
  await removeRound(ctx.db, round);
  announceVans(ctx, [round.driverId]);
}

export async function saveVanAsRound(
  ctx: AnyContext,
  {day, driverId}: VanKey,
  target: {roundId: string} | {name: string},
): Promise<string> {
  const partyIds = (await stopsOfVan(ctx, day, driverId)).map(stop => stop.partyId);
  if ('name' in target) return createRound(ctx, {name: target.name, driverId, partyIds});
  const {id} = await lockRound(ctx.db, target.roundId);
  return updateRound(ctx, id, {partyIds: mergeStopOrder(await partiesOnRound(ctx.db, id), partyIds)});
}
