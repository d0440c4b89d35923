import fc from 'fast-check';
import {expect, test} from 'vitest';
import {mergeStopOrder, vanState} from '../src';

test.for([
  ['ABC', 'AC', 'ABC'],
  ['ABC', 'CA', 'CBA'],
  ['ABC', 'AXC', 'ABXC'],
  ['ABC', 'XAY', 'XABCY'],
  ['', 'BA', 'BA'],
  ['AB', '', 'AB'],
])('the round %s, saved from a day of %s, is %s', ([usual, today, merged]) => {
  expect(mergeStopOrder([...usual], [...today]).join('')).toBe(merged);
});

test("a saved round has everyone once, in the day's order and the absent in their own", () => {
  const stops = fc.shuffledSubarray([...'ABCDEFGH']);
  fc.assert(
    fc.property(stops, stops, (usual, today) => {
      const merged = mergeStopOrder(usual, today);
      expect(merged.filter(id => today.includes(id))).toEqual(today);
      expect(merged.filter(id => !today.includes(id))).toEqual(usual.filter(id => !today.includes(id)));
    }),
    {seed: 30},
  );
});

test.for([
  ['placed acknowledged', 'to_load'],
  ['placed assigned', 'loading'],
  ['accepted assigned', 'loaded'],
  ['placed in_transit', 'loading'],
  ['delivered assigned', 'on_the_road'],
  ['delivered', 'to_close'],
])('a van with orders %s and goods to come back is %s', ([statuses, state]) => {
  expect(
    vanState(
      statuses.split(' ').map(status => ({status})),
      {hasSetOff: false, needsClosing: true},
    ),
  ).toBe(state);
});
