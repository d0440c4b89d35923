import {useEffect} from 'react';
import {Loaded, toast} from './components/common';
import {dismissQuestion} from './components/common/question';
import {LostAnswers} from './features/lostAnswers/LostAnswers';
import {useLiveUpdates} from './features/notifications/useLiveUpdates';
import {useNewOrderAlert} from './features/notifications/useNewOrderAlert';
import {RoleNavigator} from './navigation/RoleNavigator';
import {forgetAddress} from './platform/page';
import {callApi} from './services/api';
import {watchConnection} from './services/connection';
import type {Notifier} from './services/notifier/Notifier';
import {useApiQuery} from './services/queries';
import {watchForUpdates} from './services/updates';
import {updateUser, useSession} from './store/session';
import {SettingsProvider} from './store/settings';

function leaveNoTrace() {
  dismissQuestion();
  toast.clear();
  forgetAddress();
}

export function SignedIn({notifier}: {notifier: Notifier}) {
  const serverUrl = useSession(session => session.serverUrl);
  useEffect(() => watchConnection(serverUrl), [serverUrl]);
  useEffect(watchForUpdates, []);
  useEffect(() => leaveNoTrace, []);
  useNewOrderAlert(notifier);
  useLiveUpdates(notifier);
  // The name or the language may have changed on another device.
  useEffect(() => {
    callApi('getMe', {}).then(updateUser, () => undefined);
  }, []);
  return (
    <Loaded query={useApiQuery('getSettings', {})}>
      {settings => (
        <SettingsProvider settings={settings}>
          <RoleNavigator />
          <LostAnswers />
        </SettingsProvider>
      )}
    </Loaded>
  );
}
