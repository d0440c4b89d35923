import type {FlashListRef} from '@shopify/flash-list';
import type {Delivery} from '@wdm/domain';
import {useRef, useState} from 'react';
import {EmptyState, PagedList, Screen, toast} from '../../../components/common';
import {TotalWithTax} from '../../../components/money/TotalWithTax';
import {Button, Remark, Touchable, ValueRow} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {showTab, useAppNavigation, useParams} from '../../../navigation/routes';
import {useFormat, useSettings} from '../../../store/settings';
import {TOUCH_TARGET} from '../../../theme';
import {OrderHeading} from '../components/OrderHeading';
import {OrderScreen, subtitleOf} from '../components/OrderScreen';
import {ReconcileRow} from '../components/ReconcileRow';
import {finishedReason, isDeliverable} from '../components/StepButtons';
import {StopChanges} from '../components/StopChanges';
import {shortOf, totalsOf, type CountOf} from '../counts';
import {saveCount, useAgreedDelivery, useDraftCounts} from '../reconcileDraft';
import {lineRowsOf, lineRowType, type LineRow} from '../stopRows';
import type {StopOrders} from '../stops';
import {useDelivery} from '../useDeliveries';
import {useNextDeliveryDay} from '../useNextDeliveryDay';
import {useStopOrders} from '../useStops';

const TARGET = {minHeight: TOUCH_TARGET, justifyContent: 'center'} as const;

function Totals({orders, countOf}: {orders: StopOrders; countOf: CountOf}) {
  const t = useStrings('deliveries');
  const format = useFormat();
  const {invoiced, toFollow} = totalsOf(orders, countOf, useSettings().currency);
  return (
    <>
      {Number(toFollow) > 0 && <ValueRow label={t('remainderTotal')} value={format.money(toFollow)} />}
      <TotalWithTax label={t('invoicedToday')} {...invoiced} />
    </>
  );
}

function ReconcileForm({opened}: {opened: Delivery}) {
  const t = useStrings('deliveries');
  const words = useStrings('common');
  const navigation = useAppNavigation();
  const remainderDay = useNextDeliveryDay();
  const list = useRef<FlashListRef<LineRow>>(null);
  const orders = useStopOrders(opened).filter(isDeliverable) as StopOrders;
  const [seen, setSeen] = useState(orders);
  const countOf = useDraftCounts(orders);
  const rows = lineRowsOf(orders);
  const wrong = rows.find(({line}) => line && shortOf(line, countOf(line)) < 0n);

  function toSignature() {
    setSeen(orders);
    useAgreedDelivery.setState({orders, countOf});
    navigation.navigate('Signature', {orderId: opened.id});
  }

  const footer = (
    <>
      {wrong ? (
        <Touchable style={TARGET} onPress={() => list.current?.scrollToItem({item: wrong, animated: true})}>
          <Remark icon="error" tone="danger" text={t('fixLine', {name: wrong.line?.name})} />
        </Touchable>
      ) : (
        <Totals orders={orders} countOf={countOf} />
      )}
      <Button large icon="draw" label={t('getSignature')} disabled={Boolean(wrong)} onPress={toSignature} />
    </>
  );
  return (
    <Screen title={t('reconcile')} subtitle={subtitleOf(...orders)} footer={footer}>
      <StopChanges seen={seen} action={{label: words('close'), onPress: () => setSeen(orders)}} />
      <PagedList
        look="flush"
        listRef={list}
        source={{items: rows}}
        getItemType={lineRowType}
        renderItem={({order, line}) =>
          line ? (
            <ReconcileRow
              line={line}
              count={countOf(line)}
              remainderDay={remainderDay}
              onChange={count => saveCount(order, line.id, count).catch(() => toast.warning(t('draftNotSaved')))}
            />
          ) : (
            <OrderHeading inset order={order} />
          )
        }
        empty={{icon: 'inventory-2', title: t('finished.other')}}
      />
    </Screen>
  );
}

export function ReconcileScreen() {
  const t = useStrings('deliveries');
  return (
    <OrderScreen title={t('reconcile')} query={useDelivery(useParams<'Reconcile'>().orderId)}>
      {order => {
        const finished = finishedReason(order);
        if (!finished) return <ReconcileForm opened={order} />;
        return (
          <Screen title={t('reconcile')} subtitle={subtitleOf(order)}>
            <EmptyState
              icon="info"
              title={t(finished)}
              action={{label: t('title'), onPress: () => showTab('Deliveries')}}
            />
          </Screen>
        );
      }}
    </OrderScreen>
  );
}
