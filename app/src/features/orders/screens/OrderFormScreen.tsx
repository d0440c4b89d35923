import {useQuery} from '@tanstack/react-query';
import {useId} from 'react';
import {Loaded, Screen} from '../../../components/common';
import {useStrings} from '../../../i18n';
import {useParams} from '../../../navigation/routes';
import {useFormat} from '../../../store/settings';
import {loadStart} from '../form/loadValues';
import {OrderForm} from '../form/OrderForm';
import {strings} from '../form/strings';

export function OrderFormScreen() {
  const t = useStrings(strings);
  const {today} = useFormat();
  const params = useParams<'OrderForm'>() ?? {};
  // Read once and never from the cache: a form must start from today's prices, and must not change under the user.
  const start = useQuery({
    queryKey: ['orderForm', useId()],
    queryFn: () => loadStart(params, today()),
    staleTime: 'static',
    gcTime: 0,
    persister: undefined,
  });
  const {type, order} = start.data ?? {};
  const changing = order && (order.status === 'draft' ? 'edit' : 'amend');
  return (
    <Screen title={t(`title.${changing ?? type ?? 'loading'}`)} subtitle={order?.code}>
      <Loaded query={start}>
        {loaded => <OrderForm key={start.dataUpdatedAt} start={loaded} onRestart={start.refetch} />}
      </Loaded>
    </Screen>
  );
}
