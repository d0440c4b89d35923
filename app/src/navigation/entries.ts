import type {Role} from '@wdm/domain';
import type {ComponentType} from 'react';
import type {IconName} from '../components/ui';
import type {DrawerParams, StackParams, TabParams} from './routes';

type MenuName = keyof TabParams | Exclude<keyof DrawerParams, 'Tabs'>;

export interface MenuEntry {
  name: MenuName;
  path: string;
  icon: IconName;
  raised?: boolean;
}

/** A screen of the tab bar or the drawer. `useBadge` gives the count on its tab. */
export type MenuScreens = Record<MenuName, {component: ComponentType; useBadge?: () => number}>;

export type PushedScreens = Record<
  Exclude<keyof StackParams, 'Home'>,
  {component: ComponentType; path: string; roles: readonly Role[]}
>;

/** A role's first tab is its home. */
export const tabsByRole: Record<Role, MenuEntry[]> = {
  manager: [
    {name: 'Orders', path: 'orders', icon: 'receipt-long'},
    {name: 'Outstanding', path: 'outstanding', icon: 'pending-actions'},
    {name: 'Scan', path: 'scan', icon: 'qr-code-scanner', raised: true},
    {name: 'Production', path: 'production', icon: 'precision-manufacturing'},
    {name: 'Reports', path: 'reports', icon: 'bar-chart'},
  ],
  driver: [
    {name: 'Deliveries', path: 'deliveries', icon: 'local-shipping'},
    {name: 'Returns', path: 'returns', icon: 'assignment-return'},
    {name: 'Sync', path: 'sync', icon: 'sync'},
  ],
  customer: [
    {name: 'Catalogue', path: 'catalogue', icon: 'storefront'},
    {name: 'Cart', path: 'cart', icon: 'shopping-cart'},
    {name: 'MyOrders', path: 'orders', icon: 'receipt-long'},
    {name: 'Debt', path: 'debt', icon: 'account-balance-wallet'},
    {name: 'Documents', path: 'documents', icon: 'description'},
  ],
  supplier: [
    {name: 'OrdersToMe', path: 'orders', icon: 'receipt-long'},
    {name: 'PriceList', path: 'prices', icon: 'sell'},
    {name: 'DeliveryHistory', path: 'history', icon: 'history'},
  ],
};

const profile: MenuEntry = {name: 'Profile', path: 'profile', icon: 'account-circle'};

export const drawerByRole: Record<Role, MenuEntry[]> = {
  manager: [
    {name: 'Vans', path: 'vans', icon: 'local-shipping'},
    {name: 'Shortages', path: 'shortages', icon: 'production-quantity-limits'},
    {name: 'Products', path: 'products', icon: 'inventory-2'},
    {name: 'Stocktakes', path: 'stocktakes', icon: 'fact-check'},
    {name: 'Categories', path: 'categories', icon: 'category'},
    {name: 'Customers', path: 'customers', icon: 'storefront'},
    {name: 'Suppliers', path: 'suppliers', icon: 'factory'},
    {name: 'Payments', path: 'payments', icon: 'payments'},
    {name: 'Spreadsheets', path: 'import', icon: 'import-export'},
    {name: 'Settings', path: 'settings', icon: 'settings'},
    profile,
  ],
  driver: [profile],
  customer: [profile],
  supplier: [profile],
};
