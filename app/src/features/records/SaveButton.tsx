import {Button, Remark} from '../../components/ui';
import {useStrings} from '../../i18n';

interface SaveButtonProps {
  form: {submit: () => unknown; isSubmitting: boolean; isValid: boolean; submitCount: number};
}

/** Says why nothing was saved, since the field at fault may be scrolled out of sight. */
export function SaveButton({form}: SaveButtonProps) {
  const t = useStrings('records');
  const tc = useStrings('common');
  return (
    <>
      {form.submitCount > 0 && !form.isValid && <Remark icon="error" tone="danger" text={t('checkFields')} />}
      <Button large label={tc('save')} busy={form.isSubmitting} onPress={form.submit} />
    </>
  );
}
