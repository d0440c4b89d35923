import {parsePrice, type Order, type OrderLine} from '@wdm/domain';
import {Fragment, useState} from 'react';
import {PagedList, Sheet} from '../../../components/common';
import {Button, Column, Divider, Text, ValueRow} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useFormat} from '../../../store/settings';
import {LineRow} from './LineRow';
import {Section} from './Section';

/** A longer order opens in a recycling list, so that the rest of the screen stays within reach. */
const LINES_SHOWN = 15;

export function OrderLines({order}: {order: Order}) {
  const t = useStrings('orderDetail');
  const tc = useStrings('common');
  const format = useFormat();
  const [showingAll, setShowingAll] = useState(false);
  const {lines, removedLines = [], discrepancyTotal, deliveredTotal} = order;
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
      <ValueRow
        strong={!deliveredTotal}
        label={deliveredTotal ? t('orderedTotal') : tc('total')}
        value={format.money(order.total)}
      />
      {deliveredTotal ? (
        <ValueRow
          strong
          label={t(order.type === 'sales' ? 'invoiced' : 'receivedTotal')}
          value={format.money(deliveredTotal)}
        />
      ) : null}
      <Sheet fill visible={showingAll} title={title} onClose={() => setShowingAll(false)}>
        <PagedList look="rows" source={{items: lines}} renderItem={row} empty={{icon: 'list', title}} />
      </Sheet>
    </Section>
  );
}
