import {useApiQuery} from '../../services/queries';

export const useOutstandingCounts = () => useApiQuery('countOutstanding', {}).data;

/** The tab counts only what cannot wait: overdue remainders and signed deliveries to review. */
export function useOutstandingBadge(): number {
  const counts = useOutstandingCounts();
  return counts ? counts.overdue + counts.submissions : 0;
}
