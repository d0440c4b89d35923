import {ACCOUNT_TABLES, EXPORT_FORMATS, type AccountTable, type ExportFormat} from '@wdm/domain';
import {useState} from 'react';
import {Sheet} from '../../../components/common';
import {Field} from '../../../components/form/Field';
import {PeriodField, useRangeOf, type Period} from '../../../components/form/PeriodField';
import {Button, Chips} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useDownload} from '../../../services/downloads';
import {useFormat} from '../../../store/settings';

const PERIODS = ['lastMonth', 'thisMonth', 'custom'] as const;

export function AccountsExportSheet({onClose}: {onClose: () => void}) {
  const t = useStrings('billing');
  const words = useStrings('reports');
  const {date} = useFormat();
  const [period, setPeriod] = useState<Period>('lastMonth');
  const [format, setFormat] = useState<ExportFormat>('xlsx');
  const [table, setTable] = useState<AccountTable>('invoices');
  const range = useRangeOf(period);
  const download = useDownload('exportAccounts');
  const query = {...range, format, table: format === 'csv' ? table : undefined};

  return (
    <Sheet
      title={t('export.title')}
      onClose={onClose}
      footer={
        <Button
          large
          icon="download"
          label={words('export')}
          busy={download.isPending}
          onPress={() => download.mutate({query})}
        />
      }>
      <Field label={words('period')} hint={`${date(range.from)} – ${date(range.to)}`}>
        <PeriodField wrap choices={PERIODS} value={period} onChange={setPeriod} />
      </Field>
      <Field label={t('export.file')} hint={t(`export.${format}`)}>
        <Chips
          wrap
          label={t('export.file')}
          options={EXPORT_FORMATS.map(value => ({value, label: words(`format.${value}`)}))}
          value={format}
          onChange={setFormat}
        />
      </Field>
      {format === 'csv' && (
        <Chips
          wrap
          label={t('export.csv')}
          options={ACCOUNT_TABLES.map(value => ({value, label: t(`export.${value}`)}))}
          value={table}
          onChange={setTable}
        />
      )}
    </Sheet>
  );
}
