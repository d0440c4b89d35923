import fc from 'fast-check';
import {expect, test} from 'vitest';
import {addDays, weekdayOf} from '../src/calendar';
import {daysInRange, perMille, presetRange, rangeBefore, REPORT_INTERVALS, splitRange} from '../src/reportRange';

const range = fc.tuple(fc.nat(3000), fc.nat(400)).map(([start, length]) => {
  const from = addDays('2020-01-01', start);
  return {from, to: addDays(from, length)};
});

test('presets end today, and last month is the whole of it', () => {
  expect(presetRange('week', '2028-03-03')).toEqual({from: '2028-02-26', to: '2028-03-03'});
  expect(presetRange('thisMonth', '2028-03-31')).toEqual({from: '2028-03-01', to: '2028-03-31'});
  expect(presetRange('lastMonth', '2028-03-31')).toEqual({from: '2028-02-01', to: '2028-02-29'});
  expect(presetRange('lastMonth', '2027-01-06')).toEqual({from: '2026-12-01', to: '2026-12-31'});
});

test('the period before is as long, and ends the day before', () => {
  const property = fc.property(range, days => {
    expect(daysInRange(rangeBefore(days))).toBe(daysInRange(days));
    expect(addDays(rangeBefore(days).to, 1)).toBe(days.from);
  });
  fc.assert(property, {seed: 1});
});

test('a chart holds each day once, cut on Mondays or firsts of the month', () => {
  const property = fc.property(range, fc.constantFrom(...REPORT_INTERVALS), (days, interval) => {
    const isCut = (day: string) => ({day: true, week: weekdayOf(day) === 1, month: day.endsWith('-01')})[interval];
    const starts = Array.from({length: daysInRange(days)}, (_, index) => addDays(days.from, index)).filter(
      day => day === days.from || isCut(day),
    );
    const ends = [...starts.slice(1).map(day => addDays(day, -1)), days.to];
    expect(splitRange(days, interval)).toEqual(starts.map((from, index) => ({from, to: ends[index]})));
  });
  fc.assert(property, {seed: 1});
});

test('a rate is rounded once, so 6 of 11 is 54.5% and not 54.6%', () => {
  expect([6 / 11, 1 / 16].map(perMille)).toEqual([545, 63]);
});
