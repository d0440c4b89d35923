export {
  assertStep,
  isStale,
  lockChain,
  lockForStep,
  lockOrder,
  readOrder,
  type Scope,
  scopeOf,
  visibleTo,
  within,
} from './access';
export {notifyAbout, partyAndDriver} from './announce';
export {chainTotals} from './chain';
export {changeOrder, type EventInput, nextRevision, pendingOf} from './changeOrder';
export {codesMeantBy, findOrderByQr} from './codes';
export {insertOrder} from './insertOrder';
export {
  allLines,
  discrepancyOf,
  goodsOf,
  isLive,
  linesOfOrders,
  liveLines,
  type LooseLine,
  newLine,
  placeLines,
  saveLines,
  summariseLines,
} from './lines';
export {pendingQuantities} from './pending';
export {lineKey, priceLines} from './pricing';
export type {OrderLineRow, OrderRow} from './tables';
