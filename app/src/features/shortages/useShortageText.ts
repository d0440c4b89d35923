import {formatQty, max, parseQty, sum, type Arrival, type Shortage} from '@wdm/domain';
import {useStrings} from '../../i18n';
import {useFormat} from '../../store/settings';

export const shortBy = ({needed, supply}: Shortage): bigint => max(0n, parseQty(needed) - parseQty(supply));
export const totalOf = (arrivals: readonly Arrival[]): bigint => sum(arrivals.map(({qty}) => parseQty(qty)));

/** What a card and a table both say about a short product. */
export function useShortageText() {
  const t = useStrings('shortages');
  const format = useFormat();
  const qty = (value: bigint, unit?: string) => format.qty(formatQty(value), unit);

  function coming(shortage: Shortage) {
    const [first, ...later] = shortage.coming;
    const missing = shortBy(shortage) - totalOf(shortage.coming);
    const parts = [];
    if (first) {
      const facts = {...first, qty: format.qty(first.qty), day: format.day(first.dueDate)};
      parts.push(t(first.dueDate < format.today() ? 'arrivalLate' : 'arrival', facts));
    }
    if (later.length > 0) parts.push(t('moreArrivals', {qty: qty(totalOf(later))}));
    if (missing > 0n && shortage.drafted !== '0') parts.push(t('drafted', {qty: format.qty(shortage.drafted)}));
    else if (missing > 0n) parts.push(first ? t('stillMissing', {qty: qty(missing)}) : t('nothingComing'));
    return {icon: 'schedule', tone: missing > 0n ? 'warning' : 'muted', text: parts.join(' · ')} as const;
  }

  /** Null until the manager has shared it out. */
  function sharing({lines, supply}: Shortage) {
    if (lines.every(line => line.fixed === null)) return null;
    const idle = parseQty(supply) - sum(lines.map(line => parseQty(line.share)));
    return idle > 0n
      ? ({icon: 'call-split', tone: 'warning', text: t('leftOver', {qty: qty(idle)})} as const)
      : ({icon: 'check-circle', tone: 'success', text: t('shared')} as const);
  }

  return {qty, coming, sharing};
}
