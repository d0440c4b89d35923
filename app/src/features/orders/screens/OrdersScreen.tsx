import type {OrderSummary} from '@wdm/domain';
import {Screen, type EmptyStateProps} from '../../../components/common';
import {Toolbar} from '../../../components/table';
import {Segments} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useAppNavigation, useParams, useSetParams} from '../../../navigation/routes';
import {usePagedQuery} from '../../../services/queries';
import {useIsDesk} from '../../../theme';
import {useToday} from '../../../utils/useToday';
import {SetUpSteps} from '../../settings/components/SetUpSteps';
import {VansStrip} from '../../vans/components/VansStrip';
import {DayAndVanChips} from '../components/DayAndVanChips';
import {OrderDesk} from '../components/OrderDesk';
import {OrderFilterChips} from '../components/OrderFilterChips';
import {OrderList} from '../components/OrderList';
import {OrderTable} from '../components/OrderTable';
import {useSearchBar} from '../components/useSearchBar';
import {isCodeSearch, readFilter, type OrderQuery} from '../orderFilters';
import {SelectionBar} from '../selection/SelectionBar';
import {useOrderSelection} from '../selection/useOrderSelection';

const NO_FILTERS = {filter: undefined, day: undefined, van: undefined};

export function OrdersScreen() {
  const t = useStrings('orders');
  const tc = useStrings('common');
  const navigation = useAppNavigation();
  const setParams = useSetParams();
  const isDesk = useIsDesk();
  const {q, ...search} = useSearchBar(t('search'));
  const {type, filter, hasVans, query: filters} = readFilter(useParams<'Orders'>(), useToday());
  const query: OrderQuery = {...(!isCodeSearch(q) && filters), q, vans: isDesk ? 'true' : undefined};
  const orders = usePagedQuery('listOrders', {query}, {keepPrevious: Boolean(q)});
  const selection = useOrderSelection(query, orders);
  const isFiltered = filter !== 'all' || filters.day !== undefined;
  const isSelecting = selection.items.length > 0;
  const isNewBusiness = !isFiltered && !q && orders.items?.length === 0;

  function emptyState(): EmptyStateProps {
    const action =
      isFiltered && !isCodeSearch(q) ? {label: t('empty.showAll'), onPress: () => setParams(NO_FILTERS)} : undefined;
    if (q) return {icon: 'search-off', title: tc('noMatches'), hint: tc('noMatchesHint'), action};
    if (action) return {icon: 'task-alt', title: t('empty.filtered'), hint: t('empty.filteredHint'), action};
    return {icon: 'receipt-long', title: t(`empty.${type}`), hint: t(`empty.${type}Hint`)};
  }

  const check = ({id}: OrderSummary) => ({
    label: t(`check.${type}`),
    onPress: () => navigation.navigate('OrderCheck', {orderId: id}),
  });
  const list = {source: orders, empty: emptyState(), step: query.view === 'to_check' ? check : undefined};
  const listKey = JSON.stringify(query);

  return (
    <Screen
      wide={isDesk}
      title={t('title')}
      headerRight={search.button}
      addAction={{label: t('newOrder'), onPress: () => navigation.navigate('OrderForm', {type})}}
      footer={isSelecting && <SelectionBar selection={selection} />}>
      <Toolbar
        before={
          <Segments
            options={(['sales', 'purchase'] as const).map(value => ({value, label: t(`segment.${value}`)}))}
            value={type}
            onChange={next => setParams({type: next, ...NO_FILTERS})}
          />
        }
        search={search.field}
      />
      {type === 'sales' && !search.field && <VansStrip />}
      <OrderFilterChips type={type} value={filter} onChange={next => setParams({filter: next})}>
        {hasVans && <DayAndVanChips query={filters} />}
      </OrderFilterChips>
      <OrderDesk>
        {isDesk && !isNewBusiness ? (
          <OrderTable key={listKey} {...list} selection={selection} />
        ) : (
          <OrderList
            key={listKey}
            {...list}
            selection={isFiltered || q || isSelecting ? selection : undefined}
            header={isNewBusiness ? <SetUpSteps /> : null}
          />
        )}
      </OrderDesk>
    </Screen>
  );
}
