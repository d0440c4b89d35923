import {StyleSheet} from 'react-native';
import {space, TOUCH_TARGET} from '../../theme';
import {Icon, Text, Touchable} from '../ui';
import type {FieldBinding} from './Field';

export function CheckField({label, value, onChange}: FieldBinding<boolean> & {label: string}) {
  return (
    <Touchable role="checkbox" aria-checked={value} onPress={() => onChange(!value)} style={styles.row}>
      <Icon name={value ? 'check-box' : 'check-box-outline-blank'} tone={value ? 'actionText' : 'muted'} />
      <Text grow>{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: space.md},
});
