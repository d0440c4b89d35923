import {createContext, use, type ReactNode} from 'react';
import {KeyboardAvoidingView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useScreenTitle} from '../../navigation/screenTitle';
import {useUser} from '../../store/session';
import {CONTENT_WIDTH, FOOTER_TEXT_SCALE, space, themedStyles} from '../../theme';
import {Column, TextCeiling} from '../ui';
import {AppNotice} from './AppNotice';
import {ConnectionBanner} from './ConnectionBanner';
import {DoubtBanner} from './DoubtBanner';
import {FormScroll} from './FormScroll';
import {BackHeader, TopBar, type HeaderProps} from './Headers';
import {ServerTroubleBanner} from './ServerTroubleBanner';
import {usePullToRefresh} from './usePullToRefresh';

/** Where a screen stands, which decides its header. Each navigator sets it. */
export const Placement = createContext<'tab' | 'drawer' | 'pushed'>('pushed');

/** Under a tab, the tab bar keeps clear of the home bar. */
function useHomeBarRoom(): number {
  const {bottom} = useSafeAreaInsets();
  return use(Placement) === 'tab' ? 0 : bottom;
}

interface ScreenBodyProps {
  children?: ReactNode;
  /** Pads, spaces and scrolls the children. Leave it out around a `PagedList`. */
  scroll?: boolean;
  onRefresh?: () => unknown;
  /** Totals and the next action, pinned at the foot. */
  footer?: ReactNode;
  /** Uses a desk's whole width. */
  wide?: boolean;
}

/** A screen without its header, also for use as one pane of a desk layout. */
export function ScreenBody({children, scroll, onRefresh, footer, wide}: ScreenBodyProps) {
  const styles = useStyles();
  const refreshControl = usePullToRefresh(onRefresh);
  const homeBar = {paddingBottom: useHomeBarRoom()};
  const overTabs = use(Placement) === 'tab';
  const width = !wide && styles.readable;
  return (
    <View style={[styles.fill, !footer && homeBar]}>
      <View style={[styles.fill, !scroll && width]}>
        {scroll ? (
          <FormScroll refreshControl={refreshControl} contentContainerStyle={[styles.content, width]}>
            {children}
          </FormScroll>
        ) : (
          children
        )}
      </View>
      {footer ? (
        <View style={[styles.footer, homeBar]}>
          <Column gap="sm" style={[styles.footerContent, width, overTabs && styles.clearOfScan]}>
            <TextCeiling value={FOOTER_TEXT_SCALE}>{footer}</TextCeiling>
          </Column>
        </View>
      ) : null}
    </View>
  );
}

export function Screen({title, subtitle, headerRight, addAction, ...body}: HeaderProps & ScreenBodyProps) {
  const placement = use(Placement);
  const {role} = useUser();
  const Header = placement === 'pushed' ? BackHeader : TopBar;
  useScreenTitle(title);
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-useHomeBarRoom()} style={useStyles().page}>
      <Header title={title} subtitle={subtitle} headerRight={headerRight} addAction={addAction} />
      <ConnectionBanner />
      {placement !== 'pushed' && role === 'manager' && <ServerTroubleBanner />}
      {placement === 'tab' && <AppNotice />}
      <DoubtBanner />
      <ScreenBody {...body} />
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(colors => ({
  page: {flex: 1, backgroundColor: colors.page},
  fill: {flex: 1},
  readable: {width: '100%', maxWidth: CONTENT_WIDTH, alignSelf: 'center'},
  content: {flexGrow: 1, gap: space.md, padding: space.lg, paddingBottom: 32},
  footer: {backgroundColor: colors.surface, borderTopWidth: 1, borderColor: colors.divider},
  clearOfScan: {paddingBottom: space.xl},
  footerContent: {paddingHorizontal: space.lg, paddingVertical: space.md},
}));
