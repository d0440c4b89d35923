import {useIsFocused} from '@react-navigation/native';
import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {formatAmount, lineAmount, parseAmount, parsePrice, parseQty, sum, type CatalogueItem} from '@wdm/domain';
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

  const lines = cartLines.map((line): PricedLine => {
    const available = products?.[line.id] !== null;
    const {name, unit, price: priceNow} = products?.[line.id] ?? line;
    const wholeUnits = products?.[line.id]?.wholeUnits ?? false;
    const unitBefore = unit === line.unit ? null : line.unit;
    const amount = available ? lineAmount(parseQty(line.qty), parsePrice(priceNow), currency) : 0n;
    const priceChanged = parsePrice(priceNow) !== parsePrice(line.price);
    return {
      ...line,
      name,
      unit,
      unitBefore,
      wholeUnits,
      priceNow,
      priceChanged,
      available,
      amount: formatAmount(amount, currency),
    };
  });
  const total = formatAmount(sum(lines.map(line => parseAmount(line.amount, currency))), currency);
  return {lines, total, refetch};
}
