import type {Outstanding} from '@wdm/domain';
import {Fragment, useMemo, useState} from 'react';
import {PagedList, type EmptyStateProps} from '../../../components/common';
import {Card, Chips, Divider, Text} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useParams, useSetParams} from '../../../navigation/routes';
import {usePagedQuery} from '../../../services/queries';
import {useIsDesk} from '../../../theme';
import {OrderDesk} from '../../orders/components/OrderDesk';
import {ReturnSheet} from '../../orders/components/ReturnSheet';
import {groupBy} from '../groupBy';
import {useOutstandingCounts} from '../useOutstandingCounts';
import {FollowUpSheets, type FollowUpSheet} from './FollowUpSheets';
import {OrderGroup} from './OrderGroup';
import {OutstandingTable} from './OutstandingTable';
import {ResolveSheet} from './ResolveSheet';

const QUERIES = {
  all: {resolved: 'false'},
  overdue: {resolved: 'false', overdue: 'true'},
  customer: {resolved: 'false', partyKind: 'customer'},
  supplier: {resolved: 'false', partyKind: 'supplier'},
  resolved: {resolved: 'true'},
} as const;

const LISTS = {
  remainders: {kind: 'remainder_next_day', filters: ['all', 'overdue', 'customer', 'supplier', 'resolved']},
  returns: {kind: 'returned', filters: ['all', 'resolved']},
} as const;

export function OutstandingList({list, q}: {list: keyof typeof LISTS; q: string | undefined}) {
  const t = useStrings('outstanding');
  const tc = useStrings('common');
  const setParams = useSetParams();
  const counts = useOutstandingCounts();
  const [resolving, setResolving] = useState<Outstanding | null>(null);
  const [resolvingAll, setResolvingAll] = useState<Outstanding | null>(null);
  const isDesk = useIsDesk();
  const [sheet, setSheet] = useState<FollowUpSheet | null>(null);
  const {kind, filters} = LISTS[list];
  const asked = useParams<'Outstanding'>()?.filter;
  const filter = filters.find(name => name === asked) ?? 'all';
  const rows = usePagedQuery('listOutstanding', {query: {kind, q, ...QUERIES[filter]}}, {keepPrevious: Boolean(q)});
  // Resolved rows come by time and not by party, and a later page must not change the cards above.
  const cards = useMemo(
    () => rows.items && groupBy(rows.items, row => (row.resolved ? row.orderId : row.partyId)),
    [rows.items],
  );

  function emptyState(): EmptyStateProps {
    if (q) return {icon: 'search-off', title: tc('noMatches'), hint: tc('noMatchesHint')};
    if (filter !== 'all') return {icon: 'task-alt', title: t('empty.filtered'), hint: t('empty.filteredHint')};
    return {icon: 'task-alt', title: t(`empty.${list}`), hint: t(`empty.${list}Hint`)};
  }

  const actions = {onResolve: setResolving, onResolveAll: setResolvingAll, onSheet: setSheet};
  return (
    <>
      <Chips
        label={t('filter.label')}
        options={filters.map(name => ({
          value: name,
          label: t(`filter.${name}`),
          count: name === 'overdue' ? counts?.overdue : undefined,
        }))}
        value={filter}
        onChange={next => setParams({filter: next})}
      />
      <OrderDesk>
        {isDesk ? (
          <OutstandingTable key={filter} source={rows} empty={emptyState()} {...actions} />
        ) : (
          <PagedList
            key={filter}
            source={{...rows, items: cards}}
            empty={emptyState()}
            renderItem={({items}) => (
              <Card testID={`outstanding-${items[0].partyName}`}>
                <Text role="heading" aria-level={2} weight="bold">
                  {items[0].partyName}
                </Text>
                {groupBy(items, row => row.orderId).map(group => (
                  <Fragment key={group.id}>
                    <Divider />
                    <OrderGroup rows={group.items} {...actions} />
                  </Fragment>
                ))}
              </Card>
            )}
          />
        )}
      </OrderDesk>
      {resolvingAll && (
        <ReturnSheet id={resolvingAll.orderId} code={resolvingAll.orderCode} onClose={() => setResolvingAll(null)} />
      )}
      {resolving && <ResolveSheet row={resolving} onClose={() => setResolving(null)} />}
      {sheet && <FollowUpSheets {...sheet} onSheet={setSheet} />}
    </>
  );
}
