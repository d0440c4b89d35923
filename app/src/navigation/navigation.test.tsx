import {screen, waitFor} from '@testing-library/react-native';
import {ROLES} from '@wdm/domain';
import {press, renderApp, server} from '../../test/renderApp';
import {queryClient} from '../services/queryClient';
import {drawerByRole, menuStrings, tabsByRole} from './entries';
import {navigationRef} from './routes';

async function expectLoaded(name) {
  await waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe(name));
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  expect(screen.queryByText('Could not load this')).toBeNull();
}

test.each(ROLES)('every tab and drawer screen of a %s opens', async role => {
  await renderApp(server[role]);
  for (const {name} of tabsByRole[role]) {
    await press(new RegExp(`^${menuStrings.t(name)}(, \\d+)?$`), 'tab');
    await expectLoaded(name);
  }
  for (const {name} of drawerByRole[role]) {
    await press('Menu');
    await press(menuStrings.t(name));
    await expectLoaded(name);
  }
});
