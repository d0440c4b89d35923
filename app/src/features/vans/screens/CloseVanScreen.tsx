import {cashCount, RETURN_DECISIONS, VAN_ITEM_OUTCOMES} from '@wdm/domain';
import {EmptyState, Loaded, Screen, toast} from '../../../components/common';
import {useForm} from '../../../components/form';
import {CashCountField, inCurrency, useConfirmCount} from '../../../components/money';
import {ReviewBanner} from '../../../components/order/ReviewBanner';
import {Banner, Button, Card} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {showDrawerScreen, useParams} from '../../../navigation/routes';
import {useApiMutation, useApiQuery} from '../../../services/queries';
import {useSettings} from '../../../store/settings';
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
  const cash = query.data?.cash;
  const isEmpty = !cash && goods.items.length + returns.items.length + undelivered.length === 0;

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

  const confirmCount = useConfirmCount();
  const count = useForm({
    schema: inCurrency(cashCount, useSettings().currency),
    initialValues: {amount: ''},
    onSubmit: async ({amount}) =>
      cash &&
      (await confirmCount(amount, cash)) &&
      close.mutateAsync({params, body: {...body, cash: {amount, expected: cash}}}),
  });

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
            onPress={cash ? count.submit : () => close.mutate({params, body})}
          />
        )
      }>
      <Loaded query={query}>
        {() => (
          <>
            <ReviewBanner count={query.data?.inReview} />
            {isEmpty && <EmptyState icon="task-alt" title={t('closing.nothing')} hint={t('closing.nothingHint')} />}
            {notReported > 0 && <Banner kind="warning" text={t('closing.notReported', {count: notReported})} />}
            {cash && (
              <Card>
                <CashCountField expected={cash} {...count.field('amount')} />
              </Card>
            )}
            <GoodsBackCard title={t('closing.goods')} {...goods} />
            <GoodsBackCard title={t('closing.returns')} hint={t('closing.returnsHint')} {...returns} />
            <UndeliveredCard orders={undelivered} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
