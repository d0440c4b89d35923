import AsyncStorage from '@react-native-async-storage/async-storage';
import {randomUUID} from 'expo-crypto';
import {toast} from '../../components/common';
import {showTab} from '../../navigation/routes';
import {copyStorage} from '../../platform/copyStorage';
import {refreshQueries} from '../../services/queryClient';
import {createQueue} from '../../services/queue/createQueue';
import {httpTransport} from '../../services/queue/httpTransport';
import {useQueueState} from '../../store/queue';
import {useSession} from '../../store/session';
import {keepAnswer} from '../../services/deliveriesQuery';
import {refusalText} from './refusalText';
import {translate} from '../../i18n';

let answered = false;

export const queue = createQueue({
  storage: AsyncStorage,
  copyStorage,
  transport: httpTransport,
  signedInUserId: () => useSession.getState().user?.id,
  restoreId: () => useSession.getState().restoreId,
  newId: randomUUID,
  onChange: state => useQueueState.setState({...state, loaded: true}),
  onSent: (entry, order) => {
    answered = true;
    return keepAnswer(entry, order);
  },
  onRefused: (entry, refusal) => {
    answered = true;
    toast.error(`${entry.orderCode}: ${refusalText(refusal)}`, () => showTab('Sync'));
  },
});

/** Whether a change to the queue reached the disk. If not, the user has been told. */
export const stored = (change: Promise<unknown>): Promise<boolean> =>
  change.then(
    () => true,
    () => {
      toast.error(translate('sync', 'storageFailed'));
      return false;
    },
  );

export async function sendNow() {
  await stored(queue.send());
  if (answered) refreshQueries();
  answered = false;
}
