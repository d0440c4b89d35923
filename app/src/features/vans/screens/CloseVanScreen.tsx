import {RETURN_DECISIONS, VAN_ITEM_OUTCOMES} from '@wdm/domain';
import {EmptyState, Loaded, Screen, toast} from '../../../components/common';
import {Banner, Button} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {showDrawerScreen, useParams} from '../../../navigation/routes';
import {useApiMutation, useApiQuery} from '../../../services/queries';
import {GoodsBackCard} from '../closing/GoodsBackCard';
import {useOutcomes} from '../closing/outcomes';
import {UndeliveredCard} from '../closing/UndeliveredCard';

export function CloseVanScreen() {
  const t = useStrings('vans');
  const params = {driverId: useParams<'CloseVan'>().driverId};
  const query = useApiQuery('getVanClosing', {params});
  const goods = useOutcomes(query.data?.goods ?? [], VAN_ITEM_OUTCOMES);
  const returns = useOutcomes(query.data?.returns ?? [], RETURN_DECISIONS);
  const undelivered = query.data?.undelivered ?? [];
  const notReported = undelivered.filter(order => order.reason === null && order.goods.length > 0).length;
  const isEmpty = goods.items.length + returns.items.length + undelivered.length === 0;

  const close = useApiMutation('closeVan', {
    onSuccess: left => {
      if (left.goods.length + left.returns.length > 0) return toast.warning(t('closing.moreCame'));
      toast.success(t('closing.done', {name: left.driverName}));
      showDrawerScreen('Vans');
    },
  });
  const body = {
    orderIds: undelivered.map(order => order.id),
    goods: goods.items.map(({id, qty, outcome}) => ({id, qty, outcome})),
    returns: returns.items.map(({id, outcome}) => ({id, outcome})),
  };

  return (
    <Screen
      scroll
      title={t('close')}
      subtitle={query.data?.driverName}
      onRefresh={query.refetch}
      footer={
        !isEmpty && (
          <Button
            large
            label={t('closing.confirm')}
            busy={close.isPending}
            onPress={() => close.mutate({params, body})}
          />
        )
      }>
      <Loaded query={query}>
        {() => (
          <>
            {isEmpty && <EmptyState icon="task-alt" title={t('closing.nothing')} hint={t('closing.nothingHint')} />}
            {notReported > 0 && <Banner kind="warning" text={t('closing.notReported', {count: notReported})} />}
            <GoodsBackCard title={t('closing.goods')} {...goods} />
            <GoodsBackCard title={t('closing.returns')} hint={t('closing.returnsHint')} {...returns} />
            <UndeliveredCard orders={undelivered} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
