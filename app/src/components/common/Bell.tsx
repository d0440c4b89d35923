import {MAX_UNREAD_COUNT} from '@wdm/domain';
import {View} from 'react-native';
import {useStrings} from '../../i18n';
import {useAppNavigation} from '../../navigation/routes';
import {useApiQuery} from '../../services/queries';
import {radius, themedStyles} from '../../theme';
import {IconButton, Text} from '../ui';

export function CountBadge({count}: {count: number}) {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View style={styles.badge}>
      <Text size="caption" weight="bold" tone="onFill" align="center" maxFontSizeMultiplier={1.3}>
        {count < MAX_UNREAD_COUNT ? count : `${MAX_UNREAD_COUNT - 1}+`}
      </Text>
    </View>
  );
}

export function Bell() {
  const t = useStrings('common');
  const navigation = useAppNavigation();
  const count = useApiQuery('countUnreadNotifications', {}).data?.count ?? 0;
  return (
    <IconButton
      icon="notifications"
      tone="onFill"
      label={count ? t('unreadNotifications', {count}) : t('notifications')}
      onPress={() => navigation.navigate('Notifications')}>
      <CountBadge count={count} />
    </IconButton>
  );
}

const useStyles = themedStyles(colors => ({
  badge: {
    position: 'absolute',
    top: 4,
    right: 0,
    minWidth: 18,
    paddingHorizontal: 4,
    paddingVertical: 1,
    borderRadius: radius.round,
    backgroundColor: colors.dangerFill,
  },
}));
