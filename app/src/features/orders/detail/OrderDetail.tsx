import {stageOf, type Order} from '@wdm/domain';
import {useState} from 'react';
import {ActionSheet, ScreenBody} from '../../../components/common';
import {ReviewBanner} from '../../../components/order/ReviewBanner';
import {Banner, Button, IconButton, Row} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useAppNavigation} from '../../../navigation/routes';
import {OrderDocuments} from '../../documents/components/OrderDocuments';
import {DriverSheet} from '../components/DriverSheet';
import {DueDateSheet} from '../components/DueDateSheet';
import {ReturnSheet} from '../components/ReturnSheet';
import {SignatureView} from '../components/SignatureView';
import {CreditBanner} from './CreditBanner';
import {LinkedOrders} from './LinkedOrders';
import {OrderCorrection} from './OrderCorrection';
import {OrderFacts} from './OrderFacts';
import {OrderLines} from './OrderLines';
import {Section} from './Section';
import {StopSheet} from './StopSheet';
import {Timeline} from './Timeline';
import {useOrderActions, type OrderSheet} from './useOrderActions';

interface OrderDetailProps {
  order: Order;
  onRefresh: () => unknown;
  onOpenOrder: (orderId: string) => void;
}

/** One view for manager, customer and supplier: the server leaves out what a role may not see. */
export function OrderDetail({order, onRefresh, onOpenOrder}: OrderDetailProps) {
  const t = useStrings('orderDetail');
  const navigation = useAppNavigation();
  const [sheet, setSheet] = useState<OrderSheet | 'more' | null>(null);
  const close = () => setSheet(null);
  const {next, others, busy} = useOrderActions(order, setSheet);
  const signatures = [...(order.signature ? [order.signature] : []), ...(order.otherSignatures ?? [])];
  const isOpen = stageOf(order) !== null;

  const footer = (next || others.length > 0) && (
    <Row justify="flex-end">
      {next && (
        <Button
          large
          grow
          variant={next.danger ? 'dangerOutline' : 'primary'}
          icon={next.icon}
          label={next.label}
          busy={busy}
          onPress={next.onPress}
        />
      )}
      {others.length > 0 && <IconButton icon="more-vert" label={t('more')} onPress={() => setSheet('more')} />}
    </Row>
  );

  return (
    <ScreenBody scroll onRefresh={onRefresh} footer={footer}>
      {order.inReview && <ReviewBanner count={1} />}
      {isOpen && order.overCreditLimit && <CreditBanner partyId={order.partyId} />}
      {order.awaitingApproval && <Banner kind="info" icon="hourglass-top" text={t('awaitingApproval')} />}
      {isOpen && order.shortOfStock && !order.checkedAt && (
        <Banner
          kind="warning"
          text={t('shortOfStock')}
          action={{label: t('share'), onPress: () => navigation.navigate('ShortProducts')}}
        />
      )}
      <OrderFacts order={order} onChange={setSheet} />
      <OrderLines order={order} />
      <LinkedOrders order={order} onOpen={onOpenOrder} />
      {signatures.length > 0 && (
        <Section title={t('signature')}>
          {signatures.map(signature => (
            <SignatureView key={signature.id} signature={signature} />
          ))}
        </Section>
      )}
      <OrderDocuments order={order} />
      <Timeline order={order} />

      {sheet === 'more' && <ActionSheet title={order.code} actions={others} onClose={close} />}
      {sheet === 'date' && <DueDateSheet order={order} onClose={close} />}
      {sheet === 'correct' && <OrderCorrection order={order} onClose={close} />}
      {sheet === 'resolve' && <ReturnSheet id={order.id} code={order.code} onClose={close} />}
      {sheet === 'stop' && <StopSheet order={order} onClose={close} />}
      {sheet === 'driver' && (
        <DriverSheet
          orders={[order.checkedAt ? order : {...order, driverId: order.plannedDriverId ?? null}]}
          planning={!order.checkedAt}
          onClose={close}
        />
      )}
    </ScreenBody>
  );
}
