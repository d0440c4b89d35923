import {useState} from 'react';
import {Screen} from '../../../components/common';
import {useInstall} from '../../../components/common/useInstall';
import {Field} from '../../../components/form';
import {Button, Card, Divider, ValueRow} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {canInstall} from '../../../platform/homeScreen';
import {useApiMutation} from '../../../services/queries';
import {updateUser, useUser} from '../../../store/session';
import {useSettings} from '../../../store/settings';
import {ChangePasswordSheet} from '../components/ChangePasswordSheet';
import {LanguageChips} from '../components/LanguageChips';
import {UserSummary} from '../components/UserSummary';
import {confirmSignOut} from '../signOut';

export function ProfileScreen() {
  const t = useStrings('account');
  const device = useStrings('device');
  const user = useUser();
  const warehouse = useSettings().name;
  const company = user.partyName ?? warehouse;
  const [changingPassword, setChangingPassword] = useState(false);
  const update = useApiMutation('updateMe', {onSuccess: updateUser});
  const {install, installSteps} = useInstall();
  return (
    <Screen scroll title={t('profile')}>
      <Card>
        <UserSummary />
        <Divider />
        {company ? <ValueRow label={t('company')} value={company} /> : null}
        <ValueRow label={t('username')} value={user.username} />
        {user.email ? <ValueRow label={t('email')} value={user.email} /> : null}
      </Card>
      <Card>
        <Field label={t('language')}>
          <LanguageChips onChange={locale => update.mutate({body: {locale}})} />
        </Field>
      </Card>
      {canInstall && (
        <Button variant="outline" icon="install-mobile" label={device('install.title')} onPress={install} />
      )}
      <Button variant="outline" icon="lock" label={t('changePassword')} onPress={() => setChangingPassword(true)} />
      <Button variant="dangerOutline" icon="logout" label={t('signOut')} onPress={confirmSignOut} />
      {changingPassword && <ChangePasswordSheet onClose={() => setChangingPassword(false)} />}
      {installSteps}
    </Screen>
  );
}
