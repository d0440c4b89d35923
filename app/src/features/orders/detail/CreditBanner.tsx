import {Banner} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useApiQuery} from '../../../services/queries';
import {useFormat} from '../../../store/settings';
import {useDebt} from '../../billing/components/Account';

export function CreditBanner({partyId}: {partyId: string}) {
  const t = useStrings('orderDetail');
  const {money} = useFormat();
  const debt = useDebt(partyId);
  const limit = useApiQuery('getParty', {params: {id: partyId}}).data?.creditLimit;
  const figures =
    debt && limit
      ? t('creditFigures', {limit: money(limit), debt: money(debt.total), overdue: money(debt.overdue)})
      : '';
  return <Banner kind="danger" icon="credit-card-off" text={`${t('overLimit')} ${figures}`.trim()} />;
}
