import {toast} from '../../../components/common';
import {errorText} from '../../../i18n/errorText';
import type {ApiError} from '../../../services/ApiError';

/** When somebody else got there first, a sheet makes way for the order as it is now. */
export const closeOnConflict = (close: () => void) => (error: ApiError) => {
  if (error.status === 409) close();
  toast.error(errorText(error));
};
