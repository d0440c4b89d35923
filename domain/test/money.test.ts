import fc from 'fast-check';
import {expect, test} from 'vitest';
import {
  formatAmount,
  formatPrice,
  formatQty,
  netOf,
  parseAmount,
  parsePrice,
  parseQty,
  qtyField,
  reconcile,
  sum,
} from '../src';

fc.configureGlobal({seed: 2027, numRuns: 300});

const qty = fc.bigInt(0n, 10n ** 12n - 1n);
const price = fc.bigInt(1n, 10n ** 16n - 1n);
const currency = fc.constantFrom('USD', 'VND', 'KWD');

test('a decimal comes back from its text unchanged', () => {
  fc.assert(
    fc.property(fc.bigInt(-(10n ** 18n), 10n ** 18n), currency, (value, code) => {
      expect(parseQty(formatQty(value))).toBe(value);
      expect(parsePrice(formatPrice(value, code))).toBe(value);
      expect(parseAmount(formatAmount(value, code), code)).toBe(value);
    }),
  );
});

test('a field accepts only what parses exactly', () => {
  fc.assert(
    fc.property(fc.string({unit: fc.constantFrom(...'0123456789.-e, ')}), text => {
      fc.pre(qtyField.safeParse(text).success);
      expect(Number(formatQty(parseQty(text)))).toBe(Math.abs(Number(text)));
    }),
  );
});

test('extra decimals are refused, never rounded', () => {
  expect(qtyField.safeParse('0.0005').error.issues[0].message).toBe('qty_decimals');
  expect(parseQty('0.5000')).toBe(500n);
  expect(() => parseAmount('10.5', 'VND')).toThrow('at most 0 decimals');
});

test.for([
  ['1', '1.005', 'USD', '1.01'],
  ['1', '1.0049', 'USD', '1.00'],
  ['0.5', '25001', 'VND', '12501'],
  ['999999999.999', '999.9999', 'USD', '999999899999.00'],
])('%s at %s %s rounds half up to %s', ([quantity, unitPrice, code, amount]) => {
  expect(formatAmount(netOf({qty: parseQty(quantity), unitPrice: parsePrice(unitPrice)}, code), code)).toBe(amount);
});

test('however an order is split, its invoices add up to its total and nothing is left', () => {
  fc.assert(
    fc.property(fc.array(qty, {minLength: 1}), price, currency, (parts, unitPrice, code) => {
      let line = {qtyOrdered: sum(parts), qtyBefore: 0n, unitPrice};
      let billed = 0n;
      for (const qtyDelivered of parts) {
        const {lines, invoiceTotal} = reconcile([{...line, qtyDelivered}], code);
        billed += invoiceTotal;
        line = {qtyOrdered: lines[0].qtyShort, qtyBefore: line.qtyBefore + qtyDelivered, unitPrice};
      }
      expect([billed, line.qtyOrdered]).toEqual([netOf({qty: sum(parts), unitPrice}, code), 0n]);
    }),
  );
});

test('a thousandth more than ordered is an over-delivery', () => {
  fc.assert(
    fc.property(qty, price, (qtyOrdered, unitPrice) => {
      const line = {qtyOrdered, unitPrice, qtyBefore: 0n, qtyDelivered: qtyOrdered + 1n};
      expect(() => reconcile([line], 'USD')).toThrow('Delivered exceeds ordered');
    }),
  );
});
