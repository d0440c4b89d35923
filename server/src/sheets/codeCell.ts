import {cellText, type Cell} from './cell';
import type {Reading} from './SheetError';

const SCIENTIFIC = /^\d([.,]\d+E\+?|E\+)\d+$/i;
/** What a spreadsheet keeps of a number. It turns any further digits into zeros. */
const EXACT_DIGITS = 15;

/** A SKU, barcode, shelf or company code, refused where a spreadsheet has visibly changed it. */
export function readCodeCell(cell: Cell): Reading {
  if (cell instanceof Date) return {code: 'code_is_date'};
  const text = cellText(cell);
  if (SCIENTIFIC.test(text) || (typeof cell !== 'string' && text.length > EXACT_DIGITS)) {
    return {code: 'code_shortened'};
  }
  // ="0123" and '0123 are how people make a spreadsheet keep the zeros.
  return text.replace(/^="(.*)"$/, '$1').replace(/^'(?=\d+$)/, '');
}
