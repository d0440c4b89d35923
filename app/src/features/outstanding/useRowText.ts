import {formatQty, parseQty, type Outstanding} from '@wdm/domain';
import type {IconName, Tone} from '../../components/ui';
import {useStrings} from '../../i18n';
import {reasonText} from '../../i18n/reasonText';
import {useFormat} from '../../store/settings';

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

  /** How the row ended, or else whether the goods are there to send. */
  function standing(row: Outstanding): {icon: IconName; tone: Tone; text: string} | null {
    const {outcome, resolvedAt, nextPurchase} = row;
    if (outcome && resolvedAt) {
      const text = joined([t(`outcome.${outcome}`), format.dateTime(resolvedAt), reasonText(row.resolutionReason)]);
      const arrived = outcome === 'delivered' || outcome === 'restock';
      return arrived ? {icon: 'check-circle', tone: 'success', text} : {icon: 'info', tone: 'muted', text};
    }
    if (row.kind === 'returned' || row.partyKind === 'supplier') return null;
    const onHand = parseQty(row.stockOnHand);
    if (onHand >= parseQty(row.qty)) return {icon: 'check-circle', tone: 'success', text: t('stock.enough')};
    const stock = t(onHand > 0n ? 'stock.some' : 'stock.none', {qty: format.qty(row.stockOnHand)});
    const coming = nextPurchase
      ? t('stock.coming', {
          qty: format.qty(nextPurchase.qty),
          code: nextPurchase.code,
          day: format.day(nextPurchase.dueDate),
        })
      : t('stock.notOrdered');
    return {icon: 'schedule', tone: 'warning', text: joined([stock, coming])};
  }

  return {story, standing};
}
