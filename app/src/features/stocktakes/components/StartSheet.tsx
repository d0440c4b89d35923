import {stocktakeInput} from '@wdm/domain';
import {Sheet} from '../../../components/common';
import {TextField, useForm} from '../../../components/form';
import {Button, Chips, Text} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useAppNavigation} from '../../../navigation/routes';
import {useApiMutation, useApiQuery} from '../../../services/queries';
import {CategoryField} from '../../products/components/CategoryField';

const SCOPES = ['all', 'category', 'shelf'] as const;

export function StartSheet({onClose}: {onClose: () => void}) {
  const t = useStrings('stocktakes');
  const navigation = useAppNavigation();
  const hasShelves = useApiQuery('listStocktakes', {query: {limit: 1}}).data?.hasShelves;
  const scopes = SCOPES.filter(each => each !== 'shelf' || hasShelves);
  const start = useApiMutation('startStocktake', {
    onSuccess: ({id}) => {
      onClose();
      navigation.navigate('Stocktake', {stocktakeId: id});
    },
  });
  const form = useForm({
    schema: stocktakeInput,
    initialValues: {scope: 'all', categoryId: '', categoryPath: '', shelf: ''},
    toInput: ({scope, categoryId, shelf}) => (scope === 'category' ? {categoryId} : scope === 'shelf' ? {shelf} : {}),
    onSubmit: body => start.mutateAsync({body}),
  });
  const {scope, categoryPath} = form.values;
  return (
    <Sheet
      title={t('new')}
      onClose={onClose}
      footer={<Button large label={t('start')} busy={form.isSubmitting} onPress={form.submit} />}>
      <Chips
        wrap
        {...form.field('scope')}
        label={t('what')}
        options={scopes.map(value => ({value, label: t(`scope.${value}`)}))}
      />
      {scope === 'category' && (
        <CategoryField
          text={categoryPath}
          error={form.errorOf('categoryId')}
          onPick={({id, path}) => form.setValues({...form.values, categoryId: id, categoryPath: path})}
        />
      )}
      {scope === 'shelf' && (
        <TextField
          {...form.field('shelf')}
          autoFocus
          autoCorrect={false}
          label={t('shelfLabel')}
          hint={t('shelfHint')}
          onSubmitEditing={form.submit}
        />
      )}
      <Text size="small" tone="muted">
        {t('startHint')}
      </Text>
    </Sheet>
  );
}
