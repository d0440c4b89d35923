import {DrawerActions, useIsFocused} from '@react-navigation/native';
import {StatusBar} from 'expo-status-bar';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStrings} from '../../i18n';
import {useAppNavigation} from '../../navigation/routes';
import {
  BAR_HEIGHT,
  BAR_TEXT_SCALE,
  DESK_ROW_HEIGHT,
  LARGE_TEXT,
  radius,
  space,
  themedStyles,
  TOUCH_TARGET,
  useIsDesk,
} from '../../theme';
import {Button, Icon, IconButton, Text, Touchable, type Tone} from '../ui';
import {Bell} from './Bell';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** One small button. On the purple bar it needs `tone="onFill"`. */
  headerRight?: ReactNode;
  /** Makes a new record. It stands in the bar, where it covers no row. */
  addAction?: {label: string; onPress: () => void};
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

function AddButton({addAction}: Pick<HeaderProps, 'addAction'>) {
  const styles = useStyles();
  const isDesk = useIsDesk();
  if (!addAction) return null;
  if (isDesk) return <Button icon="add" {...addAction} style={styles.addButton} />;
  return (
    <Touchable aria-label={addAction.label} onPress={() => addAction.onPress()} style={styles.addTarget}>
      <View style={styles.addDisc}>
        <Icon name="add" tone="onFill" />
      </View>
    </Touchable>
  );
}

function Titles({title, subtitle, tone}: HeaderProps & {tone?: Tone}) {
  const styles = useStyles();
  const isDesk = useIsDesk();
  const inBar = {align: isDesk ? 'left' : 'center', maxFontSizeMultiplier: BAR_TEXT_SCALE} as const;
  return (
    <View style={[styles.titles, isDesk && styles.deskTitles]}>
      <Text {...inBar} role="heading" size="title" weight="bold" tone={tone} numberOfLines={2}>
        {title}
      </Text>
      {subtitle ? (
        <Text {...inBar} size="caption" tone="actionText" numberOfLines={1}>
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}

export function TopBar({title, headerRight, addAction}: HeaderProps) {
  const t = useStrings('common');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isDesk = useIsDesk();
  return (
    <Bar brand>
      {!isDesk && (
        <IconButton
          icon="menu"
          tone="onFill"
          label={t('menu')}
          onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
        />
      )}
      {!isDesk && !LARGE_TEXT && (headerRight || addAction) ? <View style={styles.slot} /> : null}
      <Titles title={title} tone="onFill" />
      {headerRight}
      <Bell />
      <AddButton addAction={addAction} />
    </Bar>
  );
}

export function BackHeader({title, subtitle, headerRight, addAction}: HeaderProps) {
  const t = useStrings('common');
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <Bar>
      <IconButton icon="arrow-back-ios-new" label={t('back')} onPress={navigation.goBack} />
      <Titles title={title} subtitle={subtitle} />
      <View style={styles.slot}>
        {headerRight}
        <AddButton addAction={addAction} />
      </View>
    </Bar>
  );
}

const useStyles = themedStyles(colors => ({
  bar: {flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.xs},
  brand: {backgroundColor: colors.brand},
  plain: {backgroundColor: colors.surface, borderBottomWidth: 1, borderColor: colors.divider},
  titles: {flex: 1, paddingVertical: 6},
  deskTitles: {paddingHorizontal: space.md},
  addButton: {
    minHeight: DESK_ROW_HEIGHT,
    marginLeft: space.sm,
    marginRight: space.md,
    backgroundColor: colors.accentFill,
  },
  addTarget: {width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center'},
  addDisc: {padding: 7, borderRadius: radius.round, backgroundColor: colors.accentFill},
  slot: {minWidth: TOUCH_TARGET, flexDirection: 'row'},
}));
