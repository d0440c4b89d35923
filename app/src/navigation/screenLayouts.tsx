import {useIsFocused, useNavigationState} from '@react-navigation/native';
import {use, useEffect, useState, type ReactElement} from 'react';
import {Platform, StyleSheet, View, type ViewStyle} from 'react-native';
import {create} from 'zustand';
import {InSight} from '../services/queries';

interface LayoutProps {
  route: {name: string};
  children: ReactElement;
}

/** The tab or drawer screen that is in front, or that lies under the pushed screens. */
export const useOpenMenuScreen = create<{name?: string}>(() => ({}));

/** After a reload, the screens under the one in front are neither fetched nor drawn until Back reaches them. */
function OnceSeen({children}: {children: ReactElement}) {
  const focused = useIsFocused();
  const [seen, setSeen] = useState(focused);
  if (focused && !seen) setSeen(true);
  return seen ? children : null;
}

function MenuScreenLayout({route: {name}, children}: LayoutProps) {
  const selected = useNavigationState(state => state.routes[state.index]?.name === name);
  const inSight = use(InSight) && selected;
  const holdsTabs = name === 'Tabs';
  useEffect(() => {
    if (inSight && !holdsTabs) useOpenMenuScreen.setState({name});
  }, [inSight, holdsTabs, name]);
  return <InSight value={inSight}>{holdsTabs ? children : <OnceSeen>{children}</OnceSeen>}</InSight>;
}

export const menuLayout = (props: LayoutProps) => <MenuScreenLayout {...props} />;

/** In a browser a detached screen has no size, so its list would draw every row. There it is only made invisible. */
export const DETACHES_COVERED = Platform.OS !== 'web';

function StackScreenLayout({route, children}: LayoutProps) {
  const focused = useIsFocused();
  return (
    <View style={[styles.screen, !focused && !DETACHES_COVERED && styles.invisible]}>
      {route.name === 'Home' ? children : <OnceSeen>{children}</OnceSeen>}
    </View>
  );
}

export const stackLayout = (props: LayoutProps) => <StackScreenLayout {...props} />;

// With `visibility`, every element of the covered screen is styled again.
const CAN_SKIP_CONTENT = globalThis.CSS?.supports('content-visibility', 'hidden');

const styles = StyleSheet.create({
  screen: {flex: 1},
  invisible: {[CAN_SKIP_CONTENT ? 'contentVisibility' : 'visibility']: 'hidden'} as ViewStyle,
});
