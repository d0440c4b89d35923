import type {DayRange, DueMiss, PeriodFigures, RecordList} from '@wdm/domain';

export interface Figure {
  field?: keyof PeriodFigures;
  shape: 'rate' | 'money' | 'seconds';
  /** Which way is an improvement, if either. */
  better?: 'higher' | 'lower';
  /** What a rate divides. */
  parts?: readonly [keyof PeriodFigures, keyof PeriodFigures];
  /** The orders behind it, and those among them that pulled it down. */
  list?: RecordList;
  missed?: DueMiss;
}

const RISING_RATE = {shape: 'rate', better: 'higher'} as const;
const LEAD_TIME = {shape: 'seconds', better: 'lower', list: 'delivered'} as const;

const definitions = {
  onTime: {...RISING_RATE, field: 'onTimeRate', parts: ['ordersOnTime', 'ordersDue'], list: 'due', missed: 'late'},
  fill: {...RISING_RATE, field: 'fillRate', parts: ['filledValue', 'orderedValue'], list: 'due', missed: 'short'},
  onTimeInFull: {
    ...RISING_RATE,
    field: 'onTimeInFullRate',
    parts: ['ordersOnTimeInFull', 'ordersDue'],
    list: 'due',
    missed: 'either',
  },
  returnRate: {
    shape: 'rate',
    better: 'lower',
    field: 'returnRate',
    parts: ['returnValue', 'outboundValue'],
    list: 'returns',
  },
  inbound: {shape: 'money', field: 'inboundValue', list: 'inbound'},
  outbound: {shape: 'money', field: 'outboundValue', list: 'outbound'},
  toCheck: {...LEAD_TIME, field: 'secondsToCheck'},
  toDeliver: {...LEAD_TIME, field: 'secondsToDeliver'},
  supplierOnTime: {...RISING_RATE, field: 'onTimeRate', list: 'purchasesDue', missed: 'late'},
  supplierFill: {...RISING_RATE, field: 'fillRate', list: 'purchasesDue', missed: 'short'},
  shortfalls: {shape: 'money', list: 'shortfalls'},
  returns: {shape: 'money', field: 'returnValue', list: 'returns'},
  production: {...RISING_RATE, field: 'productionYield'},
} satisfies Record<string, Figure>;

export type FigureName = keyof typeof definitions;
export const figures: Record<FigureName, Figure> = definitions;

/** Narrows a figure to one row of a breakdown, which `name` words. */
export interface RecordScope extends DayRange {
  driverId?: string;
  partyId?: string;
  productId?: string;
  cause?: string;
  name?: string;
}

export function valueOf(name: FigureName, source: Partial<PeriodFigures>): string | number | null {
  const {field} = figures[name];
  return (field && source[field]) ?? null;
}
