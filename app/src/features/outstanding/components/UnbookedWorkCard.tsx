import type {UnbookedWork} from '@wdm/domain';
import {useState} from 'react';
import {confirm, toast} from '../../../components/common';
import {PickerSheet} from '../../../components/form';
import {Button, Card, Divider, ListRow, Remark, Row, ValueRow} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useAppNavigation} from '../../../navigation/routes';
import {useApiMutation, usePagedQuery} from '../../../services/queries';
import {useFormat} from '../../../store/settings';
import {FiledSignature} from '../../sync/components/SignatureImage';

interface OrderChoiceProps {
  work: UnbookedWork;
  onPick: (orderId: string) => void;
  onClose: () => void;
}

function OrderChoice({work, onPick, onClose}: OrderChoiceProps) {
  const t = useStrings('unbookedWork');
  const format = useFormat();
  const state = work.kind === 'delivery' ? ({view: 'open'} as const) : ({status: 'delivered'} as const);
  return (
    <PickerSheet
      title={t('chooseOrder')}
      source={usePagedQuery('listOrders', {query: {type: 'sales', partyId: work.partyId ?? undefined, ...state}})}
      describe={order => ({
        title: `${order.code} · ${format.relativeDay(order.dueDate)}`,
        subtitle: order.previewLines.map(line => line.name).join(', '),
        value: format.money(order.total),
      })}
      onPick={order => onPick(order.id)}
      onClose={onClose}
      empty={{icon: 'receipt-long', title: t('noOrders')}}
    />
  );
}

function Decisions({work}: {work: UnbookedWork}) {
  const t = useStrings('unbookedWork');
  const [choosing, setChoosing] = useState(false);
  const {id, likelyOrder, partyId, alreadyDelivered} = work;
  const review = useApiMutation('reviewUnbookedWork', {
    onSuccess: ({bookedOrder, outcome}) =>
      toast.success(bookedOrder ? t('booked', bookedOrder) : t(outcome === 'booked' ? 'bookedOnAccount' : 'dismissed')),
  });
  function book(orderId?: string) {
    setChoosing(false);
    review.mutate({params: {id}, body: {outcome: 'booked', orderId}});
  }
  async function dismiss() {
    if (
      await confirm({title: t('dismissTitle'), message: t('dismissHint'), confirmLabel: t('dismiss'), danger: true})
    ) {
      review.mutate({params: {id}, body: {outcome: 'dismissed'}});
    }
  }
  const canBeNew = work.kind !== 'return' && partyId !== null && !likelyOrder && !alreadyDelivered;
  const {isPending: busy} = review;
  return (
    <>
      {!partyId && <Remark icon="warning" tone="warning" text={t('noCustomer')} />}
      {alreadyDelivered && <Remark icon="warning" tone="warning" text={t('alreadyDelivered')} />}
      {likelyOrder && <Button busy={busy} label={t('bookOn', likelyOrder)} onPress={() => book(likelyOrder.id)} />}
      {canBeNew && <Button busy={busy} label={t(work.payment ? 'bookOnAccount' : 'bookAsNew')} onPress={book} />}
      <Row>
        <Button grow variant="outline" disabled={busy} label={t('dismiss')} onPress={dismiss} />
        {partyId && (
          <Button grow variant="outline" disabled={busy} label={t('chooseOrder')} onPress={() => setChoosing(true)} />
        )}
      </Row>
      {choosing && <OrderChoice work={work} onPick={book} onClose={() => setChoosing(false)} />}
    </>
  );
}

export function UnbookedWorkCard({work}: {work: UnbookedWork}) {
  const t = useStrings('unbookedWork');
  const format = useFormat();
  const navigation = useAppNavigation();
  const billing = useStrings('billing');
  const {signature, bookedOrder, payment} = work;
  return (
    <Card testID={`unbooked-${work.kind}-${work.orderCode}`}>
      <ListRow
        title={`${work.orderCode} · ${work.partyName}`}
        subtitle={t(work.kind, {name: work.driverName, time: format.dateTime(work.at)})}
      />
      <Remark icon="settings-backup-restore" tone="warning" text={t('cause')} />
      <Divider />
      {payment && <ValueRow strong label={billing(`methods.${payment.method}`)} value={format.money(payment.amount)} />}
      {work.goods.map(({name, unit, qty, qtyOrdered = qty, notWanted}, index) => {
        const counts = {qty: format.qty(qty), ordered: format.qty(qtyOrdered, unit)};
        const isShort = work.kind === 'delivery' && Number(qty) < Number(qtyOrdered);
        return (
          <ValueRow
            key={index}
            label={name}
            value={isShort ? t(notWanted ? 'restNotWanted' : 'short', counts) : format.qty(qty, unit)}
          />
        );
      })}
      <Divider />
      {signature && <FiledSignature {...signature} />}
      {work.outcome === null && <Decisions work={work} />}
      {work.outcome === 'dismissed' && <Remark icon="block" tone="muted" text={t('dismissed')} />}
      {work.outcome === 'booked' && !bookedOrder && <Remark icon="check" tone="success" text={t('bookedOnAccount')} />}
      {bookedOrder && (
        <Button
          variant="plain"
          label={t('booked', bookedOrder)}
          onPress={() => navigation.navigate('Order', {orderId: bookedOrder.id})}
        />
      )}
    </Card>
  );
}
