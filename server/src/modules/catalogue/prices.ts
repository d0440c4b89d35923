import {formatPrice, formatQty, formatTaxRate, parseTaxRate, type PartyKind, type ProductFilter} from '@wdm/domain';
import {expressionBuilder, sql} from 'kysely';
import type {AnyContext, Context} from '../../context';
import {mapPage, pageInOrder, prepared, type Slots, type Tables} from '../../db';
import {getParty} from './parties';
import {BY_NAME, matchingProducts, productName, selectProducts, withStock} from './productQueries';

interface PricedFor {
  id: string;
  kind: PartyKind;
}

export interface PricedProduct {
  sku: string;
  name: string;
  unit: string;
  price: bigint | null;
  archived: boolean;
  listed: boolean;
  wholeUnits: boolean;
  tolerance: bigint;
  /** What this party is charged. */
  taxRate: bigint;
}

/** For each row of `products`: a customer's own price, or a supplier's price in effect on `day`. */
export function ownPriceOf(party: {id: string | Slots<string>; kind: PartyKind}, day: string | Slots<string>) {
  const eb = expressionBuilder<Tables, 'products'>();
  const query =
    party.kind === 'customer'
      ? eb
          .selectFrom('customer_prices')
          .select('price')
          .where('partyId', '=', party.id)
          .whereRef('productId', '=', 'products.id')
      : eb
          .selectFrom('price_list_items')
          .select('unitPrice as price')
          .where('supplierId', '=', party.id)
          .whereRef('productId', '=', 'products.id')
          .where('effectiveFrom', '<=', day)
          .orderBy('effectiveFrom', 'desc')
          .limit(1);
  return eb.parens(query.$asScalar()).$castTo<bigint | null>();
}

const priceFor = ({kind}: PricedFor, row: {ownPrice: bigint | null; salePrice: bigint}) =>
  row.ownPrice ?? (kind === 'customer' ? row.salePrice : null);

/** For each row of `products`: the tax that a party pays on it. None is kept on purchases. */
export const taxRateFor = (partyId: string | Slots<string>, usualRate: bigint | Slots<bigint>) =>
  sql<bigint>`case when exists (select 1 from parties where id = ${partyId} and kind = 'customer' and "taxExempt" = 0)
    then coalesce(products."taxRate", ${usualRate}) else 0 end`.as('taxRate');

interface Pricing {
  id: string;
  isCustomer: boolean;
  today: string;
  usualRate: bigint;
  productIds: readonly string[];
}

const withOwnPrices = prepared((db, {id, isCustomer, today, usualRate, productIds}: Slots<Pricing>) =>
  selectProducts(db)
    .select(['archivedAt', 'listed', 'tolerance', taxRateFor(id, usualRate)])
    .select(ownPriceOf({id, kind: isCustomer ? 'customer' : 'supplier'}, today).as('ownPrice'))
    .where('products.id', 'in', productIds),
);

/** What an order placed today would pay for each product. Unknown ids are left out. */
export async function pricedProducts(
  ctx: AnyContext,
  party: PricedFor,
  productIds: readonly string[],
): Promise<Map<string, PricedProduct>> {
  if (productIds.length === 0) return new Map();
  const rows = await withOwnPrices(ctx.db, {
    id: party.id,
    isCustomer: party.kind === 'customer',
    today: ctx.today,
    usualRate: parseTaxRate(ctx.settings.taxRate),
    productIds,
  });
  return new Map(
    rows.map(row => [
      row.id,
      {
        sku: row.sku,
        name: row.name,
        unit: row.unit,
        price: priceFor(party, row),
        archived: row.archivedAt !== null,
        listed: row.listed === 1n,
        wholeUnits: row.wholeUnits === 1n,
        tolerance: row.tolerance,
        taxRate: row.taxRate,
      },
    ]),
  );
}

export async function listPartyProducts(ctx: Context, partyId: string, filter: ProductFilter & {ownPrice?: string}) {
  const party = await getParty(ctx, partyId);
  const ownPrice = ownPriceOf(party, ctx.today);
  const {query} = await matchingProducts(ctx.db, filter);
  const priced = withStock(query)
    .select([ownPrice.as('ownPrice'), taxRateFor(partyId, parseTaxRate(ctx.settings.taxRate))])
    .$if(filter.ownPrice !== undefined, some =>
      some.where(ownPrice, filter.ownPrice === 'true' ? 'is not' : 'is', null),
    );
  const format = (price: bigint | null) => (price === null ? null : formatPrice(price, ctx.settings.currency));
  return mapPage(await pageInOrder(priced, filter, BY_NAME), row => ({
    salePrice: formatPrice(row.salePrice, ctx.settings.currency),
    ownPrice: format(row.ownPrice),
    price: format(priceFor(party, row)),
    taxRate: formatTaxRate(row.taxRate),
    stockOnHand: formatQty(row.onHand ?? 0n),
    ...productName(row),
  }));
}
