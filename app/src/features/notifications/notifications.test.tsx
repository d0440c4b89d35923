import {act, fireEvent, screen} from '@testing-library/react-native';
import axios from 'axios';
import {createAudioPlayer} from 'expo-audio';
import {press, renderApp, server} from '../../../test/renderApp';

test('a new order chimes, and its alert opens the order', async () => {
  const notifier = await renderApp(server.manager);
  await screen.findByRole('tab', {name: 'Orders'});
  expect(notifier.registeredUser()).toBe(server.manager.user.id);

  const notification = {kind: 'order_placed', title: 'A new order', orderId: server.order.id};
  await act(async () => notifier.send({event: 'notification.created', notification}));
  expect(createAudioPlayer().play).toHaveBeenCalledTimes(1);
  fireEvent.press(await screen.findByText('A new order'));
  await screen.findByRole('heading', {name: new RegExp(server.order.code)});
});

test('the bell lists what happened while the app was closed', async () => {
  const {data: order} = await axios.post(
    `${server.url}/orders`,
    {lines: [{productId: server.product.id, qty: '1'}]},
    {headers: {Authorization: `Bearer ${server.customer.token}`}},
  );
  await renderApp(server.manager);
  await press(/Notifications, \d+ unread/);
  await screen.findAllByLabelText('Unread');
  await press(new RegExp(`New order ${order.code}`));
  await screen.findByRole('heading', {name: order.code});
});
