import type {Order, ReturnInput} from '@wdm/domain';
import {useApiMutation} from '../../services/queries';
import {timeOf, type Entry} from '../../services/queue/entries';
import {useUser} from '../../store/session';
import {useRecordWork} from '../deliveries/useRecordWork';

/** A driver's return is queued, and a manager's is sent at once. True when it is safe. */
export function useSaveReturn(order: Order, refused: Entry | undefined) {
  const {role} = useUser();
  const record = useRecordWork();
  const create = useApiMutation('createReturn');
  return async (body: Pick<ReturnInput, 'lines' | 'signature'>): Promise<boolean> => {
    if (role === 'manager') return Boolean(await create.mutateAsync({params: {id: order.id}, body}));
    const at = refused ? timeOf(refused) : new Date().toISOString();
    return record([{order, work: {kind: 'return', body: {...body, at}}, replacesEntryId: refused?.id}]);
  };
}
