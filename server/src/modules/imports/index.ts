export {
  acceptImport,
  acceptStocktake,
  beginImport,
  dropImport,
  idleImports,
  isBeingSaved,
  lockCatalogue,
  stageBatch,
  takeBatch,
} from './imports';
export type {ImportRow} from './tables';
