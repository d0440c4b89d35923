import {formatAmount, type Order, type OrderLine} from '@wdm/domain';
import {useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import {Screen} from '../../../components/common';
import {useForm, useLeaveGuard} from '../../../components/form';
import {Button, Column, ValueRow} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useAppNavigation, useParams} from '../../../navigation/routes';
import {signatureOf} from '../../../services/queue/entries';
import {reconcileOrder} from '../../../services/queue/withPendingWork';
import {useMyEntries} from '../../../store/queue';
import {useUser} from '../../../store/session';
import {useFormat, useSettings} from '../../../store/settings';
import {space} from '../../../theme';
import {useRecordWork} from '../../sync/useRecordWork';
import {subtitleOf} from '../components/OrderScreen';
import {Outcome} from '../components/Outcome';
import {shortOf} from '../components/ReconcileRow';
import {NO_SIGNATURE, SignatureFields, signatureFormSchema} from '../components/SignatureFields';
import {SignedGoodsButton} from '../components/SignedGoodsButton';
import {correctableDelivery, proposedCount, useAgreedDelivery, type Counts} from '../reconcileDraft';
import {useNextDeliveryDay} from '../useNextDeliveryDay';

function SignatureForm({order, counts}: {order: Order; counts: Counts}) {
  const t = useStrings('deliveries');
  const format = useFormat();
  const {currency} = useSettings();
  const navigation = useAppNavigation();
  const record = useRecordWork();
  const refused = correctableDelivery(useMyEntries(), order.id);
  const [initialValues] = useState((refused && signatureOf(refused)) ?? NO_SIGNATURE);
  const countOf = (line: OrderLine) => counts[line.id] ?? proposedCount(line);
  const qtyOf = (line: OrderLine) => countOf(line).qtyDelivered;

  const form = useForm({
    schema: signatureFormSchema,
    initialValues,
    onSubmit: async ({signerName, image}) => {
      const lines = order.lines.map(line => ({
        lineId: line.id,
        qtyDelivered: qtyOf(line),
        reason: shortOf(line, countOf(line)) > 0n ? countOf(line).reason : undefined,
      }));
      // A signature that is used again keeps its time and place.
      const signing = refused?.image === image ? refused.body : {signedAt: new Date().toISOString()};
      const body = {...signing, signerName, lines, revision: order.revision};
      if (!(await record(order, {kind: 'delivery', body, image}, refused?.id))) return;
      release();
      navigation.reset({
        index: 1,
        routes: [{name: 'Home'}, {name: 'Delivered', params: {orderId: order.id}}],
      });
      useAgreedDelivery.setState(null, true);
    },
  });
  const release = useLeaveGuard(form.dirty);
  // On iOS a stroke from the left edge would swipe the screen away.
  useEffect(() => navigation.setOptions({gestureEnabled: false}), [navigation]);

  const invoiced = formatAmount(reconcileOrder(order, qtyOf, currency).invoiceTotal, currency);
  const remainderDay = useNextDeliveryDay();
  const footer = <Button large icon="check" label={t('submit')} busy={form.isSubmitting} onPress={form.submit} />;
  return (
    <Screen
      title={t('signature')}
      subtitle={subtitleOf(order)}
      headerRight={<SignedGoodsButton lines={order.lines} qtyOf={qtyOf} />}
      footer={footer}>
      {/* The summary comes last: with large text or a keyboard it gives way, and the pad does not. */}
      <Column grow gap="sm" justify="space-between" style={styles.still}>
        <SignatureFields name={form.field('signerName')} image={form.field('image')} />
        <Column gap="xs">
          <Outcome lines={order.lines} qtyOf={qtyOf} remainderDay={remainderDay} />
          <ValueRow strong label={t('invoicedToday')} value={format.money(invoiced)} />
        </Column>
      </Column>
    </Screen>
  );
}

export function SignatureScreen() {
  const {orderId} = useParams<'Signature'>();
  const navigation = useAppNavigation();
  const driverId = useUser().id;
  const [agreed] = useState(useAgreedDelivery.getState());
  const ready = agreed?.order.id === orderId && agreed.order.driverId === driverId;
  // After a reload nobody may sign for quantities that they have not seen.
  useEffect(() => {
    if (!ready) navigation.replace('Reconcile', {orderId});
  }, [ready, navigation, orderId]);
  return ready ? <SignatureForm {...agreed} /> : null;
}

const styles = StyleSheet.create({
  still: {overflow: 'hidden', paddingHorizontal: space.lg, paddingVertical: space.md},
});
