import type {Day} from '@wdm/domain';
import {format, parseISO} from 'date-fns';
import {useState} from 'react';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import {useLocale, useStrings} from '../../i18n';
import {useFormat} from '../../store/settings';
import {SelectField, type FieldBinding, type FieldLabels} from './Field';

export interface DateFieldProps extends FieldLabels, FieldBinding<Day> {
  min?: Day;
  max?: Day;
}

export function DateField({value, onChange, min, max, label, hint, error}: DateFieldProps) {
  const t = useStrings('common');
  const {date, today} = useFormat();
  const [open, setOpen] = useState(false);
  return (
    <>
      <SelectField
        label={label}
        hint={hint}
        error={error}
        icon="event"
        text={value && date(value)}
        placeholder={t('choose')}
        onPress={() => setOpen(true)}
      />
      <DateTimePickerModal
        isVisible={open}
        mode="date"
        locale={useLocale()}
        date={parseISO(value || today())}
        minimumDate={min ? parseISO(min) : undefined}
        maximumDate={max ? parseISO(max) : undefined}
        confirmTextIOS={t('done')}
        cancelTextIOS={t('cancel')}
        onCancel={() => setOpen(false)}
        onConfirm={picked => {
          setOpen(false);
          onChange(format(picked, 'yyyy-MM-dd'));
        }}
      />
    </>
  );
}
