import {DomainError, errors, fieldErrors, type ErrorCode, type FieldErrorCode} from '@wdm/domain';
import {defineStrings} from '.';
import {ApiError} from '../services/ApiError';
import {errorsVi, fieldErrorsVi} from './errorsVi';

const errorsEn = Object.fromEntries(Object.entries(errors).map(([code, [, text]]) => [code, text]));

const strings = defineStrings('errors', {
  en: {
    ...(errorsEn as Record<ErrorCode, string>),
    offline: 'offline, try again',
    unexpected: 'Something went wrong. Try again',
  },
  vi: {
    ...errorsVi,
    offline: 'mất kết nối, hãy thử lại',
    unexpected: 'Đã xảy ra lỗi. Hãy thử lại',
  },
});

const fieldStrings = defineStrings('fieldErrors', {
  en: fieldErrors,
  vi: fieldErrorsVi,
});

/** Any failure, worded for the user. */
export function errorText(error: unknown): string {
  if (!(error instanceof ApiError || error instanceof DomainError)) return strings.t('unexpected');
  // A newer server may know codes that this app does not.
  return strings.t(error.code, {replace: error.params, defaultValue: error.message});
}

/** The message of a schema's issue is a field-error code, an error code, or zod's own wording. */
export function fieldErrorText(message: string): string {
  if (message in fieldErrors) return fieldStrings.t(message as FieldErrorCode);
  return message in errors ? strings.t(message as ErrorCode) : fieldStrings.t('invalid');
}
