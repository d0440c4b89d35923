import {barcodeInput, type ProductDetail} from '@wdm/domain';
import {useState} from 'react';
import {confirm, Sheet} from '../../../components/common';
import {Button, Card, IconButton, ListRow, Text} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useApiMutation} from '../../../services/queries';
import {useFormat} from '../../../store/settings';
import {SaveButton} from '../../records/SaveButton';
import {QUIET, useRecordForm} from '../../records/useRecordForm';
import {CodeKindFields, toCodeInput} from '../../scanning/components/CodeKindFields';
import {BarcodeField} from './BarcodeField';

export function BarcodesCard({product}: {product: ProductDetail}) {
  const t = useStrings('products');
  const ts = useStrings('stock');
  const format = useFormat();
  const [adding, setAdding] = useState(false);
  const removal = useApiMutation('removeBarcode');

  async function remove(barcodeId: string, code: string) {
    const question = {title: t('removeBarcode', {code}), message: t('removeBarcodeMessage'), confirmLabel: t('remove')};
    if (await confirm({...question, danger: true})) removal.mutate({params: {id: product.id, barcodeId}});
  }

  return (
    <Card>
      <Text role="heading" aria-level={2} weight="bold">
        {t('barcodes')}
      </Text>
      {product.barcodes.length === 0 && <Text tone="muted">{t('noBarcodes')}</Text>}
      {product.barcodes.map(({id, code, packQty, scale}) => (
        <ListRow
          key={id}
          title={code}
          subtitle={scale ? ts('product.scaleCode') : t('counts', {qty: format.qty(packQty, product.unit)})}
          trailing={
            <IconButton icon="delete-outline" label={t('removeBarcode', {code})} onPress={() => remove(id, code)} />
          }
        />
      ))}
      <Button variant="outline" icon="add" label={t('addBarcode')} onPress={() => setAdding(true)} />
      {adding && <BarcodeSheet product={product} onClose={() => setAdding(false)} />}
    </Card>
  );
}

function BarcodeSheet({product, onClose}: {product: ProductDetail; onClose: () => void}) {
  const t = useStrings('products');
  const add = useApiMutation('addBarcode', QUIET);
  const form = useRecordForm({
    schema: barcodeInput,
    initialValues: {code: '', packQty: '1', scale: false},
    toInput: values => toCodeInput(values, product.unit),
    save: body => add.mutateAsync({params: {id: product.id}, body}),
    refusals: {barcode_taken: 'code'},
    onSaved: onClose,
  });
  return (
    <Sheet title={t('addBarcode')} dirty={form.dirty} onClose={onClose} footer={<SaveButton form={form} />}>
      <BarcodeField label={t('barcode')} {...form.field('code')} />
      <CodeKindFields
        code={form.values.code}
        unit={product.unit}
        packQty={form.field('packQty')}
        scale={form.field('scale')}
      />
    </Sheet>
  );
}
