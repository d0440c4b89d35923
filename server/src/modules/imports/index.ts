export {acceptImport, beginImport, dropImport, idleImports, lockCatalogue, stageBatch, takeBatch} from './imports';
export type {ImportRow} from './tables';
