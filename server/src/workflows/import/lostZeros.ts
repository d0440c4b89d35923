import {searchText} from '@wdm/domain';

/**
 * A spreadsheet that opens and saves a CSV file makes 123 of 00123, and the record would be added a second time.
 * Gives the stored code of a record whose code and name are the given ones but for those zeros.
 */
export function lostZerosFinder(stored: readonly {code: string; name: string}[]) {
  const keyOf = (code: string, name: string) => `${code} ${searchText(name)}`;
  const padded = stored.filter(({code}) => /^0\d+$/.test(code));
  const fullCodes = new Map(padded.map(({code, name}) => [keyOf(code.replace(/^0+/, ''), name), code]));

  return (code: string, name: string): string | undefined =>
    /^\d+$/.test(code) ? fullCodes.get(keyOf(code, name)) : undefined;
}
