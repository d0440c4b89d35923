import type {ReviewOutcome, Submission} from '@wdm/domain';
import {confirm, toast} from '../../../components/common';
import {ChangeList} from '../../../components/correction/ChangeList';
import {Button, Card, Divider, Icon, ListRow, Remark, Text, ValueRow} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useAppNavigation} from '../../../navigation/routes';
import {useApiMutation} from '../../../services/queries';
import {useFormat} from '../../../store/settings';
import {SignatureView} from '../../orders/components/SignatureView';
import {TwoSignatures} from './TwoSignatures';

export function SubmissionCard({submission}: {submission: Submission}) {
  const t = useStrings('outstanding');
  const cash = useStrings('cash');
  const format = useFormat();
  const navigation = useAppNavigation();
  const {id, orderId, outcome, alreadyDelivered, booked, changes, paid} = submission;
  const tr = useStrings('corrections');
  const disagrees = booked && !outcome && submission.lines.some(line => line.qtyBooked !== line.qtyDelivered);
  const outcomeText = (chosen: ReviewOutcome) =>
    chosen === 'corrected' ? tr('signatures.corrected') : t(`review.outcome.${chosen}`);
  const advice = disagrees ? tr('signatures.disagree') : t(alreadyDelivered ? 'review.filesOnly' : 'review.delivers');
  const review = useApiMutation('reviewSubmission', {
    onSuccess: (_, {body}) => toast.success(`${submission.orderCode}: ${outcomeText(body.outcome)}`),
  });

  async function dismiss() {
    const question = {title: t('review.dismissTitle'), message: t('review.dismissMessage')};
    if (await confirm({...question, confirmLabel: t('review.dismiss'), danger: true})) {
      review.mutate({params: {id}, body: {outcome: 'dismissed'}});
    }
  }

  const actions = (
    <>
      <Button grow variant="outline" label={t('review.dismiss')} disabled={review.isPending} onPress={dismiss} />
      <Button
        grow
        variant={disagrees ? 'outline' : 'primary'}
        label={disagrees ? tr('signatures.fileOnly') : t('review.accept')}
        busy={review.isPending}
        onPress={() => review.mutate({params: {id}, body: {outcome: 'accepted'}})}
      />
    </>
  );

  return (
    <Card actions={outcome ? null : actions}>
      <ListRow
        title={`${submission.orderCode} · ${submission.partyName}`}
        subtitle={t('review.deliveredBy', {name: submission.driverName})}
        trailing={<Icon name="chevron-right" tone="muted" />}
        onPress={() => navigation.navigate('Order', {orderId})}
      />
      <Remark icon="warning" tone="warning" text={t(`review.cause.${submission.cause}`)} />
      {changes && <ChangeList changes={changes} />}
      {paid && <Remark icon="payments" tone="success" text={cash('taken', {amount: format.money(paid)})} />}
      <Divider />
      {booked ? (
        <TwoSignatures submission={submission} booked={booked} />
      ) : (
        <>
          {submission.lines.map(line => (
            <ValueRow
              key={line.lineId}
              label={line.name}
              tone={line.qtyDelivered === line.qtyOrdered ? undefined : 'warning'}
              value={t('progress.customer', {
                arrived: format.qty(line.qtyDelivered),
                ordered: format.qty(line.qtyOrdered),
              })}
            />
          ))}
          <Divider />
          <SignatureView signature={submission.signature} />
        </>
      )}
      <Divider />
      <Text size="small" weight="medium">
        {outcome ? outcomeText(outcome) : advice}
      </Text>
      {disagrees && (
        <Button
          label={tr('signatures.correct')}
          disabled={review.isPending}
          onPress={() => review.mutate({params: {id}, body: {outcome: 'corrected'}})}
        />
      )}
    </Card>
  );
}
