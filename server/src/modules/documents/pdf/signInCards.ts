import type {Locale} from '@wdm/domain';
import {wordsIn} from '@wdm/domain/serverWords';
import {drawPdf, INK, PAGE, type Canvas} from './canvas';
import {drawQr} from './codes';
import {write, writeUnbroken} from './text';

export interface SignInCard {
  displayName: string;
  partyName: string | null;
  username: string;
  password: string;
  locale: Locale;
}

interface Issuer {
  name: string;
  address: string;
}

const [COLUMNS, ROWS] = [2, 4];
const MARGIN = 20;
const [WIDTH, HEIGHT] = [(PAGE.width - 2 * MARGIN) / COLUMNS, (PAGE.height - 2 * MARGIN) / ROWS];
const INSET = 16;
const INNER = WIDTH - 2 * INSET;
const QR_SIZE = 72;
const BESIDE_QR = QR_SIZE + 14;

function drawCard(canvas: Canvas, card: SignInCard, issuer: Issuer, left: number, top: number): void {
  const t = wordsIn(card.locale, 'papers');
  const [x, y] = [left + INSET, top + INSET];
  const small = {size: 8, color: INK.muted};
  canvas.rect(left, top, WIDTH, HEIGHT).lineWidth(0.5).dash(3, {space: 3}).stroke(INK.rule).undash();
  write(canvas, issuer.name, x, y, INNER, {size: 12, bold: true, color: INK.brand, maxHeight: 18});
  const holder = [...new Set([card.displayName, card.partyName])].filter(Boolean).join(' · ');
  write(canvas, holder, x, y + 18, INNER, {size: 10, maxHeight: 30});

  drawQr(canvas, issuer.address, x, y + 54, QR_SIZE);
  for (const [line, field] of (['username', 'password'] as const).entries()) {
    const at = y + 54 + 38 * line;
    write(canvas, t(`card.${field}`), x + BESIDE_QR, at, INNER - BESIDE_QR, small);
    writeUnbroken(canvas, card[field], x + BESIDE_QR, at + 11, INNER - BESIDE_QR, {size: 13, bold: true});
  }
  write(canvas, t('card.howTo'), x, y + 136, INNER, small);
  writeUnbroken(canvas, issuer.address, x, y + 147, INNER, {size: 9, bold: true});
  write(canvas, t('card.change'), x, y + 160, INNER, small);
}

/** Eight to a page, each in its holder's language. */
export function renderSignInCards(cards: readonly SignInCard[], issuer: Issuer, createdAt: Date): Promise<Buffer> {
  const locale = cards[0]?.locale ?? 'en';
  return drawPdf({title: wordsIn(locale, 'papers')('card.title'), locale, createdAt}, async canvas => {
    for (const [index, card] of cards.entries()) {
      const slot = index % (COLUMNS * ROWS);
      if (slot === 0) canvas.addPage();
      drawCard(canvas, card, issuer, MARGIN + (slot % COLUMNS) * WIDTH, MARGIN + Math.floor(slot / COLUMNS) * HEIGHT);
    }
  });
}
