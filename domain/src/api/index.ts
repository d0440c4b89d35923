export * from './fields';
export * from './route';

export const routes = {};

export type Routes = typeof routes;
export type RouteName = keyof Routes;
