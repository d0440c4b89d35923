import {ROLES} from '@wdm/domain';
import {ProfileScreen} from '../features/account/screens/ProfileScreen';
import {CustomerAccountScreen} from '../features/billing/screens/CustomerAccountScreen';
import {DebtScreen} from '../features/billing/screens/DebtScreen';
import {PaymentsScreen} from '../features/billing/screens/PaymentsScreen';
import {DeliveriesScreen} from '../features/deliveries/screens/DeliveriesScreen';
import {DeliveryScreen} from '../features/deliveries/screens/DeliveryScreen';
import {ReconcileScreen} from '../features/deliveries/screens/ReconcileScreen';
import {SignatureScreen} from '../features/deliveries/screens/SignatureScreen';
import {DocumentsScreen} from '../features/documents/screens/DocumentsScreen';
import {ImportScreen} from '../features/imports/screens/ImportScreen';
import {SpreadsheetsScreen} from '../features/imports/screens/SpreadsheetsScreen';
import {NotificationsScreen} from '../features/notifications/screens/NotificationsScreen';
import {OrderFormScreen} from '../features/orders/screens/OrderFormScreen';
import {OrderScreen} from '../features/orders/screens/OrderScreen';
import {OrdersScreen} from '../features/orders/screens/OrdersScreen';
import {OutstandingScreen} from '../features/outstanding/screens/OutstandingScreen';
import {SubmissionsScreen} from '../features/outstanding/screens/SubmissionsScreen';
import {useOutstandingBadge} from '../features/outstanding/useOutstandingCounts';
import {CustomersScreen, SuppliersScreen} from '../features/parties/screens/PartiesScreen';
import {PartyFormScreen} from '../features/parties/screens/PartyFormScreen';
import {PartyPricesScreen} from '../features/parties/screens/PartyPricesScreen';
import {PriceFormScreen} from '../features/priceList/screens/PriceFormScreen';
import {PriceListScreen} from '../features/priceList/screens/PriceListScreen';
import {FinishProductionScreen} from '../features/production/screens/FinishProductionScreen';
import {ProductionFormScreen} from '../features/production/screens/ProductionFormScreen';
import {ProductionOrderScreen} from '../features/production/screens/ProductionOrderScreen';
import {ProductionScreen, useOverdueRuns} from '../features/production/screens/ProductionScreen';
import {CategoriesScreen} from '../features/products/screens/CategoriesScreen';
import {ProductFormScreen} from '../features/products/screens/ProductFormScreen';
import {ProductsScreen} from '../features/products/screens/ProductsScreen';
import {FinishedRunsScreen} from '../features/reports/screens/FinishedRunsScreen';
import {LossesScreen} from '../features/reports/screens/LossesScreen';
import {MarginLinesScreen} from '../features/reports/screens/MarginLinesScreen';
import {MarginScreen} from '../features/reports/screens/MarginScreen';
import {ReportBreakdownScreen} from '../features/reports/screens/ReportBreakdownScreen';
import {ReportRecordsScreen} from '../features/reports/screens/ReportRecordsScreen';
import {ReportsScreen} from '../features/reports/screens/ReportsScreen';
import {StockMovementsScreen} from '../features/reports/screens/StockMovementsScreen';
import {StockValueScreen} from '../features/reports/screens/StockValueScreen';
import {ReturnFormScreen} from '../features/returns/screens/ReturnFormScreen';
import {ReturnsScreen} from '../features/returns/screens/ReturnsScreen';
import {OrderCheckScreen} from '../features/scanning/screens/OrderCheckScreen';
import {ScannerScreen} from '../features/scanning/screens/ScannerScreen';
import {SettingsScreen} from '../features/settings/screens/SettingsScreen';
import {CartScreen} from '../features/shop/screens/CartScreen';
import {CatalogueScreen} from '../features/shop/screens/CatalogueScreen';
import {MyOrdersScreen} from '../features/shop/screens/MyOrdersScreen';
import {ProductScreen} from '../features/stock/screens/ProductScreen';
import {StocktakeReviewScreen} from '../features/stocktakes/screens/StocktakeReviewScreen';
import {StocktakeScreen} from '../features/stocktakes/screens/StocktakeScreen';
import {StocktakesScreen} from '../features/stocktakes/screens/StocktakesScreen';
import {DeliveryHistoryScreen} from '../features/supplier/screens/DeliveryHistoryScreen';
import {OrdersToMeScreen, useNewOrderCount} from '../features/supplier/screens/OrdersToMeScreen';
import {SyncScreen} from '../features/sync/screens/SyncScreen';
import {RoundFormScreen} from '../features/rounds/screens/RoundFormScreen';
import {RoundsScreen} from '../features/rounds/screens/RoundsScreen';
import {CloseVanScreen} from '../features/vans/screens/CloseVanScreen';
import {VanScreen} from '../features/vans/screens/VanScreen';
import {ShortageScreen} from '../features/shortages/screens/ShortageScreen';
import {ShortagesScreen} from '../features/shortages/screens/ShortagesScreen';
import {SupplyPlanScreen} from '../features/shortages/screens/SupplyPlanScreen';
import {VansScreen} from '../features/vans/screens/VansScreen';
import {useCartSize} from '../store/cart';
import {useUnsentCount} from '../store/queue';
import type {MenuScreens, PushedScreens} from './entries';

