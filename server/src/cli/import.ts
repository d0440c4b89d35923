import type {ListKind, Locale} from '@wdm/domain';
import {exportList} from '../workflows/import/exportList';
import {finishIdleImports} from '../workflows/batches';
import {importList} from '../workflows/import/importList';
import {openSheet, printImport, type SheetOptions} from './importReport';
import {writeNewFile} from './newFile';
import {inspect, withData} from './openData';

export async function importFromFile(kind: ListKind, file: string, options: SheetOptions): Promise<void> {
  const sheet = await openSheet(file, options);
  const report = await withData(async runtime => {
    await finishIdleImports(runtime);
    return importList(runtime, null, {kind, ...sheet});
  });
  printImport(kind, report);
}

export async function exportToFile(kind: ListKind, file: string, {language}: {language: Locale}): Promise<void> {
  const format = /\.xlsx$/i.test(file) ? 'xlsx' : 'csv';
  const {bytes} = await inspect(ctx => exportList(ctx, {kind, format, locale: language}));
  await writeNewFile(file, bytes);
  console.log(`Exported ${kind} to ${file}.`);
}
