import type {Routes} from '@wdm/domain';
import {accountHandlers} from './accounts';
import {billingHandlers} from './billing';
import {catalogueHandlers} from './catalogue';
import {correctionHandlers} from './corrections';
import {dayHandlers} from './days';
import {deliveryHandlers} from './delivery';
import {documentHandlers} from './documents';
import {importHandlers} from './imports';
import {notificationHandlers} from './notifications';
import {operationHandlers} from './operations';
import {orderHandlers} from './orders';
import {productionHandlers} from './production';
import {reportHandlers} from './reports';
import {scanningHandlers} from './scanning';
import {settingsHandlers} from './settings';
import {shortageHandlers} from './shortages';
import {stockHandlers} from './stock';
import {stocktakeHandlers} from './stocktakes';
import type {Handlers} from './types';

export const handlers: Handlers<Routes> = {
  ...accountHandlers,
  ...settingsHandlers,
  ...operationHandlers,
  ...catalogueHandlers,
  ...importHandlers,
  ...stockHandlers,
  ...shortageHandlers,
  ...stocktakeHandlers,
  ...scanningHandlers,
  ...notificationHandlers,
  ...orderHandlers,
  ...deliveryHandlers,
  ...dayHandlers,
  ...productionHandlers,
  ...correctionHandlers,
  ...reportHandlers,
  ...billingHandlers,
  ...documentHandlers,
};
