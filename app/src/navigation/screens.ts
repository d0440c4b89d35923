import {ROLES} from '@wdm/domain';
import {ProfileScreen} from '../features/account/screens/ProfileScreen';
import {DebtScreen} from '../features/billing/screens/DebtScreen';
import {DeliveriesScreen} from '../features/deliveries/screens/DeliveriesScreen';
import {DeliveryScreen} from '../features/deliveries/screens/DeliveryScreen';
import {ReconcileScreen} from '../features/deliveries/screens/ReconcileScreen';
import {SignatureScreen} from '../features/deliveries/screens/SignatureScreen';
import {DocumentsScreen} from '../features/documents/screens/DocumentsScreen';
import {NotificationsScreen} from '../features/notifications/screens/NotificationsScreen';
import {OrderScreen} from '../features/orders/screens/OrderScreen';
import {OrdersScreen} from '../features/orders/screens/OrdersScreen';
import {useOutstandingBadge} from '../features/outstanding/useOutstandingCounts';
import {PriceFormScreen} from '../features/priceList/screens/PriceFormScreen';
import {PriceListScreen} from '../features/priceList/screens/PriceListScreen';
import {useOverdueRuns} from '../features/production/useOverdueRuns';
import {ReturnFormScreen} from '../features/returns/screens/ReturnFormScreen';
import {ReturnsScreen} from '../features/returns/screens/ReturnsScreen';
import {CartScreen} from '../features/shop/screens/CartScreen';
import {CatalogueScreen} from '../features/shop/screens/CatalogueScreen';
import {MyOrdersScreen} from '../features/shop/screens/MyOrdersScreen';
import {DeliveryHistoryScreen} from '../features/supplier/screens/DeliveryHistoryScreen';
import {OrdersToMeScreen, useNewOrderCount} from '../features/supplier/screens/OrdersToMeScreen';
import {SyncScreen} from '../features/sync/screens/SyncScreen';
import {useCartSize} from '../store/cart';
import {useUnsentCount} from '../store/queue';
import type {MenuScreens, PushedScreens} from './entries';
import {later} from './later';

export const menuScreens: MenuScreens = {
  Profile: {component: ProfileScreen},
  Orders: {component: OrdersScreen},
  Outstanding: {component: later('OutstandingScreen'), useBadge: useOutstandingBadge},
  Vans: {component: later('VansScreen')},
  Shortages: {component: later('ShortagesScreen')},

  Scan: {component: later('ScannerScreen')},

  Deliveries: {component: DeliveriesScreen},
  Returns: {component: ReturnsScreen},
  Sync: {component: SyncScreen, useBadge: useUnsentCount},

  Products: {component: later('ProductsScreen')},
  Stocktakes: {component: later('StocktakesScreen')},
  Categories: {component: later('CategoriesScreen')},
  Customers: {component: later('CustomersScreen')},
  Suppliers: {component: later('SuppliersScreen')},
  Spreadsheets: {component: later('SpreadsheetsScreen')},
  Settings: {component: later('SettingsScreen')},
  PriceList: {component: PriceListScreen},

  Catalogue: {component: CatalogueScreen},
  Cart: {component: CartScreen, useBadge: useCartSize},
  MyOrders: {component: MyOrdersScreen},
  Debt: {component: DebtScreen},
  Documents: {component: DocumentsScreen},
  OrdersToMe: {component: OrdersToMeScreen, useBadge: useNewOrderCount},
  DeliveryHistory: {component: DeliveryHistoryScreen},
  Payments: {component: later('PaymentsScreen')},

  Production: {component: later('ProductionScreen'), useBadge: useOverdueRuns},
  Reports: {component: later('ReportsScreen')},
};

