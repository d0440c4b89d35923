import type {ReasonCode} from '@wdm/domain';
import {useStrings} from '../../i18n';
import {Chips} from '../ui';
import {TextField, type TextFieldProps} from './TextField';

interface ReasonFieldProps extends TextFieldProps {
  presets: readonly ReasonCode[];
  presetsLabel: string;
}

/** Its value is the code of a preset, or else the words typed. */
export function ReasonField({presets, presetsLabel, value, ...field}: ReasonFieldProps) {
  const t = useStrings('reasons');
  const options = presets.map(code => ({value: code as string, label: t(code)}));
  return (
    <>
      <Chips wrap label={presetsLabel} options={options} value={value} onChange={field.onChange} />
      <TextField {...field} value={options.find(option => option.value === value)?.label ?? value} />
    </>
  );
}
