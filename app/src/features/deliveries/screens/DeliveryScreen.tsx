import {canDo, type Delivery, type Order} from '@wdm/domain';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {PagedList, Screen} from '../../../components/common';
import {TotalWithTax} from '../../../components/money/TotalWithTax';
import {Button, type ButtonProps, Remark, Row} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useAppNavigation, useParams} from '../../../navigation/routes';
import {useSettings} from '../../../store/settings';
import {space} from '../../../theme';
import {AttemptSheet} from '../components/AttemptSheet';
import {DriverBanners} from '../components/DriverBanners';
import {useUnbookedSigning} from '../components/DropPill';
import {GoodsRow} from '../components/GoodsRow';
import {OrderHeading} from '../components/OrderHeading';
import {OrderScreen} from '../components/OrderScreen';
import {finishedReason, isDeliverable, ReconcileButton, StepButton} from '../components/StepButtons';
import {StopCard} from '../components/StopCard';
import {TakePaymentButton} from '../components/StopMoney';
import {proposedCount, totalsOf} from '../counts';
import {lineRowsOf, lineRowType, type LineRow} from '../stopRows';
import type {StopOrders} from '../stops';
import {useDelivery} from '../useDeliveries';
import {useStopOrders} from '../useStops';

function ReturnButton({order, ...look}: {order: Order} & Pick<ButtonProps, 'variant' | 'grow'>) {
  const t = useStrings('deliveries');
  const navigation = useAppNavigation();
  if (!canDo('return', order, 'driver')) return null;
  return (
    <Button {...look} label={t('takeReturn')} onPress={() => navigation.navigate('ReturnForm', {orderId: order.id})} />
  );
}

function Actions({orders}: {orders: StopOrders}) {
  const t = useStrings('deliveries');
  const words = useStrings('common');
  const {currency} = useSettings();
  const [attempting, setAttempting] = useState(false);
  const [first] = orders;
  const open = orders.filter(isDeliverable);
  const finished = open.length === 0 && finishedReason(first);
  const {invoiced} = totalsOf(
    orders,
    line => ({qtyDelivered: line.qtyDelivered ?? proposedCount(line).qtyDelivered}),
    currency,
  );
  const isSigned = Boolean(useUnbookedSigning(orders) ?? first.deliveredAt);
  const step = open.some(order => canDo('accept', order, 'driver')) ? 'accept' : 'start';
  return (
    <>
      <TotalWithTax label={first.deliveredAt ? t('invoiced') : words('total')} {...invoiced} />
      {isSigned && (
        <Row align="stretch">
          {orders.length === 1 && <ReturnButton grow order={first} variant="outline" />}
          <TakePaymentButton grow orders={orders} />
        </Row>
      )}
      {!finished && (
        <Row align="stretch">
          <Button grow variant="dangerOutline" label={t('attempt.title')} onPress={() => setAttempting(true)} />
          <StepButton grow variant="outline" kind={step} orders={open} />
        </Row>
      )}
      {first.type === 'sales' && <ReconcileButton large icon="fact-check" orders={orders} />}
      {first.type === 'sales' && finished && (
        <Row justify="center">
          <Remark icon="info" tone={first.stoppedAt ? 'danger' : 'muted'} text={t(finished)} />
        </Row>
      )}
      {attempting && <AttemptSheet orders={open} onClose={() => setAttempting(false)} />}
    </>
  );
}

const renderRow = ({order, line}: LineRow) =>
  line ? (
    <GoodsRow line={line} />
  ) : (
    <OrderHeading order={order}>
      <ReturnButton order={order} variant="plain" />
    </OrderHeading>
  );

function StopDetail({order}: {order: Delivery}) {
  const t = useStrings('deliveries');
  const words = useStrings('common');
  const orders = useStopOrders(order);
  const {refetch} = useDelivery(order.id);
  return (
    <Screen
      title={orders.length > 1 ? t('day.orders', {count: orders.length}) : order.code}
      subtitle={orders.length > 1 ? orders.map(({code}) => code).join(', ') : words(`orderType.${order.type}`)}
      footer={<Actions orders={orders} />}>
      <DriverBanners />
      <PagedList
        look="rows"
        source={{items: lineRowsOf(orders), refetch}}
        getItemType={lineRowType}
        header={
          <View style={styles.header}>
            <StopCard orders={orders} />
          </View>
        }
        renderItem={renderRow}
        empty={{icon: 'inventory-2', title: t('finished.other')}}
      />
    </Screen>
  );
}

export function DeliveryScreen() {
  const t = useStrings('deliveries');
  return (
    <OrderScreen title={t('delivery')} query={useDelivery(useParams<'Delivery'>().orderId)}>
      {order => <StopDetail order={order} />}
    </OrderScreen>
  );
}

const styles = StyleSheet.create({
  header: {paddingTop: space.md, paddingBottom: space.xs},
});
