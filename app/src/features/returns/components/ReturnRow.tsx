import {parseQty, type OrderLine} from '@wdm/domain';
import {FieldError, TextField} from '../../../components/form';
import {Chips} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useFormat} from '../../../store/settings';
import {QuantityRow} from '../../deliveries/components/QuantityRow';

export interface ReturnedLine {
  qty: string;
  reason: string;
}

const USUAL_REASONS = ['damaged', 'expired', 'wrong'] as const;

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
  const setReason = (reason: string) => onChange({...value, reason});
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
        <>
          <TextField label={t('reasonFor', {name})} value={value.reason} onChange={setReason} error={reasonError} />
          <Chips
            wrap
            label={t('usualReasons', {name})}
            options={USUAL_REASONS.map(key => t(`usual.${key}`)).map(label => ({label, value: label}))}
            value={value.reason}
            onChange={setReason}
          />
        </>
      )}
    </QuantityRow>
  );
}
