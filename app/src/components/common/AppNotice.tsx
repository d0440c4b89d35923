import {create} from 'zustand';
import {useStrings} from '../../i18n';
import {restartApp} from '../../platform/appVersion';
import {canInstall} from '../../platform/homeScreen';
import {useOutdated} from '../../services/updates';
import {useOnline} from '../../store/connection';
import {useUser} from '../../store/session';
import {Banner} from '../ui';
import {useInstall} from './useInstall';

/** A notice that was answered stays away until the app next starts. */
const useAnswered = create(() => ({update: false, install: false}));

/** At most one request about the app itself: to update it, or to install it. */
export function AppNotice() {
  const t = useStrings('device');
  const {role} = useUser();
  const answered = useAnswered();
  const outdated = useOutdated();
  const {install, installSteps} = useInstall(() => useAnswered.setState({install: true}));
  if (!useOnline()) return null;

  if (outdated && restartApp) {
    const action = {label: t('update.now'), onPress: restartApp};
    return <Banner flush kind="info" icon="system-update" text={t('update.ready')} action={action} />;
  }
  if (outdated && !answered.update) {
    const action = {label: t('gotIt'), onPress: () => useAnswered.setState({update: true})};
    return <Banner flush kind="warning" icon="system-update" text={t('update.needed')} action={action} />;
  }
  // Safari clears the storage of a tab that is not used for seven days, and with it any unsent signature.
  if (role !== 'driver' || !canInstall || answered.install) return null;
  const action = {label: t('install.now'), onPress: install};
  return (
    <>
      <Banner flush kind="info" icon="install-mobile" text={t('install.why')} action={action} />
      {installSteps}
    </>
  );
}
