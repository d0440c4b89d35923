import type {Order, OrderEvent, OrderEventKind} from '@wdm/domain';
import {View} from 'react-native';
import {ChangeList} from '../../../components/correction/ChangeList';
import {statusKey, statusLook} from '../../../components/order';
import {Column, Icon, Row, Text, type IconName} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {reasonText} from '../../../i18n/reasonText';
import {useFormat} from '../../../store/settings';
import {radius, space, themedStyles} from '../../../theme';
import {Section} from './Section';

const ICONS: Record<Exclude<OrderEventKind, 'status'>, IconName> = {
  date_changed: 'event',
  driver_changed: 'swap-horiz',
  driver_planned: 'person',
  driver_accepted: 'how-to-reg',
  lines_changed: 'edit',
  credit_approved: 'credit-score',
  attempt_failed: 'report',
  stopped: 'block',
  resumed: 'play-arrow',
  signature_filed: 'draw',
  corrected: 'history',
};

/** About a metre. */
const COORDINATE_DECIMALS = 5;

export function Timeline({order}: {order: Order}) {
  const t = useStrings('orderDetail');
  return (
    <Section title={t('timeline')}>
      <View role="list">
        {order.events.map((event, index) => (
          <Step key={event.id} order={order} event={event} oldest={index === order.events.length - 1} />
        ))}
      </View>
    </Section>
  );
}

function Step({order, event, oldest}: {order: Order; event: OrderEvent; oldest: boolean}) {
  const t = useStrings('orderDetail');
  const tc = useStrings('common');
  const format = useFormat();
  const styles = useStyles();
  const {kind, status, driverName, dueDate, lat, lng} = event;
  const isStatus = kind === 'status';
  const reached = {type: order.type, status, deliveredTotal: order.deliveredTotal};
  const {icon, color} = statusLook(reached);

  function title() {
    if (!isStatus) return t(`event.${kind}`, {name: driverName, day: dueDate && format.day(dueDate)});
    if (status === 'assigned' && driverName) return t('event.assigned', {name: driverName});
    return tc(statusKey(reached));
  }

  return (
    <Row role="listitem" gap="md" align="stretch">
      <Column gap="none" align="center">
        <View style={[styles.dot, isStatus && {backgroundColor: color}]}>
          <Icon name={isStatus ? icon : ICONS[kind]} size={16} tone={isStatus ? 'onFill' : 'muted'} />
        </View>
        {!oldest && <View style={styles.rail} />}
      </Column>
      <Column grow gap="none" style={!oldest && styles.spaced}>
        <Text weight="medium">{title()}</Text>
        <Text size="small" tone="muted">
          {[format.dateTime(event.at), event.byName].filter(Boolean).join(' · ')}
        </Text>
        <ChangeList changes={event.changes} />
        {event.reason ? <Text size="small">{reasonText(event.reason)}</Text> : null}
        {typeof lat === 'number' && typeof lng === 'number' && (
          <Text selectable size="small" tone="muted">
            {t('position', {latitude: lat.toFixed(COORDINATE_DECIMALS), longitude: lng.toFixed(COORDINATE_DECIMALS)})}
          </Text>
        )}
      </Column>
    </Row>
  );
}

const useStyles = themedStyles(colors => ({
  dot: {padding: 6, borderRadius: radius.round, backgroundColor: colors.bubble},
  rail: {flex: 1, width: 2, backgroundColor: colors.divider},
  spaced: {paddingBottom: space.lg},
}));
