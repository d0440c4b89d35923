export {isPostgres, type Db} from './dialect';
export {newId} from './ids';
export {inBatches} from './inBatches';
export {insertRows} from './insertRows';
export {asJsonText, storedJson} from './json';
export {Fixed, prepared, preparedCommand, preparedRow, type Slots} from './prepared';
export {lockName, lockRows} from './locks';
export {newestIds, unindexed} from './newestIds';
export {
  cursorAt,
  everyRow,
  inOrderAfter,
  mapPage,
  oneMoreThan,
  pageById,
  pageInOrder,
  pageOfRows,
  placeOfCursor,
  toPage,
  type PageRequest,
} from './paging';
export {matchesPatterns, matchesWords, searchColumn, wordPatterns} from './search';
export {currentMark, latestRestore, numberMarks} from './restores';
export {takeSerial, type Serial} from './serials';
export type {Tables} from './tables';
