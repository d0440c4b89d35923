import {useIsFocused} from '@react-navigation/native';
import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {formatAmount, lineAmount, parseAmount, parsePrice, parseQty, sum} from '@wdm/domain';
import {callApi} from '../../services/api';
import type {CartLine} from '../../store/cart';
import {useSettings} from '../../store/settings';

export interface PricedLine extends CartLine {
  priceNow: string;
  priceChanged: boolean;
  available: boolean;
  amount: string;
}

const IDS_PER_REQUEST = 200;

/** Null for a product that is no longer on sale. */
async function fetchPrices(ids: string[]) {
  const prices: Record<string, string | null> = Object.fromEntries(ids.map(id => [id, null]));
  for (let start = 0; start < ids.length; start += IDS_PER_REQUEST) {
    const query = {ids: ids.slice(start, start + IDS_PER_REQUEST).join(), limit: IDS_PER_REQUEST};
    for (const {id, price} of (await callApi('listCatalogue', {query})).items) prices[id] = price;
  }
  return prices;
}

/** The cart at today's prices, or at the last ones seen until the server answers. */
export function usePricedCart(cartLines: CartLine[]) {
  const {currency} = useSettings();
  const ids = cartLines.map(line => line.id);
  const {data: prices, refetch} = useQuery({
    queryKey: ['cartPrices', ids],
    queryFn: () => fetchPrices(ids),
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
    // The cart is on disk already.
    persister: undefined,
  });

  const lines = cartLines.map((line): PricedLine => {
    const available = prices?.[line.id] !== null;
    const priceNow = prices?.[line.id] ?? line.price;
    const amount = available ? lineAmount(parseQty(line.qty), parsePrice(priceNow), currency) : 0n;
    const priceChanged = parsePrice(priceNow) !== parsePrice(line.price);
    return {...line, priceNow, priceChanged, available, amount: formatAmount(amount, currency)};
  });
  const total = formatAmount(sum(lines.map(line => parseAmount(line.amount, currency))), currency);
  return {lines, total, refetch};
}
