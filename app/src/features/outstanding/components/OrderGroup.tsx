import {dayIn, daysBetween, type Outstanding} from '@wdm/domain';
import {StyleSheet} from 'react-native';
import {AttemptsRemark, statusKey} from '../../../components/order';
import {Button, Column, IconButton, Pill, Row, Text, Touchable} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useFormat, useSettings} from '../../../store/settings';
import {growing, TOUCH_TARGET, useColors} from '../../../theme';
import {useOrderDesk} from '../../orders/components/OrderDesk';
import {followUpOf, isLacking, type FollowUp} from '../followUp';
import type {Group} from '../groupBy';
import {useRowText} from '../useRowText';
import {useFollowUpActions, useSendWithNextOrder, type FollowUpSheet} from './FollowUpSheets';
import {OutstandingRow} from './OutstandingRow';

export interface RowActions {
  onResolve: (row: Outstanding) => void;
  /** For the whole return that the row belongs to. */
  onResolveAll: (row: Outstanding) => void;
  onSheet: (sheet: FollowUpSheet) => void;
}

/** What one order left outstanding. Its remainders share one follow-up, and so one next step. */
export function OrderGroup({rows, onResolve, onResolveAll, onSheet}: RowActions & {rows: Group<Outstanding>['items']}) {
  const t = useStrings('outstanding');
  const tc = useStrings('common');
  const format = useFormat();
  const desk = useOrderDesk();
  const actionsFor = useFollowUpActions(onSheet);
  const [first] = rows;
  const followUp = followUpOf(first);
  const text = useRowText();
  const offerFor = useSendWithNextOrder();
  const sendWith = followUp && offerFor(followUp);
  const age = daysBetween(dayIn(new Date(first.createdAt), useSettings().timeZone), format.today());
  const alone = rows.length === 1;
  const canLoad = rows.some(row => row.share !== '0');
  const lacking = rows.filter(isLacking);
  const actions = followUp && actionsFor(followUp);
  const next = actions && (followUp.can('check') && canLoad ? actions.check : actions.date);

  const resolveButton = (row: Outstanding) =>
    !row.resolved && (
      <Button
        grow={alone}
        style={!alone && styles.offer}
        variant={alone ? 'outline' : 'plain'}
        {...text.resolveButton(row)}
        onPress={() => onResolve(row)}
      />
    );

  return (
    <Column gap="sm">
      <Row>
        <Touchable onPress={() => desk.open(followUp?.id ?? first.orderId)} style={styles.order}>
          <Text size="small" weight="medium" tone="actionText">
            {followUp
              ? [followUp.code, tc(statusKey(followUp)), followUp.driverName].filter(Boolean).join(' · ')
              : first.orderCode}
          </Text>
          <Text size="caption" tone="muted">
            {followUp && `${tc('remainderOf', {code: first.orderCode})} · `}
            {age > 0 && !first.resolved ? t('waiting', {count: age}) : format.dateTime(first.createdAt)}
          </Text>
        </Touchable>
        {followUp && <DuePill followUp={followUp} />}
        {first.kind === 'returned' && !first.resolved && !alone && (
          <Button
            label={t('whole.open')}
            aria-label={`${t('whole.open')}: ${first.orderCode}`}
            onPress={() => onResolveAll(first)}
          />
        )}
      </Row>
      {rows.map(row => (
        <Column key={row.id} gap="none">
          <OutstandingRow row={row} />
          {!alone && resolveButton(row)}
        </Column>
      ))}
      {followUp && <AttemptsRemark count={followUp.failedAttempts} />}
      {sendWith && <Button variant="plain" {...sendWith} style={styles.offer} />}
      {!first.resolved && (alone || next) && (
        <Row align="stretch">
          {alone && resolveButton(first)}
          {next && <Button grow label={next.label} onPress={next.onPress} />}
          {followUp && (
            <IconButton
              icon="more-vert"
              label={t('more', {code: followUp.code})}
              onPress={() => onSheet({kind: 'more', followUp, lacking})}
              style={styles.more}
            />
          )}
        </Row>
      )}
    </Column>
  );
}

function DuePill({followUp: {dueDate}}: {followUp: FollowUp}) {
  const format = useFormat();
  const colors = useColors();
  const today = format.today();
  const label = format.due(dueDate);
  if (dueDate < today) return <Pill label={label} icon="error" color={colors.dangerFill} />;
  return <Pill label={label} icon="update" color={dueDate === today ? colors.warningFill : colors.neutralFill} />;
}

const styles = StyleSheet.create({
  order: {...growing, minHeight: TOUCH_TARGET, justifyContent: 'center'},
  offer: {alignSelf: 'flex-start', paddingHorizontal: 0},
  more: {marginLeft: -8, marginRight: -14},
});
