import {DrawerActions, useIsFocused} from '@react-navigation/native';
import {StatusBar} from 'expo-status-bar';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStrings} from '../../i18n';
import {useAppNavigation} from '../../navigation/routes';
import {BAR_HEIGHT, BAR_TEXT_SCALE, space, themedStyles, TOUCH_TARGET} from '../../theme';
import {IconButton, Text, type Tone} from '../ui';
import {Bell} from './Bell';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** One small button. On the purple bar it needs `tone="onFill"`. */
  headerRight?: ReactNode;
}

function Bar({brand, children}: {brand?: boolean; children: ReactNode}) {
  const styles = useStyles();
  const {top} = useSafeAreaInsets();
  return (
    <View style={[styles.bar, brand ? styles.brand : styles.plain, {paddingTop: top, minHeight: top + BAR_HEIGHT}]}>
      {useIsFocused() && <StatusBar style={brand ? 'light' : 'auto'} />}
      {children}
    </View>
  );
}

function Titles({title, subtitle, tone}: HeaderProps & {tone?: Tone}) {
  const centred = {align: 'center', maxFontSizeMultiplier: BAR_TEXT_SCALE} as const;
  return (
    <View style={useStyles().titles}>
      <Text {...centred} role="heading" size="title" weight="bold" tone={tone} numberOfLines={2}>
        {title}
      </Text>
      {subtitle ? (
        <Text {...centred} size="caption" tone="actionText" numberOfLines={1}>
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}

export function TopBar({title, headerRight}: HeaderProps) {
  const t = useStrings('common');
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <Bar brand>
      <IconButton
        icon="menu"
        tone="onFill"
        label={t('menu')}
        onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
      />
      {headerRight ? <View style={styles.slot} /> : null}
      <Titles title={title} tone="onFill" />
      {headerRight}
      <Bell />
    </Bar>
  );
}

export function BackHeader({title, subtitle, headerRight}: HeaderProps) {
  const t = useStrings('common');
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <Bar>
      <IconButton icon="arrow-back-ios-new" label={t('back')} onPress={navigation.goBack} />
      <Titles title={title} subtitle={subtitle} />
      <View style={styles.slot}>{headerRight}</View>
    </Bar>
  );
}

const useStyles = themedStyles(colors => ({
  bar: {flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.xs},
  brand: {backgroundColor: colors.brand},
  plain: {backgroundColor: colors.surface, borderBottomWidth: 1, borderColor: colors.divider},
  titles: {flex: 1, paddingVertical: 6},
  slot: {minWidth: TOUCH_TARGET, flexDirection: 'row'},
}));
