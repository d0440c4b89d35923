import type {ListKind, Locale} from '@wdm/domain';
import type {AnyContext} from '../../context';
import type {FileResponse} from '../../fileResponse';
import {cellIn, type Column, type Values} from '../../sheets/columns';
import {headingIn} from '../../sheets/words';
import {spreadsheetFile} from '../../views/reports/export/files';
import {type Cell, rowsOf} from '../../views/reports/export/sheet';
import {lists} from './lists';

export interface ListToExport {
  kind: ListKind;
  format: 'csv' | 'xlsx';
  locale: Locale;
}

/** In CSV, 1.125 could be taken for 1,125 on its way back in. 1.1250 cannot. */
const unmistakable = (number: string): string => (/^-?[1-9]\d{0,2}\.\d{3}$/.test(number) ? `${number}0` : number);

function cellsOf(locale: Locale, [name, column]: [string, Column]): (values: Values) => Cell {
  const {holds} = column;
  const choices = new Map<string, string>(
    typeof holds === 'string' ? [] : holds.map(each => [each, cellIn(locale, column, each)]),
  );
  return ({[name]: value}) => {
    if (!value) return null;
    if (holds === 'number' || holds === 'money') return {digits: unmistakable(value)};
    return choices.get(value) ?? cellIn(locale, column, value);
  };
}

export async function exportList(ctx: AnyContext, {kind, format, locale}: ListToExport): Promise<FileResponse> {
  const list = lists[kind];
  const columns = Object.entries(list.columns);
  const sheet = {
    name: kind,
    titles: columns.map(([, column]) => headingIn(locale, column.heading)),
    rows: rowsOf(
      await list.rows(ctx),
      columns.map(column => cellsOf(locale, column)),
    ),
  };
  return spreadsheetFile(kind, format, [sheet]);
}