export const menuScreens: MenuScreens = {
  Profile: {component: ProfileScreen},
  Orders: {component: OrdersScreen},
  Outstanding: {component: OutstandingScreen, useBadge: useOutstandingBadge},
  Vans: {component: VansScreen},
  Shortages: {component: ShortagesScreen},

  Scan: {component: ScannerScreen},

  Deliveries: {component: DeliveriesScreen},
  Returns: {component: ReturnsScreen},
  Sync: {component: SyncScreen, useBadge: useUnsentCount},

  Products: {component: ProductsScreen},
  Stocktakes: {component: StocktakesScreen},
  Categories: {component: CategoriesScreen},
  Customers: {component: CustomersScreen},
  Suppliers: {component: SuppliersScreen},
  Spreadsheets: {component: SpreadsheetsScreen},
  Settings: {component: SettingsScreen},
  PriceList: {component: PriceListScreen},

  Catalogue: {component: CatalogueScreen},
  Cart: {component: CartScreen, useBadge: useCartSize},
  MyOrders: {component: MyOrdersScreen},
  Debt: {component: DebtScreen},
  Documents: {component: DocumentsScreen},
  OrdersToMe: {component: OrdersToMeScreen, useBadge: useNewOrderCount},
  DeliveryHistory: {component: DeliveryHistoryScreen},
  Payments: {component: PaymentsScreen},

  Production: {component: ProductionScreen, useBadge: useOverdueRuns},
  Reports: {component: ReportsScreen},
};

export const pushedScreens: PushedScreens = {
  Notifications: {component: NotificationsScreen, path: 'notifications', roles: ROLES},
  Order: {component: OrderScreen, path: 'orders/:orderId', roles: ['manager', 'customer', 'supplier']},
  OrderForm: {component: OrderFormScreen, path: 'order-form', roles: ['manager']},
  Submissions: {component: SubmissionsScreen, path: 'submissions', roles: ['manager']},

  Van: {component: VanScreen, path: 'vans/:day/:driverId', roles: ['manager']},
  CloseVan: {component: CloseVanScreen, path: 'close-van/:driverId', roles: ['manager']},
  Rounds: {component: RoundsScreen, path: 'rounds', roles: ['manager']},
  RoundForm: {component: RoundFormScreen, path: 'round-form', roles: ['manager']},

  ShortProducts: {component: ShortagesScreen, path: 'short-products', roles: ['manager']},
  Shortage: {component: ShortageScreen, path: 'shortages/:productId', roles: ['manager']},
  SupplyPlan: {component: SupplyPlanScreen, path: 'supply-plan', roles: ['manager']},

  OrderCheck: {component: OrderCheckScreen, path: 'orders/:orderId/check', roles: ['manager']},
  Stocktake: {component: StocktakeScreen, path: 'stocktakes/:stocktakeId/count', roles: ['manager']},
  StocktakeReview: {component: StocktakeReviewScreen, path: 'stocktakes/:stocktakeId', roles: ['manager']},
  Product: {component: ProductScreen, path: 'stock/:productId', roles: ['manager']},

  Delivery: {component: DeliveryScreen, path: 'deliveries/:orderId', roles: ['driver']},
  Reconcile: {component: ReconcileScreen, path: 'deliveries/:orderId/reconcile', roles: ['driver']},
  Signature: {component: SignatureScreen, path: 'deliveries/:orderId/signature', roles: ['driver']},
  ReturnForm: {component: ReturnFormScreen, path: 'orders/:orderId/return', roles: ['driver', 'manager']},

  ProductForm: {component: ProductFormScreen, path: 'product-form', roles: ['manager']},
  PartyForm: {component: PartyFormScreen, path: 'company-form', roles: ['manager']},
  PartyPrices: {component: PartyPricesScreen, path: 'companies/:partyId/prices', roles: ['manager']},
  Import: {component: ImportScreen, path: 'import/:kind', roles: ['manager']},
  PriceForm: {component: PriceFormScreen, path: 'price-form', roles: ['supplier']},

  CustomerAccount: {component: CustomerAccountScreen, path: 'payments/:partyId', roles: ['manager']},

  ProductionOrder: {component: ProductionOrderScreen, path: 'production/:runId', roles: ['manager']},
  ProductionForm: {component: ProductionFormScreen, path: 'production-form', roles: ['manager']},
  FinishProduction: {component: FinishProductionScreen, path: 'production/:runId/finish', roles: ['manager']},
  ReportRecords: {component: ReportRecordsScreen, path: 'reports/figures/:figure/:from/:to', roles: ['manager']},
  ReportBreakdown: {component: ReportBreakdownScreen, path: 'reports/breakdowns/:table/:from/:to', roles: ['manager']},
  Margin: {component: MarginScreen, path: 'reports/margin/:from/:to', roles: ['manager']},
  MarginLines: {component: MarginLinesScreen, path: 'reports/margin-lines/:from/:to', roles: ['manager']},
  Losses: {component: LossesScreen, path: 'reports/losses/:from/:to', roles: ['manager']},
  StockValue: {component: StockValueScreen, path: 'reports/stock-value/:day', roles: ['manager']},
  FinishedRuns: {component: FinishedRunsScreen, path: 'reports/runs/:productId/:from/:to', roles: ['manager']},
  StockMovements: {component: StockMovementsScreen, path: 'reports/stock/:productId/:from/:to', roles: ['manager']},
};
