import {parseQty, type Order, type OrderLine} from '@wdm/domain';
import {Remark, ValueRow} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useFormat} from '../../../store/settings';

interface OutcomeProps {
  lines: OrderLine[];
  qtyOf: (line: OrderLine) => string;
  /** Null once nothing more is to come. */
  remainderDay: string | null;
}

/** A delivery in one sentence. */
export function Outcome({lines, qtyOf, remainderDay}: OutcomeProps) {
  const t = useStrings('deliveries');
  const format = useFormat();
  const count = lines.filter(line => parseQty(qtyOf(line)) < parseQty(line.qtyOrdered)).length;
  if (count === 0) return <Remark icon="check-circle" tone="success" text={t('allDelivered')} />;
  if (!remainderDay) return <Remark icon="info" tone="muted" text={t('wasShort', {count})} />;
  const key = lines.every(line => parseQty(qtyOf(line)) === 0n) ? 'nothingDelivered' : 'linesShort';
  return <Remark icon="update" tone="warning" text={t(key, {count, day: format.day(remainderDay)})} />;
}

export function DeliveredOutcome({order: {lines, deliveredTotal}, strong}: {order: Order; strong?: boolean}) {
  const t = useStrings('deliveries');
  const format = useFormat();
  const coming = lines.find(line => line.remainder?.state === 'coming')?.remainder;
  return (
    <>
      <Outcome lines={lines} qtyOf={line => line.qtyDelivered ?? '0'} remainderDay={coming?.dueDate ?? null} />
      <ValueRow strong={strong} label={t('invoiced')} value={format.money(deliveredTotal ?? '0')} />
    </>
  );
}
