import {
  type CatalogueItem,
  formatPrice,
  formatQty,
  formatTaxRate,
  type Page,
  parseTaxRate,
  type PartyKind,
  type ProductFilter,
} from '@wdm/domain';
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

/** 1 for a customer who pays tax. No tax is kept on purchases. */
const paysTax = (partyId: string | Slots<string>) =>
  sql<bigint | null>`(select 1 - "taxExempt" from parties where id = ${partyId} and kind = 'customer')`.as('paysTax');

const taxRateOf = ({settings}: AnyContext, row: {paysTax: bigint | null; taxRate: bigint | null}): bigint =>
  row.paysTax ? (row.taxRate ?? parseTaxRate(settings.taxRate)) : 0n;

const withOwnPrices = prepared(
  (
    db,
    {
      id,
      isCustomer,
      today,
      productIds,
    }: Slots<{id: string; isCustomer: boolean; today: string; productIds: readonly string[]}>,
  ) =>
    selectProducts(db)
      .select([
        'archivedAt',
        'listed',
        'tolerance',
        'taxRate',
        paysTax(id),
        ownPriceOf({id, kind: isCustomer ? 'customer' : 'supplier'}, today).as('ownPrice'),
      ])
      .where('products.id', 'in', productIds),
);

/** What an order placed today would pay for each product. Unknown ids are left out. */
export async function pricedProducts(
  ctx: AnyContext,
  party: PricedFor,
  productIds: readonly string[],
): Promise<Map<string, PricedProduct>> {
  if (productIds.length === 0) return new Map();
  const {db, today} = ctx;
  const rows = await withOwnPrices(db, {id: party.id, isCustomer: party.kind === 'customer', today, productIds});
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
        taxRate: taxRateOf(ctx, row),
      },
    ]),
  );
}

export async function listCatalogue(ctx: Context, filter: ProductFilter): Promise<Page<CatalogueItem>> {
  const {query} = await matchingProducts(ctx.db, filter);
  const ownPrice = ownPriceOf({id: ctx.user.partyId ?? '', kind: 'customer'}, ctx.today);
  const listed = query
    .where('products.listed', '=', 1n)
    .select([ownPrice.as('ownPrice'), 'taxRate', paysTax(ctx.user.partyId ?? '')]);
  return mapPage(await pageInOrder(listed, filter, BY_NAME), row => ({
    categoryId: row.categoryId,
    price: formatPrice(row.ownPrice ?? row.salePrice, ctx.settings.currency),
    taxRate: formatTaxRate(taxRateOf(ctx, row)),
    ...productName(row),
  }));
}

export async function listPartyProducts(ctx: Context, partyId: string, filter: ProductFilter & {ownPrice?: string}) {
  const party = await getParty(ctx, partyId);
  const ownPrice = ownPriceOf(party, ctx.today);
  const {query} = await matchingProducts(ctx.db, filter);
  const priced = withStock(query)
    .select([ownPrice.as('ownPrice'), 'taxRate', paysTax(partyId)])
    .$if(filter.ownPrice !== undefined, some =>
      some.where(ownPrice, filter.ownPrice === 'true' ? 'is not' : 'is', null),
    );
  const format = (price: bigint | null) => (price === null ? null : formatPrice(price, ctx.settings.currency));
  return mapPage(await pageInOrder(priced, filter, BY_NAME), row => ({
    salePrice: formatPrice(row.salePrice, ctx.settings.currency),
    ownPrice: format(row.ownPrice),
    price: format(priceFor(party, row)),
    taxRate: formatTaxRate(taxRateOf(ctx, row)),
    stockOnHand: formatQty(row.onHand ?? 0n),
    ...productName(row),
  }));
}
