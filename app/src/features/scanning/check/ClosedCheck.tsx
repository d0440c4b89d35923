import {parseQty, type Order, type OrderLine} from '@wdm/domain';
import {useEffect} from 'react';
import {StyleSheet} from 'react-native';
import {PagedList, Screen} from '../../../components/common';
import {StatusPill} from '../../../components/order';
import {Button, Row, Text, ValueRow} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useAppNavigation} from '../../../navigation/routes';
import {useUser} from '../../../store/session';
import {useFormat} from '../../../store/settings';
import {space} from '../../../theme';
import {CheckLine} from './CheckLine';
import {lineToCheck} from './linesToCheck';
import {forgetCheckDraft} from './useCheckDraft';

/** An order that is already checked, or that cannot be. */
export function ClosedCheck({order}: {order: Order}) {
  const t = useStrings('scanning');
  const format = useFormat();
  const navigation = useAppNavigation();
  const userId = useUser().id;
  const {id, checkedAt, discrepancyTotal} = order;
  useEffect(() => {
    forgetCheckDraft(userId, id);
  }, [userId, id]);

  const standing = (
    <Row gap="md" style={styles.standing}>
      <Text grow weight="medium">
        {checkedAt ? t('check.already', {when: format.dateTime(checkedAt)}) : t('check.notCheckable')}
      </Text>
      <StatusPill order={order} />
    </Row>
  );
  return (
    <Screen
      title={t('check.title')}
      subtitle={`${order.code} · ${order.partyName}`}
      footer={
        <>
          {discrepancyTotal ? <ValueRow label={t('confirm.value')} value={format.money(discrepancyTotal)} /> : null}
          <Button large label={t('check.openOrder')} onPress={() => navigation.popTo('Order', {orderId: id})} />
        </>
      }>
      <PagedList
        look="flush"
        source={{items: order.lines}}
        header={standing}
        renderItem={line => <CheckedLine line={line} />}
        empty={{icon: 'inventory', title: t('check.noLines')}}
      />
    </Screen>
  );
}

function CheckedLine({line}: {line: OrderLine}) {
  const {qtyCounted, qtyRejected, rejectReason, orderedPrice, unitPrice} = line;
  const note = {qtyRejected, rejectReason, unitPrice: orderedPrice && unitPrice};
  const counted = qtyCounted === null ? null : parseQty(qtyCounted);
  return <CheckLine line={lineToCheck(line)} counted={counted} note={note} />;
}

const styles = StyleSheet.create({
  standing: {padding: space.lg},
});
