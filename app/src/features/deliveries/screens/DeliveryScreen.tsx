import {canDo, type Order} from '@wdm/domain';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {PagedList, Screen} from '../../../components/common';
import {Button, Remark, Row, ValueRow} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useAppNavigation, useParams} from '../../../navigation/routes';
import {useFormat} from '../../../store/settings';
import {space} from '../../../theme';
import {AttemptSheet} from '../components/AttemptSheet';
import {DriverBanners} from '../components/DriverBanners';
import {GoodsRow} from '../components/GoodsRow';
import {OrderScreen} from '../components/OrderScreen';
import {finishedReason, NextStepButton, ReconcileButton} from '../components/StepButtons';
import {StopCard} from '../components/StopCard';
import {useDelivery} from '../useDeliveries';

function Actions({order}: {order: Order}) {
  const t = useStrings('deliveries');
  const words = useStrings('common');
  const format = useFormat();
  const navigation = useAppNavigation();
  const [attempting, setAttempting] = useState(false);
  const finished = finishedReason(order);
  const total = order.deliveredAt ? (order.deliveredTotal ?? '0') : order.total;
  const takeReturn = () => navigation.navigate('ReturnForm', {orderId: order.id});
  return (
    <>
      <ValueRow strong label={order.deliveredAt ? t('invoiced') : words('total')} value={format.money(total)} />
      {canDo('return', order, 'driver') && (
        <Button variant="outline" icon="assignment-return" label={t('takeReturn')} onPress={takeReturn} />
      )}
      {!finished && (
        <Row align="stretch">
          <Button grow variant="dangerOutline" label={t('attempt.title')} onPress={() => setAttempting(true)} />
          <NextStepButton grow order={order} />
        </Row>
      )}
      {order.type === 'sales' && <ReconcileButton large order={order} />}
      {order.type === 'sales' && finished && (
        <Row justify="center">
          <Remark icon="info" tone={order.stoppedAt ? 'danger' : 'muted'} text={t(finished)} />
        </Row>
      )}
      {attempting && <AttemptSheet order={order} onClose={() => setAttempting(false)} />}
    </>
  );
}

export function DeliveryScreen() {
  const t = useStrings('deliveries');
  const words = useStrings('common');
  const query = useDelivery(useParams<'Delivery'>().orderId);
  return (
    <OrderScreen title={t('delivery')} query={query}>
      {order => (
        <Screen title={order.code} subtitle={words(`orderType.${order.type}`)} footer={<Actions order={order} />}>
          <DriverBanners />
          <PagedList
            look="rows"
            source={{items: order.lines, refetch: query.refetch}}
            header={
              <View style={styles.header}>
                <StopCard order={order} />
              </View>
            }
            renderItem={line => <GoodsRow line={line} />}
            empty={{icon: 'inventory-2', title: t('finished.other')}}
          />
        </Screen>
      )}
    </OrderScreen>
  );
}

const styles = StyleSheet.create({
  header: {paddingTop: space.md, paddingBottom: space.xs},
});
