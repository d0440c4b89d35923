import {INK, PAGE, roomFor, type Canvas} from './canvas';
import {runsOf, splitsLetters, type Run} from './runs';
import {wrap} from './wrap';

export interface TextStyle {
  size?: number;
  bold?: boolean;
  color?: string;
  align?: 'left' | 'center' | 'right';
  /** Text beyond this height ends in an ellipsis. */
  maxHeight?: number;
}

const DEFAULT_SIZE = 9.5;
// In ems. Every script stands on the main font's lines.
const [ASCENT, LINE_HEIGHT, TRACE_WIDTH] = [1.069, 1.362, 0.03];

const EMOJI = /(?:\p{Extended_Pictographic}\uFE0F|\p{Emoji_Presentation})\u200D?/gu;

/** Emoji and control characters have no glyph, and composed letters are what a reader's search looks for. */
const printable = (text: string) =>
  text
    .normalize('NFC')
    .replace(EMOJI, '')
    .replace(/[^\P{Cc}\n]/gu, ' ');

/** pdfkit takes a parsed font, though its typings lack this form. */
const inFaceOf = (canvas: Canvas, {face}: Run, size: number) =>
  canvas.font(face.font as unknown as PDFKit.Mixins.PDFFontSource, size);

type Measured = {runs: (Run & {width: number})[]; width: number};

/** A cell is measured for its column, its row and itself, and a day's slips repeat the same products. */
const measured = new WeakMap<Canvas, Map<string, Measured>>();

function measure(canvas: Canvas, line: string, {size = DEFAULT_SIZE, bold = false}: TextStyle): Measured {
  const lines = measured.get(canvas) ?? new Map<string, Measured>();
  const key = `${size} ${bold} ${line}`;
  const known = lines.get(key);
  if (known) return known;
  const runs = runsOf(line, bold).map(run => ({...run, width: inFaceOf(canvas, run, size).widthOfString(run.text)}));
  const result = {runs, width: runs.reduce((total, run) => total + run.width, 0)};
  measured.set(canvas, lines.set(key, result));
  return result;
}

function drawRun(canvas: Canvas, run: Run, x: number, baseline: number): void {
  const options = {lineBreak: false, baseline: 'alphabetic', fill: true, stroke: run.face.traced} as const;
  // pdfkit hands features on to fontkit, which takes this form too.
  const draw = (features?: unknown) =>
    void canvas.text(run.text, x, baseline, {...options, features: features as PDFKit.Mixins.OpenTypeFeatures[]});
  if (!splitsLetters(run)) return draw();
  if (run.face.wholeLetters) return draw(run.face.wholeLetters);

  canvas.markContent('Span', {actual: run.text});
  draw();
  // Poppler places such text by the axes in force at its end, which pdfkit has turned upside down.
  const flip = () => canvas.transform(1, 0, 0, -1, 0, PAGE.height);
  flip().endMarkedContent();
  flip();
}

/** Shrinks a line that is wider than `width`. */
function drawLine(canvas: Canvas, line: string, x: number, y: number, width: number, style: TextStyle): void {
  const {color = INK.text, align = 'left'} = style;
  const natural = measure(canvas, line, style);
  const scale = Math.min(1, width / natural.width);
  const size = (style.size ?? DEFAULT_SIZE) * scale;
  let left = x + Math.max(0, width - natural.width) * {left: 0, center: 0.5, right: 1}[align];
  for (const run of natural.runs) {
    inFaceOf(canvas, run, size).fillColor(color);
    if (run.face.traced) canvas.strokeColor(color).lineWidth(size * TRACE_WIDTH);
    drawRun(canvas, run, left, y + size * ASCENT);
    left += run.width * scale;
  }
}

const lineHeightOf = ({size = DEFAULT_SIZE}: TextStyle) => size * LINE_HEIGHT;

function linesOf(canvas: Canvas, text: string, width: number, style: TextStyle): string[] {
  if (text === '') return [];
  const lines = wrap(printable(text), line => measure(canvas, line, style).width <= width);
  const most = Math.max(1, Math.floor((style.maxHeight ?? Infinity) / lineHeightOf(style)));
  return lines.length > most ? [...lines.slice(0, most - 1), `${lines[most - 1]}…`] : lines;
}

export const widthOf = (canvas: Canvas, text: string, style: TextStyle = {}): number =>
  measure(canvas, printable(text), style).width;

export const heightOf = (canvas: Canvas, text: string, width: number, style: TextStyle = {}): number =>
  linesOf(canvas, text, width, style).length * lineHeightOf(style);

/** Wraps within `width`, runs on to a new page unless it has a `maxHeight`, and returns where the text ends. */
export function write(canvas: Canvas, text: string, x: number, top: number, width: number, style: TextStyle = {}) {
  let y = top;
  for (const line of linesOf(canvas, text, width, style)) {
    if (style.maxHeight === undefined) y = roomFor(canvas, y, lineHeightOf(style));
    drawLine(canvas, line, x, y, width, style);
    y += lineHeightOf(style);
  }
  return y;
}

/** One line, shrunk to fit: a number split over two lines reads as two numbers. */
export const writeUnbroken = (canvas: Canvas, text: string, x: number, y: number, width: number, style: TextStyle) =>
  drawLine(canvas, printable(text).replaceAll('\n', ' '), x, y, width, style);
