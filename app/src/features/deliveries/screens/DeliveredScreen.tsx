import {Screen} from '../../../components/common';
import {Button, Card, Column, Icon, Text} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {showTab, useParams} from '../../../navigation/routes';
import {SuccessMark} from '../../../platform/SuccessMark';
import {SyncPill} from '../../sync/components/SyncPill';
import {useEntriesOf, usePendingDelivery} from '../../sync/components/SyncRemark';
import {refusalText} from '../../sync/refusalText';
import {DriverBanners} from '../components/DriverBanners';
import {subtitleOf} from '../components/OrderScreen';
import {DeliveredOutcome} from '../components/Outcome';
import {useDeliveries} from '../useDeliveries';

/** The proof that the work is kept. It follows the entry from the phone to the warehouse. */
export function DeliveredScreen() {
  const t = useStrings('deliveries');
  const {orderId} = useParams<'Delivered'>();
  const order = useDeliveries().data?.find(kept => kept.id === orderId);
  const pending = usePendingDelivery(orderId);
  const refused = useEntriesOf(orderId).find(entry => entry.kind === 'delivery' && entry.refusal);
  const refusal = !pending && !order?.deliveredAt ? refused?.refusal : undefined;
  const state = pending ? 'kept' : 'sent';
  const footer = (
    <>
      {refusal && <Button variant="outline" label={t('done.openSync')} onPress={() => showTab('Sync')} />}
      <Button large icon="local-shipping" label={t('done.next')} onPress={() => showTab('Deliveries')} />
    </>
  );
  return (
    <Screen scroll title={t('delivery')} subtitle={order && subtitleOf(order)} footer={footer}>
      {(pending || refusal || order?.deliveredAt) && (
        <Column grow align="center" justify="center" aria-live="polite">
          {refusal ? <Icon name="error" size={96} tone="warning" /> : <SuccessMark />}
          <Text role="heading" size="display" weight="bold" align="center">
            {t(refusal ? 'done.refused' : `done.${state}`)}
          </Text>
          {pending && <SyncPill entry={pending} />}
          <Text tone="muted" align="center">
            {refusal ? refusalText(refusal) : t(`done.${state}Hint`)}
          </Text>
        </Column>
      )}
      {order?.deliveredAt && (
        <Card>
          <DeliveredOutcome strong order={order} />
        </Card>
      )}
      <DriverBanners flush={false} />
    </Screen>
  );
}
