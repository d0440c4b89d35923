import {StyleSheet, View} from 'react-native';
import {Text, Touchable, type Tone} from '../../../components/ui';
import {TOUCH_TARGET} from '../../../theme';

interface StatProps {
  label: string;
  value: string;
  tone?: Tone;
  onPress?: () => void;
}

/** A small figure under its label. Several share a wrapping `Row`, and a long number takes the room that it needs. */
export function Stat({label, value, tone, onPress}: StatProps) {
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
  if (!onPress) return <View style={styles.stat}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} style={[styles.stat, styles.target]}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  stat: {flexGrow: 1, minWidth: '22%'},
  target: {minHeight: TOUCH_TARGET, justifyContent: 'center'},
});
