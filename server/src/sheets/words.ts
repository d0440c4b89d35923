import {fieldErrors, LOCALES, type FieldErrorCode, type ImportFinding, type Locale} from '@wdm/domain';
import {wordsIn, type ServerWords} from '@wdm/domain/serverWords';
import type {Finding} from './SheetError';

export type HeadingWord = keyof ServerWords['imports']['heading'];
export type Choice = keyof ServerWords['imports']['choice'];

const listOf = (words = ''): string[] => words.split(', ').filter(Boolean);
const ranksIn = (locale: Locale, word: HeadingWord) => wordsIn(locale, 'imports')(`heading.${word}`).split('; ');

export const headingIn = (locale: Locale, word: HeadingWord): string => ranksIn(locale, word)[0] ?? word;

/** What a column may be called in any language, the surest first. */
export function rankedHeadings(word: HeadingWord): string[][] {
  const languages = LOCALES.map(locale => ranksIn(locale, word));
  const length = Math.max(...languages.map(ranks => ranks.length)) - 1;
  const others = Array.from({length}, (_, index) => languages.flatMap(ranks => listOf(ranks[index + 1])));
  return [...languages.map(([first]) => listOf(first)), ...others];
}

/** An export writes the first. */
export const spellingsIn = (locale: Locale, choice: Choice): string[] =>
  listOf(wordsIn(locale, 'imports')(`choice.${choice}`));

const isFieldError = (code: string): code is FieldErrorCode => Object.hasOwn(fieldErrors, code);

export function findingIn(locale: Locale, {code, params, row, heading, value}: Finding): ImportFinding {
  const message = isFieldError(code)
    ? wordsIn(locale, 'fieldErrors')(code)
    : wordsIn(locale, 'imports')(`finding.${code}`, params);
  return {code, row: row ?? null, heading: heading ?? null, value: value ?? null, message};
}
