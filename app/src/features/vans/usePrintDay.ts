import type {Day} from '@wdm/domain';
import {toast} from '../../components/common';
import {useStrings} from '../../i18n';
import {useDownload} from '../../services/downloads';

/** Fetches the paper of a whole day, or of one van. */
export function usePrintDay(day: Day, driverId?: string) {
  const t = useStrings('vans');
  const download = useDownload('getDayPapers');
  return () => {
    toast.info(t('printing'));
    if (!download.isPending) download.mutate({params: {day}, query: {driverId}}, {onSuccess: toast.clear});
  };
}
