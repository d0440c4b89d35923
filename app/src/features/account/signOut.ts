import {confirm} from '../../components/common';
import {http, requestFor} from '../../services/api';
import {unsentCount} from '../../store/queue';
import {endSession} from '../../store/session';
import {translate} from '../../i18n';

const LOGOUT_TIMEOUT_MS = 3000;

export async function confirmSignOut() {
  const unsent = unsentCount();
  const confirmed = await confirm({
    title: translate('account', 'signOutQuestion'),
    message: unsent > 0 ? translate('account', 'signOutUnsent', {count: unsent}) : translate('account', 'signOutHint'),
    confirmLabel: translate('account', 'signOut'),
    danger: true,
  });
  if (!confirmed) return;
  // Signing out must work offline too. The phone then forgets the token, and the server lets it expire.
  await http.request({...requestFor('logout', {}), timeout: LOGOUT_TIMEOUT_MS}).catch(() => undefined);
  await endSession();
}
