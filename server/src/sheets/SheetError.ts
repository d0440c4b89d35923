export const MAX_ROWS = 100_000;
const PROBLEMS_SHOWN = 50;

/** A file that cannot be imported. The message lists what its author has to mend. */
export class SheetError extends Error {
  constructor(problems: string | readonly string[]) {
    super(summarise([problems].flat()));
  }
}

export const tooManyRows = () =>
  new SheetError(`The file has more than the limit of ${MAX_ROWS.toLocaleString('en')} rows`);

export function summarise(lines: readonly string[]): string {
  const more = lines.length - PROBLEMS_SHOWN;
  return [...lines.slice(0, PROBLEMS_SHOWN), ...(more > 0 ? [`…and ${more} more`] : [])].join('\n');
}
