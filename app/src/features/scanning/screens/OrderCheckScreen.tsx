import {canDo, type Order} from '@wdm/domain';
import {useEffect, useRef} from 'react';
import {Loaded, LoadingState, Screen, toast} from '../../../components/common';
import {translate, useStrings} from '../../../i18n';
import {useParams} from '../../../navigation/routes';
import {useApiQuery} from '../../../services/queries';
import {ClosedCheck} from '../components/ClosedCheck';
import {OpenCheck} from '../components/OpenCheck';
import {useTally} from '../count/useTally';

export function OrderCheckScreen() {
  const t = useStrings('scanning');
  const query = useApiQuery('getOrder', {params: {id: useParams<'OrderCheck'>().orderId}});
  const order = query.data;
  if (order) {
    return canDo('check', order, 'manager') ? <Counting key={order.id} order={order} /> : <ClosedCheck order={order} />;
  }
  return (
    <Screen title={t('check.title')}>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}

/** Opens the camera only once the saved count and the order's barcodes are at hand, so that no scan is lost. */
function Counting({order}: {order: Order}) {
  const t = useStrings('scanning');
  const tally = useTally(order);
  const codes = useApiQuery('listOrderCodes', {params: {id: order.id}});

  const revision = useRef(order.revision);
  useEffect(() => {
    if (revision.current !== order.revision && tally?.isStarted) toast.warning(translate('scanning', 'check.amended'));
    revision.current = order.revision;
  }, [order.revision, tally]);

  if (tally && (codes.data || codes.errorUpdateCount > 0)) {
    return <OpenCheck order={order} tally={tally} codes={codes.data?.codes} onReloadCodes={codes.refetch} />;
  }
  return (
    <Screen title={t('check.title')}>
      <LoadingState />
    </Screen>
  );
}
