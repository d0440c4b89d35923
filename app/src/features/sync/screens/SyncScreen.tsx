import {useState} from 'react';
import {PagedList, Screen, toast} from '../../../components/common';
import {Banner, Button, SectionHeading} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {isWaiting, needsAttention, type Entry} from '../../../services/queue/entries';
import {useMyEntries, useQueueState} from '../../../store/queue';
import {EntryCard} from '../components/EntryCard';
import {queue, sendNow} from '../queue';

const GROUPS = [
  {id: 'attention', holds: needsAttention},
  {id: 'waiting', holds: isWaiting},
  {id: 'aside', holds: (entry: Entry) => entry.setAside},
] as const;

export function SyncScreen() {
  const t = useStrings('sync');
  const entries = useMyEntries();
  const {loaded, unreadable} = useQueueState();
  const [sending, setSending] = useState(false);
  const rows = GROUPS.flatMap(({id, holds}) => {
    const members = entries.filter(holds);
    return members.length > 0 ? [{id, count: members.length}, ...members] : [];
  });

  async function send() {
    setSending(true);
    await sendNow();
    setSending(false);
    const tried = new Set(entries.map(entry => entry.id));
    if (queue.entries().some(entry => tried.has(entry.id) && isWaiting(entry))) toast.info(t('stillWaiting'));
  }

  return (
    <Screen
      title={t('title')}
      footer={entries.some(isWaiting) && <Button icon="sync" label={t('sendNow')} busy={sending} onPress={send} />}>
      {unreadable > 0 && <Banner flush kind="danger" text={t('unreadable', {count: unreadable})} />}
      <PagedList
        source={{items: loaded ? rows : undefined}}
        getItemType={row => ('count' in row ? 'heading' : 'entry')}
        renderItem={row =>
          'count' in row ? (
            <SectionHeading
              title={t(`group.${row.id}`)}
              count={row.count}
              tone={row.id === 'attention' ? 'danger' : 'muted'}
            />
          ) : (
            <EntryCard entry={row} />
          )
        }
        empty={{icon: 'cloud-done', title: t('empty'), hint: t('emptyHint')}}
      />
    </Screen>
  );
}
