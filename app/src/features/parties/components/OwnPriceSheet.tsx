import {customerPriceInput, type PartyKind, type PartyProduct} from '@wdm/domain';
import {Sheet} from '../../../components/common';
import {NumberField} from '../../../components/form';
import {Button} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useApiMutation} from '../../../services/queries';
import {useFormat} from '../../../store/settings';
import {SaveButton} from '../../records/SaveButton';
import {QUIET, useRecordForm} from '../../records/useRecordForm';

interface OwnPriceSheetProps {
  partyId: string;
  kind: PartyKind;
  product: PartyProduct;
  onClose: () => void;
}

export function OwnPriceSheet({partyId, kind, product, onClose}: OwnPriceSheetProps) {
  const t = useStrings('parties');
  const format = useFormat();
  const params = {id: partyId, productId: product.id};
  const set = useApiMutation('setCustomerPrice', QUIET);
  const remove = useApiMutation('removeCustomerPrice', {onSuccess: onClose});
  const form = useRecordForm({
    schema: customerPriceInput,
    initialValues: {price: product.ownPrice ?? ''},
    save: body => set.mutateAsync({params, body}),
    onSaved: onClose,
  });
  return (
    <Sheet title={product.name} dirty={form.dirty} onClose={onClose} footer={<SaveButton form={form} />}>
      <NumberField
        autoFocus
        label={t('pricePer', {unit: product.unit})}
        hint={t('salePrice', {price: format.money(product.salePrice)})}
        kind="price"
        onSubmitEditing={form.submit}
        {...form.field('price')}
      />
      {product.ownPrice !== null && (
        <Button
          variant="outline"
          label={t(`${kind}.removePrice`)}
          busy={remove.isPending}
          onPress={() => remove.mutate({params})}
        />
      )}
    </Sheet>
  );
}
