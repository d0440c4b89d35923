import {parseQty, type OrderLine} from '@wdm/domain';
import {FieldError} from '../../../components/form';
import {ReasonField} from '../../../components/form/ReasonField';
import {useStrings} from '../../../i18n';
import {useFormat} from '../../../store/settings';
import {QuantityRow} from '../../deliveries/components/QuantityRow';

export interface ReturnedLine {
  qty: string;
  reason: string;
}

const USUAL_REASONS = ['damaged', 'expired', 'wrong_item'] as const;

export const returnableOf = (line: OrderLine) => parseQty(line.qtyReturnable ?? '0');

interface ReturnRowProps {
  line: OrderLine;
  value: ReturnedLine;
  reasonError: string | undefined;
  onChange: (value: ReturnedLine) => void;
}

export function ReturnRow({line, value, reasonError, onChange}: ReturnRowProps) {
  const t = useStrings('returns');
  const limit = useFormat().qty(line.qtyReturnable ?? '0', line.unit);
  const {name} = line;
  const tooMany = parseQty(value.qty) > returnableOf(line);
  return (
    <QuantityRow
      line={line}
      caption={t('returnable', {qty: limit})}
      inputLabel={t('returnQty', {name})}
      value={value.qty}
      invalid={tooMany}
      onChange={qty => onChange({...value, qty})}>
      {tooMany && <FieldError error={t('tooMany', {qty: limit})} />}
      {parseQty(value.qty) > 0n && (
        <ReasonField
          presets={USUAL_REASONS}
          presetsLabel={t('usualReasons', {name})}
          label={t('reasonFor', {name})}
          value={value.reason}
          onChange={reason => onChange({...value, reason})}
          error={reasonError}
        />
      )}
    </QuantityRow>
  );
}
