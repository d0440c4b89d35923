import {setImmediate} from 'node:timers/promises';
import type {Locale} from '@wdm/domain';
import {drawPdf, INK, PAGE, type Canvas} from './canvas';
import {drawBars, drawQr} from './codes';
import {wordsIn} from '@wdm/domain/serverWords';
import {write, writeUnbroken} from './text';

export interface Label {
  name: string;
  detail: string;
  code: string;
  isGtin: boolean;
}

// The common sheet of 3 × 8 labels, each 70 × 37 mm.
const [COLUMNS, ROWS] = [3, 8];
const [WIDTH, HEIGHT] = [PAGE.width / COLUMNS, PAGE.height / ROWS];
const INSET = 16;
const INNER = WIDTH - 2 * INSET;

/** The narrowest bars that print reliably at this width; longer or non-ASCII codes become a QR code. */
const FITS_CODE_128 = /^[ -~]{1,16}$/;

function barsFor({code, isGtin}: Label) {
  if (isGtin && code.startsWith('000000')) return {symbology: 'ean8', text: code.slice(6)};
  if (isGtin && code.startsWith('0')) return {symbology: 'ean13', text: code.slice(1)};
  return FITS_CODE_128.test(code) ? {symbology: 'code128', text: code} : null;
}

async function drawLabel(canvas: Canvas, label: Label, x: number, y: number): Promise<void> {
  const bars = barsFor(label);
  const centred = {size: 8, align: 'center'} as const;
  write(canvas, label.name, x, y + 11, INNER, {...centred, bold: true, maxHeight: 24});
  if (bars) await drawBars(canvas, bars, {x, y: y + 36, width: INNER, height: 36});
  else drawQr(canvas, label.code, x + (INNER - 36) / 2, y + 36, 36);
  writeUnbroken(canvas, bars?.text ?? label.code, x, y + 73, INNER, centred);
  writeUnbroken(canvas, label.detail, x, y + 83, INNER, {...centred, color: INK.muted});
}

export const renderLabels = (labels: Label[], locale: Locale, createdAt: Date) =>
  drawPdf({title: wordsIn(locale, 'papers')('labels'), locale, createdAt}, async canvas => {
    for (const [index, label] of labels.entries()) {
      const slot = index % (COLUMNS * ROWS);
      if (slot === 0) {
        await setImmediate();
        canvas.addPage();
      }
      await drawLabel(canvas, label, (slot % COLUMNS) * WIDTH + INSET, Math.floor(slot / COLUMNS) * HEIGHT);
    }
  });
