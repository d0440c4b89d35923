import {useState, type ReactNode, type Ref} from 'react';
import {TextInput, View, type TextInputProps} from 'react-native';
import {useColors} from '../../theme';
import {Text} from '../ui';
import {Field, useControlStyles, type FieldBinding, type FieldLabels} from './Field';

export interface TextFieldProps
  extends FieldLabels, FieldBinding<string>, Omit<TextInputProps, 'value' | 'onChange' | 'onBlur' | 'style'> {
  /** A unit or a currency. */
  suffix?: string;
  trailing?: ReactNode;
  large?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({label, hint, error, onChange, onBlur, suffix, trailing, large, ...input}: TextFieldProps) {
  const styles = useControlStyles();
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error}>
      <View style={[styles.box, large && styles.large, focused && styles.focused, Boolean(error) && styles.invalid]}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.muted}
          {...input}
          onChangeText={text => onChange(text)}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            onBlur?.();
          }}
          style={[styles.input, input.multiline && styles.multiline]}
        />
        {suffix ? (
          <Text tone="muted" style={styles.suffix}>
            {suffix}
          </Text>
        ) : null}
        {trailing}
      </View>
    </Field>
  );
}
