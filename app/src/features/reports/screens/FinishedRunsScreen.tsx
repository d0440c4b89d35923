import {PagedList, Screen} from '../../../components/common';
import {useStrings} from '../../../i18n';
import {useAppNavigation, useParams} from '../../../navigation/routes';
import {usePagedQuery} from '../../../services/queries';
import {RunCard} from '../../production/components/RunCard';
import {useFigureText} from '../useFigureText';

export function FinishedRunsScreen() {
  const t = useStrings('reports');
  const navigation = useAppNavigation();
  const {productId, from, to} = useParams<'FinishedRuns'>();
  const runs = usePagedQuery('listProductionOrders', {
    query: {status: 'done', productId, finishedFrom: from, finishedTo: to},
  });
  return (
    <Screen title={t('table.production')} subtitle={useFigureText().period({from, to})}>
      <PagedList
        source={runs}
        renderItem={run => <RunCard run={run} onPress={() => navigation.push('ProductionOrder', {runId: run.id})} />}
        empty={{icon: 'precision-manufacturing', title: t('noData')}}
      />
    </Screen>
  );
}
