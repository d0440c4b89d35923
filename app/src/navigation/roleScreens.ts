import type {Role} from '@wdm/domain';
import {drawerByRole, tabsByRole, type MenuEntry} from './entries';
import {menuScreens, pushedScreens} from './screens';

const withScreens = (entries: MenuEntry[]) => entries.map(entry => ({...entry, ...menuScreens[entry.name]}));

export type MenuScreen = ReturnType<typeof withScreens>[number];

/** A role's navigators hold only these, so no link can open another role's screen. */
export const screensOf = (role: Role) => ({
  tabs: withScreens(tabsByRole[role]),
  drawer: withScreens(drawerByRole[role]),
  pushed: Object.entries(pushedScreens)
    .map(([name, screen]) => ({name, ...screen}))
    .filter(screen => screen.roles.includes(role)),
});