export const pushedScreens: PushedScreens = {
  Notifications: {component: NotificationsScreen, path: 'notifications', roles: ROLES},
  Order: {component: OrderScreen, path: 'orders/:orderId', roles: ['manager', 'customer', 'supplier']},
  OrderForm: {component: later('OrderFormScreen'), path: 'order-form', roles: ['manager']},
  Submissions: {component: later('SubmissionsScreen'), path: 'submissions', roles: ['manager']},

  Van: {component: later('VanScreen'), path: 'vans/:day/:driverId', roles: ['manager']},
  CloseVan: {component: later('CloseVanScreen'), path: 'close-van/:driverId', roles: ['manager']},
  Rounds: {component: later('RoundsScreen'), path: 'rounds', roles: ['manager']},
  RoundForm: {component: later('RoundFormScreen'), path: 'round-form', roles: ['manager']},

  ShortProducts: {component: later('ShortagesScreen'), path: 'short-products', roles: ['manager']},
  Shortage: {component: later('ShortageScreen'), path: 'shortages/:productId', roles: ['manager']},
  SupplyPlan: {component: later('SupplyPlanScreen'), path: 'supply-plan', roles: ['manager']},

  OrderCheck: {component: later('OrderCheckScreen'), path: 'orders/:orderId/check', roles: ['manager']},
  Stocktake: {component: later('StocktakeScreen'), path: 'stocktakes/:stocktakeId/count', roles: ['manager']},
  StocktakeReview: {component: later('StocktakeReviewScreen'), path: 'stocktakes/:stocktakeId', roles: ['manager']},
  Product: {component: later('ProductScreen'), path: 'stock/:productId', roles: ['manager']},

  Delivery: {component: DeliveryScreen, path: 'deliveries/:orderId', roles: ['driver']},
  Reconcile: {component: ReconcileScreen, path: 'deliveries/:orderId/reconcile', roles: ['driver']},
  Signature: {component: SignatureScreen, path: 'deliveries/:orderId/signature', roles: ['driver']},
  ReturnForm: {component: ReturnFormScreen, path: 'orders/:orderId/return', roles: ['driver', 'manager']},

  ProductForm: {component: later('ProductFormScreen'), path: 'product-form', roles: ['manager']},
  PartyForm: {component: later('PartyFormScreen'), path: 'company-form', roles: ['manager']},
  PartyPrices: {component: later('PartyPricesScreen'), path: 'companies/:partyId/prices', roles: ['manager']},
  Import: {component: later('ImportScreen'), path: 'import/:kind', roles: ['manager']},
  PriceForm: {component: PriceFormScreen, path: 'price-form', roles: ['supplier']},

  CustomerAccount: {component: later('CustomerAccountScreen'), path: 'payments/:partyId', roles: ['manager']},

  ProductionOrder: {component: later('ProductionOrderScreen'), path: 'production/:runId', roles: ['manager']},
  ProductionForm: {component: later('ProductionFormScreen'), path: 'production-form', roles: ['manager']},
  FinishProduction: {component: later('FinishProductionScreen'), path: 'production/:runId/finish', roles: ['manager']},
  ReportRecords: {
    component: later('ReportRecordsScreen'),
    path: 'reports/figures/:figure/:from/:to',
    roles: ['manager'],
  },
  ReportBreakdown: {
    component: later('ReportBreakdownScreen'),
    path: 'reports/breakdowns/:table/:from/:to',
    roles: ['manager'],
  },
  Margin: {component: later('MarginScreen'), path: 'reports/margin/:from/:to', roles: ['manager']},
  MarginLines: {component: later('MarginLinesScreen'), path: 'reports/margin-lines/:from/:to', roles: ['manager']},
  Losses: {component: later('LossesScreen'), path: 'reports/losses/:from/:to', roles: ['manager']},
  StockValue: {component: later('StockValueScreen'), path: 'reports/stock-value/:day', roles: ['manager']},
  FinishedRuns: {component: later('FinishedRunsScreen'), path: 'reports/runs/:productId/:from/:to', roles: ['manager']},
  StockMovements: {
    component: later('StockMovementsScreen'),
    path: 'reports/stock/:productId/:from/:to',
    roles: ['manager'],
  },
};
