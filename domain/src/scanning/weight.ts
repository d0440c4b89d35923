import {divideRounded, QTY_DECIMALS} from '../decimal';

/** Each unit in hundredths of a milligram, in which the pound is exact, and the names that people give it. */
const WEIGHT_UNITS = {
  kg: {size: 100_000_000n, names: /^(kgs?|kilos?|kilogram(me)?s?|кг|ký|kí|cân)$/},
  g: {size: 100_000n, names: /^(g|gr|gram(me)?s?|gam|г)$/},
  t: {size: 100_000_000_000n, names: /^(t|tonnes?|tấn)$/},
  lb: {size: 45_359_237n, names: /^(lbs?|pounds?)$/},
} as const;

export type WeightUnit = keyof typeof WEIGHT_UNITS;

/** A label states a weight to at most five decimals. */
const WEIGHT_DECIMALS = 5;

export interface Weight {
  /** Scaled by `WEIGHT_DECIMALS`. */
  amount: bigint;
  unit: WeightUnit;
}

export const weightOf = (digits: string, decimals: number, unit: WeightUnit): Weight => ({
  amount: BigInt(digits) * BigInt(10 ** (WEIGHT_DECIMALS - decimals)),
  unit,
});

/** Undefined for a product that is not sold by weight. */
export function weightUnitOf(productUnit: string): WeightUnit | undefined {
  const name = productUnit.normalize('NFC').trim().toLowerCase().replace(/\.$/, '');
  return (Object.keys(WEIGHT_UNITS) as WeightUnit[]).find(unit => WEIGHT_UNITS[unit].names.test(name));
}

/** A conversion is rounded half up. In its own unit a weight is never rounded: one that is too fine gives null. */
export function weightIn(unit: WeightUnit, weight: Weight): bigint | null {
  const finer = BigInt(10 ** (WEIGHT_DECIMALS - QTY_DECIMALS));
  if (weight.unit === unit) return weight.amount % finer === 0n ? weight.amount / finer : null;
  return divideRounded(weight.amount * WEIGHT_UNITS[weight.unit].size, WEIGHT_UNITS[unit].size * finer);
}
