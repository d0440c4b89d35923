import {formatQty, parseQty, type Outstanding} from '@wdm/domain';
import type {IconName, Tone} from '../../components/ui';
import {useStrings} from '../../i18n';
import {reasonText} from '../../i18n/reasonText';
import {useFormat} from '../../store/settings';
import {followUpOf} from './followUp';

const joined = (parts: (string | false)[]) => parts.filter(Boolean).join(' · ');

/** What a card and a table both say about a row. */
export function useRowText() {
  const t = useStrings('outstanding');
  const format = useFormat();

  function story(row: Outstanding) {
    if (row.kind === 'returned') return reasonText(row.reason);
    return joined([
      row.shortfallNumber > 1 && t('shortfallNumber', {count: row.shortfallNumber}),
      t(`progress.${row.partyKind}`, {
        arrived: format.qty(formatQty(parseQty(row.qtyFirstOrdered) - parseQty(row.qty))),
        ordered: format.qty(row.qtyFirstOrdered),
      }),
      reasonText(row.reason),
    ]);
  }

  function outlook({expected, nextPurchase}: Outstanding) {
    if (!expected) return t(nextPurchase ? 'stock.tooFewOrdered' : 'stock.notOrdered');
    const {code, dueDate} = expected;
    return t(dueDate < format.today() ? 'stock.overdue' : 'stock.expected', {code, day: format.day(dueDate)});
  }

  /** How the row ended, or else whether the goods are there to send. */
  function standing(row: Outstanding): {icon: IconName; tone: Tone; text: string} | null {
    const {outcome, resolvedAt, share} = row;
    if (outcome && resolvedAt) {
      const text = joined([t(`outcome.${outcome}`), format.dateTime(resolvedAt), reasonText(row.resolutionReason)]);
      const arrived = outcome === 'delivered' || outcome === 'restock';
      return arrived ? {icon: 'check-circle', tone: 'success', text} : {icon: 'info', tone: 'muted', text};
    }
    if (share === undefined) return null;
    const isLoaded = !followUpOf(row)?.can('check');
    if (parseQty(share) >= parseQty(row.qty)) {
      const onVan = row.onVan !== undefined && t('stock.onVan', {qty: format.qty(row.onVan)});
      return {
        icon: 'check-circle',
        tone: 'success',
        text: joined([t(isLoaded ? 'stock.loaded' : 'stock.enough'), onVan]),
      };
    }
    const part = {share: format.qty(share), qty: format.qty(row.qty)};
    const text = isLoaded
      ? t('stock.partLoaded', part)
      : joined([t(share === '0' ? 'stock.none' : 'stock.some', part), outlook(row)]);
    return {icon: 'schedule', tone: 'warning', text};
  }

  /** A remainder's button says what resolving it does. */
  function resolveButton({kind, partyKind, name}: Outstanding) {
    const label = kind === 'returned' ? t('resolved') : t(`close.open.${partyKind}`);
    return {label, 'aria-label': `${label}: ${name}`};
  }

  return {story, standing, resolveButton};
}
