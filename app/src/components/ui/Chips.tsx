import {ScrollView, View} from 'react-native';
import {radius, space, themedStyles, TOUCH_TARGET, useIsDesk} from '../../theme';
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
  role?: 'radio' | 'checkbox';
}

export function Chip({label, selected, onPress, role = 'radio'}: ChipProps) {
  const styles = useStyles();
  return (
    <Touchable role={role} aria-checked={selected} onPress={onPress} style={styles.target}>
      <View style={[styles.chip, selected && styles.selected]}>
        <Text size="small" tone={selected ? 'onFill' : 'text'} weight={selected ? 'medium' : 'regular'}>
          {label}
        </Text>
      </View>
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
}

export function Chips<Value>({label, options, value, onChange, wrap}: ChipsProps<Value>) {
  const styles = useStyles();
  // A mouse cannot drag chips sideways.
  const wraps = useIsDesk() || wrap;
  const group = (
    <View role="radiogroup" aria-label={label} style={[styles.group, wraps && styles.wrap, !wrap && styles.inset]}>
      {options.map(option => (
        <Chip
          key={String(option.value)}
          label={choiceText(option)}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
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
  inset: {paddingHorizontal: space.lg, paddingTop: space.xs},
  target: {minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, flexShrink: 1, justifyContent: 'center'},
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
