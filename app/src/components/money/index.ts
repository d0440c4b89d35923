export * from './AmountField';
export * from './amounts';
export * from './useConfirmExcess';
export * from './CashCountField';
export * from './MethodField';
