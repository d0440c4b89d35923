import type {VanState, VanSummary} from '@wdm/domain';
import {Card, Pill, ProgressBar, Remark, Row, Text, type IconName} from '../../../components/ui';
import {vanTitle} from '../../../components/van';
import {useStrings} from '../../../i18n';
import {useFormat} from '../../../store/settings';
import {statusColors} from '../../../theme';
import {useProgressText} from '../useProgressText';

const PILLS: Record<VanState, {icon: IconName; color: string}> = {
  to_load: {icon: 'schedule', color: statusColors.draft},
  loading: {icon: 'inventory', color: statusColors.placed},
  loaded: {icon: 'inventory-2', color: statusColors.assigned},
  on_the_road: {icon: 'local-shipping', color: statusColors.in_transit},
  to_close: {icon: 'assignment-return', color: statusColors.accepted},
  done: {icon: 'check-circle', color: statusColors.delivered},
};

const ATTENTION = ['overCreditLimit', 'late', 'missed', 'toSettle'] as const;

export function VanCard({van, onPress}: {van: VanSummary; onPress: () => void}) {
  const t = useStrings('vans');
  const words = useStrings('cash');
  const outstanding = useStrings('outstanding');
  const {money} = useFormat();
  const progressOf = useProgressText();
  const notLoaded = van.state === 'on_the_road' ? van.orderCount - van.ordersLoaded : 0;
  const [done, loaded] = [van.stopsDone / van.stopCount, van.ordersLoaded / van.orderCount];
  const remarks = [
    ...(van.driverDisabled ? [t('attention.driverDisabled')] : []),
    ...(notLoaded > 0 ? [t('attention.notLoaded', {count: notLoaded})] : []),
    ...(van.inReview > 0 ? [outstanding('review.waiting', {count: van.inReview})] : []),
    ...ATTENTION.filter(kind => van[kind] > 0).map(kind => t(`attention.${kind}`, {count: van[kind]})),
  ];
  return (
    <Card onPress={onPress}>
      {van.driverId === null ? (
        <Row>
          <Text grow weight="bold">{`${t('noVan')} · ${t('stops', {count: van.stopCount})}`}</Text>
          <Text size="small" weight="bold" tone="actionText">
            {t('choose')}
          </Text>
        </Row>
      ) : (
        <>
          <Row>
            <Text grow weight="bold">
              {vanTitle(van)}
            </Text>
            <Pill label={t(`state.${van.state}`)} {...PILLS[van.state]} />
          </Row>
          <Text size="small" tone="muted">
            {[progressOf(van), van.cash && words('inCash', {amount: money(van.cash)})].filter(Boolean).join(' · ')}
          </Text>
          {van.stopCount > 0 && (
            <ProgressBar
              total={1}
              parts={[
                {count: done, tone: 'success'},
                {count: Math.max(0, loaded - done), tone: 'actionText'},
              ]}
            />
          )}
        </>
      )}
      {remarks.map(text => (
        <Remark key={text} icon="error" tone="warning" text={text} />
      ))}
    </Card>
  );
}
