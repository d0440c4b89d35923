import type {Routes} from '@wdm/domain';
import type {Handlers} from '../http/handlers';
import {accountHandlers} from './accounts/routes';
import {catalogueHandlers} from './catalogue/routes';
import {deliveryHandlers} from './delivery/routes';
import {billingHandlers} from './billing/routes';
import {documentHandlers} from './documents/routes';
import {notificationHandlers} from './notifications/routes';
import {orderHandlers} from './orders/routes';
import {productionHandlers} from './production/routes';
import {scanningHandlers} from './scanning/routes';
import {reportHandlers} from './reports/routes';
import {settingsHandlers} from './settings/routes';
import {stockHandlers} from './stock/routes';

export const handlers: Handlers<Routes> = {
  ...accountHandlers,
  ...settingsHandlers,
  ...catalogueHandlers,
  ...stockHandlers,
  ...scanningHandlers,
  ...notificationHandlers,
  ...orderHandlers,
  ...deliveryHandlers,
  ...productionHandlers,
  ...reportHandlers,
  ...billingHandlers,
  ...documentHandlers,
};
