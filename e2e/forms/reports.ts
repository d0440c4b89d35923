export const savesNothing = ['PeriodChips'];
