import {orderLineInput, parsePrice} from '@wdm/domain';
import {Sheet} from '../../../components/common';
import {NumberField, useForm} from '../../../components/form';
import {Button} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useFormat, useSettings} from '../../../store/settings';
import {priceOf, type FormLine} from './formValues';

const schema = orderLineInput.pick({unitPrice: true}).required();

interface PriceSheetProps {
  line: FormLine;
  onSave: (line: FormLine) => void;
  onClose: () => void;
}

export function PriceSheet({line, onSave, onClose}: PriceSheetProps) {
  const t = useStrings('orderForm');
  const tc = useStrings('common');
  const format = useFormat();
  const {currency} = useSettings();
  const {listPrice} = line;

  function save(change: Partial<FormLine>) {
    onSave({...line, ...change});
    onClose();
  }

  const form = useForm({
    schema,
    initialValues: {unitPrice: priceOf(line) ?? ''},
    onSubmit: ({unitPrice}) =>
      save({unitPrice: listPrice !== null && parsePrice(unitPrice) === parsePrice(listPrice) ? null : unitPrice}),
  });

  return (
    <Sheet
      title={line.name}
      dirty={form.dirty}
      onClose={onClose}
      footer={<Button large label={tc('save')} onPress={form.submit} />}>
      <NumberField
        kind="price"
        autoFocus
        selectTextOnFocus
        label={t('unitPrice')}
        hint={t('unitPriceHint')}
        suffix={`${currency} / ${line.unit}`}
        onSubmitEditing={form.submit}
        {...form.field('unitPrice')}
      />
      {listPrice !== null && line.unitPrice !== null && (
        <Button
          variant="outline"
          label={t('useListPrice', {price: format.money(listPrice)})}
          onPress={() => save({unitPrice: null})}
        />
      )}
      <Button variant="plain" icon="delete-outline" label={t('removeLine')} onPress={() => save({qty: '0'})} />
    </Sheet>
  );
}
