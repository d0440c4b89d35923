import {changePasswordBody, MIN_PASSWORD_LENGTH} from '@wdm/domain';
import {Sheet, toast} from '../../../components/common';
import {useForm} from '../../../components/form';
import {Button} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {errorText} from '../../../i18n/errorText';
import {useApiMutation} from '../../../services/queries';
import {PasswordField} from './PasswordField';

export function ChangePasswordSheet({onClose}: {onClose: () => void}) {
  const t = useStrings('account');
  const change = useApiMutation('changePassword', {
    onSuccess: () => {
      toast.success(t('passwordChanged'));
      onClose();
    },
    onError: error => {
      if (error.code === 'wrong_password') form.setFieldError('currentPassword', errorText(error));
      else toast.error(errorText(error));
    },
  });
  const form = useForm({
    schema: changePasswordBody,
    initialValues: {currentPassword: '', newPassword: ''},
    onSubmit: (body): Promise<unknown> => change.mutateAsync({body}),
  });
  return (
    <Sheet
      title={t('changePassword')}
      dirty={form.dirty}
      onClose={onClose}
      footer={<Button large label={t('changePassword')} busy={form.isSubmitting} onPress={form.submit} />}>
      <PasswordField label={t('currentPassword')} {...form.field('currentPassword')} />
      <PasswordField
        label={t('newPassword')}
        hint={t('newPasswordHint', {length: MIN_PASSWORD_LENGTH})}
        autoComplete="new-password"
        onSubmitEditing={form.submit}
        {...form.field('newPassword')}
      />
    </Sheet>
  );
}
