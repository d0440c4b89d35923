import {scanningRoutes} from './scanning';

export * from './fields';
export * from './route';
export * from './scanning';

export const routes = {
  ...scanningRoutes,
};

export type Routes = typeof routes;
export type RouteName = keyof Routes;
