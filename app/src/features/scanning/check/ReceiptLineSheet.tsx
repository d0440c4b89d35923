import {fitsUnits, formatQty, parsePrice, parseQty, priceField, qtyField, REJECT_REASONS, textField} from '@wdm/domain';
import {z} from 'zod';
import {Sheet} from '../../../components/common';
import {CheckField, NumberField, useForm} from '../../../components/form';
import {ReasonField} from '../../../components/form/ReasonField';
import {Button, Column, Row, ValueRow} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useFormat} from '../../../store/settings';
import {isAsExpected} from '../count/Tally';
import type {LineToCheck} from './linesToCheck';
import type {LineNote} from './receiptNotes';

interface Quantities {
  arrived: string;
  rejected: string;
}

const typedQty = (text: string) => (qtyField.safeParse(text || '0').success ? parseQty(text || '0') : null);

function acceptedOf(values: Quantities): bigint | null {
  const [arrived, rejected] = [typedQty(values.arrived), typedQty(values.rejected)];
  return arrived === null || rejected === null ? null : arrived - rejected;
}

function schemaFor(line: LineToCheck) {
  const qty = qtyField.refine(text => fitsUnits(typedQty(text) ?? 0n, line), 'not_whole');
  return z
    .object({arrived: qty, rejected: qty, rejectReason: textField(500), unitPrice: priceField, expectRest: z.boolean()})
    .refine(values => (acceptedOf(values) ?? 0n) >= 0n, {path: ['rejected'], error: 'more_than_arrived'})
    .refine(values => !typedQty(values.rejected) || values.rejectReason, {path: ['rejectReason'], error: 'required'});
}

interface ReceiptLineSheetProps {
  line: LineToCheck;
  accepted: bigint;
  note: LineNote | undefined;
  onSave: (accepted: bigint, note: LineNote) => void;
  onRemove?: () => void;
  onClose: () => void;
}

/** What came of one line of a receipt, what of it was rejected, and what it cost. */
export function ReceiptLineSheet({line, accepted, note = {}, onSave, onRemove, onClose}: ReceiptLineSheetProps) {
  const t = useStrings('scanning');
  const tc = useStrings('common');
  const format = useFormat();
  const form = useForm({
    schema: schemaFor(line),
    initialValues: {
      arrived: formatQty(accepted + parseQty(note.qtyRejected ?? '0')),
      rejected: note.qtyRejected ?? '',
      rejectReason: note.rejectReason ?? '',
      unitPrice: note.unitPrice ?? line.unitPrice,
      expectRest: note.expectRest ?? true,
    },
    toInput: values => ({...values, rejected: values.rejected || '0'}),
    onSubmit: ({arrived, rejected, rejectReason, unitPrice, expectRest}) =>
      onSave(parseQty(arrived) - parseQty(rejected), {
        ...(parseQty(rejected) > 0n && {qtyRejected: rejected, rejectReason}),
        ...(parsePrice(unitPrice) !== parsePrice(line.unitPrice || '0') && {unitPrice}),
        expectRest,
      }),
  });
  const taken = acceptedOf(form.values) ?? -1n;
  const isShort = taken >= 0n && taken < line.expected && !isAsExpected(line, taken);
  const inUnits = (qty: bigint) => format.qty(formatQty(qty), line.unit);

  return (
    <Sheet
      title={line.name}
      dirty={form.dirty}
      onClose={onClose}
      footer={<Button large label={tc('done')} onPress={form.submit} />}>
      <Row gap="md" align="flex-start">
        {(['arrived', 'rejected'] as const).map(name => (
          <Column key={name} grow>
            <NumberField {...form.field(name)} selectTextOnFocus label={t(`receipt.${name}`)} suffix={line.unit} />
          </Column>
        ))}
      </Row>
      {Boolean(typedQty(form.values.rejected)) && (
        <ReasonField
          {...form.field('rejectReason')}
          presets={REJECT_REASONS}
          presetsLabel={t('receipt.usualReasons')}
          label={t('receipt.reason')}
        />
      )}
      <ValueRow strong label={t('receipt.accepted')} value={taken < 0n ? '–' : inUnits(taken)} />
      {isShort && (
        <CheckField
          {...form.field('expectRest')}
          label={t('receipt.expectRest', {qty: inUnits(line.expected - taken)})}
        />
      )}
      <NumberField
        {...form.field('unitPrice')}
        kind="price"
        selectTextOnFocus
        label={t('receipt.price')}
        hint={line.isExtra ? undefined : t('receipt.orderedAt', {price: format.money(line.unitPrice)})}
      />
      {onRemove && <Button variant="plain" icon="delete-outline" label={t('receipt.remove')} onPress={onRemove} />}
    </Sheet>
  );
}
