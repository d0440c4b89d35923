import {daysBetween, formatQty, parseQty, type Order, type OrderLine} from '@wdm/domain';
import {RejectRemark} from '../../../components/order/RejectRemark';
import {Column, CountBubble, Remark, Row, Text} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {reasonText} from '../../../i18n/reasonText';
import {useFormat} from '../../../store/settings';
import {radius, space, themedStyles} from '../../../theme';

interface LineProps {
  order: Order;
  line: OrderLine;
}

export function LineRow({order, line}: LineProps) {
  const t = useStrings('orderDetail');
  const format = useFormat();
  const styles = useStyles();
  const price = t(line.priceOverridden ? 'agreedPrice' : 'price', {
    price: format.money(line.unitPrice),
    unit: line.unit,
  });
  return (
    <Column gap="sm" style={styles.line}>
      <Column gap="xs">
        <Row>
          <CountBubble count={format.qty(line.qtyOrdered)} />
          <Text grow>{line.name}</Text>
        </Row>
        <Row align="baseline">
          <Text grow size="small" tone="muted">
            {line.sku} · {price}
          </Text>
          <Text weight="medium">{format.money(line.amount)}</Text>
        </Row>
      </Column>
      <Quantities line={line} />
      {line.reason ? <Remark icon="assignment-return" tone="muted" text={reasonText(line.reason)} /> : null}
      {line.rejection && (
        <Remark
          icon="block"
          tone="danger"
          text={[t('rejected'), reasonText(line.rejection.reason)].filter(Boolean).join(': ')}
        />
      )}
      <CountRemarks line={line} />
      {line.qtyToFollow ? (
        <ToFollowRemark ordered={line.qtyOrdered} rest={line.qtyToFollow} />
      ) : (
        <StockRemark line={line} />
      )}
      <RemainderRemark order={order} line={line} />
    </Column>
  );
}

function Quantities({line}: Pick<LineProps, 'line'>) {
  const t = useStrings('orderDetail');
  const format = useFormat();
  const styles = useStyles();
  if (line.qtyCounted === null && line.qtyDelivered === null) return null;
  return (
    <Row style={styles.quantities}>
      {(['qtyOrdered', 'qtyCounted', 'qtyDelivered'] as const).map(field => {
        const qty = line[field];
        if (qty === null) return null;
        const differs = parseQty(qty) !== parseQty(line.qtyOrdered);
        return (
          <Column key={field} accessible grow gap="none" align="center">
            <Text size="caption" tone="muted">
              {t(field)}
            </Text>
            <Text weight="bold" tone={differs ? 'warning' : 'text'}>
              {format.qty(qty)}
            </Text>
          </Column>
        );
      })}
    </Row>
  );
}

function CountRemarks({line}: Pick<LineProps, 'line'>) {
  const t = useStrings('scanning');
  const format = useFormat();
  const {qtyRequested, qtyRejected, orderedPrice} = line;
  return (
    <>
      {qtyRequested ? (
        <Remark icon="scale" tone="muted" text={t('line.weighedFor', {qty: format.qty(qtyRequested, line.unit)})} />
      ) : null}
      {line.qtyOrdered === '0' && <Remark icon="add-circle" tone="warning" text={t('line.notOrdered')} />}
      {qtyRejected ? <RejectRemark qty={qtyRejected} reason={line.rejectReason} /> : null}
      {orderedPrice ? (
        <Remark icon="sell" tone="warning" text={t('receipt.orderedAt', {price: format.money(orderedPrice)})} />
      ) : null}
    </>
  );
}

function ToFollowRemark({ordered, rest}: {ordered: string; rest: string}) {
  const t = useStrings('orderDetail');
  const {qty} = useFormat();
  const coming = qty(formatQty(parseQty(ordered) - parseQty(rest)));
  return <Remark icon="update" tone="warning" text={t('toFollow', {coming, ordered: qty(ordered), rest: qty(rest)})} />;
}

function StockRemark({line: {stockOnHand, stockAvailable, qtyOrdered}}: Pick<LineProps, 'line'>) {
  const t = useStrings('orderDetail');
  const format = useFormat();
  if (stockOnHand === undefined || stockAvailable === undefined || parseQty(stockAvailable) >= 0n) return null;
  const onHand = parseQty(stockOnHand);
  const shortage = onHand < parseQty(qtyOrdered) ? 'stock.short' : 'stock.contested';
  return (
    <Remark
      icon="warning"
      tone="warning"
      text={t(onHand > 0n ? shortage : 'stock.none', {qty: format.qty(stockOnHand)})}
    />
  );
}

const REMAINDER_LOOKS = {
  coming: {icon: 'update', tone: 'warning'},
  delivered: {icon: 'check-circle', tone: 'success'},
  closed: {icon: 'block', tone: 'muted'},
} as const;

function RemainderRemark({order, line}: LineProps) {
  const t = useStrings('orderDetail');
  const format = useFormat();
  const {remainder} = line;
  if (!remainder) return null;
  const ordered = parseQty(line.qtyOrdered);
  // Follow-ups may have brought more since this order was signed for.
  const arrived = formatQty(ordered - parseQty(remainder.qty));
  const days = remainder.dueDate ? daysBetween(format.today(), remainder.dueDate) : -1;
  const when = days < 0 ? 'soon' : ((['today', 'tomorrow'] as const)[days] ?? 'on');
  const text = t(`remainder.${remainder.state}`, {
    progress: t(order.type === 'purchase' ? 'remainder.received' : 'remainder.signedFor', {
      arrived: format.qty(arrived),
      ordered: format.qty(line.qtyOrdered),
    }),
    qty: format.qty(remainder.qty),
    when: t(`when.${when}`, {day: remainder.dueDate && format.day(remainder.dueDate)}),
  });
  return <Remark {...REMAINDER_LOOKS[remainder.state]} text={text} />;
}

const useStyles = themedStyles(colors => ({
  line: {paddingVertical: space.md},
  quantities: {paddingVertical: space.xs, borderRadius: radius.control, backgroundColor: colors.bubble},
}));
