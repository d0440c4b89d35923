import {codeKey} from '@wdm/domain';
import {PickerSheet} from '../../../components/form';
import {useStrings} from '../../../i18n';
import {useApiMutation, usePagedQuery} from '../../../services/queries';
import {PickerField} from '../../records/PickerField';
import {useSearch} from '../../records/useSearch';

interface Choice {
  id: string;
  path: string;
}

interface CategoryFieldProps {
  text: string;
  error?: string;
  /** Chooses a category's parent, which may be none: that choice has an empty id. */
  asParent?: boolean;
  onPick: (category: Choice) => void;
}

export function CategoryField({asParent, onPick, ...field}: CategoryFieldProps) {
  const t = useStrings('products');
  const label = t(asParent ? 'parent' : 'category');
  return (
    <PickerField label={label} {...field}>
      {close => <CategoryPicker title={label} asParent={asParent} onPick={onPick} onClose={close} />}
    </PickerField>
  );
}

type CategoryPickerProps = Pick<CategoryFieldProps, 'asParent' | 'onPick'> & {title: string; onClose: () => void};

const NEW_CATEGORY = 'new';

function CategoryPicker({asParent, onPick, ...sheet}: CategoryPickerProps) {
  const t = useStrings('products');
  const {q, field} = useSearch();
  const categories = usePagedQuery('listCategories', {query: {q}}, {keepPrevious: true});
  const create = useApiMutation('createCategory', {onSuccess: choose});

  function choose(category: Choice) {
    onPick(category);
    sheet.onClose();
  }

  function withExtraChoice(found: readonly (Choice & {name: string})[]): readonly Choice[] {
    if (asParent) return q ? found : [{id: '', path: t('noParent')}, ...found];
    const isNew = q && !found.some(category => codeKey(category.name) === codeKey(q));
    return isNew ? [...found, {id: NEW_CATEGORY, path: t('addCategoryNamed', {name: q})}] : found;
  }

  return (
    <PickerSheet
      {...sheet}
      search={{...field, label: asParent ? undefined : t('findOrAdd')}}
      source={{...categories, items: categories.items && withExtraChoice(categories.items)}}
      describe={category => ({title: category.path})}
      empty={{icon: 'category', title: t('noCategories'), hint: t('typeCategory')}}
      onPick={category => (category.id === NEW_CATEGORY ? create.mutate({body: {name: q ?? ''}}) : choose(category))}
    />
  );
}
