import type {Category} from '@wdm/domain';
import {useState} from 'react';
import {ListRow} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {RecordsScreen} from '../../records/RecordsScreen';
import {CategorySheet} from '../components/CategorySheet';

export function CategoriesScreen() {
  const t = useStrings('products');
  const [editing, setEditing] = useState<{category?: Category} | null>(null);
  return (
    <RecordsScreen
      title={t('categories')}
      route="listCategories"
      renderItem={category => (
        <ListRow
          icon={category.parentId ? 'subdirectory-arrow-right' : 'category'}
          title={category.path}
          subtitle={t('productCount', {count: category.productCount})}
          onPress={() => setEditing({category})}
        />
      )}
      empty={{icon: 'category', title: t('noCategories'), hint: t('noCategoriesHint')}}
      add={{label: t('newCategory'), onPress: () => setEditing({})}}>
      {editing && <CategorySheet {...editing} onClose={() => setEditing(null)} />}
    </RecordsScreen>
  );
}
