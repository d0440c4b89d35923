import {StyleSheet} from 'react-native';
import {space, TOUCH_TARGET} from '../../theme';
import {Column, Icon, Text, Touchable} from '../ui';
import type {FieldBinding} from './Field';

export function CheckField({label, hint, value, onChange}: FieldBinding<boolean> & {label: string; hint?: string}) {
  return (
    <Touchable role="checkbox" aria-checked={value} onPress={() => onChange(!value)} style={styles.row}>
      <Icon name={value ? 'check-box' : 'check-box-outline-blank'} tone={value ? 'actionText' : 'muted'} />
      <Column grow gap="none" style={hint !== undefined && styles.twoLines}>
        <Text>{label}</Text>
        {hint ? (
          <Text size="small" tone="muted">
            {hint}
          </Text>
        ) : null}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: space.md},
  twoLines: {paddingVertical: space.sm},
});
