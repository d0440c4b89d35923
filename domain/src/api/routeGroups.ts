import {accountRoutes} from './accounts';
import {billingRoutes} from './billing';
import {cashRoutes} from './cash';
import {catalogueRoutes} from './catalogue';
import {closingRoutes} from './closing';
import {correctionRoutes} from './corrections';
import {dayRoutes} from './days';
import {deliveryRoutes} from './delivery';
import {documentRoutes} from './documents';
import {driverDayRoutes} from './driverDay';
import {importRoutes} from './imports';
import {notificationRoutes} from './notifications';
import {operationRoutes} from './operations';
import {orderRoutes} from './orders';
import {outstandingRoutes} from './outstanding';
import {partyRoutes} from './parties';
import {priceListRoutes} from './priceList';
import {productionRoutes} from './production';
import {reportRoutes} from './reports';
import {roundRoutes} from './rounds';
import type {RouteDefinition} from './route';
import {scanningRoutes} from './scanning';
import {settingsRoutes} from './settings';
import {shortageRoutes} from './shortages';
import {stockRoutes} from './stock';
import {stocktakeRoutes} from './stocktakes';
import {unbookedWorkRoutes} from './unbookedWork';

/** In the order in which the app comes to need them. */
export const routeGroups = [
  () => accountRoutes,
  () => settingsRoutes,
  () => operationRoutes,
  () => notificationRoutes,
  () => dayRoutes,
  () => orderRoutes,
  () => outstandingRoutes,
  () => productionRoutes,
  () => documentRoutes,
  () => driverDayRoutes,
  () => deliveryRoutes,
  () => unbookedWorkRoutes,
  () => closingRoutes,
  () => roundRoutes,
  () => billingRoutes,
  () => cashRoutes,
  () => catalogueRoutes,
  () => partyRoutes,
  () => priceListRoutes,
  () => importRoutes,
  () => stockRoutes,
  () => shortageRoutes,
  () => stocktakeRoutes,
  () => scanningRoutes,
  () => correctionRoutes,
  () => reportRoutes,
] as const;

type AllOf<Groups> = Groups extends readonly [() => infer First, ...infer Rest] ? First & AllOf<Rest> : unknown;
type AllGroups = AllOf<typeof routeGroups>;

export type RouteName = keyof AllGroups;
export type Routes = {[Name in RouteName]: AllGroups[Name]};

/** Unlike `routes`, it builds no schema of the groups after the route's own. */
export function routeNamed(name: RouteName): RouteDefinition {
  for (const group of routeGroups) {
    const found = (group() as Partial<Routes>)[name];
    if (found) return found;
  }
  throw new Error(`No route is named ${name}`);
}
