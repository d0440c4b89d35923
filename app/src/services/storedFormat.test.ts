import {z} from 'zod';
import {storedFormat} from './storedFormat';

const first = storedFormat(z.object({qty: z.number()}));
const second = storedFormat(z.object({qty: z.string()}), {upgrades: [({qty}) => ({qty: String(qty)})]});

test('an older value is upgraded once, whether it has a mark or not', () => {
  const stored = ['{"qty":2}', first.write({qty: 2}), second.write({qty: '2'})];
  expect(stored.map(second.read)).toEqual(Array(3).fill({qty: '2'}));
});

test.each([null, '', '{"qty":', '<html>', '{"qty":"many"}', 'v2:{"qty":2}'])('%j is not taken for a value', text => {
  expect(first.read(text)).toBeUndefined();
});
