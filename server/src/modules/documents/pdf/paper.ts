import {setImmediate} from 'node:timers/promises';
import {PNG} from 'pngjs';
import {CONTENT_WIDTH, drawPdf, INK, PAGE, roomFor, rule, type About, type Canvas} from './canvas';
import {drawQr} from './codes';
import {drawTable, type Table} from './table';
import {heightOf, write, writeUnbroken} from './text';

export interface Fact {
  label: string;
  value: string;
}

/** A business paper, already worded and formatted. Its parts are drawn in this order. */
export interface Paper {
  business: {name: string; address: string};
  title: string;
  number: string;
  /** Follows the title and number at the foot of each page. */
  footnote?: string;
  /** Large enough to read on a carton at the back of a van. */
  banner?: Fact;
  /** Who or what the paper is about. */
  subject: {label: string; name: string; details: string};
  facts: Fact[];
  qr?: string;
  tables: Table[];
  subtotals?: Fact[];
  total?: Fact;
  notes?: Fact[];
  /** Without an image, a line to sign on. */
  signature?: {image?: Buffer; caption: string};
}

const GAP = 18;
const QR_SIZE = 100;
const CAPTION = {size: 8.5, color: INK.muted};
const ROOM_FOR = {subtotal: 15, total: 30, noteLabel: 12, signatureImage: 90, signingByHand: 24, signatureCaption: 34};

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

function drawBanner(canvas: Canvas, {label, value}: Fact, top: number): number {
  const [height, inset, style] = [40, 10, {bold: true, color: INK.brand}];
  canvas.rect(PAGE.left, top, CONTENT_WIDTH, height).fill(INK.band);
  writeUnbroken(canvas, label, PAGE.left + inset, top + 9, 340, {...style, size: 16});
  writeUnbroken(canvas, value, PAGE.right - inset - 140, top + 3, 140, {...style, size: 24, align: 'right'});
  return top + height;
}

function drawParticulars(canvas: Canvas, {subject, facts, qr}: Paper, top: number): number {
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
  if (qr) drawQr(canvas, qr, PAGE.right - QR_SIZE, top, QR_SIZE);
  return Math.max(left, right, qr ? top + QR_SIZE : top);
}

function drawSubtotal(canvas: Canvas, {label, value}: Fact, top: number): number {
  const y = roomFor(canvas, top, ROOM_FOR.subtotal);
  writeUnbroken(canvas, label, PAGE.right - 420, y, 260, {color: INK.muted, align: 'right'});
  writeUnbroken(canvas, value, PAGE.right - 155, y, 150, {align: 'right'});
  return y + ROOM_FOR.subtotal;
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

const signatureHeight = (image?: Buffer) => (image ? ROOM_FOR.signatureImage : ROOM_FOR.signingByHand);

function drawSignature(canvas: Canvas, {image, caption}: NonNullable<Paper['signature']>, top: number): void {
  const [width, height] = [240, signatureHeight(image)];
  const y = roomFor(canvas, top, height + ROOM_FOR.signatureCaption);
  if (image) canvas.image(onWhite(image), PAGE.left, y, {fit: [width, height], valign: 'bottom'});
  rule(canvas, y + height + 2, PAGE.left, PAGE.left + width);
  write(canvas, caption, PAGE.left, y + height + 6, CONTENT_WIDTH);
}

function numberPages(canvas: Canvas, heading: string): void {
  const {start, count} = canvas.bufferedPageRange();
  for (let page = 0; page < count; page++) {
    canvas.switchToPage(start + page);
    writeUnbroken(canvas, heading, PAGE.left, PAGE.bottom + 14, 400, CAPTION);
    writeUnbroken(canvas, `${page + 1}/${count}`, PAGE.right - 80, PAGE.bottom + 14, 80, {
      ...CAPTION,
      align: 'right',
    });
  }
}

/** A total or a signature on a page without goods proves nothing, so it takes the last line along. */
function closingHeight(canvas: Canvas, {subtotals = [], total, notes = [], signature}: Paper): number {
  const parts = [
    subtotals.length * ROOM_FOR.subtotal,
    total ? ROOM_FOR.total : 0,
    ...notes.map(({value}) => (value ? GAP + ROOM_FOR.noteLabel + heightOf(canvas, value, CONTENT_WIDTH) : 0)),
    signature ? GAP + signatureHeight(signature.image) + ROOM_FOR.signatureCaption : 0,
  ];
  return parts.reduce((height, part) => height + part, 0);
}

const titleOf = ({title, number}: Paper) => `${title} ${number}`;

async function drawPaper(canvas: Canvas, paper: Paper): Promise<void> {
  canvas.addPage();
  let y = drawLetterhead(canvas, paper);
  if (paper.banner) y = drawBanner(canvas, paper.banner, y);
  y = drawParticulars(canvas, paper, y + GAP);
  for (const table of paper.tables) y = await drawTable(canvas, table, y + GAP, closingHeight(canvas, paper));
  if (paper.total) {
    y = (paper.subtotals ?? []).reduce((top, subtotal) => drawSubtotal(canvas, subtotal, top), y + 10);
    y = drawTotal(canvas, paper.total, y);
  }
  for (const note of paper.notes ?? []) if (note.value) y = drawNote(canvas, note, y + GAP);
  if (paper.signature) drawSignature(canvas, paper.signature, y + GAP);
  numberPages(canvas, [titleOf(paper), paper.footnote].filter(Boolean).join(' · '));
  canvas.flushPages();
}

/** One PDF, in which each paper starts a page and numbers its own. Its title is the first paper's unless given. */
export const renderPapers = (papers: Paper[], about: Omit<About, 'title'> & {title?: string}): Promise<Buffer> =>
  drawPdf({title: papers.slice(0, 1).map(titleOf).join(), ...about}, async canvas => {
    for (const paper of papers) {
      await drawPaper(canvas, paper);
      // A day's paper must not hold up one invoice.
      await setImmediate();
    }
  });
