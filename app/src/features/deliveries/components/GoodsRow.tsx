import {parseQty, type OrderLine} from '@wdm/domain';
import {StyleSheet} from 'react-native';
import {Column, CountBubble, Remark, Row, Text} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {reasonText} from '../../../i18n/reasonText';
import {useFormat} from '../../../store/settings';
import {space} from '../../../theme';
import {proposedCount} from '../counts';

/** "Ordered 10 bags", and what was loaded if that differs. */
export function useOrderedText({qtyOrdered, qtyCounted, unit}: OrderLine) {
  const t = useStrings('deliveries');
  const format = useFormat();
  const qty = format.qty(qtyOrdered, unit);
  if (qtyCounted === null || parseQty(qtyCounted) === parseQty(qtyOrdered)) return t('ordered', {qty});
  return t('orderedLoaded', {qty, loaded: format.qty(qtyCounted)});
}

/** Without a day, the rest is not wanted. */
export function RemainderRemark({qty, day}: {qty: string; day: string | null}) {
  const t = useStrings('deliveries');
  const format = useFormat();
  if (!day) return <Remark icon="block" tone="warning" text={t('restNotWanted', {qty: format.qty(qty)})} />;
  return <Remark icon="update" tone="warning" text={t('toDeliver', {qty: format.qty(qty), day: format.day(day)})} />;
}

export function GoodsRow({line}: {line: OrderLine}) {
  const t = useStrings('deliveries');
  const format = useFormat();
  const ordered = useOrderedText(line);
  const {qtyDelivered, remainder} = line;
  const progress =
    qtyDelivered === null
      ? ordered
      : t('deliveredOf', {delivered: format.qty(qtyDelivered), qty: format.qty(line.qtyOrdered, line.unit)});
  return (
    <Row gap="md" style={styles.row}>
      <CountBubble count={format.qty(qtyDelivered ?? proposedCount(line).qtyDelivered)} />
      <Column grow gap="none">
        <Text>{line.name}</Text>
        <Text size="small" tone="muted">
          {reasonText(line.reason) || progress}
        </Text>
        {remainder && remainder.state !== 'delivered' && (
          <RemainderRemark qty={remainder.qty} day={remainder.dueDate} />
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {paddingVertical: space.md},
});
