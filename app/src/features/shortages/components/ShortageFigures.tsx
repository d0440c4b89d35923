import type {Shortage} from '@wdm/domain';
import {FigureCard, Row} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useAppNavigation} from '../../../navigation/routes';
import {useFormat} from '../../../store/settings';
import {totalOf, useShortageText} from '../useShortageText';

export function ShortageFigures({shortage: {needed, supply, coming}}: {shortage: Shortage}) {
  const t = useStrings('shortages');
  const format = useFormat();
  const text = useShortageText();
  const navigation = useAppNavigation();
  const [first] = coming;

  function openWhatComes() {
    if (!first) navigation.navigate('SupplyPlan');
    else if (first.kind === 'run') navigation.navigate('ProductionOrder', {runId: first.id});
    else navigation.navigate('Order', {orderId: first.id});
  }

  return (
    <Row align="stretch">
      <Row grow>
        <FigureCard label={t('wanted')} value={format.qty(needed)} />
      </Row>
      <Row grow>
        <FigureCard label={t('supply')} value={format.qty(supply)} />
      </Row>
      <Row grow>
        <FigureCard label={t('coming')} value={text.qty(totalOf(coming))} onPress={openWhatComes} />
      </Row>
    </Row>
  );
}
