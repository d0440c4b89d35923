import {NativeModules} from 'react-native';
import {business, callAs} from '../../../test/business';
import {cutSockets, moveAppTo} from '../../../test/phone';
import {useSession} from '../../store/session';
import {createSocketNotifier} from './socketNotifier';

const notifier = createSocketNotifier();
const next = event =>
  new Promise(resolve => notifier.onMessage(message => message.event === event && resolve(message)));

afterEach(async () => {
  notifier.unregister();
  await cutSockets();
});

test('a socket that was cut in the background is opened at once on return, and carries new orders', async () => {
  useSession.setState({serverUrl: business.url, token: business.manager.token});
  notifier.register(business.manager.user.id);
  await next('resync');

  moveAppTo('background');
  await cutSockets();
  moveAppTo('active');
  expect(NativeModules.WebSocketModule.connect).toHaveBeenCalledTimes(2);
  await next('resync');

  const heard = next('notification.created');
  const order = await callAs('customer', 'createOrder', {body: {lines: [{productId: business.product.id, qty: '1'}]}});
  expect((await heard).notification).toMatchObject({kind: 'order_placed', orderId: order.id});
});
