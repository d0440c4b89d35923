import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Column, Icon, IconButton, Remark, Row, Text, Touchable} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useAppNavigation} from '../../../navigation/routes';
import {useFormat} from '../../../store/settings';
import {BAR_TEXT_SCALE, radius, space, themedStyles} from '../../../theme';
import type {Stop, StopOrders} from '../stops';
import {DropPill, signedForNothing} from './DropPill';
import {ShortfallRemark} from './Outcome';
import {StopWarnings} from './StopFacts';

export const stopTestId = (orders: StopOrders) => orders.map(order => `order-${order.code}`).join(' ');

function StopMark({stop: {state, number, orders}}: {stop: Stop}) {
  const styles = useStyles();
  const served = state === 'done' && !orders.every(signedForNothing);
  return (
    <View style={styles.mark}>
      {state === 'open' ? (
        <Text size="small" weight="bold" tone="actionText" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
          {number}
        </Text>
      ) : (
        <Icon name={served ? 'check' : 'block'} size={18} tone={served ? 'success' : 'danger'} />
      )}
    </View>
  );
}

export function StopRow({stop, mark = <StopMark stop={stop} />}: {stop: Stop; mark?: ReactNode}) {
  const t = useStrings('deliveries');
  const format = useFormat();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const {orders, state} = stop;
  const [{id: orderId, partyName, partyAddress, deliveredAt}] = orders;
  const codes = orders.map(order => order.code).join(', ');
  const details =
    state === 'open'
      ? [orders.length > 1 && t('day.orders', {count: orders.length}), partyAddress || codes]
      : [deliveredAt && format.time(deliveredAt), codes];
  return (
    <Row gap="none" wrap={false} testID={stopTestId(orders)} style={styles.row}>
      <Touchable style={styles.target} onPress={() => navigation.navigate('Delivery', {orderId})}>
        <Row gap="md">
          {mark}
          <Column grow gap="none">
            <Row>
              <Text grow weight="bold" numberOfLines={2}>
                {partyName}
              </Text>
              {state === 'done' && <DropPill orders={orders} />}
            </Row>
            <Text size="small" tone="muted" numberOfLines={1}>
              {details.filter(Boolean).join(' · ')}
            </Text>
            {state === 'stopped' && <Remark icon="undo" tone="danger" text={t('day.stopped')} />}
            {state === 'done' && <ShortfallRemark orders={orders} />}
            <StopWarnings orders={orders} />
          </Column>
        </Row>
      </Touchable>
      {state === 'open' && (
        <IconButton
          icon="fact-check"
          tone="actionText"
          label={t('reconcile')}
          onPress={() => navigation.navigate('Reconcile', {orderId})}
        />
      )}
    </Row>
  );
}

const useStyles = themedStyles(colors => ({
  row: {paddingRight: space.sm, backgroundColor: colors.surface},
  target: {flex: 1, paddingLeft: space.lg, paddingRight: space.sm, paddingVertical: space.sm},
  mark: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.bubble,
  },
}));
