import type {Locale} from '@wdm/domain';
import {PNG} from 'pngjs';
import {CONTENT_WIDTH, drawPdf, heightOf, INK, PAGE, roomFor, rule, write, writeUnbroken, type Canvas} from './canvas';
import {drawQr} from './codes';
import {drawTable, type Table} from './table';

export interface Fact {
  label: string;
  value: string;
}

/** A business paper, already worded and formatted. Its parts are drawn in this order. */
export interface Paper {
  locale: Locale;
  createdAt: Date;
  business: {name: string; address: string};
  title: string;
  number: string;
  /** Who or what the paper is about. */
  subject: {label: string; name: string; details: string};
  facts: Fact[];
  qr?: string;
  tables: Table[];
  total?: Fact;
  notes?: Fact[];
  /** Without an image, a line to sign on. */
  signature?: {image?: Buffer; caption: string};
}

const GAP = 18;
const QR_SIZE = 100;
const CAPTION = {size: 8.5, color: INK.muted};
const ROOM_FOR = {total: 30, noteLabel: 12, signature: 140};

function drawLetterhead(canvas: Canvas, {business, title, number}: Paper): number {
  const nameEnd = write(canvas, business.name, PAGE.left, PAGE.top, 280, {size: 14, bold: true, color: INK.brand});
  const addressEnd = write(canvas, business.address, PAGE.left, nameEnd, 280, {color: INK.muted, maxHeight: 110});
  const x = PAGE.right - 220;
  writeUnbroken(canvas, title, x, PAGE.top - 4, 220, {size: 20, bold: true, color: INK.brand, align: 'right'});
  writeUnbroken(canvas, number, x, PAGE.top + 24, 220, {size: 12, align: 'right'});
  const y = Math.max(addressEnd, PAGE.top + 42) + 10;
  rule(canvas, y);
  return y;
}

async function drawParticulars(canvas: Canvas, {subject, facts, qr}: Paper, top: number): Promise<number> {
  const factsX = PAGE.right - 200 - (qr ? QR_SIZE + GAP : 0);
  const width = factsX - PAGE.left - GAP;
  let left = write(canvas, subject.label, PAGE.left, top, width, CAPTION);
  left = write(canvas, subject.name, PAGE.left, left, width, {size: 11, bold: true});
  left = write(canvas, subject.details, PAGE.left, left, width, {maxHeight: 200});

  let right = top;
  for (const {label, value} of facts) {
    const labelEnd = write(canvas, label, factsX, right, 85, {color: INK.muted});
    right = Math.max(labelEnd, write(canvas, value, factsX + 88, right, 112, {align: 'right'})) + 2;
  }
  if (qr) await drawQr(canvas, qr, PAGE.right - QR_SIZE, top, QR_SIZE);
  return Math.max(left, right, qr ? top + QR_SIZE : top);
}

function drawTotal(canvas: Canvas, {label, value}: Fact, top: number): number {
  const y = roomFor(canvas, top, 20);
  writeUnbroken(canvas, label, PAGE.right - 300, y, 140, {size: 12, align: 'right'});
  writeUnbroken(canvas, value, PAGE.right - 155, y, 150, {size: 12, bold: true, align: 'right'});
  return y + 16;
}

function drawNote(canvas: Canvas, {label, value}: Fact, top: number): number {
  const y = write(canvas, label, PAGE.left, roomFor(canvas, top, 40), CONTENT_WIDTH, CAPTION);
  return write(canvas, value, PAGE.left, y, CONTENT_WIDTH);
}

/** pdfkit decodes a transparent or interlaced PNG where its errors cannot be caught, but embeds plain RGB as it is. */
function onWhite(image: Buffer): Buffer {
  const {width, height, data} = PNG.sync.read(image);
  return PNG.sync.write(Object.assign(new PNG({width, height}), {data}), {colorType: 2, filterType: 0});
}

function drawSignature(canvas: Canvas, {image, caption}: NonNullable<Paper['signature']>, top: number): void {
  const [width, height] = [240, image ? 90 : 40];
  const y = roomFor(canvas, top, height + 50);
  if (image) canvas.image(onWhite(image), PAGE.left, y, {fit: [width, height], valign: 'bottom'});
  rule(canvas, y + height + 2, PAGE.left, PAGE.left + width);
  write(canvas, caption, PAGE.left, y + height + 6, CONTENT_WIDTH);
}

function numberPages(canvas: Canvas, heading: string): void {
  const {count} = canvas.bufferedPageRange();
  for (let page = 0; page < count; page++) {
    canvas.switchToPage(page);
    writeUnbroken(canvas, heading, PAGE.left, PAGE.bottom + 14, 400, CAPTION);
    writeUnbroken(canvas, `${page + 1}/${count}`, PAGE.right - 80, PAGE.bottom + 14, 80, {
      ...CAPTION,
      align: 'right',
    });
  }
}

/** A total or a signature on a page without goods proves nothing, so it takes the last line along. */
function closingHeight(canvas: Canvas, {total, notes = [], signature}: Paper): number {
  const parts = [
    total ? ROOM_FOR.total : 0,
    ...notes.map(({value}) => (value ? GAP + ROOM_FOR.noteLabel + heightOf(canvas, value, CONTENT_WIDTH) : 0)),
    signature ? GAP + ROOM_FOR.signature : 0,
  ];
  return parts.reduce((height, part) => height + part, 0);
}

export function renderPaper(paper: Paper): Promise<Buffer> {
  const title = `${paper.title} ${paper.number}`;
  return drawPdf({...paper, title}, async canvas => {
    let y = await drawParticulars(canvas, paper, drawLetterhead(canvas, paper) + GAP);
    for (const table of paper.tables) y = await drawTable(canvas, table, y + GAP, closingHeight(canvas, paper));
    if (paper.total) y = drawTotal(canvas, paper.total, y + 10);
    for (const note of paper.notes ?? []) if (note.value) y = drawNote(canvas, note, y + GAP);
    if (paper.signature) drawSignature(canvas, paper.signature, y + GAP);
    numberPages(canvas, title);
  });
}
