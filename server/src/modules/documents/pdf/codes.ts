import type {Canvas} from './canvas';

// Codes are drawn as shapes, so they stay sharp at any print size. The encoder is large and most papers need none.
async function encode(symbology: string, text: string) {
  // Not the named export `raw`: that one is a symbology.
  const {default: bwip} = await import('bwip-js/node');
  return bwip.raw(symbology, text, {})[0];
}

export async function drawQr(canvas: Canvas, text: string, x: number, y: number, size: number): Promise<void> {
  const symbol = await encode('qrcode', text);
  if (!symbol || !('pixs' in symbol)) throw new Error('The QR encoder gave no matrix');
  const cell = size / symbol.pixx;
  symbol.pixs.forEach((dark, index) => {
    if (dark) canvas.rect(x + (index % symbol.pixx) * cell, y + Math.floor(index / symbol.pixx) * cell, cell, cell);
  });
  canvas.fill('black');
}

const WIDEST_MODULE = 1.3;

/** Centred in the box. */
export async function drawBars(
  canvas: Canvas,
  code: {symbology: string; text: string},
  box: {x: number; y: number; width: number; height: number},
): Promise<void> {
  const symbol = await encode(code.symbology, code.text);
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
