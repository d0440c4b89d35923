import {errorText} from '../../i18n/errorText';
import {ApiError} from '../../services/ApiError';
import type {Failure} from '../../services/queue/createQueue';

export const refusalText = ({code, status, message, params}: Failure) =>
  errorText(new ApiError(code as ApiError['code'], status, message, params));
