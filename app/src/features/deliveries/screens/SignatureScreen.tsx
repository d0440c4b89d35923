import {useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import {Screen} from '../../../components/common';
import {useForm, useLeaveGuard} from '../../../components/form';
import {TotalWithTax} from '../../../components/money/TotalWithTax';
import {Button, Column} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {showTab, useAppNavigation, useParams} from '../../../navigation/routes';
import {signatureOf} from '../../../services/queue/entries';
import {useMyEntries} from '../../../store/queue';
import {useUser} from '../../../store/session';
import {useSettings} from '../../../store/settings';
import {space} from '../../../theme';
import {subtitleOf} from '../components/OrderScreen';
import {Outcome} from '../components/Outcome';
import {SignatureFields, signatureFormSchema, type SignatureValues} from '../components/SignatureFields';
import {SignedGoodsButton} from '../components/SignedGoodsButton';
import {StopChanges, useChangesSince} from '../components/StopChanges';
import {signedLine, totalsOf} from '../counts';
import {correctableDelivery, useAgreedDelivery, type AgreedDelivery} from '../reconcileDraft';
import {useRecordWork, type OrderWork} from '../useRecordWork';
import {useLastDrop} from '../useStops';

function SignatureForm({orders, countOf}: AgreedDelivery) {
  const t = useStrings('deliveries');
  const {currency} = useSettings();
  const navigation = useAppNavigation();
  const record = useRecordWork();
  const entries = useMyEntries();
  const standing = useChangesSince(orders);
  const [{id: orderId, lastSigners = []}] = orders;
  const [initialValues] = useState(() => {
    // An earlier signature stands only for the one order that it was given for.
    const refused = orders.length === 1 ? correctableDelivery(entries, orderId) : undefined;
    return (refused && signatureOf(refused)) ?? {signerName: lastSigners[0] ?? '', image: ''};
  });

  /** One signature, and an entry of its own for each order. */
  function signedWork({signerName, image}: SignatureValues): OrderWork[] {
    const signedAt = new Date().toISOString();
    return standing.map(({order, revision}) => {
      const refused = correctableDelivery(entries, order.id);
      // A signature that is used again keeps its time and place.
      const signing = refused?.image === image ? refused.body : {signedAt};
      const body = {...signing, signerName, revision, lines: order.lines.map(line => signedLine(line, countOf(line)))};
      return {order, work: {kind: 'delivery', body, image}, replacesEntryId: refused?.id};
    });
  }

  const form = useForm({
    schema: signatureFormSchema,
    initialValues,
    onSubmit: async signature => {
      if (!(await record(signedWork(signature)))) return;
      release();
      useLastDrop.setState({orderId});
      showTab('Deliveries');
      useAgreedDelivery.setState(null, true);
    },
  });
  const release = useLeaveGuard(form.dirty);
  // On iOS a stroke from the left edge would swipe the screen away.
  useEffect(() => navigation.setOptions({gestureEnabled: false}), [navigation]);

  const footer = <Button large icon="check" label={t('submit')} busy={form.isSubmitting} onPress={form.submit} />;
  return (
    <Screen
      title={t('signature')}
      subtitle={subtitleOf(...orders)}
      headerRight={<SignedGoodsButton orders={orders} countOf={countOf} />}
      footer={footer}>
      <StopChanges seen={orders} action={{label: t('news.look'), onPress: navigation.goBack}} />
      {/* The summary comes last: with large text or a keyboard it gives way, and the pad does not. */}
      <Column grow gap="sm" justify="space-between" style={styles.still}>
        <SignatureFields name={form.field('signerName')} image={form.field('image')} usualNames={lastSigners} />
        <Column gap="xs">
          <Outcome lines={orders.flatMap(order => order.lines)} countOf={countOf} />
          <TotalWithTax label={t('invoicedToday')} {...totalsOf(orders, countOf, currency).invoiced} />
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
  const ready = agreed?.orders.some(order => order.id === orderId && order.driverId === driverId);
  // After a reload nobody may sign for quantities that they have not seen.
  useEffect(() => {
    if (!ready) navigation.replace('Reconcile', {orderId});
  }, [ready, navigation, orderId]);
  return agreed && ready ? <SignatureForm {...agreed} /> : null;
}

const styles = StyleSheet.create({
  still: {overflow: 'hidden', paddingHorizontal: space.lg, paddingVertical: space.md},
});
