/** A workbook knows which of its cells are numbers and dates. In CSV all are text. */
export type Cell = string | {number: string} | Date;
export type Grid = Cell[][];

/** A spreadsheet shows hashes for a number too large for its date format. */
const dateText = (date: Date): string => (Number.isNaN(date.getTime()) ? '####' : date.toISOString().slice(0, 10));

export const cellText = (cell: Cell | undefined = ''): string =>
  typeof cell === 'string' ? cell : cell instanceof Date ? dateText(cell) : cell.number;

/** Without what cannot be seen, and the apostrophe by which an export keeps text from being run as a formula. */
export const tidy = (cell: Cell): Cell =>
  typeof cell === 'string'
    ? cell
        .replace(/[\u200b\u2060\ufeff]|^'(?=[-+=@＋－＝＠])/g, '')
        .normalize('NFC')
        .trim()
    : cell;

export const oneLine = (text: string): string => text.replace(/[\s\p{Cc}]+/gu, ' ').trim();

export const headingText = (cell: Cell): string => oneLine(cellText(tidy(cell))).slice(0, 200);
