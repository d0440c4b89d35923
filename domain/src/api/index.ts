// Values are named one by one, so that the app builds a file's schemas only when it first uses one of them.
export type * from './accounts';
export {
  accountRoutes,
  changePasswordBody,
  loginBody,
  MIN_PASSWORD_LENGTH,
  newPasswordField,
  SERVICE_NAME,
  userSchema,
} from './accounts';
export type * from './billing';
export {
  billingRoutes,
  DEBT_AGES,
  openingBalanceInput,
  PAYMENT_METHODS,
  paymentCorrection,
  paymentInput,
} from './billing';
export type * from './cash';
export {cashCount, cashRoutes, doorMoney} from './cash';
export type * from './catalogue';
export {barcodeInput, catalogueRoutes, categoryInput, productChanges, productInput} from './catalogue';
export type * from './changes';
export type * from './closing';
export {closingRoutes, RETURN_DECISIONS} from './closing';
export type * from './corrections';
export {correctionRoutes, corrections} from './corrections';
export type * from './costs';
export {COST_TABLES, LOSS_CAUSES, MARGIN_BREAKDOWNS} from './costs';
export type * from './days';
export {dayRoutes, NO_VAN} from './days';
export type * from './delivery';
export {deliveryRoutes, returnInput, signerNameField} from './delivery';
export type * from './documents';
export {DOCUMENT_KINDS, documentRoutes, MAX_LABELS} from './documents';
export type * from './driverDay';
export {deliverySchema, driverDayRoutes, MAX_ASKED_REVIEWS, MAX_KNOWN_DELIVERIES} from './driverDay';
export type * from './fields';
export {
  amountField,
  dayField,
  idField,
  MAX_BODY_BYTES,
  MAX_CATEGORY_DEPTH,
  MAX_LINES,
  MAX_NOTE_LENGTH,
  nameField,
  okResponse,
  positiveQtyField,
  priceField,
  qtyField,
  signedQtyField,
  taxRateField,
  textField,
} from './fields';
export type * from './imports';
export {DATE_ORDERS, DECIMAL_MARKS, importRoutes, LIST_KINDS, MAX_IMPORT_BYTES} from './imports';
export type * from './notifications';
export {MAX_READ_AT_ONCE, MAX_UNREAD_COUNT, notificationRoutes} from './notifications';
export type * from './operations';
export {idempotencyKeyField, operationRoutes, TROUBLE_KINDS} from './operations';
export type * from './orderRecords';
export type * from './orders';
export {orderLineInput, orderRoutes, reasonField, REJECT_REASONS} from './orders';
export type * from './outstanding';
export {OUTSTANDING_KINDS, outstandingRoutes, RETURN_OUTCOMES, VAN_ITEM_OUTCOMES} from './outstanding';
export type * from './parties';
export {customerPriceInput, PARTY_KINDS, partyInput, partyRoutes} from './parties';
export type * from './priceList';
export {priceListItemInput, priceListRoutes} from './priceList';
export type * from './production';
export {MAX_MANAGER_NAME_LENGTH, productionPlanSchema, productionResultSchema, productionRoutes} from './production';
export type * from './reports';
export {
  ACCOUNT_TABLES,
  BREAKDOWNS,
  CAUSE_KINDS,
  EXPORT_FORMATS,
  gravestFlag,
  MAX_EXPORTED_LINES,
  RECORD_LISTS,
  reportRoutes,
  STOCK_FLAGS,
} from './reports';
export type * from './rounds';
export {MAX_STOPS, roundInput, roundNameField, roundRoutes} from './rounds';
export type * from './route';
export {OLDEST_APP_HEADER, route} from './route';
export type * from './scanning';
export {countedProductSchema, productCodeSchema, scanningRoutes} from './scanning';
export type * from './settings';
export {settingsRoutes, settingsSchema} from './settings';
export type * from './shortages';
export {shortageRoutes} from './shortages';
export type * from './stock';
export {adjustmentInput, shelfCountInput, stockRoutes} from './stock';
export type * from './stocktakes';
export {STOCKTAKE_FINDINGS, stocktakeInput, stocktakeRoutes} from './stocktakes';
export type * from './unbookedWork';
export {unbookedWorkRoutes} from './unbookedWork';
export {routeNamed, type RouteName, type Routes} from './routeGroups';
export {routes} from './routes';
