import {View} from 'react-native';
import {CountBadge} from '../components/common/Bell';
import {Icon, Text, Touchable, type IconName} from '../components/ui';
import {confirmSignOut} from '../features/account/signOut';
import {useStrings} from '../i18n';
import {DESK_ROW_HEIGHT, radius, space, themedStyles, TOUCH_TARGET, useIsDesk} from '../theme';

interface MenuRowProps {
  label: string;
  icon: IconName;
  active?: boolean;
  danger?: boolean;
  badge?: number;
  onPress: () => void;
}

export function MenuRow({label, icon, active, danger, badge, onPress}: MenuRowProps) {
  const styles = useStyles();
  const isDesk = useIsDesk();
  const tone = danger ? 'danger' : active ? 'brandText' : undefined;
  return (
    <Touchable
      aria-current={active}
      aria-label={badge ? `${label}, ${badge}` : undefined}
      onPress={onPress}
      style={[styles.row, isDesk && styles.desk, active && styles.active]}>
      <Icon name={icon} size={isDesk ? 20 : 24} tone={tone ?? 'muted'} />
      <Text grow size={isDesk ? 'small' : 'body'} tone={tone} weight={active ? 'medium' : 'regular'}>
        {label}
      </Text>
      {badge ? (
        <View style={styles.badge}>
          <CountBadge count={badge} />
        </View>
      ) : null}
    </Touchable>
  );
}

export function SignOutRow() {
  return <MenuRow danger label={useStrings('account')('signOut')} icon="logout" onPress={confirmSignOut} />;
}

const useStyles = themedStyles(colors => ({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
  },
  desk: {minHeight: DESK_ROW_HEIGHT, gap: space.md},
  active: {backgroundColor: colors.activeRow},
  badge: {width: 20, height: 26},
}));
