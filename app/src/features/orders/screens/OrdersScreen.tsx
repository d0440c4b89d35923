import {Screen, type EmptyStateProps} from '../../../components/common';
import {Segments} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useAppNavigation, useParams, useSetParams} from '../../../navigation/routes';
import {usePagedQuery} from '../../../services/queries';
import {OrderDesk} from '../components/OrderDesk';
import {OrderFilterChips} from '../components/OrderFilterChips';
import {OrderList} from '../components/OrderList';
import {useSearchBar} from '../components/useSearchBar';
import {readFilter} from '../orderFilters';

export function OrdersScreen() {
  const t = useStrings('orders');
  const tc = useStrings('common');
  const navigation = useAppNavigation();
  const setParams = useSetParams();
  const search = useSearchBar(t('search'));
  const {type, filter, query} = readFilter(useParams<'Orders'>());
  const orders = usePagedQuery('listOrders', {query: {...query, q: search.q}}, {keepPrevious: Boolean(search.q)});

  function emptyState(): EmptyStateProps {
    const action =
      filter === 'all' ? undefined : {label: t('empty.showAll'), onPress: () => setParams({filter: undefined})};
    if (search.q) return {icon: 'search-off', title: tc('noMatches'), hint: tc('noMatchesHint'), action};
    if (action) return {icon: 'task-alt', title: t('empty.filtered'), hint: t('empty.filteredHint'), action};
    return {icon: 'receipt-long', title: t(`empty.${type}`), hint: t(`empty.${type}Hint`)};
  }

  return (
    <Screen
      wide
      title={t('title')}
      headerRight={search.button}
      addAction={{label: t('newOrder'), onPress: () => navigation.navigate('OrderForm', {type})}}>
      <OrderDesk>
        <Segments
          options={(['sales', 'purchase'] as const).map(value => ({value, label: t(`segment.${value}`)}))}
          value={type}
          onChange={next => setParams({type: next, filter: undefined})}
        />
        {search.field}
        <OrderFilterChips type={type} value={filter} onChange={next => setParams({filter: next})} />
        <OrderList key={`${type} ${filter}`} type={type} filter={filter} orders={orders} empty={emptyState()} />
      </OrderDesk>
    </Screen>
  );
}
