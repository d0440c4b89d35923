import type {StockFlag} from '@wdm/domain';
import {useState} from 'react';
import {Screen} from '../../../components/common';
import {Segments} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {ExportButton} from '../components/ExportButton';
import {OperationsReport} from '../components/OperationsReport';
import {PeriodChips, useRange, type Period} from '../components/PeriodChips';
import {StockReport, useStockFilter} from '../components/StockReport';
import {strings} from '../strings';

const TABLES = ['operations', 'stock'] as const;

export function ReportsScreen() {
  const t = useStrings(strings);
  const [table, setTable] = useState<(typeof TABLES)[number]>('operations');
  const [period, setPeriod] = useState<Period>('week');
  const range = useRange(period);
  const stockFilter = useStockFilter();

  function showStock(flag: StockFlag) {
    stockFilter.setSearch('');
    stockFilter.setCategory(undefined);
    stockFilter.setFlag(flag);
    setTable('stock');
  }

  const exported = {table, ...range, ...(table === 'stock' && stockFilter.query)};
  return (
    <Screen title={t('title')} headerRight={<ExportButton tone="onFill" query={exported} />}>
      <Segments options={TABLES.map(value => ({value, label: t(value)}))} value={table} onChange={setTable} />
      <PeriodChips period={period} onChange={setPeriod} />
      {table === 'operations' ? (
        <OperationsReport range={range} onShowStock={showStock} />
      ) : (
        <StockReport range={range} filter={stockFilter} />
      )}
    </Screen>
  );
}
