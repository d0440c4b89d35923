import {StyleSheet, View} from 'react-native';
import {Text, Touchable, type Tone} from '../../../components/ui';
import {space, TEXT_SCALE, TOUCH_TARGET} from '../../../theme';

interface Stat {
  label: string;
  value: string;
  tone?: Tone;
  onPress?: () => void;
}

// What a row of the narrowest phone holds at the normal text size.
const ROW_CHARACTERS = 32;

/** Small figures under their labels, in equal columns. Long numbers or large text get fewer columns. */
export function Stats({stats}: {stats: Stat[]}) {
  const longest = Math.max(7, ...stats.map(stat => stat.value.length)) * TEXT_SCALE;
  const columns = [stats.length, 2].find(count => longest * count <= ROW_CHARACTERS) ?? 1;
  const cell = [styles.cell, {width: `${100 / columns}%` as const}];
  return (
    <View style={styles.row}>
      {stats.map(({label, value, tone, onPress}) => {
        const content = (
          <>
            <Text size="caption" tone="muted">
              {label}
            </Text>
            <Text size="small" weight="bold" tone={tone ?? (onPress ? 'actionText' : 'text')}>
              {value}
            </Text>
          </>
        );
        return onPress ? (
          <Touchable key={label} onPress={() => onPress()} style={[cell, styles.target]}>
            {content}
          </Touchable>
        ) : (
          <View key={label} style={cell}>
            {content}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', rowGap: space.xs},
  cell: {justifyContent: 'flex-end', paddingRight: space.xs},
  target: {minHeight: TOUCH_TARGET, paddingVertical: 6},
});
