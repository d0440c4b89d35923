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
export {addUpChain, chainTotals, type ChainTotals} from './chain';
export {lineChanges, notifyOfChanges} from './changes';
export {codesMeantBy, findOrderByQr} from './codes';
export {dueDateOfDraft, dueDateProblem} from './dueDates';
export {noteOnOrder} from './events';
export {insertOrder} from './insertOrder';
export {
  allLines,
  countedOf,
  discrepanciesOf,
  goodsOf,
  isLive,
  linesOfOrders,
  liveLines,
  type LooseLine,
  newLine,
  placeLines,
  totalWithTax,
} from './lines';
export {lineKey, priceLines} from './pricing';
export {restateDrafts} from './restate';
export {announceWhatFollows, comingOf, fixLineShares} from './shares';
export {attachSignature, resolveReturnLines, restateLines, stepOrder} from './stepOrder';
export type {OrderLineRow, OrderRow} from './tables';
export {weighLines} from './weighLines';
