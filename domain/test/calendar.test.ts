import fc from 'fast-check';
import {expect, test} from 'vitest';
import {addDays, dayAfterVisit, dayIn, startOfDayIn, weekdayOf} from '../src';

fc.configureGlobal({seed: 2027, numRuns: 300});

const instant = fc.date({min: new Date('2020-01-01'), max: new Date('2035-01-01'), noInvalidDate: true});
const zone = fc.constantFrom(
  'UTC',
  'Asia/Kathmandu',
  'America/Santiago',
  'America/St_Johns',
  'Europe/London',
  'Pacific/Kiritimati',
);
const weekdays = fc.subarray([1, 2, 3, 4, 5, 6, 7], {minLength: 1});

test('the day in a zone agrees with Intl', () => {
  fc.assert(
    fc.property(instant, zone, (at, timeZone) => {
      expect(dayIn(at, timeZone)).toBe(new Intl.DateTimeFormat('en-CA', {timeZone}).format(at));
    }),
  );
});

test('a day starts where the day before it ends', () => {
  fc.assert(
    fc.property(instant, zone, (at, timeZone) => {
      const day = dayIn(at, timeZone);
      const start = startOfDayIn(day, timeZone);
      expect([dayIn(new Date(start - 1), timeZone), dayIn(start, timeZone)]).toEqual([addDays(day, -1), day]);
    }),
  );
});

test('a remainder is due on the first delivery day that is after the visit and not before today', () => {
  fc.assert(
    fc.property(instant, fc.nat(10 * 86_400_000), zone, weekdays, (visit, delay, timeZone, deliveryDays) => {
      const now = new Date(visit.getTime() + delay);
      let day = addDays(dayIn(visit, timeZone), 1);
      while (day < dayIn(now, timeZone) || !deliveryDays.includes(weekdayOf(day))) day = addDays(day, 1);
      expect(dayAfterVisit(visit, now, {timeZone, deliveryDays, cutOffTime: null})).toBe(day);
    }),
  );
});

test('weekdays run from Monday as 1 to Sunday as 7', () => {
  expect([weekdayOf('2027-01-04'), weekdayOf('2027-01-10')]).toEqual([1, 7]);
});
