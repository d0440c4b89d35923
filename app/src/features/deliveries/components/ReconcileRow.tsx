import {formatQty, parseQty, SHORTFALL_REASONS, type OrderLine} from '@wdm/domain';
import {FieldError} from '../../../components/form';
import {Chips, Remark, Text} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {fieldErrorText} from '../../../i18n/errorText';
import {reasonText} from '../../../i18n/reasonText';
import {useFormat} from '../../../store/settings';
import {isNotWanted, shortOf, type LineCount} from '../counts';
import {RemainderRemark, useOrderedText} from './GoodsRow';
import {QuantityRow} from './QuantityRow';

interface ReconcileRowProps {
  line: OrderLine;
  count: LineCount;
  remainderDay: string;
  onChange: (count: LineCount) => void;
}

function Shortfall({line, count, remainderDay, onChange}: ReconcileRowProps) {
  const t = useStrings('deliveries');
  const format = useFormat();
  const {name} = line;
  return (
    <>
      <RemainderRemark qty={formatQty(shortOf(line, count))} day={isNotWanted(count) ? null : remainderDay} />
      <Chips
        wrap
        label={t('whatOfTheRest', {name})}
        options={[
          {value: false, label: format.relativeDay(remainderDay)},
          {value: true, label: t('notWanted')},
        ]}
        value={isNotWanted(count)}
        onChange={notWanted => onChange({...count, notWanted})}
      />
      <Text aria-hidden size="caption" tone="muted">
        {t('reasonOptional')}
      </Text>
      <Chips
        wrap
        label={t('whyShort', {name})}
        options={SHORTFALL_REASONS.map(value => ({value, label: reasonText(value)}))}
        value={count.reason}
        onChange={reason => onChange({...count, reason: reason === count.reason ? null : reason})}
      />
    </>
  );
}

export function ReconcileRow(row: ReconcileRowProps) {
  const t = useStrings('deliveries');
  const {line, count, onChange} = row;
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
      {short > 0n && <Shortfall {...row} />}
    </QuantityRow>
  );
}
