import AsyncStorage from '@react-native-async-storage/async-storage';
import {screen} from '@testing-library/react-native';
import {readServerAddress} from '../src/features/account/serverAddress';
import {business} from './business';
import {keychain, netInfo, secureStore} from './phone';
import {closeApp, launchApp, openAppAs, press, type} from './renderApp';

test('a fresh install asks for its server, checks it, and keeps the token in the secure store only', async () => {
  launchApp();
  await type('Server address', 'not an address');
  await press('Connect');
  await screen.findByText(/Enter an address such as/);
  await type('Server address', `${business.url}/app/orders`);
  await press('Connect');

  await type('Email or username', business.customer.user.username);
  await type('Password', business.customer.password);
  await press('Sign in');
  await screen.findByRole('tab', {name: 'Catalogue', selected: true});

  const token = keychain.get('accessToken');
  expect(token).toEqual(expect.any(String));
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(token);
  expect(netInfo.configure).toHaveBeenCalledWith(expect.objectContaining({reachabilityUrl: `${business.url}/health`}));

  await press('Menu');
  await press('Sign out');
  await screen.findByRole('button', {name: 'Cancel'});
  await press('Sign out');
  await screen.findByLabelText('Password');
  expect(keychain.size).toBe(0);
});

test('a token that the server refuses is cleared, and sign-in says why', async () => {
  await openAppAs(business.driver);
  await closeApp();
  keychain.set('accessToken', 'ended');
  launchApp();
  await screen.findByText(/Your sign-in has ended/);
  expect(keychain.size).toBe(0);
});

test('a token that outlived an uninstall in the keychain signs nobody in', async () => {
  keychain.set('accessToken', business.manager.token);
  launchApp();
  expect(await screen.findByLabelText('Server address')).toBeOnTheScreen();
});

test('a keystore that cannot be read leads to sign-in', async () => {
  await openAppAs(business.supplier);
  await closeApp();
  secureStore.getItemAsync.mockRejectedValueOnce(new Error('Could not decrypt the value'));
  launchApp();
  expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
});

test.each([
  [' Warehouse.Example.com ', {url: 'https://warehouse.example.com'}],
  ['https://warehouse.example.com:8443/app/', {url: 'https://warehouse.example.com:8443'}],
  ['http://warehouse.example.com', {problem: 'insecure'}],
  ['ftp://warehouse.example.com', {problem: 'malformed'}],
  ['warehouse.example.com@other.example', {problem: 'malformed'}],
  ['', {problem: 'malformed'}],
])('a release build reads the address "%s" as %j', (typed, expected) => {
  expect(readServerAddress(typed, false)).toEqual(expected);
});
