import {ROLES} from '@wdm/domain';
import type {ComponentType} from 'react';
import type {MenuScreens, PushedScreens} from './entries';
// Accounts
import {NotificationsScreen} from '../features/notifications/screens/NotificationsScreen';
import {ProfileScreen} from '../features/account/screens/ProfileScreen';
// Orders

// Scanning
import {OrderCheckScreen} from '../features/scanning/screens/OrderCheckScreen';
import {ScannerScreen} from '../features/scanning/screens/ScannerScreen';
import {ProductScreen} from '../features/stock/screens/ProductScreen';

// Deliveries and returns

// Products, parties and prices

// Ordering and billing

// Production and reports

export const menuScreens: MenuScreens = {
  Profile: {component: ProfileScreen},
  // Orders

  // Scanning
  Scan: {component: ScannerScreen},

  // Deliveries and returns

  // Products, parties and prices

  // Ordering and billing

  // Production and reports
};

export const pushedScreens: PushedScreens = {
  Notifications: {component: NotificationsScreen, path: 'notifications', roles: ROLES},
  // Orders

  // Scanning
  OrderCheck: {component: OrderCheckScreen, path: 'orders/:orderId/check', roles: ['manager']},
  Product: {component: ProductScreen, path: 'stock/:productId', roles: ['manager']},

  // Deliveries and returns

  // Products, parties and prices

  // Ordering and billing

  // Production and reports
};

/** Mounted once for as long as somebody is signed in, whatever the screen. */
export const backgroundTasks: ComponentType[] = [
  // Scanning

  // Deliveries and returns
];
