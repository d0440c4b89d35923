import {sum} from '@wdm/domain';
import type {Db} from '../../db';
import {debtOf} from '../../modules/billing';

/** What counts against a customer's credit limit: their debt and their open orders, with tax. */
export async function creditUsed(db: Db, partyId: string): Promise<bigint> {
  const open = await db
    .selectFrom('orders')
    .select(['total', 'tax'])
    .where('partyId', '=', partyId)
    .where('stage', 'is not', null)
    .execute();
  return (await debtOf(db, partyId)) + sum(open.map(order => order.total + order.tax));
}
