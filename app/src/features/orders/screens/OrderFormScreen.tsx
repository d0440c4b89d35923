import {Loaded, Screen} from '../../../components/common';
import {useStrings} from '../../../i18n';
import {useParams} from '../../../navigation/routes';
import {useFormStart} from '../../../services/queries';
import {useFormat} from '../../../store/settings';
import {loadStart} from '../form/loadValues';
import {OrderForm} from '../form/OrderForm';

export function OrderFormScreen() {
  const t = useStrings('orderForm');
  const {today} = useFormat();
  const params = useParams<'OrderForm'>() ?? {};
  const start = useFormStart(() => loadStart(params, today()));
  const {type, order} = start.data ?? {};
  const changing = order && (order.status === 'draft' ? 'edit' : 'amend');
  return (
    <Screen wide title={t(`title.${changing ?? type ?? 'loading'}`)} subtitle={order?.code}>
      <Loaded query={start}>
        {loaded => <OrderForm key={start.dataUpdatedAt} start={loaded} onRestart={start.refetch} />}
      </Loaded>
    </Screen>
  );
}
