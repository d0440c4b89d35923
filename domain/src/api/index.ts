import {deliveryRoutes} from './delivery';
import {orderRoutes} from './orders';
import {outstandingRoutes} from './outstanding';
import {catalogueRoutes} from './catalogue';
import {partyRoutes} from './parties';
import {priceListRoutes} from './priceList';
import {stockRoutes} from './stock';
import {scanningRoutes} from './scanning';

export * from './delivery';
export * from './fields';
export * from './orderRecords';
export * from './orders';
export * from './outstanding';
export * from './catalogue';
export * from './parties';
export * from './priceList';
export * from './stock';
export * from './route';
export * from './scanning';

export const routes = {
  ...orderRoutes,
  ...deliveryRoutes,
  ...outstandingRoutes,
  ...catalogueRoutes,
  ...partyRoutes,
  ...priceListRoutes,
  ...stockRoutes,
  ...scanningRoutes,
};

export type Routes = typeof routes;
export type RouteName = keyof Routes;
