import AsyncStorage from '@react-native-async-storage/async-storage';
import {screen, waitFor} from '@testing-library/react-native';
import {Linking, Platform} from 'react-native';
import {queue} from '../src/features/sync/queue';
import {navigationRef} from '../src/navigation/routes';
import {pngUri} from '../src/utils/png';
import {business, callAs} from './business';
import {nativeFaults} from './nativeFaults';
import {moveAppTo, padPage, PLACE, pressAndroidBack, setSignal} from './phone';
import {closeApp, expectScreen, launchApp, openAppAs, press, type} from './renderApp';

const SIGNER = 'Nguyễn Thị Lan';

const orderOnServer = () => callAs('manager', 'getOrder', {params: {id: business.order.id}});
const goBack = () => (Platform.OS === 'android' ? pressAndroidBack() : press('Back'));

async function sign() {
  await type('Signer’s name', SIGNER);
  padPage.stroke(pngUri(business.ink));
  await screen.findByRole('button', {name: 'Clear', disabled: false});
}

async function reachSignature() {
  await openAppAs(business.driver);
  navigationRef.navigate('Reconcile', {orderId: business.order.id});
  await type('Delivered quantity of Jasmine rice 5 kg', '8');
  await press('Get signature');
  await expectScreen('Signature');
}

test('a signature taken with no signal survives a restart, and arrives whole with its time and place', async () => {
  await reachSignature();
  setSignal(false);
  await sign();
  expect(nativeFaults()).toEqual([]);
  await press('Submit delivery');
  await screen.findByText('Pending sync');
  await waitFor(() => expect(queue.entries()).toMatchObject([{body: PLACE}]));
  const {signedAt} = queue.entries()[0].body;

  await closeApp();
  launchApp();
  await screen.findByText(/pending sync/i);
  moveAppTo('background');
  setSignal(true);
  moveAppTo('active');
  await waitFor(() => expect(queue.entries()).toEqual([]));

  const {signature, lines, events} = await orderOnServer();
  expect(signature).toMatchObject({signerName: SIGNER, signedAt});
  expect(lines).toMatchObject([{qtyDelivered: '8'}]);
  expect(events).toContainEqual(expect.objectContaining(PLACE));
  expect(await callAs('manager', 'getSignatureImage', {params: signature})).toEqual({uri: pngUri(business.ink)});
});

test('an empty pad is refused, and neither going back nor full storage loses a signature', async () => {
  await reachSignature();
  await type('Signer’s name', SIGNER);
  await press('Submit delivery');
  await screen.findByText('Ask the customer to sign in the box');

  await sign();
  await goBack();
  await press('Keep editing');

  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full (code 13 SQLITE_FULL)'));
  await press('Submit delivery');
  await screen.findByText(/could not save/);
  await press('Submit delivery');
  await waitFor(async () => expect((await orderOnServer()).status).toBe('delivered'));
});

test('a return is signed for in a sheet, which asks before it drops the signature', async () => {
  await openAppAs(business.driver);
  navigationRef.navigate('ReturnForm', {orderId: business.delivered.id});
  await type('Returned quantity of Jasmine rice 5 kg', '1');
  await press('Damaged', 'radio');
  await press('Add signature (optional)');
  await sign();
  await press('Close');
  await press('Keep editing');
  await press('Use this signature');
  await screen.findByText(`Signed by ${SIGNER}`);
  await press('Save return');
  await screen.findByText('Return saved');
  await waitFor(() => expect(queue.entries()).toEqual([]));

  const [{id}] = (await callAs('manager', 'listOrders', {query: {type: 'return'}})).items;
  expect((await callAs('manager', 'getOrder', {params: {id}})).signature).toMatchObject({signerName: SIGNER});
});

test('the customer is dialled by digits alone, and a device that cannot call says so', async () => {
  const params = {id: business.customer.user.partyId};
  await callAs('manager', 'updateParty', {params, body: {phone: '+84 (28) 3822-9999'}});
  Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));
  await openAppAs(business.driver);
  navigationRef.navigate('Delivery', {orderId: business.order.id});
  await press(/^Call /);
  await screen.findByText('This device cannot make calls');
  expect(Linking.openURL).toHaveBeenCalledWith('tel:+842838229999');
});
