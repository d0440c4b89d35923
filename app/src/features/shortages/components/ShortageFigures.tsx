import type {Shortage} from '@wdm/domain';
import {Card, Column, Remark, Row, Text} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useAppNavigation} from '../../../navigation/routes';
import {useFormat} from '../../../store/settings';
import {shortBy, totalOf, useShortageText} from '../useShortageText';

export function ShortageFigures({shortage}: {shortage: Shortage}) {
  const t = useStrings('shortages');
  const format = useFormat();
  const text = useShortageText();
  const navigation = useAppNavigation();
  const {needed, supply, coming} = shortage;
  const [first] = coming;

  function openWhatComes() {
    if (!first) navigation.navigate('SupplyPlan');
    else if (first.kind === 'run') navigation.navigate('ProductionOrder', {runId: first.id});
    else navigation.navigate('Order', {orderId: first.id});
  }

  const figures = [
    [t('wanted'), format.qty(needed)],
    [t('supply'), format.qty(supply)],
    [t('coming'), text.qty(totalOf(coming))],
  ];
  return (
    <Card onPress={openWhatComes}>
      <Row wrap gap="lg" justify="space-around">
        {figures.map(([label, value]) => (
          <Column key={label} gap="none" align="center">
            <Text size="small" tone="muted">
              {label}
            </Text>
            <Text size="display" weight="bold">
              {value}
            </Text>
          </Column>
        ))}
      </Row>
      {shortBy(shortage) > 0n && <Remark {...text.coming(shortage)} />}
    </Card>
  );
}
