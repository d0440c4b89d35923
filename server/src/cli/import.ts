import {Refusal} from '../refusal';
import {SheetError, summarise} from '../sheets/SheetError';
import {importFile, type ImportKind} from '../workflows/import/importFile';
import type {ImportOptions} from '../workflows/import/importer';
import {withData} from './openData';
import {printable} from './output';

const PROGRESS_ROWS = 10_000;

function onProgress(saved: number, total: number): void {
  if (saved % PROGRESS_ROWS === 0) console.error(`Writing: ${saved} of ${total} rows`);
}

export async function importFromFile(kind: ImportKind, file: string, options: ImportOptions): Promise<void> {
  try {
    const result = await withData(runtime => importFile(runtime, kind, file, {...options, onProgress}));
    if (result.warnings.length > 0)
      console.error(summarise(result.warnings.map(warning => printable(`warning: ${warning}`))));
    if (result.notes.length > 0) console.log(summarise(result.notes.map(printable)));
    const counts = `${result.added} added, ${result.updated} updated, ${result.unchanged} unchanged`;
    console.log(
      options.dryRun ? `Dry run, nothing was saved. It would be: ${counts}.` : `Imported ${kind}: ${counts}.`,
    );
  } catch (error) {
    throw error instanceof SheetError ? new Refusal(`Nothing was imported.\n${error.message}`) : error;
  }
}
