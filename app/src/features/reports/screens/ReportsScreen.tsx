import type {StockFlag} from '@wdm/domain';
import {Screen} from '../../../components/common';
import {Toolbar} from '../../../components/table';
import {Segments} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useParams, useSetParams} from '../../../navigation/routes';
import {useIsDesk} from '../../../theme';
import {ExportButton} from '../components/ExportButton';
import {OperationsReport} from '../components/OperationsReport';
import {PeriodChips, usePeriod} from '../components/PeriodChips';
import {StockReport, useStockFilter} from '../components/StockReport';

const TABLES = ['operations', 'stock'] as const;

export function ReportsScreen() {
  const t = useStrings('reports');
  const params = useParams<'Reports'>();
  const setParams = useSetParams();
  const table = TABLES.find(name => name === params?.table) ?? 'operations';
  const {range} = usePeriod();
  const stockFilter = useStockFilter();

  function showStock(flag: StockFlag) {
    stockFilter.setSearch('');
    stockFilter.setCategory(undefined);
    stockFilter.setFlag(flag);
    setParams({table: 'stock'});
  }

  // A report starts afresh with each period, so that the last one's figures never stand under the new dates.
  const period = range.from + range.to;
  const exported = {table, ...range, ...(table === 'stock' && stockFilter.query)};
  return (
    <Screen wide={useIsDesk()} title={t('title')} headerRight={<ExportButton tone="onFill" query={exported} />}>
      <Toolbar
        before={
          <Segments
            options={TABLES.map(value => ({value, label: t(value)}))}
            value={table}
            onChange={next => setParams({table: next})}
          />
        }
        after={<PeriodChips />}
      />
      {table === 'operations' ? (
        <OperationsReport key={period} range={range} onShowStock={showStock} />
      ) : (
        <StockReport key={period} range={range} filter={stockFilter} />
      )}
    </Screen>
  );
}
