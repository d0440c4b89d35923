import {codeKey, parsePrice, partyInput, priceField, productInput} from '@wdm/domain';
import {currencySymbols} from '../../sheets/numberColumn';
import {type CustomerPriceRow, saveCustomerPrices} from '../../modules/catalogue';
import {type Importer, type Outcome, outcomeOf} from './importer';

export const priceImporter: Importer<'customer' | 'sku' | 'price', {outcome: Outcome; own: CustomerPriceRow}> = {
  columns: {required: ['customer', 'sku', 'price'], optional: []},
  async plan({db, settings}, rows, cells) {
    const customers = await db.selectFrom('parties').select(['codeKey', 'id']).where('kind', '=', 'customer').execute();
    const products = await db.selectFrom('products').select(['skuKey', 'id']).execute();
    const stored = await db.selectFrom('customer_prices').selectAll().execute();
    const customerIds = new Map(customers.map(customer => [customer.codeKey, customer.id]));
    const productIds = new Map(products.map(product => [product.skuKey, product.id]));
    const byPair = new Map(stored.map(own => [own.partyId + own.productId, own]));
    const read = {
      customer: cells.code('customer', partyInput.shape.code),
      sku: cells.code('sku', productInput.shape.sku),
      price: cells.number('price', priceField, currencySymbols(settings.currency)),
    };

    const changes = rows.flatMap(row => {
      const [code, sku, price] = [read.customer(row), read.sku(row), read.price(row)];
      const partyId =
        code && (customerIds.get(codeKey(code)) ?? cells.refuse(row, 'customer', 'No customer has this code'));
      const productId = sku && (productIds.get(codeKey(sku)) ?? cells.refuse(row, 'sku', 'No product has this SKU'));
      if (!partyId || !productId || !cells.isFirst(row, 'sku', partyId + productId) || !price) return [];
      const own = {partyId, productId, price: parsePrice(price)};
      return {outcome: outcomeOf(byPair.get(partyId + productId), own), own};
    });
    return {
      changes,
      save: batch =>
        saveCustomerPrices(
          db,
          batch.map(change => change.own),
        ),
    };
  },
};
