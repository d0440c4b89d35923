import type {ProductionSummary} from '@wdm/domain';
import {useState} from 'react';
import {PagedList, Screen, type EmptyStateProps} from '../../../components/common';
import {Toolbar} from '../../../components/table';
import {Chips} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useAppNavigation} from '../../../navigation/routes';
import {useApiQuery, usePagedQuery} from '../../../services/queries';
import {refreshQueries} from '../../../services/queryClient';
import {useIsDesk} from '../../../theme';
import {useSearchBar} from '../../orders/components/useSearchBar';
import {RunCard} from '../components/RunCard';
import {RunTable} from '../components/RunTable';

const FILTERS = ['open', 'overdue', 'done', 'draft', 'in_progress'] as const;

export function ProductionScreen() {
  const t = useStrings('production');
  const shared = useStrings('common');
  const navigation = useAppNavigation();
  const isDesk = useIsDesk();
  const search = useSearchBar(t('search'));
  const [status, setStatus] = useState<(typeof FILTERS)[number]>('open');
  // A search looks through every status, since nobody remembers which one a run is in.
  const runs = usePagedQuery('listProductionOrders', {query: search.q ? {q: search.q} : {status}});
  const counted = useApiQuery('productionCounts', {}).data;
  const counts = counted && {...counted, open: counted.draft + counted.in_progress, done: undefined};
  const open = (run: ProductionSummary) => navigation.navigate('ProductionOrder', {runId: run.id});
  const empty: EmptyStateProps = search.q
    ? {icon: 'search-off', title: shared('noMatches'), hint: shared('noMatchesHint')}
    : {icon: 'precision-manufacturing', title: t(`empty.${status}`), hint: t('empty.hint')};
  const list = {source: {...runs, refetch: refreshQueries}, empty};

  return (
    <Screen
      wide={isDesk}
      title={t('title')}
      headerRight={search.button}
      addAction={{label: t('newShort'), onPress: () => navigation.navigate('ProductionForm')}}>
      <Toolbar
        search={search.field}
        after={
          !search.q && (
            <Chips
              label={t('filter')}
              options={FILTERS.map(value => ({
                value,
                label: t(`status.${value}`),
                count: counts?.[value] || undefined,
              }))}
              value={status}
              onChange={setStatus}
            />
          )
        }
      />
      {isDesk ? (
        <RunTable {...list} onOpen={open} />
      ) : (
        <PagedList {...list} renderItem={run => <RunCard run={run} onPress={() => open(run)} />} />
      )}
    </Screen>
  );
}
