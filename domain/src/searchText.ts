// Letters with a stroke have no decomposition, so normalising alone leaves them.
const PLAIN_LETTERS: Record<string, string> = {
  đ: 'd',
  ł: 'l',
  ø: 'o',
  ħ: 'h',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
};

/** Text as searches compare it: lower case, without accents, apostrophes or extra spaces. */
export const searchText = (text: string): string =>
  text
    .replace(/['‘’ʼ´`′＇]/g, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[đłøħıßæœς]/g, letter => PLAIN_LETTERS[letter] ?? letter)
    .replace(/\s+/g, ' ')
    .trim();

/** SKUs and company codes are the same in any case. */
export const codeKey = (code: string): string => code.normalize('NFC').toLowerCase();
