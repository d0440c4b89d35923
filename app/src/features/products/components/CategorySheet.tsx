import {categoryInput, type Category} from '@wdm/domain';
import {Sheet} from '../../../components/common';
import {TextField} from '../../../components/form';
import {useStrings} from '../../../i18n';
import {useApiMutation} from '../../../services/queries';
import {ArchiveButton} from '../../records/ArchiveButton';
import {SaveButton} from '../../records/SaveButton';
import {QUIET, useRecordForm} from '../../records/useRecordForm';
import {CategoryField} from './CategoryField';

const parentPath = ({path, name}: Category) => path.slice(0, -` / ${name}`.length);

export function CategorySheet({category, onClose}: {category?: Category; onClose: () => void}) {
  const t = useStrings('products');
  const create = useApiMutation('createCategory', QUIET);
  const update = useApiMutation('updateCategory', QUIET);
  const form = useRecordForm({
    schema: categoryInput,
    initialValues: {
      name: category?.name ?? '',
      parentId: category?.parentId ?? '',
      parentPath: category?.parentId ? parentPath(category) : t('noParent'),
    },
    toInput: values => ({...values, parentId: values.parentId || null}),
    save: body => (category ? update.mutateAsync({params: {id: category.id}, body}) : create.mutateAsync({body})),
    refusals: {
      category_exists: 'name',
      category_archived: 'name',
      category_loop: 'parentId',
      category_too_deep: 'parentId',
      no_such_category: 'parentId',
    },
    onSaved: onClose,
  });
  return (
    <Sheet
      title={t(category ? 'editCategory' : 'newCategory')}
      dirty={form.dirty}
      onClose={onClose}
      footer={<SaveButton form={form} />}>
      <TextField label={t('name')} autoFocus={!category} onSubmitEditing={form.submit} {...form.field('name')} />
      <CategoryField
        asParent
        text={form.values.parentPath}
        error={form.errorOf('parentId')}
        onPick={({id, path}) => form.setValues(values => ({...values, parentId: id, parentPath: path}))}
      />
      {category && (
        <ArchiveButton
          route="updateCategory"
          record={category}
          consequence={t('archiveCategory')}
          dirty={form.dirty}
          onDone={onClose}
        />
      )}
    </Sheet>
  );
}
