import {useApiQuery} from '../../services/queries';

export const useOverdueRuns = () => useApiQuery('productionCounts', {}).data?.overdue ?? 0;
