export * from './cells';
export type {TableColumn} from './columns';
export * from './Table';
export * from './Toolbar';
export * from './useSelection';
