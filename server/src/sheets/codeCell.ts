import {cellText, type Cell} from './header';
import type {Reading} from './numberColumn';

const SCIENTIFIC = /^\d([.,]\d+E\+?|E\+)\d+$/i;
/** What a spreadsheet keeps of a number. It turns any further digits into zeros. */
const EXACT_DIGITS = 15;
const ADVICE = 'Format the column as text and enter it again';

/** A SKU, barcode or company code, refused where a spreadsheet has visibly changed it. */
export function readCodeCell(cell: Cell): Reading {
  if (cell instanceof Date) return {problem: `The spreadsheet made this a date. ${ADVICE}`};
  const text = cellText(cell);
  if (SCIENTIFIC.test(text) || (typeof cell !== 'string' && text.length > EXACT_DIGITS)) {
    return {problem: `The spreadsheet shortened this code and its digits are lost. ${ADVICE}`};
  }
  // ="0123" and '0123 are how people make a spreadsheet keep the zeros.
  return {value: text.replace(/^="(.*)"$/, '$1').replace(/^'(?=\d+$)/, '')};
}
