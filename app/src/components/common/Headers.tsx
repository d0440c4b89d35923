import {DrawerActions, useIsFocused} from '@react-navigation/native';
import {StatusBar} from 'expo-status-bar';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStrings} from '../../i18n';
import {common} from '../../i18n/common';
import {useAppNavigation} from '../../navigation/routes';
import {BAR_HEIGHT, space, themedStyles, TOUCH_TARGET} from '../../theme';
import {Column, IconButton, Text} from '../ui';
import {Bell} from './Bell';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** One `IconButton`. On the purple bar it needs `tone="onFill"`. */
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

export function TopBar({title, headerRight}: HeaderProps) {
  const t = useStrings(common);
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
      <Text grow role="heading" size="title" weight="bold" tone="onFill" align="center" numberOfLines={2}>
        {title}
      </Text>
      {headerRight}
      <Bell />
    </Bar>
  );
}

export function BackHeader({title, subtitle, headerRight}: HeaderProps) {
  const t = useStrings(common);
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <Bar>
      <IconButton icon="arrow-back-ios-new" label={t('back')} onPress={navigation.goBack} />
      <Column grow gap="none">
        <Text role="heading" size="title" weight="bold" align="center" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text size="caption" tone="actionText" align="center" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      <View style={styles.slot}>{headerRight}</View>
    </Bar>
  );
}

const useStyles = themedStyles(colors => ({
  bar: {flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.xs},
  brand: {backgroundColor: colors.brand},
  plain: {backgroundColor: colors.surface, borderBottomWidth: 1, borderColor: colors.divider},
  slot: {minWidth: TOUCH_TARGET, flexDirection: 'row'},
}));
