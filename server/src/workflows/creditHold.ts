import {DomainError} from '@wdm/domain';
import type {Context} from '../context';
import {lockName} from '../db';
import type {OrderParty} from '../modules/catalogue';
import {type OrderRow, stepOrder} from '../modules/orders';
import {creditUsed} from '../views/orders/creditUsed';

/** The value for `creditHeldAt`, when `extra` is about to join the party's open orders. */
export async function creditHold({db, now}: Context, party: OrderParty, extra: bigint): Promise<string | null> {
  if (party.kind !== 'customer' || party.creditLimit === null) return null;
  // Two orders placed at once must not both fit under the limit.
  await lockName(db, `credit:${party.id}`);
  const exposure = (await creditUsed(db, party.id)) + extra;
  return exposure > party.creditLimit ? now.toISOString() : null;
}

export async function releaseCreditHold(ctx: Context, order: OrderRow, approved = false): Promise<OrderRow> {
  if (order.creditHeldAt === null) return order;
  if (!approved) throw new DomainError('over_credit_limit');
  return stepOrder(ctx, order, {action: 'approveCredit'});
}
