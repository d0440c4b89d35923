export {columnTypes, primaryKey, references, required, requiredReference, type MigrationDb} from './columns';
export {isPostgres, isUniqueViolation, type Db} from './dialect';
export {newId} from './ids';
export {inBatches} from './inBatches';
export {lockName, lockRows} from './locks';
export {pageById, toPage, type PageRequest} from './paging';
export {createSerial, nextSerial} from './serials';
export type {Tables} from './tables';
