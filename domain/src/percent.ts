import {formatDecimal, parseDecimal} from './decimal';

/** Some sales taxes have three decimals, such as 8.875%. */
export const PERCENT_DECIMALS = 3;

export const parsePercent = (text: string): bigint => parseDecimal(text, PERCENT_DECIMALS);
export const formatPercent = (percent: bigint): string => formatDecimal(percent, PERCENT_DECIMALS);

export const HUNDRED_PERCENT = parsePercent('100');
