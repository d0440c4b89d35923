import {runRead, runWrite, type Context, type Runtime} from '../../context';
import {readSheet} from '../../sheets/readSheet';
import {companyImporter} from './companies';
import {runImport, type Importer, type ImportOptions, type Outcome} from './importer';
import {priceImporter} from './prices';
import {productImporter} from './products';

const importers = {products: productImporter, companies: companyImporter, prices: priceImporter};

export type ImportKind = keyof typeof importers;

/** The file is read before the transaction begins, and a dry run holds up no other writer. */
export async function importFile(runtime: Runtime, kind: ImportKind, file: string, options: ImportOptions = {}) {
  const importer: Importer<string, {outcome: Outcome}> = importers[kind];
  const sheet = await readSheet(file, importer.columns);
  const useCase = (ctx: Context<null>) => runImport(ctx, importer, sheet, options);
  return (options.dryRun ? runRead : runWrite)(runtime, {user: null}, useCase);
}
