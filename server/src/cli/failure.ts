import {ZodError} from 'zod';
import {describeInvalid} from '../http/errors';
import {printableLines} from './output';

/** One line for the administrator, or with WDM_LOG_LEVEL=debug the whole error. */
export function describeFailure(error: unknown): unknown {
  if (process.env.WDM_LOG_LEVEL === 'debug' || !(error instanceof Error)) return error;
  if (error instanceof ZodError) return `error: ${describeInvalid(error).detail}`;
  // A refused connection to a name with several addresses has no message of its own.
  return printableLines(`error: ${error instanceof AggregateError ? error.errors.join('; ') : error.message}`);
}
