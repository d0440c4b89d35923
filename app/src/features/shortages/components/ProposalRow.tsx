import type {StockProposal} from '@wdm/domain';
import {Button, ListRow, Text, type ButtonProps} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useFormat} from '../../../store/settings';

export function ProposalRow({proposal, action}: {proposal: StockProposal; action?: ButtonProps}) {
  const t = useStrings('shortages');
  const format = useFormat();
  const {name, unit, qty, cause, available, stockOnHand, forRuns, coming, drafted} = proposal;
  const facts = [
    cause !== 'material' &&
      t(`plan.${cause}`, {qty: format.qty(cause === 'oversold' ? available.replace('-', '') : stockOnHand)}),
    forRuns !== '0' && t('plan.material', {qty: format.qty(forRuns)}),
    coming !== '0' && t('plan.coming', {qty: format.qty(coming)}),
    drafted !== '0' && t('drafted', {qty: format.qty(drafted)}),
  ];
  const trailing = (
    <>
      <Text weight="bold">{format.qty(qty, unit)}</Text>
      {action && <Button variant="outline" {...action} />}
    </>
  );
  return <ListRow title={name} subtitle={facts.filter(Boolean).join(' · ')} trailing={trailing} />;
}
