import type {OrderSummary} from '@wdm/domain';
import type {ReactElement} from 'react';
import {PagedList, type EmptyStateProps, type ListSource} from '../../../components/common';
import {CheckField} from '../../../components/form';
import {OrderTile} from '../../../components/order';
import type {TableSelection} from '../../../components/table';
import {Button, Column, IconButton} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useOrderDesk} from './OrderDesk';
import {OrderRemarks} from './OrderRemarks';

export interface OrderListProps {
  source: ListSource<OrderSummary>;
  empty: EmptyStateProps;
  selection?: TableSelection<OrderSummary>;
  /** A working list puts its own step on each order. */
  step?: (order: OrderSummary) => {label: string; onPress: () => void};
}

export function OrderList({selection, step, header, ...list}: OrderListProps & {header: ReactElement | null}) {
  const t = useStrings('common');
  const desk = useOrderDesk();

  function actionsOf(order: OrderSummary) {
    const tick = selection?.canTick(order) && {
      label: t('select', {name: order.code}),
      value: selection.has(order),
      onChange: (ticked: boolean) => selection.set([order], ticked),
    };
    if (!step)
      return (
        tick && (
          <Column grow>
            <CheckField {...tick} />
          </Column>
        )
      );
    return (
      <>
        {tick && (
          <IconButton
            role="checkbox"
            aria-checked={tick.value}
            icon={tick.value ? 'check-box' : 'check-box-outline-blank'}
            tone={tick.value ? 'actionText' : 'muted'}
            label={tick.label}
            onPress={() => tick.onChange(!tick.value)}
          />
        )}
        <Button grow variant="outline" icon="qr-code-scanner" {...step(order)} />
      </>
    );
  }

  const selectAll = selection && (list.source.items ?? []).filter(selection.canTick).length > 1 && (
    <CheckField label={t('selectAll')} value={selection.all} onChange={selection.setAll} />
  );

  return (
    <PagedList
      {...list}
      header={selectAll || header}
      renderItem={order => (
        <OrderTile
          order={order}
          selected={selection?.has(order)}
          actions={actionsOf(order)}
          onPress={() => desk.open(order.id)}>
          <OrderRemarks order={order} />
        </OrderTile>
      )}
    />
  );
}
