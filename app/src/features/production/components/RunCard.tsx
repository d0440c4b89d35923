import type {ProductionStatus, ProductionSummary} from '@wdm/domain';
import {Card, Divider, Icon, Pill, Remark, Row, Text, type IconName} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useFormat} from '../../../store/settings';
import {statusColors} from '../../../theme';

const PILLS: Record<ProductionStatus, {icon: IconName; color: string}> = {
  draft: {icon: 'edit-note', color: statusColors.draft},
  in_progress: {icon: 'precision-manufacturing', color: statusColors.in_transit},
  done: {icon: 'check-circle', color: statusColors.delivered},
};

export function RunPill({run: {status}}: {run: ProductionSummary}) {
  return <Pill {...PILLS[status]} label={useStrings('production')(`status.${status}`)} />;
}

/** When a run is due, or was finished. */
export function useRunDay() {
  const t = useStrings('production');
  const format = useFormat();
  return (run: ProductionSummary) =>
    run.finishedDay ? t('finishedOn', {day: format.day(run.finishedDay)}) : format.due(run.dueDate);
}

export function RunCard({run, onPress}: {run: ProductionSummary; onPress?: () => void}) {
  const t = useStrings('production');
  const format = useFormat();
  const planned = format.qty(run.plannedQty, run.unit);
  const when = useRunDay()(run);
  return (
    <Card onPress={onPress}>
      <Row>
        <Text grow size="small" tone="muted">
          {run.code}
        </Text>
        <RunPill run={run} />
      </Row>
      <Text weight="bold">{run.name}</Text>
      <Row wrap justify="space-between">
        <Text size="small" weight="medium">
          {run.producedQty === null
            ? t('planned', {qty: planned})
            : t('madeOfPlanned', {made: format.qty(run.producedQty), planned})}
        </Text>
        {run.overdue ? (
          <Remark icon="error" tone="danger" text={when} />
        ) : (
          <Text size="small" tone="muted">
            {when}
          </Text>
        )}
      </Row>
      <Divider />
      <Row gap="xs">
        <Icon name="person" size={16} tone="muted" />
        <Text grow size="small" tone="muted">
          {run.managerName}
        </Text>
      </Row>
    </Card>
  );
}
