import type {ReportRecord} from '@wdm/domain';
import {Card, Remark, Row, Text, TitleRow} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useAppNavigation} from '../../../navigation/routes';
import {useFormat} from '../../../store/settings';
import {useFigureText} from '../useFigureText';

export function RecordCard({record}: {record: ReportRecord}) {
  const t = useStrings('reports');
  const format = useFormat();
  const {duration} = useFigureText();
  const navigation = useAppNavigation();
  const {orderId, code, partyName, day, value, due, times} = record;
  const facts = due
    ? [
        t('promised', {day: format.day(day)}),
        due.deliveredDay ? t('arrived', {day: format.day(due.deliveredDay)}) : t('notDelivered'),
      ]
    : [
        format.day(day),
        times && t('times', {check: duration(times.secondsToCheck), deliver: duration(times.secondsToDeliver)}),
      ];
  return (
    <Card onPress={() => navigation.push('Order', {orderId})}>
      <TitleRow title={`${code} · ${partyName}`}>
        <Text weight="bold">{format.money(value)}</Text>
      </TitleRow>
      <Text size="small" tone="muted">
        {facts.filter(Boolean).join(' · ')}
      </Text>
      {due && (
        <Row wrap gap="md">
          {due.onTime ? (
            <Remark icon="check-circle" tone="success" text={t('onTime')} />
          ) : (
            <Remark icon="schedule" tone="danger" text={t('late')} />
          )}
          {due.inFull ? (
            <Remark icon="check-circle" tone="success" text={t('inFull')} />
          ) : (
            <Remark icon="error" tone="warning" text={t('filled', {filled: format.money(due.filledValue)})} />
          )}
        </Row>
      )}
    </Card>
  );
}
