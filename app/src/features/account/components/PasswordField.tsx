import {useState} from 'react';
import {TextField, type TextFieldProps} from '../../../components/form';
import {IconButton} from '../../../components/ui';
import {useStrings} from '../../../i18n';

export function PasswordField(props: TextFieldProps) {
  const t = useStrings('account');
  const [shown, setShown] = useState(false);
  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="current-password"
      {...props}
      secureTextEntry={!shown}
      trailing={
        <IconButton
          icon={shown ? 'visibility-off' : 'visibility'}
          tone="muted"
          label={t(shown ? 'hidePassword' : 'showPassword')}
          onPress={() => setShown(!shown)}
        />
      }
    />
  );
}
