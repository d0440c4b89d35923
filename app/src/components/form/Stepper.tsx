import {formatQty, localNumber, max, ONE_UNIT, parseQty} from '@wdm/domain';
import {TextInput, View} from 'react-native';
import {useLocale, useStrings} from '../../i18n';
import {fieldErrorText} from '../../i18n/errorText';
import {BAR_TEXT_SCALE, fontSize, radius, scaledText, TEXT_SCALE, themedStyles, TOUCH_TARGET} from '../../theme';
import {Button, IconButton} from '../ui';
import {FieldError} from './Field';
import {useTypedQuantity} from './useTypedQuantity';

interface StepperProps {
  /** What is counted. The controls read "Add …", "Less …", "Quantity of …" and "More …". */
  name: string;
  /** Replaces "Quantity of …". */
  inputLabel?: string;
  /** Always a valid quantity of 0 or more. Other text is settled with the user before any button acts. */
  value: string;
  onChange: (value: string) => void;
  /** Stays open at 0, instead of turning into "Add". */
  alwaysOpen?: boolean;
  tone?: 'action' | 'success' | 'danger';
  /** What "Add" starts from, if not 1. */
  firstQty?: string;
  /** Takes no fraction. */
  wholeUnits?: boolean;
}

const DIGIT_WIDTH = 10 * Math.min(TEXT_SCALE, BAR_TEXT_SCALE);
const MOST_DIGITS_SHOWN = 14;

/** Keyed by name, so that half-typed text never follows a recycled row to another product. */
export const Stepper = (props: StepperProps) => <Counter key={props.name} {...props} />;

function Counter({name, inputLabel, value, onChange, alwaysOpen, tone = 'action', firstQty, wholeUnits}: StepperProps) {
  const t = useStrings('common');
  const styles = useStyles();
  const locale = useLocale();
  const typing = useTypedQuantity({name, value, onChange, alwaysOpen, wholeUnits});
  const {problem} = typing;
  // A fraction from before the product came only whole goes with the first step.
  const fraction = wholeUnits ? parseQty(value) % ONE_UNIT : 0n;
  const step = (by: bigint) => typing.set(formatQty(max(0n, parseQty(value) + by)));
  const width = Math.max(TOUCH_TARGET, Math.min(typing.text.length, MOST_DIGITS_SHOWN) * DIGIT_WIDTH + 8);
  // The last step down may drop the row, and bring the next one under the finger.
  const keepsRow = alwaysOpen || parseQty(value) > ONE_UNIT;

  if (!alwaysOpen && !typing.isHolding && parseQty(value) === 0n) {
    return (
      <Button
        variant="outline"
        label={firstQty ? t('addItem', {name: localNumber(firstQty, locale)}) : t('add')}
        aria-label={t('addItem', {name})}
        onPress={() => typing.set(firstQty ?? '1')}
        style={styles.add}
      />
    );
  }
  return (
    <View style={styles.frame}>
      <View style={[styles.stepper, styles[problem ? 'danger' : tone]]}>
        <IconButton
          icon="remove"
          repeats={keepsRow}
          tone="onFill"
          label={t('decrease', {name})}
          onPress={() => step(-(fraction || ONE_UNIT))}
        />
        <TextInput
          aria-label={inputLabel ?? t('quantityOf', {name})}
          keyboardType={wholeUnits ? 'number-pad' : 'decimal-pad'}
          selectTextOnFocus
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
          value={typing.text}
          onChangeText={typing.type}
          onFocus={typing.enter}
          onBlur={() => typing.leave()}
          onSubmitEditing={event => typing.leave(event.nativeEvent.text)}
          style={[styles.input, {width}]}
        />
        <IconButton
          icon="add"
          repeats
          tone="onFill"
          label={t('increase', {name})}
          onPress={() => step(ONE_UNIT - fraction)}
        />
      </View>
      <FieldError error={typing.isAmbiguous ? t('whichNumber') : problem && fieldErrorText(problem)} />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  frame: {maxWidth: 244, marginLeft: 'auto', alignItems: 'flex-end', gap: 2},
  add: {minWidth: 2 * TOUCH_TARGET},
  stepper: {flexDirection: 'row', borderRadius: radius.control},
  action: {backgroundColor: colors.action},
  success: {backgroundColor: colors.successFill},
  danger: {backgroundColor: colors.dangerFill},
  input: {
    padding: 0,
    textAlign: 'center',
    fontSize: scaledText(fontSize.body, BAR_TEXT_SCALE),
    fontWeight: '700',
    color: colors.onFill,
  },
}));
