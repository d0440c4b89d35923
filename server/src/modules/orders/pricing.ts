import {
  assertFitsUnits,
  DomainError,
  formatPrice,
  type OrderLineInput,
  parsePrice,
  parseQty,
  QTY_DECIMALS,
  QTY_DIGITS,
} from '@wdm/domain';
import type {Context} from '../../context';
import {pricedProducts} from '../catalogue';
import type {LineContent} from './lines';
import type {OrderLineRow} from './tables';

const QTY_LIMIT = 10n ** BigInt(QTY_DIGITS + QTY_DECIMALS);

export const lineKey = (line: Pick<OrderLineRow, 'productId' | 'unitPrice'>): string =>
  `${line.productId}@${line.unitPrice}`;

/** Prices what was asked for, and joins lines of one product at one price. `frozen` lines keep the price they have. */
export async function priceLines(
  ctx: Context,
  party: {id: string; kind: 'customer' | 'supplier'},
  inputs: readonly OrderLineInput[],
  frozen: readonly OrderLineRow[] = [],
): Promise<LineContent[]> {
  const products = await pricedProducts(ctx, party, [...new Set(inputs.map(input => input.productId))]);
  const frozenPrices = new Map(frozen.toReversed().map(line => [line.productId, line.unitPrice]));
  const frozenQty = new Map(frozen.map(line => [lineKey(line), line.qtyOrdered]));
  const lines = new Map<string, LineContent>();

  for (const {productId, qty, unitPrice: override, expectedPrice} of inputs) {
    const product = products.get(productId);
    if (!product) throw new DomainError('unknown_product');
    const {sku, name, unit, taxRate} = product;
    const withheld = product.archived || (!product.listed && ctx.user.role !== 'manager');
    if (withheld && !frozenPrices.has(productId)) throw new DomainError('product_unavailable', {product: name});
    if (override !== undefined && ctx.user.role !== 'manager') throw new DomainError('forbidden');

    const usualPrice = frozenPrices.get(productId) ?? product.price;
    const unitPrice = override === undefined ? usualPrice : parsePrice(override);
    if (unitPrice === null) throw new DomainError('no_supplier_price', {product: name});
    if (expectedPrice !== undefined && parsePrice(expectedPrice) !== unitPrice) {
      throw new DomainError('price_changed', {product: name, price: formatPrice(unitPrice, ctx.settings.currency)});
    }

    const key = lineKey({productId, unitPrice});
    assertFitsUnits(parseQty(qty), product, frozenQty.get(key));
    const qtyOrdered = parseQty(qty) + (lines.get(key)?.qtyOrdered ?? 0n);
    if (qtyOrdered >= QTY_LIMIT) throw new DomainError('line_too_large', {product: name});
    const priceOverriddenAt = unitPrice === usualPrice ? null : ctx.now.toISOString();
    lines.set(key, {productId, sku, name, unit, qtyOrdered, unitPrice, taxRate, priceOverriddenAt});
  }
  return [...lines.values()];
}
