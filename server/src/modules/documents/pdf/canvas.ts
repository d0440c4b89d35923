import {readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import {buffer} from 'node:stream/consumers';
import type {Locale} from '@wdm/domain';
import {create as parseFont} from 'fontkit';
import PDFDocument from 'pdfkit';

export type Canvas = PDFKit.PDFDocument;

/** A4, in points. */
export const PAGE = {width: 595.28, height: 841.89, left: 40, right: 555.28, top: 40, bottom: 786};
export const CONTENT_WIDTH = PAGE.right - PAGE.left;
export const INK = {brand: '#340E5C', text: '#111827', muted: '#666666', rule: '#D0D4DC', band: '#F2F3FF'};

/** Parsing a font takes longer than drawing a page, so all papers share one. pdfkit's typings lack this form. */
function readFont(weight: string): PDFKit.Mixins.PDFFontSource {
  const file = createRequire(import.meta.url).resolve(`@expo-google-fonts/noto-sans/${weight}/NotoSans_${weight}.ttf`);
  return parseFont(readFileSync(file)) as unknown as PDFKit.Mixins.PDFFontSource;
}

// Noto Sans covers Latin, Vietnamese, Greek and Cyrillic; the built-in PDF fonts cover only Latin-1.
const FONTS = {regular: readFont('400Regular'), bold: readFont('700Bold')};

export interface TextStyle {
  size?: number;
  bold?: boolean;
  color?: string;
  align?: 'left' | 'center' | 'right';
  /** Text beyond this height ends in an ellipsis. */
  maxHeight?: number;
}

const DEFAULT_SIZE = 9.5;

const styled = (canvas: Canvas, {size = DEFAULT_SIZE, bold, color = INK.text}: TextStyle) =>
  canvas
    .font(bold ? 'bold' : 'regular')
    .fontSize(size)
    .fillColor(color);

const EMOJI = /(?:\p{Extended_Pictographic}\uFE0F|\p{Emoji_Presentation})\u200D?/gu;

/** Emoji and control characters have no glyph, and composed letters are what a reader's search looks for. */
const printable = (text: string) =>
  text
    .normalize('NFC')
    .replace(EMOJI, '')
    .replace(/[^\P{Cc}\n]/gu, ' ');

export const widthOf = (canvas: Canvas, text: string, style: TextStyle = {}): number =>
  styled(canvas, style).widthOfString(printable(text));

export const heightOf = (canvas: Canvas, text: string, width: number, style: TextStyle = {}): number =>
  styled(canvas, style).heightOfString(printable(text), {width});

/** Wraps within `width`, runs on to a new page if it must, and returns where the text ends. */
export function write(canvas: Canvas, text: string, x: number, y: number, width: number, style: TextStyle = {}) {
  if (text === '') return y;
  const {align, maxHeight} = style;
  return styled(canvas, style).text(printable(text), x, y, {width, align, height: maxHeight, ellipsis: true}).y;
}

/** One line, shrunk to fit: a number split over two lines reads as two numbers. */
export function writeUnbroken(canvas: Canvas, text: string, x: number, y: number, width: number, style: TextStyle) {
  const natural = widthOf(canvas, text, style);
  if (natural > width) canvas.fontSize(((style.size ?? DEFAULT_SIZE) * width) / natural);
  const slack = Math.max(0, width - natural) * {left: 0, center: 0.5, right: 1}[style.align ?? 'left'];
  canvas.text(printable(text), x + slack, y, {lineBreak: false});
}

export function rule(canvas: Canvas, y: number, from = PAGE.left, to = PAGE.right): void {
  canvas.moveTo(from, y).lineTo(to, y).lineWidth(0.5).stroke(INK.rule);
}

/** `y`, or the top of a new page if `height` no longer fits below it. */
export function roomFor(canvas: Canvas, y: number, height: number): number {
  if (y + height <= PAGE.bottom) return y;
  canvas.addPage();
  return PAGE.top;
}

export async function drawPdf(
  about: {title: string; locale: Locale; createdAt: Date},
  draw: (canvas: Canvas) => Promise<void>,
): Promise<Buffer> {
  const canvas = new PDFDocument({
    size: 'A4',
    margins: {top: PAGE.top, left: PAGE.left, right: PAGE.left, bottom: PAGE.height - PAGE.bottom},
    bufferPages: true,
    lang: about.locale,
    displayTitle: true,
    info: {Title: about.title, CreationDate: about.createdAt},
  });
  canvas.registerFont('regular', FONTS.regular).registerFont('bold', FONTS.bold);
  await draw(canvas);
  canvas.end();
  return buffer(canvas);
}
