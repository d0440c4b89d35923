import type {Notification} from '@wdm/domain';
import {View} from 'react-native';
import {Card, Column, Icon, Row, Text} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useFormat} from '../../../store/settings';
import {radius, themedStyles} from '../../../theme';

interface NoticeCardProps {
  notice: Pick<Notification, 'title' | 'body' | 'at' | 'read'>;
  /** Given for a card that stands for several notices. */
  unfolded?: boolean;
  onPress: () => void;
}

export function NoticeCard({notice: {title, body, at, read}, unfolded, onPress}: NoticeCardProps) {
  const t = useStrings('notifications');
  const styles = useStyles();
  const format = useFormat();
  return (
    <Card onPress={onPress} selected={unfolded}>
      <Row gap="md">
        <Column grow gap="xs">
          <Text weight={read ? 'regular' : 'bold'}>{title}</Text>
          {body ? <Text size="small">{body}</Text> : null}
          <Text size="caption" tone="muted">
            {format.dateTime(at)}
          </Text>
        </Column>
        {!read && <View role="img" aria-label={t('unread')} style={styles.dot} />}
        {unfolded !== undefined && <Icon name={unfolded ? 'expand-less' : 'expand-more'} tone="muted" />}
      </Row>
    </Card>
  );
}

const useStyles = themedStyles(colors => ({
  dot: {width: 10, height: 10, borderRadius: radius.round, backgroundColor: colors.accent},
}));
