import {StyleSheet, View} from 'react-native';
import {isZero} from '../../../components/money/amounts';
import {Card, Column, ProgressBar, Remark, Row, Text} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {SuccessMark} from '../../../platform/SuccessMark';
import {useFormat} from '../../../store/settings';
import {radius, space} from '../../../theme';
import type {Stop, WorkingDay} from '../stops';
import {useCashInHand} from '../useStops';
import {signedForNothing} from './DropPill';
import {NextStopCard} from './NextStopCard';
import {StepButton} from './StepButtons';
import {TakePaymentButton} from './StopMoney';
import {StopRow} from './StopRow';

function DayEnd({day, cash}: {day: WorkingDay; cash: string | null}) {
  const words = useStrings('cash');
  const t = useStrings('deliveries');
  return (
    <Card>
      <Text role="heading" size="display" weight="bold">
        {t('day.finished')}
      </Text>
      <Text tone="muted">{t(day.bringBack.length > 0 ? 'day.bringBackHint' : 'day.nothingToBringBack')}</Text>
      {cash && <Remark icon="payments" tone="text" text={words('handInAtEnd', {amount: cash})} />}
    </Card>
  );
}

/** How far the day has got, the proof that the last signature is kept, and where to go now. */
export function DayHead({day, lastDrop}: {day: WorkingDay; lastDrop: Stop | undefined}) {
  const t = useStrings('deliveries');
  const words = useStrings('cash');
  const {money} = useFormat();
  const inHand = useCashInHand();
  const cash = isZero(inHand) ? null : money(inHand);
  const [next] = day.ahead;
  const {doneCount: done, stopCount: count} = day;
  const wholeVan = [...day.ahead, ...day.later].flatMap(stop => stop.orders);
  const wentWell = lastDrop?.orders.some(order => order.deliveredAt && !signedForNothing(order));
  return (
    <Column style={styles.head}>
      <Row gap="md">
        {count > 0 && (
          <Column grow gap="xs">
            <Row wrap gap="xs" justify="space-between">
              <Text size="small" weight="bold">
                {t('day.progress', {done, count})}
              </Text>
              {cash && (
                <Text size="small" tone="muted">
                  {words('inCash', {amount: cash})}
                </Text>
              )}
            </Row>
            <ProgressBar total={count} parts={[{count: done, tone: 'success'}]} />
          </Column>
        )}
        <StepButton kind="accept" orders={wholeVan} />
      </Row>
      {lastDrop && (
        <View key={lastDrop.id} aria-live="polite" style={styles.lastDrop}>
          <StopRow stop={lastDrop} mark={wentWell ? <SuccessMark size={36} /> : undefined} />
        </View>
      )}
      {lastDrop && <TakePaymentButton large onlyToCollect orders={lastDrop.orders} />}
      {next ? <NextStopCard stop={next} /> : <DayEnd day={day} cash={cash} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  head: {paddingHorizontal: space.lg, paddingVertical: space.md},
  lastDrop: {overflow: 'hidden', borderRadius: radius.card},
});
