import {formatQty, parseQty, SHORTFALL_REASONS, type OrderLine} from '@wdm/domain';
import {FieldError} from '../../../components/form';
import {Chips, Remark} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {fieldErrorText} from '../../../i18n/errorText';
import {reasonText} from '../../../i18n/reasonText';
import type {LineCount} from '../reconcileDraft';
import {RemainderRemark, useOrderedText} from './GoodsRow';
import {QuantityRow} from './QuantityRow';

export const shortOf = (line: OrderLine, count: LineCount) => parseQty(line.qtyOrdered) - parseQty(count.qtyDelivered);

interface ReconcileRowProps {
  line: OrderLine;
  count: LineCount;
  remainderDay: string;
  onChange: (count: LineCount) => void;
}

export function ReconcileRow({line, count, remainderDay, onChange}: ReconcileRowProps) {
  const t = useStrings('deliveries');
  const short = shortOf(line, count);
  const aboveLoad = line.qtyCounted !== null && parseQty(count.qtyDelivered) > parseQty(line.qtyCounted);
  return (
    <QuantityRow
      line={line}
      caption={useOrderedText(line)}
      inputLabel={t('deliveredQty', {name: line.name})}
      value={count.qtyDelivered}
      invalid={short < 0n}
      onChange={qtyDelivered => onChange({...count, qtyDelivered})}>
      {short < 0n ? (
        <FieldError error={fieldErrorText('over_delivery')} />
      ) : (
        aboveLoad && <Remark icon="info" tone="muted" text={t('moreThanLoaded')} />
      )}
      {short > 0n && (
        <>
          <RemainderRemark qty={formatQty(short)} day={remainderDay} />
          <Chips
            wrap
            label={t('whyShort', {name: line.name})}
            options={SHORTFALL_REASONS.map(value => ({value, label: reasonText(value)}))}
            value={count.reason}
            onChange={reason => onChange({...count, reason: reason === count.reason ? null : reason})}
          />
        </>
      )}
    </QuantityRow>
  );
}
