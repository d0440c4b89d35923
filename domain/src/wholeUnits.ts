import {parseQty} from './decimal';
import {DomainError} from './errors';

export const ONE_UNIT = parseQty('1');

// Accents are kept: "lạng" is a weight and "tấn" a tonne, but "cân" weighs what a "can" holds whole.
const MEASURES = new Set(
  `mg g gr gm gam gram gramme kg kilo kilogam kilogram kilogramme t ton tonne lb pound oz ounce cwt
  lạng ký kí cân yến tạ tấn
  ml cl dl l lt ltr lit lít litre liter millilitre milliliter cc m3 gal gallon qt quart pt pint floz khối
  mm cm m km mtr met mét metre meter centimetre centimeter m2 sqm sqft in inch inche ft foot feet yd yard`.split(/\s+/),
);

/** Whether a new product in this unit starts with `wholeUnits`: all but weights, volumes and lengths do. */
export function isCountedWhole(unit: string): boolean {
  const word = unit.normalize('NFKC').toLowerCase().replace(/[\s.]/g, '');
  return !MEASURES.has(word) && !MEASURES.has(word.replace(/s$/, ''));
}

/** False for a fraction of what cannot be divided. */
export const fitsUnits = (qty: bigint, {wholeUnits}: {wholeUnits: boolean}): boolean =>
  !wholeUnits || qty % ONE_UNIT === 0n;

/**
 * For a quantity that is ordered, counted or planned. `standing` is the figure that it replaces or is counted against:
 * where that already has a fraction, from before the product came only whole, its work can still be finished.
 */
export function assertFitsUnits(qty: bigint, product: {name: string; wholeUnits: boolean}, standing = 0n): void {
  if (!fitsUnits(qty, product) && fitsUnits(standing, product)) {
    throw new DomainError('whole_units_only', {product: product.name});
  }
}

/** The least number of whole units that covers a quantity of 0 or more. */
export const toWholeUnitsUp = (qty: bigint): bigint => ((qty + ONE_UNIT - 1n) / ONE_UNIT) * ONE_UNIT;
