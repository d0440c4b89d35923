import {routes} from '@wdm/domain';
import {Sheet} from '../../../components/common';
import {NumberField, useForm} from '../../../components/form';
import {Button} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useDownload} from '../../../services/downloads';
import {CategoryField} from './CategoryField';

/** Without a product, labels a category or the whole catalogue. */
export function LabelSheet({productId, onClose}: {productId?: string; onClose: () => void}) {
  const t = useStrings('documents');
  const download = useDownload('getLabelSheet');
  const form = useForm({
    schema: routes.getLabelSheet.query,
    initialValues: {copies: productId ? '24' : '1', category: null as {id: string; path: string} | null},
    toInput: ({copies, category}) => ({copies, productId, categoryId: category?.id}),
    onSubmit: query => download.mutate({query}, {onSuccess: onClose}),
  });
  const {value: category, onChange: pickCategory} = form.field('category');
  return (
    <Sheet
      title={t('labels.title')}
      onClose={onClose}
      footer={
        <Button large icon="download" label={t('labels.download')} busy={download.isPending} onPress={form.submit} />
      }>
      {!productId && <CategoryField text={category?.path ?? t('labels.allProducts')} onPick={pickCategory} />}
      <NumberField label={t('labels.copies')} hint={t('labels.hint')} kind="whole" {...form.field('copies')} />
    </Sheet>
  );
}
