import {render, screen, waitFor} from '@testing-library/react-native';
import {ROLES} from '@wdm/domain';
import {VolumeBars} from '../src/features/reports/components/VolumeBars';
import {screensOf} from '../src/navigation/roleScreens';
import {navigationRef, showDrawerScreen, showTab} from '../src/navigation/routes';
import {queryClient} from '../src/services/queryClient';
import {business} from './business';
import {nativeFaults} from './nativeFaults';
import {expectScreen, openAppAs} from './renderApp';

// The driver's tests reach it through a count.
const NEEDS_A_COUNT = 'Signature';

function paramsFor(name, role) {
  const {order, delivered, purchase, product, price, run, customer, today} = business;
  const shown = ['ReturnForm', 'Order'].includes(name) ? delivered : order;
  const ownParams = {
    OrderForm: {mode: 'repeat'},
    PartyForm: {kind: 'customer'},
    ReportBreakdown: {table: 'driver'},
    ReportRecords: {figure: 'outbound'},
  };
  return {
    orderId: (role === 'supplier' || name === 'OrderCheck' ? purchase : shown).id,
    productId: product.id,
    priceId: price.id,
    runId: run.id,
    day: order.dueDate,
    driverId: order.driverId,
    stocktakeId: business.stocktake.id,
    partyId: customer.user.partyId,
    from: today,
    to: today,
    ...ownParams[name],
  };
}

async function faultsOf(name) {
  await expectScreen(name);
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  await waitFor(() => expect(screen.queryAllByLabelText('Loading').length).toBe(0));
  const failed = queryClient.getQueryCache().findAll({predicate: query => query.state.status === 'error'});
  return [...nativeFaults(), ...failed.map(query => query.state.error.message)].map(fault => `${name}: ${fault}`);
}

test.each(ROLES)('every screen of a %s loads, and holds only what a phone can draw', async role => {
  await openAppAs(business[role]);
  const {tabs, drawer, pushed} = screensOf(role);
  for (const {name} of pushed.filter(other => other.name !== NEEDS_A_COUNT)) {
    navigationRef.navigate(name, paramsFor(name, role));
    expect(await faultsOf(name)).toEqual([]);
    navigationRef.goBack();
  }
  for (const {name} of tabs) {
    showTab(name);
    expect(await faultsOf(name)).toEqual([]);
  }
  for (const {name} of drawer) {
    showDrawerScreen(name);
    expect(await faultsOf(name)).toEqual([]);
  }
});

test('the volume chart holds only what a phone can draw', () => {
  const volume = [{from: '2027-01-04', to: '2027-01-04', inboundValue: '27.00', outboundValue: '0.00'}];
  render(<VolumeBars volume={volume} highest="27.00" />);
  expect(screen.getByTestId('volume-bars')).not.toBeEmptyElement();
  expect(nativeFaults()).toEqual([]);
});
