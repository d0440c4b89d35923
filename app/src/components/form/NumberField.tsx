import {currencyDecimals, fitsUnits, QTY_DECIMALS, toTypedNumber, tryParseDecimal, type NumberKind} from '@wdm/domain';
import {Platform} from 'react-native';
import {useStrings} from '../../i18n';
import {fieldErrorText} from '../../i18n/errorText';
import {useFormat, useSettings} from '../../store/settings';
import {Chips, Column} from '../ui';
import {TextField, type TextFieldProps} from './TextField';
import {useTypedNumber} from './useTypedNumber';

interface TypedFieldProps extends TextFieldProps {
  signed?: boolean;
  initialText?: string;
  /** Marks a fraction, which the server would refuse. */
  wholeUnits?: boolean;
}

interface NumberFieldProps extends TypedFieldProps {
  /** Decides how `1.500` is read. `whole` is for days and copies. Money gets the currency as its suffix. */
  kind?: 'quantity' | 'whole' | 'price' | 'amount';
}

// The decimal pad of iOS has no minus sign.
const SIGNED_KEYPAD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

/** `value` is a decimal string as the API takes it, whatever the language's marks. */
export function NumberField({kind = 'quantity', ...field}: NumberFieldProps) {
  if (kind === 'price' || kind === 'amount') return <MoneyField {...field} isPrice={kind === 'price'} />;
  return <TypedField {...field} reading={kind === 'whole' ? kind : undefined} />;
}

// From here on, a zero too many is hard to see among ungrouped digits.
const HARD_TO_READ = 10_000;

function MoneyField({isPrice, hint, ...field}: TypedFieldProps & {isPrice: boolean}) {
  const {currency} = useSettings();
  const reading = isPrice ? 'fraction' : 'amount';
  const {money} = useFormat();
  const grouped = Number(field.value) >= HARD_TO_READ && money(field.value);
  return (
    <TypedField
      suffix={currency}
      {...field}
      hint={[grouped, hint].filter(Boolean).join(' · ')}
      reading={currencyDecimals(currency) === 0 ? 'whole' : reading}
    />
  );
}

function TypedField({
  reading,
  signed,
  initialText,
  wholeUnits,
  error,
  ...field
}: TypedFieldProps & {reading?: NumberKind}) {
  const t = useStrings('common');
  const {text, type, takeScan, readings, locale} = useTypedNumber({...field, reading, initialText});
  const asking = readings.length > 0;
  const fits = fitsUnits(tryParseDecimal(field.value, QTY_DECIMALS) ?? 0n, {wholeUnits: wholeUnits ?? false});
  return (
    <Column gap="none">
      <TextField
        keyboardType={signed ? SIGNED_KEYPAD : 'decimal-pad'}
        {...field}
        value={text}
        onChange={type}
        onBlur={() => takeScan() || field.onBlur?.()}
        onSubmitEditing={event => takeScan(event.nativeEvent.text) || field.onSubmitEditing?.(event)}
        error={asking ? t('whichNumber') : fits ? error : fieldErrorText('not_whole')}
      />
      {asking && (
        <Chips
          wrap
          label={t('whichNumber')}
          options={readings.map(choice => ({value: choice, label: toTypedNumber(choice, locale)}))}
          value={null}
          onChange={field.onChange}
        />
      )}
    </Column>
  );
}
