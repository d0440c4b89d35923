import type {FlashListRef} from '@shopify/flash-list';
import {formatAmount, type Order, type OrderLine} from '@wdm/domain';
import {useRef} from 'react';
import {EmptyState, PagedList, Screen, toast} from '../../../components/common';
import {Button, Remark, Touchable, ValueRow} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useAppNavigation, useParams} from '../../../navigation/routes';
import {reconcileOrder} from '../../../services/queue/withPendingWork';
import {useMyEntries} from '../../../store/queue';
import {useFormat, useSettings} from '../../../store/settings';
import {TOUCH_TARGET} from '../../../theme';
import {OrderScreen, subtitleOf} from '../components/OrderScreen';
import {ReconcileRow, shortOf} from '../components/ReconcileRow';
import {finishedReason} from '../components/StepButtons';
import {
  correctableDelivery,
  draftKeyOf,
  proposedCount,
  saveCount,
  useDrafts,
  useAgreedDelivery,
  type LineCount,
} from '../reconcileDraft';
import {useDelivery} from '../useDeliveries';
import {useNextDeliveryDay} from '../useNextDeliveryDay';

const TARGET = {minHeight: TOUCH_TARGET, justifyContent: 'center'} as const;

function Totals({order, qtyOf}: {order: Order; qtyOf: (line: OrderLine) => string}) {
  const t = useStrings('deliveries');
  const format = useFormat();
  const {currency} = useSettings();
  const {lines, invoiceTotal, remainderTotal} = reconcileOrder(order, qtyOf, currency);
  const money = (amount: bigint) => format.money(formatAmount(amount, currency));
  return (
    <>
      {lines.some(line => line.qtyShort > 0n) && <ValueRow label={t('remainderTotal')} value={money(remainderTotal)} />}
      <ValueRow strong label={t('invoicedToday')} value={money(invoiceTotal)} />
    </>
  );
}

function ReconcileForm({order}: {order: Order}) {
  const t = useStrings('deliveries');
  const navigation = useAppNavigation();
  const remainderDay = useNextDeliveryDay();
  const list = useRef<FlashListRef<OrderLine>>(null);
  const draftKey = draftKeyOf(order);
  const typed = useDrafts(({drafts}) => drafts.find(draft => draft.key === draftKey)?.counts);
  const refused = correctableDelivery(useMyEntries(), order.id)?.body.lines;

  const countOf = (line: OrderLine): LineCount =>
    typed?.[line.id] ?? refused?.find(({lineId}) => lineId === line.id) ?? proposedCount(line);
  const wrong = order.lines.find(line => shortOf(line, countOf(line)) < 0n);

  function toSignature() {
    useAgreedDelivery.setState({order, counts: Object.fromEntries(order.lines.map(line => [line.id, countOf(line)]))});
    navigation.navigate('Signature', {orderId: order.id});
  }

  const footer = (
    <>
      {wrong ? (
        <Touchable style={TARGET} onPress={() => list.current?.scrollToItem({item: wrong, animated: true})}>
          <Remark icon="error" tone="danger" text={t('fixLine', {name: wrong.name})} />
        </Touchable>
      ) : (
        <Totals order={order} qtyOf={line => countOf(line).qtyDelivered} />
      )}
      <Button large icon="draw" label={t('getSignature')} disabled={Boolean(wrong)} onPress={toSignature} />
    </>
  );
  return (
    <Screen title={t('reconcile')} subtitle={subtitleOf(order)} footer={footer}>
      <PagedList
        look="flush"
        listRef={list}
        source={{items: order.lines}}
        renderItem={line => (
          <ReconcileRow
            line={line}
            count={countOf(line)}
            remainderDay={remainderDay}
            onChange={count => saveCount(draftKey, line.id, count).catch(() => toast.warning(t('draftNotSaved')))}
          />
        )}
        empty={{icon: 'inventory-2', title: t('finished.other')}}
      />
    </Screen>
  );
}

export function ReconcileScreen() {
  const t = useStrings('deliveries');
  return (
    <OrderScreen title={t('reconcile')} query={useDelivery(useParams<'Reconcile'>().orderId)}>
      {order => {
        const finished = finishedReason(order);
        if (!finished) return <ReconcileForm order={order} />;
        return (
          <Screen title={t('reconcile')} subtitle={subtitleOf(order)}>
            <EmptyState icon="info" title={t(finished)} />
          </Screen>
        );
      }}
    </OrderScreen>
  );
}
