import {priceListItemInput, type PriceListItem} from '@wdm/domain';
import {confirm, Screen, toast} from '../../../components/common';
import {DateField, NumberField, PickerSheet, useLeaveGuard} from '../../../components/form';
import {Button} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useAppNavigation, useParams} from '../../../navigation/routes';
import {useApiMutation, useApiQuery, usePagedQuery, type ItemOf} from '../../../services/queries';
import {useFormat, useSettings} from '../../../store/settings';
import {EditScreen} from '../../records/EditScreen';
import {PickerField} from '../../records/PickerField';
import {SaveButton} from '../../records/SaveButton';
import {QUIET, useRecordForm} from '../../records/useRecordForm';
import {useSearch} from '../../records/useSearch';

export function PriceFormScreen() {
  const t = useStrings('priceList');
  const {priceId = ''} = useParams<'PriceForm'>() ?? {};
  const query = useApiQuery('getPriceListItem', {params: {id: priceId}}, {enabled: priceId !== ''});
  return (
    <EditScreen title={t('edit')} isNew={!priceId} query={query}>
      {item => <PriceForm item={item} />}
    </EditScreen>
  );
}

function PriceForm({item}: {item?: PriceListItem}) {
  const t = useStrings('priceList');
  const tc = useStrings('common');
  const format = useFormat();
  const {currency} = useSettings();
  const navigation = useAppNavigation();
  const create = useApiMutation('createPriceListItem', QUIET);
  const update = useApiMutation('updatePriceListItem', QUIET);
  const form = useRecordForm({
    schema: priceListItemInput,
    initialValues: {
      productId: item?.productId ?? '',
      name: item?.name ?? '',
      unit: item?.unit ?? '',
      unitPrice: item?.unitPrice ?? '',
      effectiveFrom: item?.effectiveFrom ?? format.today(),
    },
    save: body => (item ? update.mutateAsync({params: {id: item.id}, body}) : create.mutateAsync({body})),
    refusals: {price_date_taken: 'effectiveFrom'},
    onSaved: leave,
  });
  const release = useLeaveGuard(form.dirty);
  const deletion = useApiMutation('deletePriceListItem', {
    onSuccess: () => {
      toast.success(t('deleted'));
      leave();
    },
  });

  function leave(): void {
    release();
    navigation.goBack();
  }

  async function remove({id, name}: PriceListItem) {
    const question = {title: t('deleteTitle'), message: t('deleteMessage', {name}), confirmLabel: tc('delete')};
    if (await confirm({...question, danger: true})) deletion.mutate({params: {id}});
  }

  const {name, unit, productId, effectiveFrom} = form.values;
  const isPostponed = item?.state === 'current' && productId === item.productId && effectiveFrom > format.today();
  return (
    <Screen scroll title={t(item ? 'edit' : 'add')} footer={<SaveButton form={form} />}>
      <PickerField label={t('product')} text={name} error={form.errorOf('productId')}>
        {close => (
          <ProductPicker
            onClose={close}
            onPick={({id, ...product}) => {
              form.setValues(values => ({...values, ...product, productId: id}));
              close();
            }}
          />
        )}
      </PickerField>
      <NumberField
        label={t('unitPrice')}
        suffix={unit ? `${currency} ${t('per', {unit})}` : currency}
        kind="price"
        {...form.field('unitPrice')}
      />
      <DateField
        label={t('effectiveFrom')}
        hint={isPostponed ? t('holdsUntil', {price: format.money(item.unitPrice)}) : t('effectiveHint')}
        {...form.field('effectiveFrom')}
      />
      {item && (
        <Button
          variant="dangerOutline"
          icon="delete-outline"
          label={tc('delete')}
          busy={deletion.isPending}
          onPress={() => remove(item)}
        />
      )}
    </Screen>
  );
}

function ProductPicker(picker: {onPick: (product: ItemOf<'listPriceListProducts'>) => void; onClose: () => void}) {
  const t = useStrings('priceList');
  const search = useSearch();
  const products = usePagedQuery('listPriceListProducts', {query: {q: search.q}}, {keepPrevious: true});
  return (
    <PickerSheet
      {...picker}
      title={t('product')}
      source={products}
      search={search.field}
      describe={product => ({title: product.name, value: product.unit})}
      empty={{icon: 'inventory-2', title: t('noProducts'), hint: t('noProductsHint')}}
    />
  );
}
