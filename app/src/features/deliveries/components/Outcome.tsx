import {parseQty, type OrderLine} from '@wdm/domain';
import {Remark} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useFormat} from '../../../store/settings';
import {strings} from '../strings';

interface OutcomeProps {
  lines: OrderLine[];
  qtyOf: (line: OrderLine) => string;
  remainderDay: string;
}

/** A delivery in one sentence. */
export function Outcome({lines, qtyOf, remainderDay}: OutcomeProps) {
  const t = useStrings(strings);
  const day = useFormat().day(remainderDay);
  const count = lines.filter(line => parseQty(qtyOf(line)) < parseQty(line.qtyOrdered)).length;
  if (count === 0) return <Remark icon="check-circle" tone="success" text={t('allDelivered')} />;
  const nothing = lines.every(line => parseQty(qtyOf(line)) === 0n);
  return <Remark icon="update" tone="warning" text={t(nothing ? 'nothingDelivered' : 'linesShort', {count, day})} />;
}
