import {accountRoutes} from './accounts';
import {notificationRoutes} from './notifications';
import {settingsRoutes} from './settings';
import {billingRoutes} from './billing';
import {cashRoutes} from './cash';
import {correctionRoutes} from './corrections';
import {deliveryRoutes} from './delivery';
import {dayRoutes} from './days';
import {closingRoutes} from './closing';
import {roundRoutes} from './rounds';
import {driverDayRoutes} from './driverDay';
import {unbookedWorkRoutes} from './unbookedWork';
import {documentRoutes} from './documents';
import {operationRoutes} from './operations';
import {importRoutes} from './imports';
import {orderRoutes} from './orders';
import {outstandingRoutes} from './outstanding';
import {catalogueRoutes} from './catalogue';
import {partyRoutes} from './parties';
import {priceListRoutes} from './priceList';
import {shortageRoutes} from './shortages';
import {stockRoutes} from './stock';
import {stocktakeRoutes} from './stocktakes';
import {productionRoutes} from './production';
import {reportRoutes} from './reports';
import {scanningRoutes} from './scanning';

export * from './billing';
export * from './cash';
export * from './changes';
export * from './corrections';
export * from './costs';
export * from './delivery';
export * from './driverDay';
export * from './unbookedWork';
export * from './days';
export * from './closing';
export * from './rounds';
export * from './documents';
export * from './accounts';
export * from './fields';
export * from './imports';
export * from './notifications';
export * from './operations';
export * from './orderRecords';
export * from './orders';
export * from './outstanding';
export * from './catalogue';
export * from './parties';
export * from './priceList';
export * from './shortages';
export * from './stock';
export * from './stocktakes';
export * from './production';
export * from './reports';
export * from './route';
export * from './settings';
export * from './scanning';

export const routes = {
  ...accountRoutes,
  ...settingsRoutes,
  ...operationRoutes,
  ...notificationRoutes,
  ...orderRoutes,
  ...deliveryRoutes,
  ...driverDayRoutes,
  ...unbookedWorkRoutes,
  ...dayRoutes,
  ...closingRoutes,
  ...roundRoutes,
  ...billingRoutes,
  ...cashRoutes,
  ...documentRoutes,
  ...outstandingRoutes,
  ...catalogueRoutes,
  ...partyRoutes,
  ...priceListRoutes,
  ...importRoutes,
  ...stockRoutes,
  ...shortageRoutes,
  ...stocktakeRoutes,
  ...scanningRoutes,
  ...productionRoutes,
  ...correctionRoutes,
  ...reportRoutes,
};

export type Routes = typeof routes;
export type RouteName = keyof Routes;
