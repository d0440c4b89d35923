import fc from 'fast-check';
import {expect, test} from 'vitest';
import {
  barcodeKey,
  formatQty,
  gs1CheckDigit,
  looksLikeOrderCode,
  orderQrText,
  readCode,
  scaleKey,
  scannedQty,
} from '../src';

const GTIN = '00884912129741';

function qtyOf(raw, unit, packQty = 1000n) {
  const qty = scannedQty(readCode(raw), {unit, packQty});
  return qty === null ? null : formatQty(qty);
}

test.each([
  '884912129741',
  '0884912129741',
  GTIN,
  ']E00884912129741',
  ' 884912129741\r\n',
  '8 84912 12974 1',
  '(01) 0 0884912 12974 1',
  `01${GTIN}`,
  `]d201${GTIN}10LOT7\u001d17270131`,
  `\u001d1727013110LOT7\u001d\u001d01${GTIN}`,
  `(01)${GTIN} (10)LOT(7)`,
  `https://brand.example/shop/01/${GTIN}/10/LOT7?17=270131&utm=x`,
  'HTTPS://BRAND.EXAMPLE/01/884912129741',
])('%j is a spelling of one GTIN', code => {
  expect(barcodeKey(code)).toBe(GTIN);
});

test.each([
  ['04252614', '042100005264'],
  ['01234531', '012300000451'],
  ['01234543', '012340000053'],
  ['01234565', '012345000065'],
])('UPC-E %s is the same code as UPC-A %s', (short, long) => {
  expect(barcodeKey(short)).toBe(`00${long}`);
});

test('eight digits that are both a UPC-E and an EAN-8 match either, and a scanner can say which', () => {
  expect(readCode('01234565').keys).toEqual(['00012345000065', '00000001234565']);
  expect(readCode(']E401234565').keys).toEqual(['00000001234565', '00012345000065']);
  expect(readCode('96385074').keys).toEqual(['00000096385074']);
});

test.each(['884912129742', 'RICE-5', '0100884912129742', `01${GTIN}3103025`, `01${GTIN}37x`, 'https://a.example/01/5'])(
  '%s is no GTIN and matches only as text',
  code => {
    expect(readCode(code)).toMatchObject({barcode: code, key: code.toUpperCase(), count: null, netWeights: []});
  },
);

test('a net weight is the quantity of goods sold in kg, and of no others', () => {
  expect(qtyOf(']C101008849121297413103002500', 'kg')).toBe('2.5');
  expect(qtyOf(`https://id.example/01/${GTIN}?3102=001822`, 'Kg')).toBe('18.22');
  expect(qtyOf(']C101008849121297413103002500', 'bag')).toBe('1');
});

test.each([
  ['3202001050', 'lb', '10.5'],
  ['3202001050', 'kg', '4.763'],
  ['3202001050', 'g', '4762.72'],
  ['3103004763', 'Lbs.', '10.501'],
  ['31020004763202001050', 'lb', '10.5'],
  ['31020004763202001050', 'kg', '4.76'],
  ['3202001050', 'box', '1'],
])('the weight %s of goods sold by the %s is %s', (elements, unit, qty) => {
  expect(qtyOf(`01${GTIN}${elements}`, unit)).toBe(qty);
});

test("a scale's label counts its grams, unless the whole code is stored", () => {
  const label = readCode('2012345012509');
  expect(label.keys).toEqual(['02012345012509', scaleKey('2012345')]);
  const qtyBy = (key, unit) => scannedQty(label, {key, unit, packQty: 1000n});
  expect(['kg', 'g', 'lb'].map(unit => qtyBy(scaleKey('2012345'), unit))).toEqual([1250n, 1_250_000n, 2756n]);
  expect(qtyBy('02012345012509', 'kg')).toBe(1000n);
});

test('a scale code that starts with 0 is found when the camera drops that digit', () => {
  expect(readCode('212345012505').keys).toContain(scaleKey('0212345'));
});

test('a mistyped order code is still taken for one, and a product code is not', () => {
  const typed = ['SO-99999', 'so 10O3', 'S0-1003', 'PO1001', '#rt-l001', 'SOY-5', 'POT 2', 'SO-GOOD', '1003'];
  expect(typed.filter(looksLikeOrderCode)).toEqual(typed.slice(0, 5));
});

test('a count multiplies the pack size', () => {
  expect(qtyOf(GTIN, 'can', 12000n)).toBe('12');
  expect(qtyOf(`01${GTIN}304`, 'can', 12000n)).toBe('48');
  expect(qtyOf(`(00)006141410000000012(02)${GTIN}(37)40(10)A`, 'can', 12000n)).toBe('480');
});

test('digits inside a lot number are never taken for a quantity', () => {
  expect(qtyOf(`01${GTIN}10A3103002500`, 'kg')).toBe('1');
});

test.each(['3103000000', '3105123456', '300', '3099999999'])('a label quantity of %s is refused', element => {
  expect(qtyOf(`01${GTIN}${element}`, 'kg', 100000n)).toBeNull();
});

test('an order QR gives back its token', () => {
  expect(readCode(`]Q1${orderQrText('aB3-x')}`)).toEqual({kind: 'order', qrToken: 'aB3-x'});
});

test('one wrong digit never reads as a GTIN, and leading zeros never matter', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^\d{11}$/), fc.nat(11), fc.integer({min: 1, max: 9}), (body, place, shift) => {
      const code = body + gs1CheckDigit(body);
      expect([code, `0${code}`, `00${code}`].map(barcodeKey)).toEqual(Array(3).fill(`00${code}`));
      const misread = code.slice(0, place) + ((Number(code[place]) + shift) % 10) + code.slice(place + 1);
      expect(barcodeKey(misread)).toBe(misread);
    }),
    {seed: 10},
  );
});
