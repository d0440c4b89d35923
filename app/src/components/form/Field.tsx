import type {ReactNode} from 'react';
import {View} from 'react-native';
import {fontSize, radius, scaledText, space, themedStyles, TOUCH_TARGET} from '../../theme';
import {useErrorRef} from '../common/FormScroll';
import {Column, Icon, Remark, Text, Touchable, type IconName} from '../ui';

/** What `form.field(name)` gives. */
export interface FieldBinding<Value> {
  value: Value;
  onChange: (value: Value) => void;
  onBlur?: () => void;
  error?: string;
}

export interface FieldLabels {
  label: string;
  hint?: string;
  error?: string;
}

export function FieldError({error}: {error: string | undefined}) {
  const ref = useErrorRef(Boolean(error));
  if (!error) return null;
  return (
    <View ref={ref} role="alert" collapsable={false}>
      <Remark icon="error" tone="danger" text={error} />
    </View>
  );
}

/** A label over any control, and its error or hint below. */
export function Field({label, hint, error, children}: FieldLabels & {children: ReactNode}) {
  return (
    <Column gap="xs">
      <Text size="small" weight="medium">
        {label}
      </Text>
      {children}
      <FieldError error={error} />
      {hint && !error ? (
        <Text size="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

interface SelectFieldProps extends FieldLabels {
  /** The wording of what is chosen. */
  text: string | null | undefined;
  placeholder: string;
  icon?: IconName;
  disabled?: boolean;
  onPress: () => void;
}

/** Looks like a field, and opens a picker. */
export function SelectField({text, placeholder, icon = 'expand-more', disabled, onPress, ...labels}: SelectFieldProps) {
  const styles = useControlStyles();
  return (
    <Field {...labels}>
      <Touchable
        aria-label={`${labels.label}: ${text || placeholder}`}
        disabled={disabled}
        onPress={() => onPress()}
        style={[styles.box, styles.padded, Boolean(labels.error) && styles.invalid]}>
        <Text grow tone={text ? 'text' : 'muted'}>
          {text || placeholder}
        </Text>
        <Icon name={icon} tone="muted" />
      </Touchable>
    </Field>
  );
}

export const useControlStyles = themedStyles(colors => ({
  box: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  padded: {paddingHorizontal: space.md, paddingVertical: space.sm},
  focused: {borderColor: colors.actionText, boxShadow: `0 0 0 1px ${colors.actionText}`},
  invalid: {borderColor: colors.danger},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    alignSelf: 'stretch',
    paddingHorizontal: space.md,
    fontSize: scaledText(fontSize.body),
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: {minHeight: 88, paddingVertical: space.md, textAlignVertical: 'top'},
  large: {minHeight: 56},
  suffix: {paddingRight: space.md},
}));
