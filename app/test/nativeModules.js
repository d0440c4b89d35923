// Stand-ins for native code, the libraries' own where they publish one.
require('intl-pluralrules');

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));

// FlashList's own set-up file makes the list undefined, so only its measuring is replaced.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = height => () => ({x: 0, y: 0, width: 390, height});
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(844),
    measureFirstChildLayout: sized(844),
    measureItemLayout: sized(100),
  };
});

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async key => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => keychain.set(key, value),
    deleteItemAsync: async key => keychain.delete(key),
  };
});

jest.mock('expo-audio', () => {
  const player = {seekTo: async () => {}, play: jest.fn()};
  return {createAudioPlayer: () => player};
});

jest.mock('expo-crypto', () => ({randomUUID: require('node:crypto').randomUUID}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{languageCode: 'en'}],
  getCalendars: () => [{timeZone: 'UTC'}],
}));
jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-webview', () => ({WebView: 'WebView'}));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
