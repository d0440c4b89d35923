import {addDays} from '@wdm/domain';
import {Loaded, Screen} from '../../../components/common';
import {useStrings} from '../../../i18n';
import {useParams} from '../../../navigation/routes';
import {useFormStart} from '../../../services/queries';
import {useFormat} from '../../../store/settings';
import {PlanForm} from '../components/PlanForm';
import {loadPlan} from '../planValues';

export function ProductionFormScreen() {
  const t = useStrings('production');
  const format = useFormat();
  const from = useParams<'ProductionForm'>() ?? {};
  const title = t(from.runId ? 'edit' : 'new');
  const plan = useFormStart(() => loadPlan(from, addDays(format.today(), 1)));
  if (plan.data) return <PlanForm title={title} initialValues={plan.data} runId={from.runId} />;
  return (
    <Screen title={title}>
      <Loaded query={plan}>{() => null}</Loaded>
    </Screen>
  );
}
