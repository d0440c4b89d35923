import {Option, type Command} from 'commander';

const KINDS = [
  ['products', 'columns sku, name, category, unit, price; optional barcode, stock, low stock level'],
  ['companies', 'columns code, kind, name; optional address, phone, credit limit, payment terms'],
  ['prices', "customers' own prices: columns customer, sku, price"],
] as const;

export function addImportCommands(program: Command): void {
  const group = program.command('import').description('add or update records from a CSV or XLSX file, all or nothing');
  for (const [kind, description] of KINDS) {
    group
      .command(`${kind} <file>`)
      .description(description)
      .option('--dry-run', 'check the file and say what would change')
      .addOption(
        new Option('--decimal <mark>', 'the decimal mark, where 1,250 could be read two ways').choices([
          'point',
          'comma',
        ]),
      )
      .action(async (file, options) => (await import('./import')).importFromFile(kind, file, options));
  }
}
