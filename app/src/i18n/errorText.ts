import {DomainError, errorStatuses, fieldErrors, type ErrorCode, type FieldErrorCode} from '@wdm/domain';
import {translate} from '.';
import {ApiError} from '../services/ApiError';
import {useConnection} from '../store/connection';

/** Any failure, worded for the user. */
export function errorText(error: unknown): string {
  if (!(error instanceof ApiError || error instanceof DomainError)) return translate('errors', 'unexpected');
  if (error.code === 'offline' && useConnection.getState().untrusted) return translate('device', 'untrusted');
  // A newer server may know codes that this app does not.
  return translate('errors', error.code, {replace: error.params, defaultValue: error.message});
}

/** The message of a schema's issue is a field-error code, an error code, or zod's own wording. */
export function fieldErrorText(message: string): string {
  if (message in fieldErrors) return translate('fieldErrors', message as FieldErrorCode);
  return message in errorStatuses ? translate('errors', message as ErrorCode) : translate('fieldErrors', 'invalid');
}
