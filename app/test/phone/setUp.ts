// Puts a stand-in in the place of each piece of native code: the library's own where it publishes one.
import './hermes';
import 'intl-pluralrules';
import './appState';
import './http';
import './timers';
import './webSocket';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-safe-area-context', () => ({
  ...require('react-native-safe-area-context/jest/mock').default,
  useSafeAreaInsets: () => require('./display').INSETS,
}));
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));

// FlashList's own set-up file makes the list undefined, so only its measuring is replaced.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height: number) => () => ({x: 0, y: 0, width: 390, height});
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(844),
    measureFirstChildLayout: sized(844),
    measureItemLayout: sized(100),
  };
});

jest.mock('@dr.pogodin/react-native-fs', () => require('./files').fileSystem);
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('@react-native-community/netinfo', () => require('./signal').netInfo);
jest.mock('expo-audio', () => require('./audio').audio);
jest.mock('expo-camera', () => ({...jest.requireActual('expo-camera'), Camera: require('./permissions').camera}));
jest.mock('expo-crypto', () => ({randomUUID: require('node:crypto').randomUUID}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{languageCode: 'en'}],
  getCalendars: () => [{timeZone: 'UTC'}],
}));
jest.mock('expo-location', () => require('./location').location);
jest.mock('expo-secure-store', () => require('./secureStore').secureStore);
jest.mock('react-native/Libraries/Modal/Modal', () => ({__esModule: true, default: require('./Modal').Modal}));
jest.mock('react-native-share', () => require('./files').share);
jest.mock('react-native-webview', () => require('./WebView'));
