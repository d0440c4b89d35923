import {useQuery} from '@tanstack/react-query';
import {addDays} from '@wdm/domain';
import {useId} from 'react';
import {Loaded, Screen} from '../../../components/common';
import {useStrings} from '../../../i18n';
import {useParams} from '../../../navigation/routes';
import {useFormat} from '../../../store/settings';
import {PlanForm} from '../components/PlanForm';
import {loadPlan} from '../planValues';
import {strings} from '../strings';

export function ProductionFormScreen() {
  const t = useStrings(strings);
  const format = useFormat();
  const from = useParams<'ProductionForm'>() ?? {};
  const title = t(from.runId ? 'edit' : 'new');
  // Read once for each visit, and never from the cache: a form must not start from an old copy.
  const plan = useQuery({
    queryKey: ['productionPlan', useId()],
    queryFn: () => loadPlan(from, addDays(format.today(), 1)),
    staleTime: 'static',
    gcTime: 0,
    persister: undefined,
  });
  if (plan.data) return <PlanForm title={title} initialValues={plan.data} runId={from.runId} />;
  return (
    <Screen title={title}>
      <Loaded query={plan}>{() => null}</Loaded>
    </Screen>
  );
}
