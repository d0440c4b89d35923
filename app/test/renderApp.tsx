import AsyncStorage from '@react-native-async-storage/async-storage';
import {act, cleanup, configure, fireEvent, render, screen} from '@testing-library/react-native';
import {App} from '../src/App';
import {createScriptedNotifier} from '../src/services/notifier/scriptedNotifier';
import {queryClient} from '../src/services/queryClient';
import {chooseServer, endSession, startSession, useSession} from '../src/store/session';

/** What `server.mts` made: `url`, `product`, `order`, and an account under each role's name. */
export const server = JSON.parse(process.env.TEST_SERVER);

configure({asyncUtilTimeout: 20_000});
// A timer for each cached query would keep Jest from ending.
queryClient.setQueryDefaults([], {gcTime: Infinity});
queryClient.setMutationDefaults([], {gcTime: Infinity});

// The server answers in its own time, which no `act` can wrap. Tests wait with `findBy`.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(async () => {
  cleanup();
  await endSession();
  await AsyncStorage.clear();
  useSession.setState({restored: false, serverUrl: ''});
});

/** The whole app against the real server: a fresh install, or signed in as `account`. */
export async function renderApp(account?) {
  if (account) {
    await chooseServer(server.url);
    await startSession(account.token, account.user);
  }
  const notifier = createScriptedNotifier();
  render(<App notifier={notifier} />);
  await act(async () => {});
  return notifier;
}

export const press = async (name, role = 'button') => fireEvent.press((await screen.findAllByRole(role, {name})).pop());
export const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
