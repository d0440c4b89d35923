import {StyleSheet, View} from 'react-native';
import {CheckField, Field, type FieldBinding} from '../../../components/form';
import {Row} from '../../../components/ui';
import {useStrings} from '../../../i18n';

const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;

export function WeekdaysField({label, value, onChange, error}: FieldBinding<number[]> & {label: string}) {
  const t = useStrings('settings');
  const toggle = (day: number) =>
    onChange(value.includes(day) ? value.filter(other => other !== day) : [...value, day].sort());
  return (
    <Field label={label} error={error}>
      <Row wrap gap="none" role="group" aria-label={label}>
        {WEEKDAYS.map((day, index) => (
          <View key={day} style={styles.day}>
            <CheckField
              label={t(`weekday.${day}`)}
              value={value.includes(index + 1)}
              onChange={() => toggle(index + 1)}
            />
          </View>
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({day: {width: '25%', minWidth: 80}});
