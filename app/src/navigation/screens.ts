import {ROLES} from '@wdm/domain';
import type {ComponentType} from 'react';
import type {MenuScreens, PushedScreens} from './entries';
// Accounts
import {NotificationsScreen} from '../features/notifications/screens/NotificationsScreen';
import {ProfileScreen} from '../features/account/screens/ProfileScreen';
// Orders

// Scanning

// Deliveries and returns

// Products, parties and prices

// Ordering and billing

// Production and reports

export const menuScreens: MenuScreens = {
  Profile: {component: ProfileScreen},
  // Orders

  // Scanning

  // Deliveries and returns

  // Products, parties and prices

  // Ordering and billing

  // Production and reports
};

export const pushedScreens: PushedScreens = {
  Notifications: {component: NotificationsScreen, path: 'notifications', roles: ROLES},
  // Orders

  // Scanning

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
