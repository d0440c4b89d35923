import {View} from 'react-native';
import {BAR_TEXT_SCALE, LARGE_TEXT, space, themedStyles, TOUCH_TARGET, useIsDesk} from '../../theme';
import {choiceText, type Choice} from './Chips';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface SegmentsProps<Value> {
  options: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

// Not RNEUI's Tab: it hides each segment from VoiceOver, and any RNEUI import adds 130 kB of icon tables.
export function Segments<Value>({options, value, onChange}: SegmentsProps<Value>) {
  const styles = useStyles();
  const isDesk = useIsDesk();
  return (
    <View role="tablist" style={isDesk ? styles.deskRow : styles.row}>
      {options.map(option => {
        const active = option.value === value;
        const text = choiceText(option);
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-selected={active}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              isDesk ? styles.own : styles.equal,
              text.includes(' ') && styles.wraps,
              active && styles.active,
            ]}>
            <Text
              align="center"
              maxFontSizeMultiplier={BAR_TEXT_SCALE}
              tone={active ? 'actionText' : 'muted'}
              weight={active ? 'medium' : 'regular'}>
              {text}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  row: {flexDirection: 'row', backgroundColor: colors.surface},
  deskRow: {flexDirection: 'row', paddingLeft: space.lg, paddingTop: space.xs},
  equal: {flexGrow: 1, flexBasis: LARGE_TEXT ? 'auto' : 0, paddingHorizontal: space.xs},
  wraps: {flexShrink: 1},
  own: {paddingHorizontal: space.lg},
  segment: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  active: {borderColor: colors.actionText},
}));
