import {DomainError, type Party} from '@wdm/domain';
import type {AnyContext} from '../context';
import {announceVans, putOnRound} from '../modules/rounds';
import {withRound} from '../views/rounds';

/** Saves a company together with its round. Without `roundId` it stays on the round that it has. */
export async function saveParty(ctx: AnyContext, saving: Promise<Party>, roundId?: string | null): Promise<Party> {
  const party = await saving;
  if (roundId && party.kind !== 'customer') throw new DomainError('not_a_customer');
  if (roundId !== undefined) {
    await putOnRound(ctx.db, party.id, roundId);
    announceVans(ctx, []);
  }
  return withRound(ctx, party);
}
