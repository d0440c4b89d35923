import {screen} from '@testing-library/react-native';
import {press, renderApp, server} from '../../../test/renderApp';

test('the manager repeats an order from its menu, saves it as a draft and cancels it', async () => {
  await renderApp(server.manager);
  await press(new RegExp(server.order.code));
  await screen.findByRole('heading', {name: 'Timeline'});
  await press('More actions');
  await press('Order again');
  await press(`More ${server.product.name}`);
  await screen.findAllByText('$137.50');
  await press('Save draft');

  await screen.findAllByText('Draft');
  await press('More actions');
  await press('Cancel order');
  await screen.findByText('This cannot be undone.');
  await press('Cancel order');
  await screen.findAllByText('Cancelled');
});
