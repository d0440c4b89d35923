import {useState, type ReactNode} from 'react';
import {SelectField} from '../../components/form';
import {useStrings} from '../../i18n';

interface PickerFieldProps {
  label: string;
  text: string | undefined;
  placeholder?: string;
  error?: string;
  /** The picker, mounted only while it is open. */
  children: (close: () => void) => ReactNode;
}

export function PickerField({children, placeholder, ...field}: PickerFieldProps) {
  const t = useStrings('common');
  const [open, setOpen] = useState(false);
  return (
    <>
      <SelectField {...field} placeholder={placeholder ?? t('choose')} onPress={() => setOpen(true)} />
      {open && children(() => setOpen(false))}
    </>
  );
}
