import AsyncStorage from '@react-native-async-storage/async-storage';
import {waitFor} from '@testing-library/react-native';
import {openSavedCounts} from '../src/features/scanning/count/savedCounts';
import {tokenStorage} from '../src/platform/token';
import {readCachedAnswer} from '../src/services/cachedAnswer';
import {readKeptOrders} from '../src/services/keptOrders';
import {entryFormat} from '../src/services/queue/entries';
import {storedText} from '../src/services/storedValues';
import {restoreSession, useSession} from '../src/store/session';
// As the first release wrote it. Never edit the file: add one for each release that changes a format.
import STORED from './storedValues.v1.json';

const under = prefix => Object.entries(STORED).filter(([key]) => key.startsWith(prefix));
const user = JSON.parse(STORED['session.user']);

beforeEach(() => AsyncStorage.multiSet(Object.entries(STORED)));

test("the first release's sign-in, queue, kept orders and cached answers open whole", async () => {
  await tokenStorage.write('token');
  await restoreSession();
  expect(useSession.getState().user).toMatchObject(user);
  expect(await storedText('deviceKey').read()).toBe(STORED.deviceKey);
  expect(await readKeptOrders(user.id)).toMatchObject(under('cache.deliveries.').map(([, text]) => JSON.parse(text)));
  for (const [, text] of under('queue.')) expect(entryFormat.read(text)).toEqual(JSON.parse(text));
  for (const [, text] of under('cache-')) expect(readCachedAnswer(text)).toMatchObject(JSON.parse(text));
});

test("the first release's cart, reconcile draft and count open whole", async () => {
  const [[countKey]] = under('count:');
  const [, managerId, orderId, lineId] = countKey.split(':');
  expect((await openSavedCounts(managerId, orderId)).all()).toEqual([[lineId, 2500n]]);

  // These stores read the device when they are first imported.
  const {currentCart} = require('../src/store/cart');
  const {useDrafts} = require('../src/features/deliveries/reconcileDraft');
  const [[customerId, {lines, note}]] = Object.entries(JSON.parse(STORED.carts).state);
  useSession.setState({user: {...user, id: customerId}});
  await waitFor(() => expect(currentCart()).toMatchObject({lines, note}));
  expect(useDrafts.getState()).toMatchObject(JSON.parse(STORED['reconcile.drafts']).state);
});
