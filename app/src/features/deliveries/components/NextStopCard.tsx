import {isFollowUp} from '@wdm/domain';
import {StyleSheet} from 'react-native';
import {callPhone} from '../../../components/order';
import {Card, IconButton, Row, Text, Touchable} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useAppNavigation} from '../../../navigation/routes';
import {useFormat} from '../../../store/settings';
import type {Stop} from '../stops';
import {ReconcileButton, StepButton} from './StepButtons';
import {StopFacts} from './StopFacts';
import {stopTestId} from './StopRow';

export function NextStopCard({stop: {orders, number, day}}: {stop: Stop}) {
  const t = useStrings('deliveries');
  const format = useFormat();
  const navigation = useAppNavigation();
  const [{id: orderId, partyName, partyPhone: phone}] = orders;
  const codes = [
    ...orders.filter(order => !isFollowUp(order)).map(({code}) => code),
    ...orders.filter(isFollowUp).map(({code}) => t('day.remainder', {code})),
  ];
  const lineCount = orders.reduce((count, order) => count + order.lines.length, 0);
  return (
    <Card testID={stopTestId(orders)}>
      <Row wrap={false} align="flex-start">
        <Touchable style={styles.facts} onPress={() => navigation.navigate('Delivery', {orderId})}>
          <Text size="caption" weight="bold" tone="muted" style={styles.caption}>
            {t('day.nextStop', {when: day === format.today() ? t('day.next') : format.relativeDay(day), number})}
          </Text>
          <Text size="display" weight="bold" numberOfLines={2}>
            {partyName}
          </Text>
          <StopFacts orders={orders} noteLines={2} />
          <Text size="small" tone="muted" numberOfLines={2}>
            {codes.join(', ')} · {t('day.lines', {count: lineCount})}
          </Text>
        </Touchable>
        {phone ? (
          <IconButton icon="call" tone="actionText" label={t('call', {phone})} onPress={() => callPhone(phone)} />
        ) : null}
      </Row>
      <Row align="stretch">
        <ReconcileButton grow large orders={orders} />
        <StepButton kind="start" orders={orders} label={t('day.start')} aria-label={t('start')} variant="outline" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  facts: {flex: 1, gap: 2},
  caption: {textTransform: 'uppercase', letterSpacing: 0.3},
});
