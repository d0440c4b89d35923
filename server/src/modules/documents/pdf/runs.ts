import bidiFactory from 'bidi-js';
import {faceFor, type Face} from './fonts';

/** Text in one face and one direction. */
export interface Run {
  text: string;
  face: Face;
  /** Odd for right to left (Unicode's UAX #9). */
  level: number;
}

const bidi = bidiFactory();

/** The scripts that fontkit itself sets from right to left. */
const RIGHT_TO_LEFT = /[\p{sc=Arabic}\p{sc=Hebrew}]/u;
/** Accents and joiners stay in the face of their letter. */
const FOLLOWS_ITS_LETTER = /[\p{M}\u200C\u200D]/u;

function splitIntoRuns(line: string, bold: boolean, levels?: Uint8Array): Run[] {
  const runs: Run[] = [];
  let index = 0;
  for (const character of line) {
    const [last, level] = [runs.at(-1), levels?.[index] ?? 0];
    const shown = (level % 2 === 1 && bidi.getMirroredCharacter(character)) || character;
    const face = faceFor(shown, bold);
    if (last?.level === level && (last.face.font === face.font || FOLLOWS_ITS_LETTER.test(shown))) last.text += shown;
    else runs.push({text: shown, face, level});
    index += character.length;
  }
  return runs;
}

/** Rule L2 of UAX #9: each deeper level is a stretch of its own, and an odd level runs backwards. */
function leftToRight(runs: Run[], level = 0): Run[] {
  const stretches: Run[][] = [];
  runs.forEach((run, index) => {
    if (run.level > level && (runs[index - 1]?.level ?? 0) > level) stretches.at(-1)?.push(run);
    else stretches.push([run]);
  });
  if (level % 2 === 1) stretches.reverse();
  return stretches.flatMap(stretch => (stretch[0]?.level === level ? stretch : leftToRight(stretch, level + 1)));
}

/** fontkit goes by the script alone, which is wrong for punctuation among Hebrew words and for Arabic digits. */
const turnedIfNeeded = (run: Run): Run =>
  RIGHT_TO_LEFT.test(run.text) === (run.level % 2 === 1) ? run : {...run, text: [...run.text].reverse().join('')};

/** One line's runs, in the order in which they are drawn. */
export function runsOf(line: string, bold: boolean): Run[] {
  if (!RIGHT_TO_LEFT.test(line)) return splitIntoRuns(line, bold);
  return leftToRight(splitIntoRuns(line, bold, bidi.getEmbeddingLevels(line).levels)).map(turnedIfNeeded);
}

const glyphCounts = new Map<string, number>();

/** True where a font draws one letter with several glyphs, so that a reader would copy other text than was written. */
export const splitsLetters = ({text, face}: Run): boolean =>
  (text.match(/[^ -~]/gu) ?? []).some(character => {
    if (!glyphCounts.has(character)) glyphCounts.set(character, face.font.layout(character).glyphs.length);
    return glyphCounts.get(character) !== 1;
  });
