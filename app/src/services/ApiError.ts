import type {ErrorCode, ErrorParams} from '@wdm/domain';

export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode | 'offline' | 'unexpected' | 'not_saved' | 'saved_before' | 'still_in_doubt',
    /** Null when no answer came. */
    readonly status: number | null,
    message: string,
    readonly params: ErrorParams = {},
  ) {
    super(message);
  }
}
