import {PagedList, Screen} from '../../../components/common';
import {SearchField} from '../../../components/form';
import {Column, IconButton, Row, Text} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {usePagedQuery} from '../../../services/queries';
import {space, themedStyles} from '../../../theme';
import {useSearch} from '../../records/useSearch';
import {CatalogueRow} from '../components/CatalogueRow';
import {CategoryRow} from '../components/CategoryRow';
import {useCategoryTrail} from '../useCategoryTrail';

export function CatalogueScreen() {
  const t = useStrings('shop');
  const styles = useStyles();
  const {category, parent, open, up} = useCategoryTrail();
  const {q, field, noMatches} = useSearch();
  const showsProducts = Boolean(q || category);
  const categories = usePagedQuery('listCategories', {query: {parentId: category?.id ?? 'top', limit: 200}});
  const products = usePagedQuery(
    'listCatalogue',
    {query: q ? {q} : {categoryId: category?.id}},
    {enabled: showsProducts, keepPrevious: Boolean(q)},
  );
  const empty = noMatches ?? ({icon: 'storefront', title: t('noProducts'), hint: t('noProductsHint')} as const);
  const subcategories = (!q && categories.items) || [];

  return (
    <Screen title={t('catalogue')}>
      <SearchField label={t('searchProducts')} {...field} />
      {category && !q ? (
        <Row gap="none" style={styles.trail}>
          <IconButton icon="chevron-left" label={t('backTo', {name: parent?.name ?? t('catalogue')})} onPress={up} />
          <Text grow role="heading" aria-level={2} weight="bold" numberOfLines={2}>
            {category.path}
          </Text>
        </Row>
      ) : null}
      {showsProducts ? (
        <PagedList
          key={q || category?.id}
          source={products}
          header={
            subcategories.length > 0 ? (
              <Column>
                {subcategories.map(subcategory => (
                  <CategoryRow key={subcategory.id} category={subcategory} onOpen={open} />
                ))}
              </Column>
            ) : null
          }
          renderItem={product => <CatalogueRow product={product} />}
          empty={empty}
        />
      ) : (
        <PagedList source={categories} renderItem={top => <CategoryRow category={top} onOpen={open} />} empty={empty} />
      )}
    </Screen>
  );
}

const useStyles = themedStyles(() => ({
  trail: {paddingTop: space.xs, paddingLeft: space.xs, paddingRight: space.lg},
}));
