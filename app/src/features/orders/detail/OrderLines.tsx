import {formatAmount, type Order, type OrderLine, parseAmount, parsePrice} from '@wdm/domain';
import {Fragment, useState} from 'react';
import {PagedList, Sheet} from '../../../components/common';
import {TotalWithTax} from '../../../components/money/TotalWithTax';
import {Button, Column, Divider, Text, ValueRow} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useFormat, useSettings} from '../../../store/settings';
import {priceOrder} from '../priceOrder';
import {LineRow} from './LineRow';
import {Section} from './Section';

/** A longer order opens in a recycling list, so that the rest of the screen stays within reach. */
const LINES_SHOWN = 15;

function OrderTotals({order}: {order: Order}) {
  const t = useStrings('orderDetail');
  const tc = useStrings('common');
  const {money} = useFormat();
  const {currency} = useSettings();
  const withTax = (net: string, figure: 'qtyOrdered' | 'qtyDelivered') => {
    const {tax} = priceOrder(order, figure, currency);
    return {total: parseAmount(net, currency) + tax, tax};
  };
  const ordered = withTax(order.total, 'qtyOrdered');
  if (!order.deliveredTotal) return <TotalWithTax label={tc('total')} {...ordered} />;
  return (
    <>
      <ValueRow label={t('orderedTotal')} value={money(formatAmount(ordered.total, currency))} />
      <TotalWithTax
        label={t(order.type === 'sales' ? 'invoiced' : 'receivedTotal')}
        {...withTax(order.deliveredTotal, 'qtyDelivered')}
      />
    </>
  );
}

export function OrderLines({order}: {order: Order}) {
  const t = useStrings('orderDetail');
  const format = useFormat();
  const [showingAll, setShowingAll] = useState(false);
  const {lines, removedLines = [], discrepancyTotal} = order;
  const title = t('lines', {count: lines.length});
  const row = (line: OrderLine) => <LineRow order={order} line={line} />;
  const shortFirst = [...lines.filter(line => line.remainder), ...lines.filter(line => !line.remainder)];

  return (
    <Section title={title}>
      <Column gap="none">
        {(lines.length > LINES_SHOWN ? shortFirst.slice(0, LINES_SHOWN) : lines).map(line => (
          <Fragment key={line.id}>
            {row(line)}
            <Divider />
          </Fragment>
        ))}
      </Column>
      {lines.length > LINES_SHOWN && (
        <Button variant="outline" label={t('allLines', {count: lines.length})} onPress={() => setShowingAll(true)} />
      )}
      {removedLines.length > 0 && (
        <Text size="small" tone="muted">
          {t('removed', {lines: removedLines.map(line => `${format.qty(line.qtyOrdered)} × ${line.name}`).join(', ')})}
        </Text>
      )}
      {discrepancyTotal && parsePrice(discrepancyTotal) > 0n ? (
        <ValueRow label={t('discrepancyTotal')} value={format.money(discrepancyTotal)} tone="warning" />
      ) : null}
      <OrderTotals order={order} />
      <Sheet fill visible={showingAll} title={title} onClose={() => setShowingAll(false)}>
        <PagedList look="rows" source={{items: lines}} renderItem={row} empty={{icon: 'list', title}} />
      </Sheet>
    </Section>
  );
}
