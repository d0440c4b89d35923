import {deliveryRoutes} from './delivery';
import {orderRoutes} from './orders';
import {outstandingRoutes} from './outstanding';
import {scanningRoutes} from './scanning';

export * from './delivery';
export * from './fields';
export * from './orderRecords';
export * from './orders';
export * from './outstanding';
export * from './route';
export * from './scanning';

export const routes = {
  ...orderRoutes,
  ...deliveryRoutes,
  ...outstandingRoutes,
  ...scanningRoutes,
};

export type Routes = typeof routes;
export type RouteName = keyof Routes;
