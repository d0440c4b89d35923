import {setImmediate} from 'node:timers/promises';
import {CONTENT_WIDTH, INK, PAGE, roomFor, rule, type Canvas} from './canvas';
import {heightOf, widthOf, write, writeUnbroken, type TextStyle} from './text';

export interface Column {
  title: string;
  /** The least width, in points. The one column without a width takes what is left. */
  width?: number;
  /** Keeps its width, however long its cells are. */
  fixed?: boolean;
  /** Aligned right and never wrapped. */
  numeric?: boolean;
  bold?: boolean;
}

/** Text, or paragraphs that each have a style. */
export type Cell = string | [text: string, style?: TextStyle][];

export interface Table {
  heading?: string;
  columns: Column[];
  rows: Cell[][];
  /** For rows that are written in by hand. */
  leastRowHeight?: number;
  /** Sets the rows closer, for papers that are printed by the hundred. */
  dense?: boolean;
}

const PADDING = 5;
const LINE_HEIGHT = 13;
const LEAST_LEFT_OVER = 130;
const TITLE = {size: 8.5, bold: true, color: INK.brand};

const leftOverBy = (columns: Column[]) => columns.reduce((left, {width = 0}) => left - width, CONTENT_WIDTH);

function paragraphsOf({bold, numeric}: Column, cell: Cell = '') {
  const paragraphs: Exclude<Cell, string> = typeof cell === 'string' ? [[cell]] : cell;
  return paragraphs.map(([text, style]) => ({
    text: text.replace(/\s*\n\s*/g, ' '),
    style: {bold, align: numeric ? 'right' : 'left', ...style} satisfies TextStyle,
  }));
}

/** Widens columns for their longest cells. Where the page cannot satisfy them all, the smallest needs come first. */
function widenColumns(canvas: Canvas, {columns, rows}: Table): Column[] {
  const needs = columns.flatMap(({width, ...column}, index) => {
    if (width === undefined || column.fixed) return [];
    const longest = rows
      .flatMap(row => paragraphsOf(column, row[index]))
      .reduce((widest, {text, style}) => Math.max(widest, widthOf(canvas, text, style)), 0);
    return {column, index, width, lack: Math.max(0, Math.ceil(longest) + 1 + 2 * PADDING - width)};
  });
  const widened = [...columns];
  for (const [served, {column, index, width, lack}] of needs.sort((a, b) => a.lack - b.lack).entries()) {
    const share = (leftOverBy(widened) - LEAST_LEFT_OVER) / (needs.length - served);
    widened[index] = {...column, width: width + Math.min(lack, share)};
  }
  return widened;
}

function placeColumns(columns: Column[]) {
  const spare = leftOverBy(columns);
  let right = PAGE.left;
  return columns.map(column => {
    const width = column.width ?? spare;
    right += width;
    return {...column, x: right - width + PADDING, width: width - 2 * PADDING};
  });
}

/**
 * Repeats the column titles on each page, never splits a row, and returns where the table ends. The last row is on a
 * page that has `roomAfter` below it.
 */
export async function drawTable(canvas: Canvas, table: Table, top: number, roomAfter: number): Promise<number> {
  const columns = placeColumns(widenColumns(canvas, table));
  const titlesHeight =
    Math.max(...columns.map(({title, width}) => heightOf(canvas, title, width, TITLE))) + 2 * PADDING;

  const drawTitles = (y: number) => {
    canvas.rect(PAGE.left, y, CONTENT_WIDTH, titlesHeight).fill(INK.band);
    for (const {title, x, width, numeric} of columns) {
      write(canvas, title, x, y + PADDING, width, {...TITLE, align: numeric ? 'right' : 'left'});
    }
    return y + titlesHeight;
  };

  const rowPadding = table.dense ? PADDING / 2 : PADDING;
  let y = roomFor(canvas, top, 90);
  if (table.heading) y = write(canvas, table.heading, PAGE.left, y, CONTENT_WIDTH, {size: 11, bold: true}) + PADDING;
  y = drawTitles(y);

  for (const [position, row] of table.rows.entries()) {
    const cells = columns.map((column, index) => ({...column, paragraphs: paragraphsOf(column, row[index])}));
    const heights = cells.map(({numeric, paragraphs, width}) =>
      numeric ? 0 : paragraphs.reduce((total, {text, style}) => total + heightOf(canvas, text, width, style), 0),
    );
    const height = Math.max(table.leastRowHeight ?? LINE_HEIGHT, ...heights) + 2 * rowPadding;
    const isLastOfSeveral = position > 0 && position === table.rows.length - 1;
    if (y + height + (isLastOfSeveral ? roomAfter : 0) > PAGE.bottom) {
      // A long document must not hold up a short one.
      await setImmediate();
      canvas.addPage();
      y = drawTitles(PAGE.top);
    }
    for (const {paragraphs, x, width, numeric} of cells) {
      let next = y + rowPadding;
      for (const {text, style} of paragraphs) {
        if (numeric) writeUnbroken(canvas, text, x, next, width, style);
        else next = write(canvas, text, x, next, width, style);
      }
    }
    y += height;
    rule(canvas, y);
  }
  return y;
}
