import {QTY_DECIMALS, QTY_DIGITS} from '../decimal';
import {readGs1Label} from './gs1';
import {gtinReadings, toGtin} from './gtin';
import {weightIn, weightOf, weightUnitOf, type Weight} from './weight';

const ORDER_QR_PREFIX = 'wdm:order:';
const QTY_LIMIT = BigInt(10 ** (QTY_DIGITS + QTY_DECIMALS));

/** Hardware scanners can be set to name the symbology first: `]C1`, `]E0`, `]Q3`. */
const SYMBOLOGY_PREFIX = /^\][A-Za-z]\d/;
const EAN_8_PREFIX = ']E4';

/** Other keys hold no small letters, so none can be taken for a scale code's. */
const SCALE_KEY_PREFIX = 'scale:';
export const SCALE_CODE = /^\d{7}$/;

export interface GoodsCode {
  kind: 'goods';
  /** The code without the scanner's additions, to match against SKUs. */
  text: string;
  /** The form in which it is compared: 14 digits for any spelling of a GTIN, else its text in capitals. */
  key: string;
  /** The keys of the stored codes that it may be, the likeliest first. */
  keys: string[];
  /** What to store of it: of a GS1 label only the GTIN, since its lot and weight differ from box to box. */
  barcode: string;
  count: bigint | null;
  netWeights: Weight[];
  /** How an EAN-13 reads if a scale printed it. */
  scale: {code: string; weight: Weight} | null;
}

export type ScannedCode = {kind: 'order'; qrToken: string} | GoodsCode;

export const orderQrText = (qrToken: string): string => ORDER_QR_PREFIX + qrToken;

export const scaleKey = (scaleCode: string): string => SCALE_KEY_PREFIX + scaleCode;
export const isScaleKey = (key: string): boolean => key.startsWith(SCALE_KEY_PREFIX);

const withoutPrefix = (raw: string): string => raw.trim().replace(SYMBOLOGY_PREFIX, '');

/** iOS reports an EAN-13 that starts with 0 without that digit. */
function readScaleLabel(digits: string): GoodsCode['scale'] {
  if (!/^\d{12,13}$/.test(digits) || !toGtin(digits)) return null;
  const ean = digits.padStart(13, '0');
  return {code: ean.slice(0, 7), weight: weightOf(ean.slice(7, 12), 0, 'g')};
}

function readGoodsCode(raw: string): GoodsCode {
  const text = withoutPrefix(raw);
  // People type the digits under the bars in their printed groups.
  const digits = text.replace(/\s/g, '');
  const statedEan8 = raw.startsWith(EAN_8_PREFIX) ? toGtin(digits) : null;
  const gtins = [...(statedEan8 ? [statedEan8] : []), ...gtinReadings(digits)];
  const label = gtins.length > 0 ? null : readGs1Label(text);
  const scale = readScaleLabel(digits);
  const key = gtins[0] ?? label?.gtin ?? text.normalize('NFC').toUpperCase();
  // Of two stored codes that differ only in case or spaces, one has its very text as its key.
  const exact = label || gtinReadings(text).length > 0 ? [] : [text];
  const keys = [...exact, key, ...gtins, ...(scale ? [scaleKey(scale.code)] : [])];
  return {
    kind: 'goods',
    text,
    key,
    keys: [...new Set(keys)],
    barcode: gtins.length > 0 ? digits : (label?.gtin ?? text),
    count: label?.count ?? null,
    netWeights: label?.netWeights ?? [],
    scale,
  };
}

/** Reads whatever a camera, a hardware scanner or a keyboard gave. */
export function readCode(raw: string): ScannedCode {
  const text = withoutPrefix(raw);
  return text.startsWith(ORDER_QR_PREFIX)
    ? {kind: 'order', qrToken: text.slice(ORDER_QR_PREFIX.length)}
    : readGoodsCode(raw);
}

export const barcodeKey = (code: string): string => readGoodsCode(code).key;
export const barcodeToStore = (code: string): string => readGoodsCode(code).barcode;

/** `SO-1003`, `so 10O3`, `S0-1003`: meant as an order's code, whether or not there is such an order. */
export const looksLikeOrderCode = (text: string): boolean =>
  /^#?([sp][o0]|rt)(\d|[\s-]+[a-z-]*\d)[a-z\d\s-]*$/i.test(text);

export const isCountable = (qty: bigint): boolean => qty > 0n && qty < QTY_LIMIT;

/** The stored code that a scan matched. A SKU has no key. */
export interface CodeMatch {
  key?: string;
  packQty: bigint;
}

/**
 * How much one scan adds. Null when the label states a quantity that cannot be counted: none, too much, or a
 * weight with more decimals than a quantity has.
 */
export function scannedQty(code: GoodsCode, {key = '', packQty, unit}: CodeMatch & {unit: string}): bigint | null {
  const weightUnit = weightUnitOf(unit);
  const weights = code.scale && isScaleKey(key) ? [code.scale.weight] : code.netWeights;
  const weight = weights.find(stated => stated.unit === weightUnit) ?? weights[0];
  const qty = weight && weightUnit ? weightIn(weightUnit, weight) : (code.count ?? 1n) * packQty;
  return qty !== null && isCountable(qty) ? qty : null;
}
