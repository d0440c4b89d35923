import {DomainError, formatPrice, parsePrice} from '@wdm/domain';
import type {AnyContext} from '../../context';
import {inBatches, type Db} from '../../db';
import {getParty} from './parties';
import {assertProductExists} from './productQueries';
import type {CustomerPriceRow} from './tables';

export const saveCustomerPrices = (db: Db, rows: readonly CustomerPriceRow[]) =>
  inBatches(rows, batch =>
    db
      .insertInto('customer_prices')
      .values(batch)
      .onConflict(conflict =>
        conflict.columns(['partyId', 'productId']).doUpdateSet(eb => ({price: eb.ref('excluded.price')})),
      )
      .execute(),
  );

export async function setCustomerPrice(ctx: AnyContext, input: {partyId: string; productId: string; price: string}) {
  const party = await getParty(ctx, input.partyId);
  if (party.kind !== 'customer') throw new DomainError('not_a_customer');
  await assertProductExists(ctx.db, input.productId);
  const price = parsePrice(input.price);
  await saveCustomerPrices(ctx.db, [{...input, price}]);
  return {...input, price: formatPrice(price, ctx.settings.currency)};
}

export async function removeCustomerPrice({db}: AnyContext, partyId: string, productId: string): Promise<void> {
  const {numDeletedRows} = await db
    .deleteFrom('customer_prices')
    .where('partyId', '=', partyId)
    .where('productId', '=', productId)
    .executeTakeFirstOrThrow();
  if (numDeletedRows === 0n) throw new DomainError('not_found');
}
