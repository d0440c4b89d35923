import {fireEvent, screen} from '@testing-library/react-native';
import {press, renderApp, server, type} from '../../../test/renderApp';

test('a run that is planned and finished on the phone shows in the reports, beside the chart', async () => {
  await renderApp(server.manager);
  await press(/^Production/, 'tab');
  await press('New run');
  await press(/^Product:/);
  await press(new RegExp(`^${server.product.name}`));
  await type('Planned quantity', '40');
  await type('Manager name', 'Night shift lead');
  await press('Save draft');
  await press('Start production');
  await press('Finish production');
  await type('Quantity made', '38');
  await press('Finish and update stock');
  await screen.findByText(/^Made 38 of 40/);

  await press('Back');
  await press('Reports', 'tab');
  await screen.findByRole('button', {name: /^Made against plan\s*95%/});
  fireEvent(screen.getByRole('button', {name: /^Volume chart/}), 'layout', {nativeEvent: {layout: {width: 320}}});
  expect(await screen.findByTestId('volume-bars')).not.toBeEmptyElement();
});
