import NetInfo from '@react-native-community/netinfo';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {press, renderApp, server, type} from '../../../../test/renderApp';
import {http} from '../../../services/api';
import {queue} from '../../sync/queue';

const INK = 'iVBORw0KGgo=';

const fromPad = data => fireEvent(screen.UNSAFE_getByType('WebView'), 'message', {nativeEvent: {data}});

test("what the phone's signature pad draws is kept, with the count, while there is no signal", async () => {
  await renderApp(server.driver);
  await press('Reconcile and deliver');
  const noSignal = http.interceptors.request.use(() => Promise.reject(new Error('Network Error')));
  await act(async () => NetInfo.addEventListener.mock.lastCall[0]({isConnected: false}));

  await type('Delivered quantity of Jasmine rice 5 kg', '8');
  await press('Get signature');
  await type('Signer’s name', 'Lan');
  await press('Submit delivery');
  expect(await screen.findByText('Ask the customer to sign in the box')).toBeTruthy();

  await act(async () => fromPad(`data:image/png;base64,${INK}`));
  await press('Submit delivery');
  expect(await screen.findByText('Saved on this phone')).toBeTruthy();
  expect(queue.entries()).toMatchObject([{image: INK, body: {signerName: 'Lan', lines: [{qtyDelivered: '8'}]}}]);
  http.interceptors.request.eject(noSignal);
});
