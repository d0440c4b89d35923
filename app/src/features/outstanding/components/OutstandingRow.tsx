import {formatQty, parseQty, type Outstanding} from '@wdm/domain';
import type {ReactNode} from 'react';
import {OutcomeCorrection} from '../../../components/correction/OutcomeCorrection';
import {Column, CountBubble, Remark, Row, Text} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {reasonText} from '../../../i18n/reasonText';
import {useFormat} from '../../../store/settings';

export function OutstandingRow({row, trailing}: {row: Outstanding; trailing?: ReactNode}) {
  const t = useStrings('outstanding');
  const format = useFormat();

  function story() {
    if (row.kind === 'returned') return [format.qty(row.qty, row.unit), reasonText(row.reason)];
    return [
      row.shortfallNumber > 1 && t('shortfallNumber', {count: row.shortfallNumber}),
      t(`progress.${row.partyKind}`, {
        arrived: format.qty(formatQty(parseQty(row.qtyFirstOrdered) - parseQty(row.qty))),
        ordered: format.qty(row.qtyFirstOrdered),
      }),
      reasonText(row.reason),
    ];
  }

  return (
    <Column gap="xs">
      <Row>
        <CountBubble count={format.qty(row.qty)} />
        <Text grow>{row.name}</Text>
      </Row>
      <Row>
        <Column grow gap="none">
          <Text size="small" tone="muted">
            {story().filter(Boolean).join(' · ')}
          </Text>
          <Standing row={row} />
        </Column>
        {trailing}
        {row.kind === 'returned' && row.resolved && <OutcomeCorrection subject="returned" item={row} />}
      </Row>
    </Column>
  );
}

/** How the row ended, or else whether the goods are there to send. */
function Standing({row}: {row: Outstanding}) {
  const t = useStrings('outstanding');
  const format = useFormat();
  const {outcome, resolvedAt, nextPurchase} = row;
  if (outcome && resolvedAt) {
    const text = [t(`outcome.${outcome}`), format.dateTime(resolvedAt), reasonText(row.resolutionReason)]
      .filter(Boolean)
      .join(' · ');
    const arrived = outcome === 'delivered' || outcome === 'restock';
    return <Remark icon={arrived ? 'check-circle' : 'info'} tone={arrived ? 'success' : 'muted'} text={text} />;
  }
  if (row.kind === 'returned' || row.partyKind === 'supplier') return null;
  const onHand = parseQty(row.stockOnHand);
  if (onHand >= parseQty(row.qty)) return <Remark icon="check-circle" tone="success" text={t('stock.enough')} />;
  const stock = t(onHand > 0n ? 'stock.some' : 'stock.none', {qty: format.qty(row.stockOnHand)});
  const coming = nextPurchase
    ? t('stock.coming', {
        qty: format.qty(nextPurchase.qty),
        code: nextPurchase.code,
        day: format.day(nextPurchase.dueDate),
      })
    : t('stock.notOrdered');
  return <Remark icon="schedule" tone="warning" text={`${stock} · ${coming}`} />;
}
