import {dayAfterVisit} from '@wdm/domain';
import {useSettings} from '../../store/settings';

/** The day on which whatever is not delivered now will come. */
export function useNextDeliveryDay() {
  const now = new Date();
  return dayAfterVisit(now, now, useSettings());
}
