import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import {screen} from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import {press, renderApp, server, type} from '../../../test/renderApp';
import {readServerAddress} from './serverAddress';

test('a fresh install asks for its server, checks it, and keeps the token in the secure store only', async () => {
  await renderApp();
  await type('Server address', 'not an address');
  await press('Connect');
  await screen.findByText(/Enter an address such as/);
  await type('Server address', `${server.url}/app/orders`);
  await press('Connect');

  await type('Email or username', server.customer.user.username);
  await type('Password', server.customer.password);
  await press('Sign in');
  await screen.findByRole('tab', {name: 'Catalogue', selected: true});

  const token = await SecureStore.getItemAsync('accessToken');
  expect(token).toEqual(expect.any(String));
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(token);
  expect(NetInfo.configure).toHaveBeenCalledWith(expect.objectContaining({reachabilityUrl: `${server.url}/health`}));
});

test('a token that the server refuses is cleared, and sign-in says why', async () => {
  await renderApp({...server.driver, token: 'ended'});
  await screen.findByText(/Your sign-in has ended/);
  expect(await SecureStore.getItemAsync('accessToken')).toBeNull();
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
