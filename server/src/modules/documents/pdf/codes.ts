import {encode} from 'uqr';
import type {Canvas} from './canvas';

// Codes are drawn as shapes, so they stay sharp at any print size.

export function drawQr(canvas: Canvas, text: string, x: number, y: number, size: number): void {
  const {data} = encode(text, {ecc: 'M', border: 0});
  canvas
    .save()
    .translate(x, y)
    .scale(size / data.length);
  data.forEach((cells, row) => {
    for (const bar of cells.map(Number).join('').matchAll(/1+/g)) canvas.rect(bar.index, row, bar[0].length, 1);
  });
  canvas.fill('black').restore();
}

const WIDEST_MODULE = 1.3;

/** Centred in the box. */
export async function drawBars(
  canvas: Canvas,
  code: {symbology: string; text: string},
  box: {x: number; y: number; width: number; height: number},
): Promise<void> {
  // The encoder is large, and only labels need it. Its named export `raw` is a symbology, and not this function.
  const {default: bwip} = await import('bwip-js/node');
  const [symbol] = bwip.raw(code.symbology, code.text, {});
  if (!symbol || !('sbs' in symbol)) throw new Error('The barcode encoder gave no bars');
  const modules = symbol.sbs.reduce((total, width) => total + width, 0);
  const module = Math.min(WIDEST_MODULE, box.width / modules);
  let x = box.x + (box.width - modules * module) / 2;
  symbol.sbs.forEach((width, index) => {
    if (index % 2 === 0) canvas.rect(x, box.y, width * module, box.height);
    x += width * module;
  });
  canvas.fill('black');
}
