import {createContext, use, type ReactNode} from 'react';
import {useColorScheme, useWindowDimensions} from 'react-native';

const DESK_WIDTH = 900;

const IsDark = createContext(false);
const IsDesk = createContext(false);

/** Listens once for the whole app. A listener in each of a screen's thousand components makes it slow to open. */
export function DisplayProvider({children}: {children: ReactNode}) {
  return (
    <IsDark value={useColorScheme() === 'dark'}>
      <IsDesk value={useWindowDimensions().width >= DESK_WIDTH}>{children}</IsDesk>
    </IsDark>
  );
}

export const useIsDark = () => use(IsDark);
export const useIsDesk = () => use(IsDesk);
