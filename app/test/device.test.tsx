import {screen, waitFor} from '@testing-library/react-native';
import {OLDEST_APP_HEADER} from '@wdm/domain';
import {Platform} from 'react-native';
import {business, callAs} from './business';
import {launchApp, openAppAs, press, type} from './renderApp';
import * as wire from './sendOverHttp';

const REFUSAL = Platform.select({
  ios: 'The certificate for this server is invalid. You might be connecting to a server that is pretending to be it.',
  android: 'java.security.cert.CertPathValidatorException: Trust anchor for certification path not found.',
});
const BROKEN = 'Read error: ssl=0x7b8: I/O error during system call, Connection reset by peer';

const realWire = wire.sendOverHttp;
const send = jest.spyOn(wire, 'sendOverHttp');
afterEach(() => send.mockImplementation(realWire));

test('a certificate that the phone refuses is named, and a broken connection is not taken for one', async () => {
  launchApp();
  await type('Server address', business.url);
  send.mockRejectedValue(new Error(BROKEN));
  await press('Connect');
  await screen.findByText(/^No answer/);
  send.mockRejectedValue(new Error(REFUSAL));
  await press('Connect');
  expect(await screen.findByText(/does not trust the server’s certificate/)).toBeOnTheScreen();
});

test('a signed-in driver is told of a refused certificate too', async () => {
  await openAppAs(business.driver);
  await screen.findByRole('button', {name: 'Accept'});
  send.mockRejectedValue(new Error(REFUSAL));
  await press('Accept');
  expect(await screen.findByText(/does not trust the server’s certificate/)).toBeOnTheScreen();
});

test('an app that the server calls old says so, and its work is still taken', async () => {
  send.mockImplementation(async request => {
    const answer = await realWire(request);
    return {...answer, headers: {...answer.headers, [OLDEST_APP_HEADER]: '99.0.0'}};
  });
  await openAppAs(business.driver);
  await screen.findByText(/^Ask your administrator for the new app/);
  await press('Accept');
  const params = {id: business.order.id};
  await waitFor(async () => expect((await callAs('manager', 'getOrder', {params})).status).toBe('accepted'));
});

test("a time zone whose name the phone's system lacks does not stop the app", async () => {
  await callAs('manager', 'updateSettings', {body: {timeZone: 'Europe/Kyiv'}});
  const {DateTimeFormat} = Intl;
  const onThePhone = jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if (options?.timeZone === 'Europe/Kyiv') throw new RangeError('Invalid timezone name!');
    return new DateTimeFormat(locale, options);
  });
  await openAppAs(business.driver);
  expect(await screen.findAllByText(new RegExp(business.order.code))).not.toEqual([]);
  onThePhone.mockRestore();
});
