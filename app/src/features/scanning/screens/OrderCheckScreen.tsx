import {canDo, type Order} from '@wdm/domain';
import {useEffect, useRef} from 'react';
import {Loaded, LoadingState, Screen, toast} from '../../../components/common';
import {translate, useStrings} from '../../../i18n';
import {useParams} from '../../../navigation/routes';
import {useApiQuery} from '../../../services/queries';
import {ClosedCheck} from '../check/ClosedCheck';
import {OpenCheck} from '../check/OpenCheck';
import {useCheckDraft} from '../check/useCheckDraft';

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
  const sheet = useApiQuery('listOrderCodes', {params: {id: order.id}});
  const draft = useCheckDraft(order, sheet.data?.products);
  const tally = draft?.tally;

  const revision = useRef(order.revision);
  useEffect(() => {
    if (revision.current !== order.revision && tally?.isStarted) toast.warning(translate('scanning', 'check.amended'));
    revision.current = order.revision;
  }, [order.revision, tally]);

  if (draft && (sheet.data || sheet.errorUpdateCount > 0)) {
    const reload = async () => (await sheet.refetch()).data;
    return <OpenCheck order={order} draft={draft} codes={sheet.data?.codes} onReloadCodes={reload} />;
  }
  return (
    <Screen title={t('check.title')}>
      <LoadingState />
    </Screen>
  );
}
