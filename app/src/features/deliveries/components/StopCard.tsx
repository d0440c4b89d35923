import {isFollowUp, isLate, stageOf, type Order} from '@wdm/domain';
import {AttemptsRemark, callPhone, StatusPill} from '../../../components/order';
import {Button, Card, Divider, Remark, Row, Text} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useApiQuery} from '../../../services/queries';
import {signatureOf} from '../../../services/queue/entries';
import {useFormat} from '../../../store/settings';
import {pngUri} from '../../../utils/png';
import {SyncPill} from '../../sync/components/SyncPill';
import {SyncRemark, usePendingDelivery} from '../../sync/components/SyncRemark';
import {useDeliveries} from '../useDeliveries';
import {SignatureImage} from '../../sync/components/SignatureImage';

function FiledSignature({id, signerName}: {id: string; signerName: string}) {
  return <SignatureImage uri={useApiQuery('getSignatureImage', {params: {id}}).data?.uri} signerName={signerName} />;
}

/** Who, where and when: what a driver reads before the goods. */
export function StopCard({order}: {order: Order}) {
  const t = useStrings('deliveries');
  const words = useStrings('common');
  const format = useFormat();
  const pending = usePendingDelivery(order.id);
  const unsent = pending && signatureOf(pending);
  const today = format.today();
  const sameStop = (useDeliveries().data ?? []).filter(
    other => other.id !== order.id && other.partyId === order.partyId && stageOf(other) && other.dueDate <= today,
  ).length;
  const {partyPhone: phone} = order;
  return (
    <Card>
      <Row>
        <Text grow size="small" weight="medium" tone={isLate(order, today) ? 'danger' : 'muted'}>
          {stageOf(order) ? format.due(order.dueDate) : format.dateTime(order.deliveredAt ?? order.createdAt)}
        </Text>
        {pending ? <SyncPill entry={pending} /> : <StatusPill order={order} />}
      </Row>
      <Text size="title" weight="bold">
        {order.partyName}
      </Text>
      {order.partyAddress ? <Text selectable>{order.partyAddress}</Text> : null}
      {order.note ? <Remark icon="sticky-note-2" tone="text" text={order.note} /> : null}
      {isFollowUp(order) && order.parentOrderCode && (
        <Remark icon="update" tone="muted" text={words('remainderOf', {code: order.parentOrderCode})} />
      )}
      {sameStop > 0 && <Remark icon="layers" tone="actionText" text={t('sameStop', {count: sameStop})} />}
      {stageOf(order) && <AttemptsRemark count={order.failedAttempts} />}
      <SyncRemark order={order} />
      {phone ? (
        <Button variant="outline" icon="call" label={t('call', {phone})} onPress={() => callPhone(phone)} />
      ) : null}
      {(unsent || order.signature) && <Divider />}
      {unsent ? (
        <SignatureImage uri={pngUri(unsent.image)} signerName={unsent.signerName} />
      ) : (
        order.signature && <FiledSignature {...order.signature} />
      )}
    </Card>
  );
}
