import type {ErrorCode, FieldErrorCode} from '@wdm/domain';

export const errorsVi: Partial<Record<ErrorCode, string>> = {
  wrong_credentials: 'sai thông tin đăng nhập',
};

export const fieldErrorsVi: Partial<Record<FieldErrorCode, string>> = {
  required: 'Bắt buộc',
};
