import {
  createNavigationContainerRef,
  useNavigation,
  useRoute,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type {StackNavigationProp} from '@react-navigation/stack';
import type {PartyKind, Breakdown, CauseKind, DayRange, Role} from '@wdm/domain';
import type {FigureName, RecordScope} from '../features/reports/figures';

export type TabParams = {
  Orders: {type?: string; filter?: string; day?: string; van?: string; order?: string} | undefined;
  Outstanding: {list?: string; filter?: string; by?: string; order?: string} | undefined;
  Scan: undefined;
  Production: undefined;
  /** `period` names a preset. Otherwise `from` and `to` hold the days. */
  Reports: {table?: string; period?: string; from?: string; to?: string} | undefined;

  Deliveries: undefined;
  Returns: undefined;
  Sync: undefined;

  Catalogue: undefined;
  Cart: undefined;
  MyOrders: undefined;
  Debt: undefined;
  Documents: undefined;

  OrdersToMe: undefined;
  PriceList: undefined;
  DeliveryHistory: undefined;
};

export type DrawerParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Vans: {day?: string} | undefined;
  Shortages: undefined;
  Products: undefined;
  Stocktakes: undefined;
  Categories: undefined;
  Customers: undefined;
  Suppliers: undefined;
  Payments: undefined;
  Spreadsheets: undefined;
  Settings: undefined;
  Profile: undefined;
};

/** Params are text, since each stands in the address of the web app. */
export type StackParams = {
  Home: NavigatorScreenParams<DrawerParams> | undefined;
  Notifications: undefined;

  // Orders
  Order: {orderId: string};
  /** Starts empty, or from a party, from a product to buy, or from an order. */
  OrderForm: {
    type?: 'sales' | 'purchase';
    partyId?: string;
    productId?: string;
    qty?: string;
    orderId?: string;
    mode?: 'edit' | 'amend' | 'repeat';
  };
  Submissions: undefined;

  // The day
  Van: {day: string; driverId: string};
  CloseVan: {driverId: string};
  Rounds: undefined;
  RoundForm: {roundId?: string} | undefined;

  // Shortages
  /** The drawer's list, opened over the screen that warned of it. */
  ShortProducts: undefined;
  Shortage: {productId: string};
  SupplyPlan: undefined;

  // Scanning
  OrderCheck: {orderId: string};
  Product: {productId: string};
  /** With `productId`, opens the pad to count that product again. */
  Stocktake: {stocktakeId: string; productId?: string};
  StocktakeReview: {stocktakeId: string};

  // Deliveries and returns
  Delivery: {orderId: string};
  Reconcile: {orderId: string};
  Signature: {orderId: string};
  /** With `entryId`, corrects a return that the server refused. */
  ReturnForm: {orderId: string; entryId?: string};

  // Products, parties and prices
  /** Without `productId`, a new product, which may start from a scanned code. */
  ProductForm: {productId?: string; barcode?: string} | undefined;
  PartyForm: {kind: PartyKind; partyId?: string} | undefined;
  PartyPrices: {partyId: string};
  Import: {kind: string};
  PriceForm: {priceId?: string} | undefined;

  // Billing
  CustomerAccount: {partyId: string};

  // Production and reports
  ProductionOrder: {runId: string};
  ProductionForm: {runId?: string; productId?: string} | undefined;
  FinishProduction: {runId: string};
  ReportRecords: RecordScope & {figure: FigureName};
  ReportBreakdown: DayRange & {table: Breakdown | CauseKind | 'production'};
  Margin: DayRange & {by?: string};
  MarginLines: DayRange & {productId?: string; partyId?: string; name?: string};
  Losses: DayRange & {cause?: string};
  StockValue: {day: string};
  FinishedRuns: DayRange & {productId: string};
  StockMovements: DayRange & {productId: string};
};

type AllParams = TabParams & DrawerParams & StackParams;

export const navigationRef = createNavigationContainerRef<StackParams>();

export const useAppNavigation = () => useNavigation<StackNavigationProp<StackParams>>();

export const useParams = <Name extends keyof AllParams>() => useRoute().params as AllParams[Name];

/** Changes what the current screen's address holds, so that a filter or an open order can be bookmarked. */
export const useSetParams = () => useNavigation<{setParams(params: object): void}>().setParams;

/** Closes any pushed screens on the way. */
export function showTab<Name extends keyof TabParams>(screen: Name, params?: TabParams[Name]) {
  navigationRef.navigate('Home', {screen: 'Tabs', params: {screen, params} as DrawerParams['Tabs']}, {pop: true});
}

export function showDrawerScreen(screen: keyof DrawerParams) {
  navigationRef.navigate('Home', {screen}, {pop: true});
}

export function showOrder(orderId: string, role: Role) {
  navigationRef.navigate(role === 'driver' ? 'Delivery' : 'Order', {orderId});
}
