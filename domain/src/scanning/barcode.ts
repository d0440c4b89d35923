import {QTY_DECIMALS, QTY_DIGITS, tryParseDecimal} from '../decimal';
import {readGs1Label} from './gs1';
import {gtinReadings, toGtin} from './gtin';

const ORDER_QR_PREFIX = 'wdm:order:';
const QTY_LIMIT = BigInt(10 ** (QTY_DIGITS + QTY_DECIMALS));

/** Hardware scanners can be set to name the symbology first: `]C1`, `]E0`, `]Q3`. */
const SYMBOLOGY_PREFIX = /^\][A-Za-z]\d/;
const EAN_8_PREFIX = ']E4';

export interface GoodsCode {
  kind: 'goods';
  /** The code without the scanner's additions, to match against SKUs. */
  text: string;
  /** The stored barcodes that it may be, as `barcodeKey` writes them, the likeliest first. */
  keys: [string, ...string[]];
  count: bigint | null;
  netWeightKg: string | null;
}

export type ScannedCode = {kind: 'order'; qrToken: string} | GoodsCode;

export const orderQrText = (qrToken: string): string => ORDER_QR_PREFIX + qrToken;

const withoutPrefix = (raw: string): string => raw.trim().replace(SYMBOLOGY_PREFIX, '');

function readGoodsCode(raw: string): GoodsCode {
  const text = withoutPrefix(raw);
  const statedEan8 = raw.startsWith(EAN_8_PREFIX) ? toGtin(text) : null;
  const [gtin, ...others] = new Set([...(statedEan8 ? [statedEan8] : []), ...gtinReadings(text)]);
  const label = gtin ? null : readGs1Label(text);
  return {
    kind: 'goods',
    text,
    keys: [gtin ?? label?.gtin ?? text, ...others],
    count: label?.count ?? null,
    netWeightKg: label?.netWeightKg ?? null,
  };
}

/** Reads whatever a camera, a hardware scanner or a keyboard gave. */
export function readCode(raw: string): ScannedCode {
  const text = withoutPrefix(raw);
  return text.startsWith(ORDER_QR_PREFIX)
    ? {kind: 'order', qrToken: text.slice(ORDER_QR_PREFIX.length)}
    : readGoodsCode(raw);
}

/** The form in which a barcode is stored and compared: 14 digits for any spelling of a GTIN, else its text. */
export const barcodeKey = (code: string): string => readGoodsCode(code).keys[0];

const isSoldByKg = (unit: string): boolean => /^(kgs?|kilos?|kilograms?|кг|ký|kí)\.?$/i.test(unit.trim());

/**
 * How much one scan adds. Null when the label states a quantity that cannot be counted: none, too much, or a
 * weight finer than a gram, which is never rounded.
 */
export function scannedQty(code: GoodsCode, product: {unit: string; packQty: bigint}): bigint | null {
  const qty =
    code.netWeightKg !== null && isSoldByKg(product.unit)
      ? tryParseDecimal(code.netWeightKg, QTY_DECIMALS)
      : (code.count ?? 1n) * product.packQty;
  return qty !== null && qty > 0n && qty < QTY_LIMIT ? qty : null;
}
