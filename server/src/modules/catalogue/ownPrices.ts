import {DomainError, formatPrice, parsePrice} from '@wdm/domain';
import type {AnyContext} from '../../context';
import {inBatches, newId, type Db} from '../../db';
import {getParty} from './parties';
import {lockPriceList} from './priceList';
import {assertProductOnSale} from './productQueries';
import type {CustomerPriceRow, PriceListRow} from './tables';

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

/** Each replaces its supplier's price from the same day, if there is one. */
export async function saveSupplierPrices(db: Db, rows: readonly Omit<PriceListRow, 'id'>[]): Promise<void> {
  for (const supplierId of new Set(rows.map(row => row.supplierId).sort())) await lockPriceList(db, supplierId);
  await inBatches(rows, batch =>
    db
      .insertInto('price_list_items')
      .values(batch.map(row => ({id: newId(), ...row})))
      .onConflict(conflict =>
        conflict
          .columns(['supplierId', 'productId', 'effectiveFrom'])
          .doUpdateSet(eb => ({unitPrice: eb.ref('excluded.unitPrice')})),
      )
      .execute(),
  );
}

/** A customer's own price, or a supplier's price from today. */
export async function setOwnPrice(ctx: AnyContext, input: {partyId: string; productId: string; price: string}) {
  const {db, today} = ctx;
  const {partyId, productId} = input;
  const {kind} = await getParty(ctx, partyId);
  await assertProductOnSale(db, productId);
  const price = parsePrice(input.price);
  if (kind === 'customer') await saveCustomerPrices(db, [{partyId, productId, price}]);
  else await saveSupplierPrices(db, [{supplierId: partyId, productId, unitPrice: price, effectiveFrom: today}]);
  return {partyId, productId, price: formatPrice(price, ctx.settings.currency)};
}

/** A supplier's earlier prices go too, since one of them would apply again. Those announced for later stay. */
export async function removeOwnPrice(ctx: AnyContext, partyId: string, productId: string): Promise<void> {
  const {db, today} = ctx;
  const deletion =
    (await getParty(ctx, partyId)).kind === 'customer'
      ? db.deleteFrom('customer_prices').where('partyId', '=', partyId).where('productId', '=', productId)
      : db
          .deleteFrom('price_list_items')
          .where('supplierId', '=', partyId)
          .where('productId', '=', productId)
          .where('effectiveFrom', '<=', today);
  if ((await deletion.executeTakeFirstOrThrow()).numDeletedRows === 0n) throw new DomainError('not_found');
}
