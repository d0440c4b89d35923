import type {ReactNode} from 'react';
import {ScrollView} from 'react-native';
import {PlainView} from '../../platform/plainViews';
import {radius, space, themedStyles, TOUCH_TARGET, useIsDesk} from '../../theme';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

export interface Choice<Value> {
  value: Value;
  label: string;
  count?: number;
}

export const choiceText = ({label, count}: Choice<unknown>) => (count === undefined ? label : `${label} ${count}`);

interface ChipProps {
  label: string;
  selected: boolean;
  onPress: () => void;
  /** A button opens a sheet of choices. */
  role?: 'radio' | 'checkbox' | 'button';
}

export function Chip({label, selected, onPress, role = 'radio'}: ChipProps) {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={onPress}
      style={styles.target}>
      <PlainView style={[styles.chip, role === 'button' && styles.opens, selected && styles.selected]}>
        <Text size="small" tone={selected ? 'onFill' : 'text'} weight={selected ? 'medium' : 'regular'}>
          {label}
        </Text>
        {role === 'button' && <Icon name="arrow-drop-down" size={18} tone={selected ? 'onFill' : 'muted'} />}
      </PlainView>
    </Touchable>
  );
}

interface ChipsProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Choice<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** Wraps, for use inside a form or card. Otherwise the chips scroll from edge to edge. */
  wrap?: boolean;
  /** Further chips in the same row, which are no part of the choice. */
  children?: ReactNode;
}

export function Chips<Value>({label, options, value, onChange, wrap, children}: ChipsProps<Value>) {
  const styles = useStyles();
  // A mouse cannot drag chips sideways.
  const wraps = useIsDesk() || wrap;
  const group = (
    <PlainView style={[styles.group, wraps && styles.wrap, !wrap && styles.inset]}>
      <PlainView role="radiogroup" aria-label={label} style={[styles.group, wraps && [styles.wrap, styles.narrows]]}>
        {options.map(option => (
          <Chip
            key={String(option.value)}
            label={choiceText(option)}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </PlainView>
      {children}
    </PlainView>
  );
  if (wraps) return group;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}>
      {group}
    </ScrollView>
  );
}

const useStyles = themedStyles(colors => ({
  scroller: {flexGrow: 0, flexShrink: 0},
  group: {flexDirection: 'row', columnGap: space.sm},
  wrap: {flexWrap: 'wrap'},
  narrows: {flexShrink: 1},
  opens: {flexDirection: 'row', paddingRight: 6},
  inset: {paddingHorizontal: space.lg, paddingTop: space.xs},
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    flexShrink: 1,
    justifyContent: 'center',
    paddingVertical: 6,
  },
  chip: {
    alignItems: 'center',
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: {backgroundColor: colors.brandFill, borderColor: colors.brandFill},
}));
