import type {Notification, StatusName} from '@wdm/domain';
import {useMemo, useState} from 'react';
import {PagedList, Screen} from '../../../components/common';
import {IconButton} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {showOrder} from '../../../navigation/routes';
import {useApiMutation, usePagedQuery} from '../../../services/queries';
import {useOnline} from '../../../store/connection';
import {useUser} from '../../../store/session';
import {NoticeCard} from '../components/NoticeCard';
import {foldRuns, isUnfolded, type Run} from '../foldRuns';

export function NotificationsScreen() {
  const t = useStrings('notifications');
  const tc = useStrings('common');
  const {role} = useUser();
  const online = useOnline();
  const {items, ...paging} = usePagedQuery('listNotifications', {});
  const markRead = useApiMutation('readNotification');
  const markAllRead = useApiMutation('readAllNotifications');
  const [unfoldedIds, setUnfoldedIds] = useState<ReadonlySet<string>>(new Set());
  // Only a driver hears of a whole van's orders at once.
  const rows = useMemo(
    () => (items && role === 'driver' ? foldRuns(items, unfoldedIds) : items),
    [items, role, unfoldedIds],
  );

  function open({id, read, orderId}: Notification) {
    if (!read && online) markRead.mutate({params: {id}});
    if (orderId) showOrder(orderId, role);
  }

  function unfold({notices}: Run) {
    setUnfoldedIds(new Set(notices.map(({id}) => id)));
    const ids = notices.flatMap(({id, read}) => (read ? [] : id));
    if (ids.length > 0 && online) markAllRead.mutate({body: {ids}});
  }

  function runCard(run: Run) {
    const {notices, newest} = run;
    const unfolded = isUnfolded(run, unfoldedIds);
    const notice = {
      title: t('run', {orders: notices.length, status: tc(`status.${newest.status as StatusName}`)}),
      body: t(unfolded ? 'fold' : 'unfold'),
      at: newest.at,
      read: notices.every(({read}) => read),
    };
    const toggle = () => (unfolded ? setUnfoldedIds(new Set()) : unfold(run));
    return <NoticeCard notice={notice} unfolded={unfolded} onPress={toggle} />;
  }

  return (
    <Screen
      title={t('title')}
      headerRight={
        items?.some(item => !item.read) && (
          <IconButton
            icon="done-all"
            tone="actionText"
            label={t('readAll')}
            onPress={() => markAllRead.mutate({body: {}})}
          />
        )
      }>
      <PagedList<Run | Notification>
        source={{...paging, items: rows}}
        empty={{icon: 'notifications-none', title: t('empty'), hint: t('emptyHint')}}
        renderItem={row => ('notices' in row ? runCard(row) : <NoticeCard notice={row} onPress={() => open(row)} />)}
      />
    </Screen>
  );
}
