import {cleanupAsync, configure, fireEvent, render, screen, waitFor} from '@testing-library/react-native';
import {App} from '../src/App';
import {navigationRef} from '../src/navigation/routes';
import type {Notifier} from '../src/services/notifier/Notifier';
import {createScriptedNotifier} from '../src/services/notifier/scriptedNotifier';
import {queryClient} from '../src/services/queryClient';
import {useConnection} from '../src/store/connection';
import {useQueueState} from '../src/store/queue';
import {chooseServer, startSession, useSession} from '../src/store/session';
import {business, type Account} from './business';
import {finishRequests} from './phone/http';

configure({asyncUtilTimeout: 60_000});
// A timer for each cached query would keep Jest from ending.
queryClient.setQueryDefaults([], {gcTime: Infinity});
queryClient.setMutationDefaults([], {gcTime: Infinity});

// The server answers in its own time, which no `act` can wrap. Tests wait with `findBy`.
beforeEach(() => void Object.assign(globalThis, {IS_REACT_ACT_ENVIRONMENT: false}));
afterEach(closeApp);

/** Forgets what is in memory, and keeps what is on the phone. */
export async function closeApp() {
  await cleanupAsync();
  await finishRequests();
  queryClient.clear();
  useSession.setState(useSession.getInitialState());
  useConnection.setState(useConnection.getInitialState());
  useQueueState.setState(useQueueState.getInitialState());
}

export const launchApp = (notifier: Notifier = createScriptedNotifier()) => void render(<App notifier={notifier} />);

/** The whole app against the real server, signed in and on its first screen. */
export async function openAppAs({token, user}: Account, notifier?: Notifier) {
  await chooseServer(business.url);
  await startSession(token, user);
  launchApp(notifier);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
}

export const expectScreen = (name: string) => waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe(name));

export async function press(name: string | RegExp, role = 'button') {
  const matches = await screen.findAllByRole(role, {name});
  fireEvent.press(matches.at(-1)!);
}

export const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);
