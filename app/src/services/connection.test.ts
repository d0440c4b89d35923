import {waitFor} from '@testing-library/react-native';
import {business} from '../../test/business';
import {moveAppTo, setSignal} from '../../test/phone';
import {useConnection} from '../store/connection';
import {useSession} from '../store/session';
import {watchConnection} from './connection';

test('a signal that came back while the app was in the background is noticed on return', async () => {
  useSession.setState({serverUrl: business.url});
  const stop = watchConnection(business.url);
  setSignal(false);
  expect(useConnection.getState().online).toBe(false);

  moveAppTo('background');
  setSignal(true);
  moveAppTo('active');
  await waitFor(() => expect(useConnection.getState().online).toBe(true), {timeout: 10_000}).finally(stop);
});
