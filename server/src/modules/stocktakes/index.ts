export {countsSavedAfter, hasLaterCount, type NewCount, storeCounts} from './counts';
export {
  discardStocktake,
  type Finding,
  insertStocktake,
  lockOpenStocktake,
  markPosted,
  postedFindings,
  readStocktake,
  type StocktakeScope,
} from './stocktakes';
export type {StocktakeRow} from './tables';
