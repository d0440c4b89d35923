import {z} from 'zod';
import {flagQuery, textField} from './fields';
import {EXPORT_FORMATS} from './reports';
import {route} from './route';

export const MAX_IMPORT_BYTES = 20 * 2 ** 20;

export const LIST_KINDS = [
  'products',
  'customers',
  'suppliers',
  'companies',
  'barcodes',
  'prices',
  'supplier-prices',
  'balances',
] as const;
export type ListKind = (typeof LIST_KINDS)[number];

export const DECIMAL_MARKS = ['point', 'comma'] as const;
export type DecimalMark = (typeof DECIMAL_MARKS)[number];

export const DATE_ORDERS = ['day-first', 'month-first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const importQuery = z.object({
  dryRun: flagQuery.optional().describe('Only say what would change'),
  plan: textField(100)
    .optional()
    .describe("A dry run's `plan`. Nothing is saved if the file would now do something else"),
  decimal: z.enum(DECIMAL_MARKS).optional().describe('The decimal mark, where 1,250 could be read two ways'),
  dates: z.enum(DATE_ORDERS).optional().describe('Where 01/02/2027 could be read two ways'),
  columns: textField(4000)
    .optional()
    .describe('Columns matched by hand, one on each line, as `sku=Item no`. An empty heading leaves the column out'),
});
export type ImportQuery = z.infer<typeof importQuery>;

export interface ImportOptions extends Pick<ImportQuery, 'decimal' | 'dates' | 'plan'> {
  dryRun?: boolean;
  /** For a column's name, its heading in the file. */
  columns?: Record<string, string>;
}

const firstOf = <Item extends z.ZodType>(item: Item) =>
  z.object({count: z.number(), first: z.array(item).describe('Up to 50 of them')});

const findingSchema = z.object({
  code: z.string(),
  row: z.number().nullable(),
  heading: z.string().nullable(),
  value: z.string().nullable(),
  message: z.string().describe("In the reader's language"),
});
export type ImportFinding = z.infer<typeof findingSchema>;

const rowChangeSchema = z.object({
  row: z.number(),
  title: z.string(),
  cells: z.array(z.object({label: z.string(), from: z.string(), to: z.string()})),
});
export type ImportedRow = z.infer<typeof rowChangeSchema>;

const importReportSchema = z.object({
  saved: z.boolean().describe('False after a dry run, and whenever there is a problem: nothing was changed then'),
  plan: z.string().describe('Stands for exactly these changes'),
  headerRow: z.number().nullable(),
  headings: z.array(z.object({heading: z.string(), example: z.string()})),
  columns: z.array(
    z.object({name: z.string(), label: z.string(), required: z.boolean(), heading: z.string().nullable()}),
  ),
  added: firstOf(rowChangeSchema),
  updated: firstOf(rowChangeSchema),
  unchanged: z.number(),
  problems: firstOf(findingSchema),
  warnings: firstOf(findingSchema),
  notes: firstOf(findingSchema),
});
export type ImportReport = z.infer<typeof importReportSchema>;

const listParams = z.object({kind: z.enum(LIST_KINDS)});

export const importRoutes = {
  importList: route({
    method: 'POST',
    path: '/imports/:kind',
    roles: ['manager'],
    summary: 'Add or update records from a CSV or XLSX file, all or nothing',
    params: listParams,
    query: importQuery,
    upload: {maxBytes: MAX_IMPORT_BYTES},
    response: importReportSchema,
  }),
  exportList: route({
    method: 'GET',
    path: '/exports/:kind',
    roles: ['manager'],
    summary: 'Download a list in the form in which it is imported',
    params: listParams,
    query: z.object({format: z.enum(EXPORT_FORMATS).default('xlsx')}),
    response: 'file',
  }),
};
