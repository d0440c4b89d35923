import {confirm} from '../../../components/common';
import {
  Button,
  Card,
  Column,
  CountBubble,
  Divider,
  Icon,
  type IconName,
  Remark,
  Row,
  Text,
  ValueRow,
} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {reasonText} from '../../../i18n/reasonText';
import {useAppNavigation} from '../../../navigation/routes';
import {
  awaitsReview,
  isWithManager,
  mustBeKept,
  reachedManager,
  signatureOf,
  timeOf,
  type Entry,
} from '../../../services/queue/entries';
import {useMyEntries} from '../../../store/queue';
import {useFormat} from '../../../store/settings';
import {pngUri} from '../../../utils/png';
import {SignatureImage} from './SignatureImage';
import {queue, stored} from '../queue';
import {refusalText} from '../refusalText';
import {SyncPill} from './SyncPill';

export const ENTRY_ICONS: Record<Entry['kind'], IconName> = {
  accept: 'how-to-reg',
  start: 'local-shipping',
  attempt: 'event-busy',
  delivery: 'draw',
  return: 'assignment-return',
  payment: 'payments',
};

const SHOWN_LINES = 4;

function RefusalActions({entry}: {entry: Entry}) {
  const t = useStrings('sync');
  const navigation = useAppNavigation();
  const {id, orderId} = entry;
  const isKept = mustBeKept(entry);
  const dismiss = () => stored(queue.dismiss(entry));
  if (reachedManager(entry)) {
    return entry.setAside ? null : <Button variant="outline" label={t('understood')} onPress={dismiss} />;
  }
  const remove = async () =>
    (await confirm({title: t('removeQuestion'), message: t('removeHint'), confirmLabel: t('remove'), danger: true})) &&
    dismiss();
  const correct = () =>
    entry.kind === 'return'
      ? navigation.navigate('ReturnForm', {orderId, entryId: id})
      : navigation.navigate('Reconcile', {orderId});
  return (
    <>
      <Row>
        <Button grow variant="outline" label={t('sendAgain')} onPress={() => stored(queue.sendAgain(id))} />
        {(entry.kind === 'delivery' || entry.kind === 'return') && (
          <Button grow label={t('correct')} onPress={correct} />
        )}
      </Row>
      {!entry.setAside && (
        <Button variant="plain" label={t(isKept ? 'setAside' : 'remove')} onPress={isKept ? dismiss : remove} />
      )}
    </>
  );
}

function Hindrance({entry}: {entry: Entry}) {
  const t = useStrings('sync');
  if (awaitsReview(entry, useMyEntries())) return <Remark icon="rule" tone="warning" text={t('awaitsReview')} />;
  if (!entry.refusal) return null;
  const text = entry.dismissedAt ? t('dismissedHint') : refusalText(entry.refusal);
  return <Remark icon="error" tone={isWithManager(entry) ? 'warning' : 'danger'} text={text} />;
}

export function EntryCard({entry}: {entry: Entry}) {
  const t = useStrings('sync');
  const words = useStrings('common');
  const format = useFormat();
  const billing = useStrings('billing');
  const signature = signatureOf(entry);
  const moreLines = entry.goods.length - SHOWN_LINES;
  return (
    <Card testID={`entry-${entry.kind}-${entry.orderCode}`}>
      <Row>
        <Icon name={ENTRY_ICONS[entry.kind]} tone="actionText" />
        <Column grow gap="none">
          <Text weight="bold">{t(`kind.${entry.kind}`)}</Text>
          <Text size="caption" tone="muted">
            {format.dateTime(timeOf(entry))}
          </Text>
        </Column>
        <SyncPill entry={entry} />
      </Row>
      <Text size="small" weight="medium">
        {entry.orderCode} · {entry.partyName}
      </Text>
      <Hindrance entry={entry} />
      {entry.kind === 'attempt' && <Text size="small">{reasonText(entry.body.reason)}</Text>}
      {entry.kind === 'payment' && (
        <ValueRow strong label={billing(`methods.${entry.body.method}`)} value={format.money(entry.body.amount)} />
      )}
      {entry.goods.length > 0 && <Divider />}
      {entry.goods.slice(0, SHOWN_LINES).map((line, index) => (
        <Row key={index}>
          <CountBubble count={format.qty(line.qty)} />
          <Text grow size="small">
            {line.name}
          </Text>
        </Row>
      ))}
      {moreLines > 0 && (
        <Text size="small" tone="muted">
          {words('moreLines', {count: moreLines})}
        </Text>
      )}
      {signature && <SignatureImage uri={pngUri(signature.image)} signerName={signature.signerName} />}
      {entry.refusal && <RefusalActions entry={entry} />}
    </Card>
  );
}
