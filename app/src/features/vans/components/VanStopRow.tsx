import {isDelivered, isUnchecked, type VanStop} from '@wdm/domain';
import {View} from 'react-native';
import {Icon, Text} from '../../../components/ui';
import {StopRow} from '../../../components/van';
import {useStrings} from '../../../i18n';
import {useFormat} from '../../../store/settings';

const MARKS = {
  toLoad: {name: 'radio-button-unchecked', tone: 'muted'},
  loaded: {name: 'check-circle', tone: 'actionText'},
  delivered: {name: 'done-all', tone: 'success'},
} as const;

const REMARKS = ['overCreditLimit', 'isLate', 'isRemainder', 'hasShortfall'] as const;
const SHORT_LINES_NAMED = 2;

interface VanStopRowProps {
  stop: VanStop;
  numbered: boolean;
  isSplit: boolean;
  /** Given while stops are being chosen. */
  ticked?: boolean;
  onPress: () => void;
}

export function VanStopRow({stop, numbered, isSplit, ticked, onPress}: VanStopRowProps) {
  const t = useStrings('vans');
  const outstanding = useStrings('outstanding');
  const format = useFormat();
  const {orders, shortLines = []} = stop;
  const state = orders.every(isDelivered) ? 'delivered' : orders.some(isUnchecked) ? 'toLoad' : 'loaded';
  const deliveredAt = state === 'delivered' && orders[0]?.deliveredAt;
  const size = orders.length > 1 ? t('orders', {count: orders.length}) : t('lines', {count: orders[0]?.lineCount});
  const inReview = orders.filter(order => order.inReview).length;
  const remarks = [
    ...(inReview > 0 ? [outstanding('review.waiting', {count: inReview})] : []),
    ...REMARKS.filter(kind => orders.some(order => order[kind])).map(kind => t(`remark.${kind}`)),
    ...(stop.loadedShort ? [t('remark.loadedShort')] : []),
    ...(isSplit ? [t('remark.isSplit')] : []),
    ...shortLines
      .slice(0, SHORT_LINES_NAMED)
      .map(({name, qty, share, isFixed}) =>
        t(isFixed ? 'remark.share' : 'remark.short', {name, share: format.qty(share), qty: format.qty(qty)}),
      ),
    ...(shortLines.length > SHORT_LINES_NAMED
      ? [t('remark.moreShort', {count: shortLines.length - SHORT_LINES_NAMED})]
      : []),
  ];
  const mark =
    ticked === undefined || state === 'delivered' ? (
      <View role="img" aria-label={t(`stopState.${state}`)}>
        <Icon {...MARKS[state]} />
      </View>
    ) : (
      <Icon name={ticked ? 'check-box' : 'check-box-outline-blank'} tone={ticked ? 'actionText' : 'muted'} />
    );
  return (
    <StopRow
      {...(ticked !== undefined && {role: 'checkbox', 'aria-checked': ticked, disabled: state === 'delivered'})}
      number={numbered ? stop.stop : undefined}
      name={stop.partyName}
      details={[stop.address, deliveredAt ? format.time(deliveredAt) : size.replace(' ', '\u00a0')]
        .filter(Boolean)
        .join(' · ')}
      trailing={mark}
      onPress={onPress}>
      {remarks.length > 0 && (
        <Text size="caption" weight="bold" tone="warning">
          {remarks.join(' · ')}
        </Text>
      )}
    </StopRow>
  );
}
