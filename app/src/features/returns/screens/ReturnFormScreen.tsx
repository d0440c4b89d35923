import {canDo, parseQty, returnInput, type Order, type OrderLine} from '@wdm/domain';
import {useState} from 'react';
import {PagedList, Screen, toast} from '../../../components/common';
import {FieldError, useForm, useLeaveGuard} from '../../../components/form';
import {Button} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useAppNavigation, useParams} from '../../../navigation/routes';
import type {EntryOf} from '../../../services/queue/entries';
import {useMyEntries} from '../../../store/queue';
import {useUser} from '../../../store/session';
import {OrderScreen, subtitleOf} from '../../deliveries/components/OrderScreen';
import {useDelivery} from '../../deliveries/useDeliveries';
import {returnableOf, ReturnRow, type ReturnedLine} from '../components/ReturnRow';
import {SignatureSheet} from '../components/SignatureSheet';
import {useSaveReturn} from '../useSaveReturn';

const NOT_RETURNED: ReturnedLine = {qty: '0', reason: ''};

const chosenOf = (byLine: Record<string, ReturnedLine>) =>
  Object.entries(byLine).flatMap(([lineId, line]) => (parseQty(line.qty) > 0n ? [{...line, lineId}] : []));

function ReturnForm({order, refused}: {order: Order; refused: EntryOf<'return'> | undefined}) {
  const t = useStrings('returns');
  const words = useStrings('deliveries');
  const navigation = useAppNavigation();
  const {role} = useUser();
  const save = useSaveReturn(order, refused);
  const [signing, setSigning] = useState(false);
  const [initialValues] = useState(() => ({
    byLine: Object.fromEntries<ReturnedLine>(refused?.body.lines.map(line => [line.lineId, line]) ?? []),
    signature: refused?.body.signature,
  }));

  const form = useForm({
    schema: returnInput,
    initialValues,
    toInput: ({byLine, signature}) => ({lines: chosenOf(byLine), signature}),
    onSubmit: async body => {
      if (!(await save(body))) return;
      toast.success(t('saved'));
      release();
      navigation.goBack();
    },
  });
  const release = useLeaveGuard(form.dirty);

  const {byLine, signature} = form.values;
  const chosen = chosenOf(byLine);
  const valueOf = (line: OrderLine) => byLine[line.id] ?? NOT_RETURNED;
  const reasonErrorOf = (line: OrderLine) =>
    form.errorOf(`lines.${chosen.findIndex(({lineId}) => lineId === line.id)}.reason`);
  const lines = canDo('return', order, role)
    ? order.lines.filter(line => returnableOf(line) > 0n || byLine[line.id])
    : [];
  const wrongQty = lines.find(line => parseQty(valueOf(line).qty) > returnableOf(line));
  const wrong = wrongQty ?? lines.find(reasonErrorOf);

  const footer = (
    <>
      <FieldError error={wrong ? t('fixLine', {name: wrong.name}) : form.errorOf('lines') && t('noLines')} />
      <Button
        variant="outline"
        icon={signature ? 'check' : 'draw'}
        label={signature ? words('signedBy', {name: signature.signerName}) : t('addSignature')}
        onPress={() => setSigning(true)}
      />
      <Button large label={t('submit')} disabled={Boolean(wrongQty)} busy={form.isSubmitting} onPress={form.submit} />
    </>
  );
  return (
    <Screen title={t('newReturn')} subtitle={subtitleOf(order)} footer={lines.length > 0 && footer}>
      <PagedList
        look="flush"
        source={{items: lines}}
        renderItem={line => (
          <ReturnRow
            line={line}
            value={valueOf(line)}
            reasonError={reasonErrorOf(line)}
            onChange={value => form.setFieldValue('byLine', {...byLine, [line.id]: value})}
          />
        )}
        empty={{icon: 'assignment-return', title: t('nothingLeft')}}
      />
      {signing && (
        <SignatureSheet
          signature={signature}
          onClose={() => setSigning(false)}
          onSigned={signed => {
            form.setFieldValue('signature', signed);
            setSigning(false);
          }}
        />
      )}
    </Screen>
  );
}

export function ReturnFormScreen() {
  const t = useStrings('returns');
  const {orderId, entryId} = useParams<'ReturnForm'>();
  const entry = useMyEntries().find(({id}) => id === entryId);
  const refused = entry?.kind === 'return' && entry.refusal ? entry : undefined;
  return (
    <OrderScreen title={t('newReturn')} query={useDelivery(orderId)}>
      {order => <ReturnForm order={order} refused={refused} />}
    </OrderScreen>
  );
}
