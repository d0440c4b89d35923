import type {ImportReport} from '@wdm/domain';
import {FoldedFields, PickerSheet} from '../../../components/form';
import {useStrings} from '../../../i18n';
import {PickerField} from '../../records/PickerField';

interface ColumnMatchesProps {
  report: ImportReport;
  /** For each column that changes, its heading. Empty leaves it out. */
  onMatch: (columns: Record<string, string>) => void;
}

export function ColumnMatches({report: {columns, headings, headerRow, problems}, onMatch}: ColumnMatchesProps) {
  const t = useStrings('spreadsheets');
  if (headerRow === null) return null;
  const matched = columns.filter(column => column.heading !== null);
  const choices = headings.map(({heading, example}, index) => ({id: String(index), heading, example}));

  function match(name: string, heading: string) {
    const holder = matched.find(column => column.heading === heading);
    onMatch({...(holder && {[holder.name]: ''}), [name]: heading});
  }

  return (
    <FoldedFields
      title={t('columns')}
      hint={t('columnsHint', {matched: matched.length, all: headings.length, row: headerRow})}
      inUse={false}
      hasError={problems.first.some(problem => problem.row === headerRow)}>
      {columns.map(({name, label, required, heading}) => {
        const example = headings.find(other => other.heading === heading)?.example;
        return (
          <PickerField
            key={name}
            label={label}
            text={[heading, example && `(${example})`].filter(Boolean).join(' ')}
            placeholder={required ? undefined : t('notImported')}
            error={required && !heading ? t('chooseColumn') : undefined}>
            {close => (
              <PickerSheet
                title={label}
                source={{items: required ? choices : [{id: 'none', heading: '', example: ''}, ...choices]}}
                describe={choice => ({
                  title: choice.heading || t('notImported'),
                  subtitle: choice.example,
                  selected: choice.heading === (heading ?? ''),
                })}
                empty={{icon: 'table-chart', title: t('noHeadings')}}
                onPick={choice => {
                  close();
                  match(name, choice.heading);
                }}
                onClose={close}
              />
            )}
          </PickerField>
        );
      })}
    </FoldedFields>
  );
}
