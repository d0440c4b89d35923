import {Field, type FieldBinding} from '../../../components/form';
import {Chip, Row} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {strings} from '../strings';

const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;

export function WeekdaysField({label, value, onChange, error}: FieldBinding<number[]> & {label: string}) {
  const t = useStrings(strings);
  const toggle = (day: number) =>
    onChange(value.includes(day) ? value.filter(other => other !== day) : [...value, day].sort());
  return (
    <Field label={label} error={error}>
      <Row wrap gap="xs" role="group" aria-label={label}>
        {WEEKDAYS.map((day, index) => (
          <Chip
            key={day}
            role="checkbox"
            label={t(`weekday.${day}`)}
            selected={value.includes(index + 1)}
            onPress={() => toggle(index + 1)}
          />
        ))}
      </Row>
    </Field>
  );
}
