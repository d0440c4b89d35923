export * from './OrderTile';
export * from './StatusPill';
