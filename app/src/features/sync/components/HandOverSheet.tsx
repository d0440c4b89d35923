import {useState} from 'react';
import {Sheet, toast} from '../../../components/common';
import {Banner, Button, ListRow, Text} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {refreshQueries} from '../../../services/queryClient';
import {canHandOver, timeOf} from '../../../services/queue/entries';
import {useQueueState} from '../../../store/queue';
import {useFormat} from '../../../store/settings';
import {queue, stored} from '../queue';
import {refusalText} from '../refusalText';
import {ENTRY_ICONS} from './EntryCard';

/** Meets a manager who signs in on a phone that still holds a driver's work. */
export function HandOverSheet() {
  const t = useStrings('sync');
  const format = useFormat();
  const entries = useQueueState(state => state.entries).filter(canHandOver);
  const [postponed, setPostponed] = useState(false);
  const [sending, setSending] = useState(false);
  const [problem, setProblem] = useState<string>();

  async function handOver() {
    const [failure] = await queue.handOver();
    setProblem(failure && t('handOver.failed', {reason: refusalText(failure)}));
    if (!failure) toast.success(t('handOver.sent'));
    refreshQueries();
  }

  async function send() {
    setSending(true);
    await stored(handOver());
    setSending(false);
  }

  const postpone = () => setPostponed(true);
  return (
    <Sheet
      visible={entries.length > 0 && !postponed}
      title={t('handOver.title')}
      onClose={postpone}
      footer={
        <>
          {problem && <Banner kind="warning" text={problem} />}
          <Button large icon="send" label={t('handOver.send')} busy={sending} onPress={send} />
          <Button variant="plain" label={t('handOver.later')} onPress={postpone} />
        </>
      }>
      <Text tone="muted">{t('handOver.hint')}</Text>
      {entries.map(entry => (
        <ListRow
          key={entry.id}
          icon={ENTRY_ICONS[entry.kind]}
          title={`${entry.orderCode} · ${entry.partyName}`}
          subtitle={[t(`kind.${entry.kind}`), entry.userName, format.dateTime(timeOf(entry))].join(' · ')}
        />
      ))}
    </Sheet>
  );
}
