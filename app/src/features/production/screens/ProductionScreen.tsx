import {useState} from 'react';
import {PagedList, Screen} from '../../../components/common';
import {Chips} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useAppNavigation} from '../../../navigation/routes';
import {useApiQuery, usePagedQuery} from '../../../services/queries';
import {refreshQueries} from '../../../services/queryClient';
import {useSearchBar} from '../../orders/components/useSearchBar';
import {RunCard} from '../components/RunCard';

const FILTERS = ['open', 'overdue', 'done', 'draft', 'in_progress'] as const;

export function ProductionScreen() {
  const t = useStrings('production');
  const shared = useStrings('common');
  const navigation = useAppNavigation();
  const search = useSearchBar(t('search'));
  const [status, setStatus] = useState<(typeof FILTERS)[number]>('open');
  // A search looks through every status, since nobody remembers which one a run is in.
  const runs = usePagedQuery('listProductionOrders', {query: search.q ? {q: search.q} : {status}});
  const counted = useApiQuery('productionCounts', {}).data;
  const counts = counted && {...counted, open: counted.draft + counted.in_progress, done: undefined};

  return (
    <Screen
      title={t('title')}
      headerRight={search.button}
      addAction={{label: t('newShort'), onPress: () => navigation.navigate('ProductionForm')}}>
      {search.field}
      {!search.q && (
        <Chips
          label={t('filter')}
          options={FILTERS.map(value => ({value, label: t(`status.${value}`), count: counts?.[value] || undefined}))}
          value={status}
          onChange={setStatus}
        />
      )}
      <PagedList
        source={{...runs, refetch: refreshQueries}}
        renderItem={run => (
          <RunCard run={run} onPress={() => navigation.navigate('ProductionOrder', {runId: run.id})} />
        )}
        empty={
          search.q
            ? {icon: 'search-off', title: shared('noMatches'), hint: shared('noMatchesHint')}
            : {icon: 'precision-manufacturing', title: t(`empty.${status}`), hint: t('empty.hint')}
        }
      />
    </Screen>
  );
}
