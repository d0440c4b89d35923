import * as languages from './all';

export {languages};
export {createTranslator} from './createTranslator';
export * from './reasons';
export type {AppKeys} from './types';

export type Locale = keyof typeof languages;
export const LOCALES = Object.keys(languages) as [Locale, ...Locale[]];
