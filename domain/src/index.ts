export * from './api';
export * from './calendar';
export * from './decimal';
export * from './errors';
export * from './money';
export * from './roles';
export * from './searchText';
