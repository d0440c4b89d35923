import type {DayRange, StockReportRow} from '@wdm/domain';
import {Button, Card, Column, Divider, Pill, Row, Text} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useAppNavigation} from '../../../navigation/routes';
import {useFormat} from '../../../store/settings';
import {useColors} from '../../../theme';
import {ABSENT} from '../useFigureText';
import {Stats} from './Stats';

const OVER_PERIOD = ['opening', 'in', 'out', 'closing'] as const;
const NOW = ['onHand', 'reserved', 'available'] as const;

export function StockCard({row, range}: {row: StockReportRow; range: DayRange}) {
  const t = useStrings('stockReport');
  const format = useFormat();
  const colors = useColors();
  const navigation = useAppNavigation();
  const {productId, name, unit, low, negative} = row;
  const stat = (figure: (typeof OVER_PERIOD | typeof NOW)[number]) => ({
    label: t(figure),
    value: format.qty(row[figure]),
    tone: row[figure].startsWith('-') ? ('danger' as const) : undefined,
  });
  const cover = {label: t('cover'), value: row.daysOfCover === null ? ABSENT : format.qty(String(row.daysOfCover))};
  const facts = [
    row.sku,
    unit,
    low && t('lowLevel', {qty: format.qty(row.lowStockLevel)}),
    row.incoming !== '0' && t('incoming', {qty: format.qty(row.incoming)}),
  ];
  const actions = (low || negative) && (
    <>
      <Button
        grow
        variant="outline"
        label={t('make')}
        aria-label={t('makeProduct', {name})}
        onPress={() => navigation.navigate('ProductionForm', {productId})}
      />
      <Button
        grow
        label={t('buy')}
        aria-label={t('buyProduct', {name})}
        onPress={() => navigation.navigate('OrderForm', {type: 'purchase', productId})}
      />
    </>
  );
  return (
    <Card actions={actions} onPress={() => navigation.navigate('StockMovements', {productId, ...range})}>
      <Row align="flex-start">
        <Column grow gap="none">
          <Text weight="bold">{name}</Text>
          <Text size="caption" tone="muted">
            {facts.filter(Boolean).join(' · ')}
          </Text>
        </Column>
        {negative && <Pill icon="error" color={colors.dangerFill} label={t('negative')} />}
        {low && !negative && <Pill icon="warning" color={colors.warningFill} label={t('low')} />}
      </Row>
      <Stats stats={OVER_PERIOD.map(stat)} />
      <Divider />
      <Stats stats={[...NOW.map(stat), cover]} />
    </Card>
  );
}
