export {countsOf, countsSavedAfter, hasLaterCount, type NewCount, storeCounts} from './counts';
export {
  discardStocktake,
  type Finding,
  insertStocktake,
  lockOpenStocktake,
  markPosted,
  postedFindings,
  readStocktake,
  type StocktakeScope,
  storeFindings,
} from './stocktakes';
export type {StocktakeRow} from './tables';
