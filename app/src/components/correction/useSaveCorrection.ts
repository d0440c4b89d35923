import type {CorrectionTrial} from '@wdm/domain';
import {errorText} from '../../i18n/errorText';
import type {ApiError} from '../../services/ApiError';
import {useApiMutation} from '../../services/queries';
import {toast} from '../common';

export function useSaveCorrection(close: () => void, announce: () => void) {
  const options = {
    onSuccess() {
      close();
      announce();
    },
    onError(error: ApiError) {
      // The sheet's "was" figures are out of date, and the screen behind it has the new ones.
      if (error.code === 'order_changed' || error.code === 'edit_conflict') close();
      toast.error(errorText(error));
    },
  };
  const order = useApiMutation('correctOrder', options);
  const returned = useApiMutation('correctReturned', options);
  const vanItem = useApiMutation('correctVanItem', options);
  const run = useApiMutation('correctRun', options);

  return ({subject, id, correction: body}: CorrectionTrial): Promise<unknown> => {
    const params = {id};
    switch (subject) {
      case 'order':
        return order.mutateAsync({params, body});
      case 'returned':
        return returned.mutateAsync({params, body});
      case 'vanItem':
        return vanItem.mutateAsync({params, body});
      case 'run':
        return run.mutateAsync({params, body});
    }
  };
}
