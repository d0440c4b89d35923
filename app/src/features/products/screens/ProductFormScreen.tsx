import {productInput, type ProductDetail} from '@wdm/domain';
import {Screen} from '../../../components/common';
import {CheckField, NumberField, TextField, useLeaveGuard} from '../../../components/form';
import {useStrings} from '../../../i18n';
import {useAppNavigation, useParams} from '../../../navigation/routes';
import {useApiMutation, useApiQuery} from '../../../services/queries';
import {ArchiveButton} from '../../records/ArchiveButton';
import {EditScreen} from '../../records/EditScreen';
import {SaveButton} from '../../records/SaveButton';
import {QUIET, useRecordForm} from '../../records/useRecordForm';
import {BarcodeField} from '../components/BarcodeField';
import {BarcodesCard} from '../components/BarcodesCard';
import {CategoryField} from '../components/CategoryField';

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
  const form = useRecordForm({
    schema: productInput,
    initialValues: {
      name: product?.name ?? '',
      sku: product?.sku ?? '',
      categoryId: product?.categoryId ?? '',
      categoryName: product?.categoryName ?? '',
      unit: product?.unit ?? '',
      salePrice: product?.salePrice ?? '',
      lowStockLevel: product && product.lowStockLevel !== '0' ? product.lowStockLevel : '',
      listed: product?.listed ?? true,
      barcode,
    },
    toInput: values => ({...values, lowStockLevel: values.lowStockLevel || '0'}),
    save: body => (product ? update.mutateAsync({params: {id: product.id}, body}) : create.mutateAsync({body})),
    refusals: {sku_taken: 'sku', barcode_taken: 'barcode', no_such_category: 'categoryId'},
    onSaved: saved => {
      release();
      // A new product's card is where its stock is entered.
      if (product) navigation.goBack();
      else navigation.replace('Product', {productId: saved.id});
    },
  });
  const release = useLeaveGuard(form.dirty);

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
      <TextField label={t('unit')} placeholder={t('unitExample')} autoCapitalize="none" {...form.field('unit')} />
      <NumberField label={t('salePrice')} kind="price" {...form.field('salePrice')} />
      <NumberField
        label={t('lowStockLevel')}
        hint={t('lowStockHint')}
        suffix={form.values.unit}
        {...form.field('lowStockLevel')}
      />
      <CheckField label={t('listed')} {...form.field('listed')} />
      {product ? (
        <>
          <BarcodesCard product={product} />
          <ArchiveButton
            route="updateProduct"
            record={product}
            consequence={t('archiveProduct')}
            dirty={form.dirty}
            onDone={navigation.popToTop}
          />
        </>
      ) : (
        <BarcodeField label={t('optionalBarcode')} {...form.field('barcode')} />
      )}
    </Screen>
  );
}
