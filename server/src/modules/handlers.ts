import type {Routes} from '@wdm/domain';
import type {Handlers} from '../http/handlers';
import {accountHandlers} from './accounts/routes';
import {notificationHandlers} from './notifications/routes';
import {settingsHandlers} from './settings/routes';

export const handlers: Partial<Handlers<Routes>> = {
  ...accountHandlers,
  ...settingsHandlers,
  ...notificationHandlers,
};
