export * from './AttemptsRemark';
export * from './callPhone';
export * from './OrderTile';
export * from './StatusPill';
export * from './useOrderCaption';
