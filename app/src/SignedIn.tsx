import {useEffect} from 'react';
import {Loaded, toast} from './components/common';
import {answerQuestion} from './components/common/confirm';
import {useLiveUpdates} from './features/notifications/useLiveUpdates';
import {RoleNavigator} from './navigation/RoleNavigator';
import {forgetAddress} from './platform/address';
import {watchConnection} from './services/connection';
import type {Notifier} from './services/notifier/Notifier';
import {useApiQuery} from './services/queries';
import {useSession} from './store/session';
import {SettingsProvider} from './store/settings';

function leaveNoTrace() {
  answerQuestion(false);
  toast.clear();
  forgetAddress();
}

export function SignedIn({notifier}: {notifier: Notifier}) {
  const serverUrl = useSession(session => session.serverUrl);
  useEffect(() => watchConnection(serverUrl), [serverUrl]);
  useEffect(() => leaveNoTrace, []);
  useLiveUpdates(notifier);
  return (
    <Loaded query={useApiQuery('getSettings', {})}>
      {settings => (
        <SettingsProvider settings={settings}>
          <RoleNavigator />
        </SettingsProvider>
      )}
    </Loaded>
  );
}
