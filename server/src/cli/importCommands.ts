import {DATE_ORDERS, DECIMAL_MARKS, LIST_KINDS, LOCALES, type ListKind} from '@wdm/domain';
import {Argument, Option, type Command} from 'commander';

const COLUMNS: Record<ListKind, string> = {
  products:
    'sku, name, category, unit, price; optional barcode, stock, low stock level, shelf, cost, tax rate, tolerance, whole units, listed',
  customers:
    'code, name; optional address, phone, credit limit, payment terms, round, stop, instructions, tax number, tax exempt',
  suppliers: 'code, name; optional address, phone, tax number',
  companies: 'as for customers, and kind: customer or supplier',
  barcodes: 'sku, barcode, pack size',
  prices: "customer, sku, price: customers' own prices",
  'supplier-prices': 'supplier, sku, price; optional effective from',
  balances: 'customer, amount; optional due date: opening balances',
};

export const withSheetOptions = (command: Command): Command =>
  command
    .option('--dry-run', 'check the file and say what would change')
    .option(
      '--column <match>',
      'read a column from this heading, as "sku=Item no"; may be repeated',
      (match, earlier?: string[]) => [...(earlier ?? []), match],
    )
    .addOption(
      new Option('--decimal <mark>', 'the decimal mark, where 1,250 could be read two ways').choices(DECIMAL_MARKS),
    )
    .addOption(new Option('--dates <order>', 'where 01/02/2027 could be read two ways').choices(DATE_ORDERS));

export function addImportCommands(program: Command): void {
  const group = program.command('import').description('add or update records from a CSV or XLSX file, all or nothing');
  for (const kind of LIST_KINDS) {
    withSheetOptions(group.command(`${kind} <file>`))
      .description(`columns ${COLUMNS[kind]}`)
      .action(async (file, options) => (await import('./import')).importFromFile(kind, file, options));
  }
  program
    .command('export')
    .description('write a list in the form in which it is imported')
    .addArgument(new Argument('<list>', 'what to export').choices(LIST_KINDS))
    .argument('<file>', 'a new .xlsx or .csv file')
    .addOption(new Option('--language <code>', 'of the headings').choices(LOCALES).default('en'))
    .action(async (kind, file, options) => (await import('./import')).exportToFile(kind, file, options));
}
