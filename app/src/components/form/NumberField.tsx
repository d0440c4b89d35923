import {toTypedNumber} from '@wdm/domain';
import {Platform} from 'react-native';
import {useStrings} from '../../i18n';
import {Chips, Column} from '../ui';
import {TextField, type TextFieldProps} from './TextField';
import {useTypedNumber} from './useTypedNumber';

interface NumberFieldProps extends TextFieldProps {
  /** How many decimals the field may hold. Below three, `1,500` needs no question. */
  decimals?: number;
  signed?: boolean;
}

// The decimal pad of iOS has no minus sign.
const SIGNED_KEYPAD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

/** `value` is a decimal string as the API takes it, whatever the language's marks. */
export function NumberField({value, onChange, decimals, signed, error, ...field}: NumberFieldProps) {
  const t = useStrings('common');
  const {text, type, readings, locale} = useTypedNumber(value, onChange, decimals);
  const asking = readings.length > 0;
  return (
    <Column gap="none">
      <TextField
        keyboardType={signed ? SIGNED_KEYPAD : 'decimal-pad'}
        {...field}
        value={text}
        onChange={type}
        error={asking ? t('whichNumber') : error}
      />
      {asking && (
        <Chips
          wrap
          label={t('whichNumber')}
          options={readings.map(reading => ({value: reading, label: toTypedNumber(reading, locale)}))}
          value={null}
          onChange={onChange}
        />
      )}
    </Column>
  );
}
