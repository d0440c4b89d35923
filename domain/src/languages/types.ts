import type * as englishApp from './en/app';
import type * as englishServer from './en/server';

type PluralForm = 'zero' | 'one' | 'two' | 'few' | 'many';

/** Every English key. Of a plural, only `_other` is required, since languages differ in their other forms. */
type Translation<English> = {
  [Key in keyof English as Key extends `${string}_one` ? never : Key]: English[Key] extends string
    ? string
    : Translation<English[Key]>;
} & {[Key in keyof English as Key extends `${infer Stem}_other` ? `${Stem}_${PluralForm}` : never]?: string};

type KeyOf<English> = {
  [Key in keyof English & string]: English[Key] extends string
    ? Key extends `${infer Stem}_${'one' | 'other'}`
      ? Stem | Key
      : Key
    : `${Key}.${KeyOf<English[Key]>}`;
}[keyof English & string];

type KeysOf<English> = {[Namespace in keyof English]: KeyOf<English[Namespace]>};

export type AppWords = Translation<typeof englishApp>;
export type AppKeys = KeysOf<typeof englishApp>;
export type ServerWords = Translation<typeof englishServer>;
export type ServerKeys = KeysOf<typeof englishServer>;

export interface Language {
  /** In the language itself, so that it can be found from any other. */
  name: string;
  /** The tag by which `Intl` writes dates. */
  intlLocale: string;
  /** How a day is written on paper. Screens leave out this year. */
  paperDay: Intl.DateTimeFormatOptions;
  marks: {point: string; group: string};
  /** `$5` rather than `5 $`. */
  symbolFirst: boolean;
  /** The form that a product's unit takes beside any quantity but one. */
  pluralUnit: (unit: string) => string;
  /** Loaded on demand, so that a browser fetches only its reader's words. */
  loadAppWords: () => Promise<AppWords>;
}
