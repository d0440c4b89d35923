import {dayField} from '@wdm/domain';
import {View} from 'react-native';
import {useFormat} from '../../store/settings';
import {fontSize, scaledText, space, useColors, useIsDark} from '../../theme';
import type {DateFieldProps} from './DateField';
import {Field, useControlStyles} from './Field';

export function DateField({value, onChange, onBlur, min, max, ...labels}: DateFieldProps) {
  const styles = useControlStyles();
  const format = useFormat();
  const look = {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: `0 ${space.md}px`,
    border: 0,
    borderRadius: 'inherit',
    background: 'none',
    font: `${scaledText(fontSize.body)}px Roboto, system-ui, sans-serif`,
    color: useColors().text,
    colorScheme: useIsDark() ? 'dark' : 'light',
  };
  // The browser's language decides whether 01/07 is in January or July.
  const inWords = dayField.safeParse(value).success && format.day(value);
  return (
    <Field {...labels} hint={[inWords, labels.hint].filter(Boolean).join(' · ')}>
      <View style={[styles.box, Boolean(labels.error) && styles.invalid]}>
        <input
          type="date"
          aria-label={labels.label}
          aria-invalid={Boolean(labels.error)}
          value={value}
          min={min}
          max={max}
          onChange={event => onChange(event.target.value)}
          onBlur={onBlur}
          style={look}
        />
      </View>
    </Field>
  );
}
