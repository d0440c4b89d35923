import type {DueMiss} from '@wdm/domain';
import {useState} from 'react';
import {PagedList, Screen} from '../../../components/common';
import {Chips, Column} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useParams} from '../../../navigation/routes';
import {useApiQuery, usePagedQuery} from '../../../services/queries';
import {refreshQueries} from '../../../services/queryClient';
import {Explanation} from '../components/Explanation';
import {RecordCard} from '../components/RecordCard';
import {figures} from '../figures';
import {useFigureText} from '../useFigureText';

export function ReportRecordsScreen() {
  const t = useStrings('reports');
  const words = useStrings('figures');
  const text = useFigureText();
  const {figure: asked, name, ...scope} = useParams<'ReportRecords'>();
  // The address of the web app can be typed by hand.
  const figure = asked in figures ? asked : 'outbound';
  const {list = 'outbound', missed: pullsDown} = figures[figure];
  const [missed, setMissed] = useState<DueMiss | undefined>(pullsDown);
  const records = usePagedQuery('reportRecords', {query: {...scope, list, missed}});
  const isWhole = name === undefined;
  const summary = useApiQuery('reportSummary', {query: {from: scope.from, to: scope.to}}, {enabled: isWhole}).data;

  const header = (
    <Column gap="xs">
      <Explanation name={figure} summary={isWhole ? summary : undefined} />
      {pullsDown && (
        <Chips
          wrap
          label={t('orders')}
          options={[pullsDown, undefined].map(value => ({value, label: t(`missed.${value ?? 'all'}`)}))}
          value={missed}
          onChange={setMissed}
        />
      )}
    </Column>
  );
  return (
    <Screen title={[words(`name.${figure}`), name].filter(Boolean).join(' · ')} subtitle={text.period(scope)}>
      <PagedList
        source={{...records, refetch: refreshQueries}}
        keyExtractor={record => record.orderId}
        header={header}
        renderItem={record => <RecordCard record={record} />}
        empty={missed ? {icon: 'check-circle', title: t('noneMissed')} : {icon: 'bar-chart', title: t('noData')}}
      />
    </Screen>
  );
}
