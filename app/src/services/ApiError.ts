import type {ErrorCode, ErrorParams} from '@wdm/domain';

export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode | 'offline' | 'unexpected',
    /** Null when no answer came. */
    readonly status: number | null,
    message: string,
    readonly params: ErrorParams = {},
  ) {
    super(message);
  }
}
