import {readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import path from 'node:path';
import {create as parseFont, type Font} from 'fontkit';

export interface Face {
  font: Font;
  /** A family with one weight is made bold by tracing its outlines. */
  traced: boolean;
  /** OpenType features that keep each letter one glyph. */
  wholeLetters?: Record<string, boolean>;
}

interface Family extends Pick<Face, 'wholeLetters'> {
  /** The characters for which it is worth opening. */
  covers: RegExp;
  regular: string;
  bold?: string;
}

const {resolve} = createRequire(import.meta.url);

function notoSans(script: string, weight: string): string {
  const family = ['noto-sans', script.toLowerCase()].filter(Boolean).join('-');
  return resolve(`@expo-google-fonts/${family}/${weight}/NotoSans${script}_${weight}.ttf`);
}

const bothWeights = (script: string) => ({regular: notoSans(script, '400Regular'), bold: notoSans(script, '700Bold')});

// Noto Sans Arabic draws letters as shared shapes and loose dots, from which no text can be copied. Naskh does not.
const naskh = (weight: string) =>
  path.join(resolve('@embedpdf/fonts-arabic'), `../../fonts/NotoNaskhArabic-${weight}.ttf`);

/** Latin, Vietnamese, Greek and Cyrillic. Left to itself it builds "ị" from "i", and every "i" is then copied as "ị". */
const MAIN: Family = {covers: /./su, ...bothWeights(''), wholeLetters: {ccmp: false}};

const FAMILIES: Family[] = [
  MAIN,
  {covers: /[\p{scx=Thai}฿]/u, ...bothWeights('Thai')},
  {covers: /\p{scx=Hebrew}/u, ...bothWeights('Hebrew')},
  {covers: /\p{scx=Arabic}/u, regular: naskh('Regular'), bold: naskh('Bold')},
  {covers: /\p{sc=Hangul}/u, regular: resolve('@librescore/fonts/SourceHanSansKR.min.woff2')},
  {covers: /\p{S}/u, regular: notoSans('Math', '400Regular')},
  {covers: /[\u2E80-\uFFEF]/u, regular: resolve('@librescore/fonts/SourceHanSansCN.min.woff2')},
];

/** Parsing a font takes longer than drawing a page, so all papers share one, opened when it is first needed. */
const opened = new Map<string, Font>();

function faceOf(family: Family, bold: boolean): Face {
  const file = (bold && family.bold) || family.regular;
  const font = opened.get(file) ?? (parseFont(readFileSync(file)) as Font);
  opened.set(file, font);
  return {font, traced: bold && !family.bold, wholeLetters: family.wholeLetters};
}

const known = {regular: new Map<string, Face>(), bold: new Map<string, Face>()};

/** The first face that has this character. */
export function faceFor(character: string, bold: boolean): Face {
  const faces = bold ? known.bold : known.regular;
  let face = faces.get(character);
  if (face) return face;
  const has = (family: Family) =>
    family.covers.test(character) && faceOf(family, bold).font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0);
  face = faceOf(FAMILIES.find(has) ?? MAIN, bold);
  faces.set(character, face);
  return face;
}
