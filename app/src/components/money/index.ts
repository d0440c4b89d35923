export * from './AmountField';
export * from './amounts';
export * from './CashCountField';
export * from './MethodField';
