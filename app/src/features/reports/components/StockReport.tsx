import {STOCK_FLAGS, type Category, type DayRange, type StockFlag} from '@wdm/domain';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {PagedList, Sheet, type EmptyStateProps} from '../../../components/common';
import {PickerSheet, SearchField} from '../../../components/form';
import {Toolbar} from '../../../components/table';
import {Chips, Column, IconButton, Row, Text} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {usePagedQuery} from '../../../services/queries';
import {space, useIsDesk} from '../../../theme';
import {useDebounced} from '../../../utils/useDebounced';
import {useFigureText} from '../useFigureText';
import {StockCard} from './StockCard';
import {StockTable} from './StockTable';

type ChosenCategory = Pick<Category, 'id' | 'path'>;

export function useStockFilter() {
  const [search, setSearch] = useState('');
  const [flag, setFlag] = useState<StockFlag>();
  const [category, setCategory] = useState<ChosenCategory>();
  const query = {q: useDebounced(search.trim()) || undefined, flag, categoryId: category?.id || undefined};
  return {query, search, setSearch, setFlag, category, setCategory};
}

type StockFilter = ReturnType<typeof useStockFilter>;

function CategoryButton({filter}: {filter: StockFilter}) {
  const t = useStrings('stockReport');
  const [open, setOpen] = useState(false);
  const categories = usePagedQuery('listCategories', {query: {}}, {enabled: open});
  const all = {id: '', path: t('allCategories')};
  const chosen = filter.category?.id ? filter.category : all;
  return (
    <>
      <IconButton
        icon="filter-list"
        tone="actionText"
        label={`${t('category')}: ${chosen.path}`}
        onPress={() => setOpen(true)}
        style={styles.category}
      />
      <PickerSheet<ChosenCategory>
        visible={open}
        title={t('category')}
        source={{...categories, items: categories.items && [all, ...categories.items]}}
        describe={({id, path}) => ({title: path, selected: id === chosen.id})}
        onPick={category => {
          filter.setCategory(category);
          setOpen(false);
        }}
        onClose={() => setOpen(false)}
        empty={{icon: 'category', title: t('allCategories')}}
      />
    </>
  );
}

function Filters({range, filter}: {range: DayRange; filter: StockFilter}) {
  const t = useStrings('stockReport');
  const how = useStrings('reports')('how');
  const text = useFigureText();
  const [explaining, setExplaining] = useState(false);
  const search = (
    <Row gap="none">
      <Column grow>
        <SearchField label={t('search')} value={filter.search} onChange={filter.setSearch} />
      </Column>
      <CategoryButton filter={filter} />
    </Row>
  );
  const after = (
    <>
      <Chips
        label={t('filter')}
        options={[undefined, ...STOCK_FLAGS].map(value => ({value, label: t(value ?? 'allProducts')}))}
        value={filter.query.flag}
        onChange={filter.setFlag}
      />
      <Row style={styles.caption}>
        <Text size="small" tone="muted" style={styles.period}>
          {[filter.query.categoryId && filter.category?.path, text.period(range)].filter(Boolean).join(' · ')}
        </Text>
        <IconButton icon="help-outline" tone="muted" label={how} onPress={() => setExplaining(true)} />
      </Row>
      <Sheet visible={explaining} title={how} onClose={() => setExplaining(false)}>
        <Text>{t('how')}</Text>
      </Sheet>
    </>
  );
  return <Toolbar search={search} after={after} />;
}

export function StockReport({range, filter}: {range: DayRange; filter: StockFilter}) {
  const t = useStrings('stockReport');
  const shared = useStrings('common');
  const {query} = filter;
  const rows = usePagedQuery('reportStock', {query: {...range, ...query}}, {keepPrevious: true});
  const filters = <Filters range={range} filter={filter} />;
  const empty: EmptyStateProps = query.q
    ? {icon: 'search-off', title: shared('noMatches'), hint: shared('noMatchesHint')}
    : {icon: 'inventory-2', title: t(`empty.${query.flag ?? 'all'}`), hint: t('empty.hint')};
  return useIsDesk() ? (
    <>
      {filters}
      <StockTable range={range} source={rows} empty={empty} />
    </>
  ) : (
    <PagedList
      source={rows}
      keyExtractor={row => row.productId}
      header={<View style={styles.filters}>{filters}</View>}
      renderItem={row => <StockCard row={row} range={range} />}
      empty={empty}
    />
  );
}

const styles = StyleSheet.create({
  // The search field and the chips bring their own margins.
  filters: {marginHorizontal: -space.lg, marginTop: -space.lg, marginBottom: -space.md},
  caption: {paddingLeft: space.lg, paddingRight: space.sm},
  period: {flexGrow: 1, flexShrink: 1},
  category: {marginTop: space.sm, marginLeft: -space.sm, marginRight: space.sm},
});
