import {replaceEqualDeep} from '@tanstack/react-query';
import {userSchema, type User} from '@wdm/domain';
import {createContext, use} from 'react';
import {create} from 'zustand';
import {deviceLocale, setLocale} from '../i18n';
import {builtInServerUrl} from '../platform/network';
import {tokenStorage} from '../platform/token';
import {forgetCachedData, queryClient} from '../services/queryClient';
import {storedFormat} from '../services/storedFormat';
import {storedText, storedValue} from '../services/storedValues';

const lastUser = storedValue('session.user', storedFormat(userSchema));
const lastRestore = storedText('session.restore');
const chosenServer = storedText('session.server');

interface Session {
  restored: boolean;
  serverUrl: string;
  token: string | null;
  user: User | null;
  /** The server ended the last sign-in, which the sign-in screen explains. */
  expired: boolean;
  /** The server's latest restore from a backup. A restore ends every sign-in, so the next one tells of it. */
  restoreId?: string;
}

export const useSession = create<Session>(() => ({
  restored: false,
  serverUrl: builtInServerUrl,
  token: null,
  user: null,
  expired: false,
}));

export const SignedInUser = createContext<User | null>(null);

/** For screens behind sign-in. It comes from a context, so it stays set until they have unmounted. */
export const useUser = () => use(SignedInUser) as User;

export async function restoreSession() {
  // A keystore that cannot be read, as after a restored backup, only means signing in again.
  const storedToken = tokenStorage.read().catch(() => null);
  const [token, user, server] = await Promise.all([storedToken, lastUser.read(), chosenServer.read()]);
  await setLocale(user?.locale ?? deviceLocale);
  // The iOS keychain outlives an uninstall, so a token counts only beside its user.
  const signedIn = token && user ? {token, user} : {};
  useSession.setState({
    restored: true,
    serverUrl: server ?? builtInServerUrl,
    restoreId: await lastRestore.read(),
    ...signedIn,
  });
}

async function remember(user: User) {
  await Promise.all([lastUser.write(user), setLocale(user.locale)]);
}

const accessOf = (user: User | undefined) => [user?.id, user?.role, user?.partyId].join();

export async function startSession(token: string, user: User) {
  if (accessOf(await lastUser.read()) !== accessOf(user)) await forgetCachedData();
  await remember(user);
  await tokenStorage.write(token);
  useSession.setState({token, user, expired: false});
}

export async function noteRestore(restoreId: string) {
  if (restoreId === useSession.getState().restoreId) return;
  // Nobody may go on working from orders that the restored books no longer have.
  await forgetCachedData();
  await lastRestore.write(restoreId);
  useSession.setState({restoreId});
}

export async function updateUser(user: User) {
  if (useSession.getState().user?.id !== user.id) return;
  // A new object for the same user would draw every screen again.
  useSession.setState(session => ({user: replaceEqualDeep(session.user, user)}));
  await remember(user);
}

/** Cached lists stay on disk, for the same user to find after signing in again. */
export async function expireSession() {
  useSession.setState({token: null, user: null, expired: true});
  queryClient.clear();
  await tokenStorage.clear();
}

export async function endSession() {
  useSession.setState({token: null, user: null, expired: false});
  await Promise.all([tokenStorage.clear(), forgetCachedData(), lastUser.remove()]);
}

export async function chooseServer(serverUrl: string) {
  await chosenServer.write(serverUrl);
  useSession.setState({serverUrl});
}
