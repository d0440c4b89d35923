import AsyncStorage from '@react-native-async-storage/async-storage';
import {setLocale} from '../src/i18n';
import {moveAppTo} from './phone/appState';
import {emptyDisk} from './phone/files';
import {cameraPermission, locationPermission} from './phone/permissions';
import {keychain} from './phone/secureStore';
import {setSignal} from './phone/signal';

// React Navigation's stack still uses it.
const KNOWN_WARNING = /^InteractionManager has been deprecated/;

let complaints: unknown[][] = [];
console.error = console.warn = (...parts) => KNOWN_WARNING.test(parts[0]) || complaints.push(parts);
// Where React reports an error that would close the app.
globalThis.reportError = error => complaints.push([error.stack]);

/** Each test starts on a new phone. */
beforeEach(async () => {
  complaints = [];
  jest.clearAllMocks();
  moveAppTo('active');
  setSignal(true);
  cameraPermission.reset();
  locationPermission.reset();
  keychain.clear();
  emptyDisk();
  await AsyncStorage.clear();
  await setLocale('en');
});

afterEach(() => expect(complaints).toEqual([]));
