import {setImmediate} from 'node:timers/promises';
import {CONTENT_WIDTH, heightOf, INK, PAGE, roomFor, rule, write, writeUnbroken, type Canvas} from './canvas';

export interface Column {
  title: string;
  /** In points. The one column without a width takes what is left. */
  width?: number;
  /** Aligned right and never wrapped. */
  numeric?: boolean;
}

export interface Table {
  heading?: string;
  columns: Column[];
  rows: string[][];
}

const PADDING = 5;
const LINE_HEIGHT = 13;
const TITLE = {size: 8.5, bold: true, color: INK.brand};

function placeColumns(columns: Column[]) {
  const spare = CONTENT_WIDTH - columns.reduce((total, column) => total + (column.width ?? 0), 0);
  let right = PAGE.left;
  return columns.map(column => {
    const width = column.width ?? spare;
    right += width;
    return {...column, x: right - width + PADDING, width: width - 2 * PADDING};
  });
}

/** Repeats the column titles on each page, never splits a row, and returns where the table ends. */
export async function drawTable(canvas: Canvas, table: Table, top: number): Promise<number> {
  const columns = placeColumns(table.columns);
  const titlesHeight =
    Math.max(...columns.map(({title, width}) => heightOf(canvas, title, width, TITLE))) + 2 * PADDING;

  const drawTitles = (y: number) => {
    canvas.rect(PAGE.left, y, CONTENT_WIDTH, titlesHeight).fill(INK.band);
    for (const {title, x, width, numeric} of columns) {
      write(canvas, title, x, y + PADDING, width, {...TITLE, align: numeric ? 'right' : 'left'});
    }
    return y + titlesHeight;
  };

  let y = roomFor(canvas, top, 90);
  if (table.heading) y = write(canvas, table.heading, PAGE.left, y, CONTENT_WIDTH, {size: 11, bold: true}) + PADDING;
  y = drawTitles(y);

  for (const row of table.rows) {
    const cells = columns.map((column, index) => ({...column, text: (row[index] ?? '').replace(/\s*\n\s*/g, ' ')}));
    const wrapped = cells.filter(cell => !cell.numeric).map(cell => heightOf(canvas, cell.text, cell.width));
    const height = Math.max(LINE_HEIGHT, ...wrapped) + 2 * PADDING;
    if (y + height > PAGE.bottom) {
      // A long document must not hold up other requests.
      await setImmediate();
      canvas.addPage();
      y = drawTitles(PAGE.top);
    }
    for (const {text, x, width, numeric} of cells) {
      (numeric ? writeUnbroken : write)(canvas, text, x, y + PADDING, width, {align: numeric ? 'right' : 'left'});
    }
    y += height;
    rule(canvas, y);
  }
  return y;
}
