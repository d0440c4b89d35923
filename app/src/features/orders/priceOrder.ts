import {parsePrice, parseQty, parseTaxRate, priceGoods, type Order} from '@wdm/domain';

/** An order with its tax, as ordered or as delivered. */
export const priceOrder = ({lines}: Order, figure: 'qtyOrdered' | 'qtyDelivered', currency: string) =>
  priceGoods(
    lines.map(line => ({
      qty: parseQty(line[figure] ?? '0'),
      qtyBefore: parseQty(line.qtyBefore),
      unitPrice: parsePrice(line.unitPrice),
      taxRate: parseTaxRate(line.taxRate),
    })),
    currency,
  );
