import {gravestFlag, type DayRange, type StockReportRow} from '@wdm/domain';
import {StockFlag} from '../../../components/common/StockFlag';
import {Button, Card, Column, Divider, Row, Text} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useFormat} from '../../../store/settings';
import {ABSENT} from '../useFigureText';
import {NOW, OVER_PERIOD, useStockActions} from '../useStockActions';
import {Stats} from './Stats';

export function StockCard({row, range}: {row: StockReportRow; range: DayRange}) {
  const t = useStrings('stockReport');
  const format = useFormat();
  const {open, make, buy} = useStockActions(range);
  const {name, unit, low} = row;
  const flag = gravestFlag(row);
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
  const actions = flag && !row.archived && (
    <>
      <Button grow variant="outline" {...make(row)} />
      <Button grow {...buy(row)} />
    </>
  );
  return (
    <Card actions={actions} onPress={() => open(row)}>
      <Row align="flex-start">
        <Column grow gap="none">
          <Text weight="bold">{name}</Text>
          <Text size="caption" tone="muted">
            {facts.filter(Boolean).join(' · ')}
          </Text>
        </Column>
        <StockFlag flag={flag} />
      </Row>
      <Stats stats={OVER_PERIOD.map(stat)} />
      <Divider />
      <Stats stats={[...NOW.map(stat), cover]} />
    </Card>
  );
}
