import {reasons} from './en/app/reasons';

export type ReasonCode = keyof typeof reasons;
export const REASON_CODES = Object.keys(reasons) as ReasonCode[];

/** A stored reason is a preset's code, which each reader sees in their own language, or else someone's own words. */
export const isReasonCode = (stored: string): stored is ReasonCode => REASON_CODES.includes(stored as ReasonCode);

/** Goods that come back for such a reason are proposed for writing off. */
export const isUnfitForSale = (stored: string | null): boolean => stored === 'damaged' || stored === 'expired';
