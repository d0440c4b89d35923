import {productInput, type ProductDetail} from '@wdm/domain';
import {useState} from 'react';
import {Screen} from '../../../components/common';
import {CheckField, NumberField, TextField, useLeaveGuard} from '../../../components/form';
import {useStrings} from '../../../i18n';
import {useAppNavigation, useParams} from '../../../navigation/routes';
import {useApiMutation, useApiQuery} from '../../../services/queries';
import {EditScreen} from '../../records/EditScreen';
import {SaveButton} from '../../records/SaveButton';
import {QUIET, useRecordForm} from '../../records/useRecordForm';
import {ArchiveProductButton} from '../components/ArchiveProductButton';
import {BarcodeField} from '../components/BarcodeField';
import {BarcodesCard} from '../components/BarcodesCard';
import {CategoryField} from '../components/CategoryField';
import {DetailFields} from '../components/DetailFields';
import {comesWhole, toInput, toValues} from '../productValues';

export function ProductFormScreen() {
  const t = useStrings('products');
  const {productId = '', barcode = ''} = useParams<'ProductForm'>() ?? {};
  const query = useApiQuery('getProduct', {params: {id: productId}}, {enabled: productId !== ''});
  return (
    <EditScreen title={t('editProduct')} isNew={!productId} query={query}>
      {product => <ProductForm product={product} barcode={barcode} />}
    </EditScreen>
  );
}

function ProductForm({product, barcode}: {product?: ProductDetail; barcode: string}) {
  const t = useStrings('products');
  const navigation = useAppNavigation();
  const create = useApiMutation('createProduct', QUIET);
  const update = useApiMutation('updateProduct', QUIET);
  const [sameUnit, setSameUnit] = useState(false);
  const form = useRecordForm({
    schema: productInput,
    initialValues: toValues(product, barcode),
    toInput,
    save: body =>
      product ? update.mutateAsync({params: {id: product.id}, body: {...body, sameUnit}}) : create.mutateAsync({body}),
    refusals: {sku_taken: 'sku', barcode_taken: 'barcode', no_such_category: 'categoryId', unit_in_use: 'unit'},
    onSaved: saved => {
      release();
      // A new product's card is where its stock is entered.
      if (product) navigation.goBack();
      else navigation.replace('Product', {productId: saved.id});
    },
  });
  const release = useLeaveGuard(form.dirty);
  const {unit} = form.values;
  const isWhole = comesWhole(form.values);

  return (
    <Screen scroll title={t(product ? 'editProduct' : 'newProduct')} footer={<SaveButton form={form} />}>
      <TextField label={t('name')} {...form.field('name')} />
      <TextField
        label={t('sku')}
        hint={t('skuHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        {...form.field('sku')}
      />
      <CategoryField
        text={form.values.categoryName}
        error={form.errorOf('categoryId')}
        onPick={({id, path}) => form.setValues(values => ({...values, categoryId: id, categoryName: path}))}
      />
      <TextField
        label={t('unit')}
        placeholder={t('unitExample')}
        hint={unit && t(isWhole ? 'comesWhole' : 'comesInParts')}
        autoCapitalize="none"
        {...form.field('unit')}
      />
      {(sameUnit || update.error?.code === 'unit_in_use') && unit !== product?.unit && (
        <CheckField label={t('sameUnit', {unit: product?.unit})} value={sameUnit} onChange={setSameUnit} />
      )}
      <NumberField label={t('salePrice')} kind="price" {...form.field('salePrice')} />
      <NumberField label={t('lowStockLevel')} hint={t('lowStockHint')} suffix={unit} {...form.field('lowStockLevel')} />
      <CheckField label={t('listed')} {...form.field('listed')} />
      {product ? (
        <BarcodesCard product={product} />
      ) : (
        <BarcodeField label={t('optionalBarcode')} {...form.field('barcode')} />
      )}
      <DetailFields field={name => form.field(name)} wholeUnits={{...form.field('wholeUnits'), value: isWhole}} />
      {product && <ArchiveProductButton product={product} dirty={form.dirty} />}
    </Screen>
  );
}
