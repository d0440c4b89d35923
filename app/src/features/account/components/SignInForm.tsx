import {loginBody, type Locale} from '@wdm/domain';
import {useRef, useState} from 'react';
import type {TextInput} from 'react-native';
import {TextField, useForm} from '../../../components/form';
import {Banner, Button, Text} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {errorText} from '../../../i18n/errorText';
import {ApiError} from '../../../services/ApiError';
import {useSession} from '../../../store/session';
import {signIn} from '../signIn';
import {PasswordField} from './PasswordField';

const REFUSALS = ['wrong_credentials', 'account_disabled', 'offline'] as const;

function Failure({error}: {error: unknown}) {
  const t = useStrings('account');
  const refusal = REFUSALS.find(code => error instanceof ApiError && error.code === code);
  if (!refusal) return <Banner kind="danger" text={errorText(error)} />;
  return (
    <>
      <Banner kind="danger" text={t(`refused.${refusal}`)} />
      <Text size="small">{t(`nextStep.${refusal}`)}</Text>
    </>
  );
}

export function SignInForm({chosenLocale}: {chosenLocale?: Locale}) {
  const t = useStrings('account');
  const expired = useSession(session => session.expired);
  const passwordInput = useRef<TextInput>(null);
  const [failure, setFailure] = useState<unknown>(null);
  const [forgot, setForgot] = useState(false);
  const form = useForm({
    schema: loginBody,
    initialValues: {identifier: '', password: ''},
    onSubmit: body => {
      setFailure(null);
      return signIn(body, chosenLocale).catch(setFailure);
    },
  });
  return (
    <>
      {failure ? <Failure error={failure} /> : expired && <Banner kind="info" text={t('expired')} />}
      <TextField
        large
        label={t('identifier')}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="username"
        inputMode="email"
        enterKeyHint="next"
        onSubmitEditing={() => passwordInput.current?.focus()}
        {...form.field('identifier')}
      />
      <PasswordField
        large
        ref={passwordInput}
        label={t('password')}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
        {...form.field('password')}
      />
      <Button large label={t('signIn')} busy={form.isSubmitting} onPress={form.submit} />
      <Button variant="plain" label={t('forgot')} aria-expanded={forgot} onPress={() => setForgot(!forgot)} />
      {forgot && (
        <Text role="alert" size="small" align="center">
          {t('forgotAnswer')}
        </Text>
      )}
    </>
  );
}
