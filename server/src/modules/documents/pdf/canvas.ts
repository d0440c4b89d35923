import {buffer} from 'node:stream/consumers';
import type {Locale} from '@wdm/domain';
import PDFDocument from 'pdfkit';

export type Canvas = PDFKit.PDFDocument;

/** A4, in points. */
export const PAGE = {width: 595.28, height: 841.89, left: 40, right: 555.28, top: 40, bottom: 786};
export const CONTENT_WIDTH = PAGE.right - PAGE.left;
export const INK = {brand: '#340E5C', text: '#111827', muted: '#666666', rule: '#D0D4DC', band: '#F2F3FF'};

export function rule(canvas: Canvas, y: number, from = PAGE.left, to = PAGE.right): void {
  canvas.moveTo(from, y).lineTo(to, y).lineWidth(0.5).stroke(INK.rule);
}

/** `y`, or the top of a new page if `height` no longer fits below it. */
export function roomFor(canvas: Canvas, y: number, height: number): number {
  if (y + height <= PAGE.bottom) return y;
  canvas.addPage();
  return PAGE.top;
}

export interface About {
  title: string;
  locale: Locale;
  createdAt: Date;
}

/** `draw` adds each page, the first too. */
export async function drawPdf(about: About, draw: (canvas: Canvas) => Promise<void>): Promise<Buffer> {
  const canvas = new PDFDocument({
    size: 'A4',
    autoFirstPage: false,
    bufferPages: true,
    lang: about.locale,
    displayTitle: true,
    info: {Title: about.title, CreationDate: about.createdAt},
  });
  await draw(canvas);
  canvas.end();
  return buffer(canvas);
}
