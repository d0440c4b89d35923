import {View} from 'react-native';
import {Column, Row, Text} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useUser} from '../../../store/session';
import {radius, themedStyles} from '../../../theme';

function initialsOf(name: string): string {
  const [first = '', ...others] = name
    .trim()
    .split(/\s+/)
    .map(word => [...word][0]);
  return (first + (others.pop() ?? '')).toUpperCase();
}

export function UserSummary() {
  const t = useStrings('common');
  const user = useUser();
  return (
    <Row gap="md">
      <View aria-hidden style={useStyles().avatar}>
        <Text size="title" weight="bold" tone="onFill" maxFontSizeMultiplier={1}>
          {initialsOf(user.displayName)}
        </Text>
      </View>
      <Column grow gap="none">
        <Text size="title" weight="bold" numberOfLines={2}>
          {user.displayName}
        </Text>
        <Text size="small" tone="muted">
          {t(`role.${user.role}`)}
        </Text>
      </Column>
    </Row>
  );
}

const useStyles = themedStyles(colors => ({
  avatar: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.brandFill,
  },
}));
