import {formatQty, max, parseQty, qtyField, toTypedNumber} from '@wdm/domain';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {TextInput, View} from 'react-native';
import {useLocale, useStrings} from '../../i18n';
import {fieldErrorText} from '../../i18n/errorText';
import {BAR_TEXT_SCALE, fontSize, radius, scaledText, TEXT_SCALE, themedStyles, TOUCH_TARGET} from '../../theme';
import {Button, Chips, IconButton} from '../ui';
import {FieldError} from './Field';
import {useTypedNumber} from './useTypedNumber';

interface StepperProps {
  /** What is counted. The controls read "Add …", "Less …", "Quantity of …" and "More …". */
  name: string;
  /** Replaces "Quantity of …". */
  inputLabel?: string;
  /** Always a valid quantity of 0 or more. */
  value: string;
  onChange: (value: string) => void;
  /** Stays open at 0, instead of turning into "Add". */
  alwaysOpen?: boolean;
  tone?: 'action' | 'success' | 'danger';
  /** Typed text that is no quantity never reaches `onChange`. This tells the owner to hold its submit button. */
  onValidChange?: (valid: boolean) => void;
}

const DIGIT_WIDTH = 10 * Math.min(TEXT_SCALE, BAR_TEXT_SCALE);
const ONE = parseQty('1');
const problemOf = (qty: string) => qtyField.safeParse(qty).error?.issues[0]?.message;

/** Keyed by name, so that half-typed text never follows a recycled row to another product. */
export const Stepper = (props: StepperProps) => <Counter key={props.name} {...props} />;

function Counter({name, inputLabel, value, onChange, alwaysOpen, tone = 'action', onValidChange}: StepperProps) {
  const t = useStrings('common');
  const styles = useStyles();
  const locale = useLocale();
  const beforeTyping = useRef(value);
  // Typing that the owner has not been given. It lapses when the owner's value moves, as on a scan.
  const [holding, setHolding] = useState<{qty: string; over: string} | null>(null);
  const held = holding?.over === value ? holding.qty : null;
  if (holding && held === null) setHolding(null);

  function settle(qty: string) {
    setHolding(null);
    onChange(qty);
  }

  const typing = useTypedNumber(held ?? value, qty => {
    // A lone 0 waits until the field is left: it may be the start of 0.5, and the owner may drop the line.
    if (!problemOf(qty) && (alwaysOpen || qty !== '0')) return settle(qty);
    // On the way to an unclear 1,500 the owner was given 1.5, which nobody meant.
    setHolding({qty, over: beforeTyping.current});
    if (value !== beforeTyping.current) onChange(beforeTyping.current);
  });

  const invalid = held !== null && problemOf(held) !== undefined;
  const report = useEffectEvent((valid: boolean) => onValidChange?.(valid));
  useEffect(() => {
    if (!invalid) return;
    report(false);
    return () => report(true);
  }, [invalid]);

  const step = (by: bigint) => settle(formatQty(max(0n, parseQty(value) + by)));
  const problem = held ? problemOf(held) : undefined;
  const width = Math.max(TOUCH_TARGET, typing.text.length * DIGIT_WIDTH + 8);

  if (!alwaysOpen && held === null && parseQty(value) === 0n) {
    return (
      <Button
        variant="outline"
        label={t('add')}
        aria-label={t('addItem', {name})}
        onPress={() => step(ONE)}
        style={styles.add}
      />
    );
  }
  return (
    <View style={styles.frame}>
      <View style={[styles.stepper, styles[problem ? 'danger' : tone]]}>
        <IconButton icon="remove" tone="onFill" label={t('decrease', {name})} onPress={() => step(-ONE)} />
        <TextInput
          aria-label={inputLabel ?? t('quantityOf', {name})}
          keyboardType="decimal-pad"
          selectTextOnFocus
          maxLength={14}
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
          value={typing.text}
          onChangeText={typing.type}
          onFocus={() => (beforeTyping.current = value)}
          onBlur={() => (held === '' || held === '0') && settle('0')}
          style={[styles.input, {width}]}
        />
        <IconButton icon="add" tone="onFill" label={t('increase', {name})} onPress={() => step(ONE)} />
      </View>
      <FieldError error={typing.readings.length ? t('whichNumber') : problem && fieldErrorText(problem)} />
      {typing.readings.length > 0 && (
        <Chips
          wrap
          label={t('whichNumber')}
          options={typing.readings.map(reading => ({value: reading, label: toTypedNumber(reading, locale)}))}
          value={null}
          onChange={settle}
        />
      )}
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
