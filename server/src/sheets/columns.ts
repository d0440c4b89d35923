import {currencyDecimals, languages, LOCALES, type FieldErrorCode, type ImportOptions, type Locale} from '@wdm/domain';
import type {z} from 'zod';
import {cellText, oneLine, type Cell} from './cell';
import {readCodeCell} from './codeCell';
import {dayReader} from './dayColumn';
import {wordKey} from './header';
import {currencySymbols, numberReader, percentReader} from './numberColumn';
import type {Reading} from './SheetError';
import {rankedHeadings, spellingsIn, type Choice, type HeadingWord} from './words';

export const YES_OR_NO = ['yes', 'no'] as const;

export interface Column {
  heading: HeadingWord;
  /** `lines` keeps line breaks. A `remark` helps the reader of an export, and is not imported. */
  holds: 'text' | 'lines' | 'code' | 'number' | 'money' | 'percent' | 'day' | 'remark' | readonly Choice[];
  required?: boolean;
  /** Its issues are field error codes. */
  schema?: z.ZodType;
}

export type Columns = Record<string, Column>;

/** A row by its columns' names. Numbers are as the API writes them, and empty cells are left out. */
export type Values<Of extends Columns = Columns> = {-readonly [Name in keyof Of]?: string} & {
  [Name in keyof Of as Of[Name]['required'] extends true ? Name : never]: string;
};

export interface ReadingOptions extends ImportOptions {
  currency: string;
  locale: Locale;
}

export const yesOrNo = (flag: unknown): Choice => (flag ? 'yes' : 'no');

/** A value as a reader of that language writes it. */
export function cellIn(locale: Locale, {holds}: Column, value = ''): string {
  if (value === '') return value;
  if (typeof holds !== 'string') return spellingsIn(locale, value as Choice)[0] ?? value;
  const number = value.replace('.', languages[locale].marks.point);
  if (holds === 'number' || holds === 'money') return number;
  return holds === 'percent' ? `${number}%` : value;
}

/** A money column's heading may end in the business's currency, but in no other. */
export function headingKeys({heading, holds}: Column, currency: string): string[][] {
  const endings = holds === 'money' ? ['', ...currencySymbols(currency)] : holds === 'percent' ? ['', '%'] : [''];
  return rankedHeadings(heading).map(rank => rank.flatMap(text => endings.map(ending => wordKey(text + ending))));
}

function choiceReader(choices: readonly Choice[], locale: Locale) {
  const spellingsOf = (choice: Choice) => LOCALES.flatMap(language => spellingsIn(language, choice));
  const byKey = new Map(choices.flatMap(choice => spellingsOf(choice).map(text => [wordKey(text), choice])));
  const params = {choices: choices.map(choice => spellingsIn(locale, choice)[0]).join(', ')};
  return (cell: Cell): Reading => byKey.get(wordKey(cellText(cell))) ?? {code: 'no_choice', params};
}

function meaningReader({holds}: Column, cells: () => Cell[], options: ReadingOptions): (cell: Cell) => Reading {
  const {currency, decimal: stated} = options;
  switch (holds) {
    case 'text':
    case 'remark':
      return cell => oneLine(cellText(cell));
    case 'lines':
      return cell => cellText(cell).split('\n').map(oneLine).join('\n');
    case 'code':
      return readCodeCell;
    case 'number':
      return numberReader(cells(), {stated});
    case 'money':
      return numberReader(cells(), {
        stated,
        symbols: currencySymbols(currency),
        wholeMoney: currencyDecimals(currency) === 0,
      });
    case 'percent':
      return percentReader(cells());
    case 'day':
      return dayReader(cells(), options.dates);
    default:
      return choiceReader(holds, options.locale);
  }
}

const FORMULA_ERROR = /^(#N\/A|#NAME\?|#(DIV\/0|[A-Z]+)!|#{3,})$/;

/** Reads and checks the filled cells of a column. Some can only be read in the light of all the others. */
export function cellReader(column: Column, cells: () => Cell[], options: ReadingOptions): (cell: Cell) => Reading {
  const read = meaningReader(column, cells, options);
  return cell => {
    const reading = FORMULA_ERROR.test(cellText(cell)) ? {code: 'formula_error' as const} : read(cell);
    const issue = typeof reading === 'string' && column.schema?.safeParse(reading).error?.issues[0];
    return issue ? {code: issue.message as FieldErrorCode} : reading;
  };
}
