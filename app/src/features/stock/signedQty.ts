import type {Format} from '../../utils/format';

export function signedQty(format: Format, qty: string, unit?: string): string {
  if (qty.startsWith('-')) return `−${format.qty(qty.slice(1), unit)}`;
  return `${qty === '0' ? '' : '+'}${format.qty(qty, unit)}`;
}
