import type {Notification} from '@wdm/domain';
import {View} from 'react-native';
import {PagedList, Screen} from '../../../components/common';
import {Card, Column, IconButton, Row, Text} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {showOrder} from '../../../navigation/routes';
import {useApiMutation, usePagedQuery} from '../../../services/queries';
import {useOnline} from '../../../store/connection';
import {useUser} from '../../../store/session';
import {useFormat} from '../../../store/settings';
import {radius, themedStyles} from '../../../theme';

export function NotificationsScreen() {
  const t = useStrings('notifications');
  const styles = useStyles();
  const format = useFormat();
  const {role} = useUser();
  const online = useOnline();
  const notifications = usePagedQuery('listNotifications', {});
  const markRead = useApiMutation('readNotification');
  const markAllRead = useApiMutation('readAllNotifications');

  function open({id, read, orderId}: Notification) {
    if (!read && online) markRead.mutate({params: {id}});
    if (orderId) showOrder(orderId, role);
  }

  return (
    <Screen
      title={t('title')}
      headerRight={
        notifications.items?.some(item => !item.read) && (
          <IconButton icon="done-all" tone="actionText" label={t('readAll')} onPress={() => markAllRead.mutate({})} />
        )
      }>
      <PagedList
        source={notifications}
        empty={{icon: 'notifications-none', title: t('empty'), hint: t('emptyHint')}}
        renderItem={item => (
          <Card onPress={() => open(item)}>
            <Row gap="md">
              <Column grow gap="xs">
                <Text weight={item.read ? 'regular' : 'bold'}>{item.title}</Text>
                {item.body ? <Text size="small">{item.body}</Text> : null}
                <Text size="caption" tone="muted">
                  {format.dateTime(item.at)}
                </Text>
              </Column>
              {!item.read && <View role="img" aria-label={t('unread')} style={styles.dot} />}
            </Row>
          </Card>
        )}
      />
    </Screen>
  );
}

const useStyles = themedStyles(colors => ({
  dot: {width: 10, height: 10, borderRadius: radius.round, backgroundColor: colors.accent},
}));
