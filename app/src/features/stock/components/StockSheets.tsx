import {
  adjustmentInput,
  fitsUnits,
  formatQty,
  parseQty,
  qtyField,
  shelfCountInput,
  type ProductDetail,
} from '@wdm/domain';
import {Sheet, toast} from '../../../components/common';
import {confirmLargeFigures, NumberField, TextField, useForm} from '../../../components/form';
import {Button, ValueRow} from '../../../components/ui';
import {translate, useStrings} from '../../../i18n';
import {useApiMutation} from '../../../services/queries';
import {useFormat} from '../../../store/settings';
import {signedQty} from '../signedQty';

interface StockSheetProps {
  product: ProductDetail;
  onClose: () => void;
}

/** A fraction that is already on the shelf can be counted, or taken away. */
const staysWhole = (product: ProductDetail) => product.wholeUnits && fitsUnits(parseQty(product.onShelf), product);

function useStockChange<Name extends 'countShelf' | 'adjustStock'>(name: Name, {product, onClose}: StockSheetProps) {
  const format = useFormat();
  return useApiMutation(name, {
    onSuccess: ({stockOnHand}) => {
      toast.success(translate('stock', 'product.stockNow', {qty: format.qty(stockOnHand, product.unit)}));
      onClose();
    },
  });
}

export function ShelfCountSheet({product, onClose}: StockSheetProps) {
  const t = useStrings('stock');
  const format = useFormat();
  const save = useStockChange('countShelf', {product, onClose});
  const form = useForm({
    schema: shelfCountInput,
    initialValues: {productId: product.id, qtyCounted: ''},
    onSubmit: async body => {
      const figure = {...product, qty: body.qtyCounted, expected: product.onShelf};
      if (await confirmLargeFigures([figure], format)) await save.mutateAsync({body});
    },
  });
  const counted = qtyField.safeParse(form.values.qtyCounted).data;
  const change = counted && formatQty(parseQty(counted) - parseQty(product.onShelf));
  const loaded = format.qty(product.loaded, product.unit);
  return (
    <Sheet
      title={t('product.countShelf')}
      dirty={form.dirty}
      onClose={onClose}
      footer={<Button large label={t('product.saveCount')} busy={form.isSubmitting} onPress={form.submit} />}>
      <NumberField
        {...form.field('qtyCounted')}
        autoFocus
        label={t('product.onShelf')}
        hint={parseQty(product.loaded) > 0n ? t('product.leaveOutLoaded', {qty: loaded}) : undefined}
        suffix={product.unit}
        wholeUnits={staysWhole(product)}
        onSubmitEditing={form.submit}
      />
      <ValueRow label={t('product.expectedOnShelf')} value={format.qty(product.onShelf, product.unit)} />
      <ValueRow label={t('product.change')} value={change ? signedQty(format, change, product.unit) : '–'} />
    </Sheet>
  );
}

export function AdjustmentSheet({product, onClose}: StockSheetProps) {
  const t = useStrings('stock');
  const save = useStockChange('adjustStock', {product, onClose});
  const form = useForm({
    schema: adjustmentInput,
    initialValues: {productId: product.id, qty: '', reason: ''},
    onSubmit: body => save.mutateAsync({body}),
  });
  return (
    <Sheet
      title={t('product.adjust')}
      dirty={form.dirty}
      onClose={onClose}
      footer={<Button large label={t('product.saveAdjustment')} busy={form.isSubmitting} onPress={form.submit} />}>
      <NumberField
        {...form.field('qty')}
        signed
        autoFocus
        label={t('product.change')}
        hint={t('product.changeHint')}
        suffix={product.unit}
        wholeUnits={staysWhole(product)}
      />
      <TextField {...form.field('reason')} label={t('product.reason')} onSubmitEditing={form.submit} />
    </Sheet>
  );
}
