import {confirm} from '../../components/common';
import {http, requestFor} from '../../services/api';
import {endSession, useSession} from '../../store/session';
import {strings} from './strings';

const LOGOUT_TIMEOUT_MS = 3000;

export async function confirmSignOut() {
  const confirmed = await confirm({
    title: strings.t('signOutQuestion'),
    message: strings.t(useSession.getState().user?.role === 'driver' ? 'signOutHintDriver' : 'signOutHint'),
    confirmLabel: strings.t('signOut'),
    danger: true,
  });
  if (!confirmed) return;
  // Signing out must work offline too. The phone then forgets the token, and the server lets it expire.
  await http.request({...requestFor('logout', {}), timeout: LOGOUT_TIMEOUT_MS}).catch(() => undefined);
  await endSession();
}
