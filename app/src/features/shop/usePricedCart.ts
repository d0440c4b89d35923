import {useIsFocused} from '@react-navigation/native';
import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {type CatalogueItem, formatAmount, parsePrice, parseQty, parseTaxRate, priceGoods} from '@wdm/domain';
import {callApi} from '../../services/api';
import type {CartLine} from '../../store/cart';
import {useSettings} from '../../store/settings';

export interface PricedLine extends CartLine {
  priceNow: string;
  priceChanged: boolean;
  /** The unit that the customer chose it in, if that is no longer its unit. */
  unitBefore: string | null;
  wholeUnits: boolean;
  available: boolean;
  mayFollowLater: boolean;
  amount: string;
}

const IDS_PER_REQUEST = 200;

/** Null for a product that is no longer on sale. */
async function fetchProducts(ids: string[]) {
  const products: Record<string, CatalogueItem | null> = Object.fromEntries(ids.map(id => [id, null]));
  for (let start = 0; start < ids.length; start += IDS_PER_REQUEST) {
    const query = {ids: ids.slice(start, start + IDS_PER_REQUEST).join(), limit: IDS_PER_REQUEST};
    for (const product of (await callApi('listCatalogue', {query})).items) products[product.id] = product;
  }
  return products;
}

/** The cart at today's prices, or at the last ones seen until the server answers. */
export function usePricedCart(cartLines: CartLine[]) {
  const {currency} = useSettings();
  const ids = cartLines.map(line => line.id);
  const {data: products, refetch} = useQuery({
    queryKey: ['cartPrices', ids],
    queryFn: () => fetchProducts(ids),
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
    // The cart is on disk already.
    persister: undefined,
  });

  const goods = cartLines.map(line => {
    const available = products?.[line.id] !== null;
    const {name, unit, price: priceNow, taxRate} = products?.[line.id] ?? line;
    const {wholeUnits = false, mayFollowLater = false} = products?.[line.id] ?? {};
    const unitBefore = unit === line.unit ? null : line.unit;
    const priceChanged = parsePrice(priceNow) !== parsePrice(line.price);
    const shown = {
      ...line,
      name,
      unit,
      taxRate,
      unitBefore,
      wholeUnits,
      priceNow,
      priceChanged,
      available,
      mayFollowLater,
    };
    return {
      shown,
      qty: available ? parseQty(line.qty) : 0n,
      unitPrice: parsePrice(priceNow),
      taxRate: parseTaxRate(taxRate),
    };
  });
  const priced = priceGoods(goods, currency);
  const lines = priced.lines.map(({shown, net}): PricedLine => ({...shown, amount: formatAmount(net, currency)}));
  return {lines, total: priced.total, tax: priced.tax, refetch};
}
