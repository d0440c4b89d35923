import {stageOf} from '@wdm/domain';
import {callPhone} from '../../../components/order';
import {Button, Card, Divider, Row, Text} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {signatureOf} from '../../../services/queue/entries';
import {useFormat} from '../../../store/settings';
import {pngUri} from '../../../utils/png';
import {FiledSignature, SignatureImage} from '../../sync/components/SignatureImage';
import type {StopOrders} from '../stops';
import {DropPill, useUnbookedSigning} from './DropPill';
import {StopFacts} from './StopFacts';

/** Who, where and when: what a driver reads before the goods. */
export function StopCard({orders}: {orders: StopOrders}) {
  const t = useStrings('deliveries');
  const format = useFormat();
  const unbooked = useUnbookedSigning(orders);
  const unsent = unbooked && signatureOf(unbooked);
  const [order] = orders;
  const {partyPhone: phone} = order;
  return (
    <Card>
      <Row>
        <Text grow size="small" weight="medium" tone="muted">
          {stageOf(order) ? format.relativeDay(order.dueDate) : format.dateTime(order.deliveredAt ?? order.createdAt)}
        </Text>
        <DropPill orders={orders} />
      </Row>
      <Text size="title" weight="bold">
        {order.partyName}
      </Text>
      <StopFacts orders={orders} />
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
