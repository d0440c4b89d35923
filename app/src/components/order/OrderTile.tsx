import {isLate, stageOf, type OrderSummary} from '@wdm/domain';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useStrings} from '../../i18n';
import {useUser} from '../../store/session';
import {useFormat} from '../../store/settings';
import {Card, Column, CountBubble, Divider, Row, Text} from '../ui';
import {AttemptsRemark} from './AttemptsRemark';
import {StatusPill} from './StatusPill';
import {useOrderCaption} from './useOrderCaption';

interface OrderTileProps {
  order: OrderSummary;
  onPress: () => void;
  /** Replaces the status pill, as with "pending sync". */
  pill?: ReactNode;
  /** Remarks under the party's name. */
  children?: ReactNode;
  actions?: ReactNode;
  selected?: boolean;
}

export function OrderTile({order, pill, children, ...card}: OrderTileProps) {
  const t = useStrings('common');
  const format = useFormat();
  const ownOrder = useUser().partyId === order.partyId;
  const late = isLate(order, format.today());
  const hasMoreLines = order.lineCount > order.previewLines.length;
  const caption = useOrderCaption(order);
  return (
    <Card {...card} testID={`order-${order.code}`}>
      <Row>
        <Column grow gap="none">
          <Text size="caption" tone="muted" weight="medium" style={styles.caption}>
            {caption}
          </Text>
          <Text weight="bold">{order.code}</Text>
        </Column>
        {pill ?? <StatusPill order={order} />}
      </Row>
      <Row>
        {!ownOrder && (
          <Text grow size="small" weight="medium" numberOfLines={2}>
            {order.partyName}
          </Text>
        )}
        <Text size="small" tone={late ? 'danger' : 'muted'} weight={late ? 'medium' : 'regular'}>
          {stageOf(order)
            ? format.due(order.dueDate)
            : format.dateTime(order.deliveredAt ?? order.checkedAt ?? order.createdAt)}
        </Text>
      </Row>
      {children}
      {stageOf(order) && <AttemptsRemark count={order.failedAttempts} />}
      <Divider />
      {order.previewLines.map((line, index) => (
        <Row key={index}>
          <CountBubble count={format.qty(line.qty) + (line.outOf ? `/${format.qty(line.outOf)}` : '')} />
          <Text grow size="small" numberOfLines={1}>
            {line.name}
          </Text>
          <Text size="small" weight="medium">
            {format.money(line.amount)}
          </Text>
        </Row>
      ))}
      {order.lineCount > 1 && (
        <Row>
          <Text grow size="small" tone="muted">
            {hasMoreLines ? t('totalOfLines', {count: order.lineCount}) : t('total')}
          </Text>
          <Text weight="bold">{format.money(order.deliveredTotal ?? order.total)}</Text>
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  caption: {textTransform: 'uppercase', letterSpacing: 0.3},
});
