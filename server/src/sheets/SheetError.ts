import type {FieldErrorCode} from '@wdm/domain';
import type {ServerWords} from '@wdm/domain/serverWords';

export const MAX_ROWS = 100_000;

/** Something to tell a file's author, in the language that they read. */
export interface Finding {
  code: keyof ServerWords['imports']['finding'] | FieldErrorCode;
  params?: Record<string, string | number>;
  /** As a spreadsheet numbers it. */
  row?: number;
  /** The cell's heading and text, as the file has them. */
  heading?: string;
  value?: string;
}

/** What a cell means, or why it cannot be used. */
export type Reading = string | Finding;

/** A file that cannot be read as a table. */
export class SheetError extends Error {
  constructor(readonly finding: Finding) {
    super(finding.code);
  }
}

export const tooManyRows = () => new SheetError({code: 'too_many_rows'});
