import {TZDate, tzOffset} from '@date-fns/tz';

/** A calendar day, `YYYY-MM-DD`. Days compare as text. */
export type Day = string;

export interface BusinessCalendar {
  timeZone: string;
  /** 1 (Monday) to 7; never empty. */
  deliveryDays: readonly number[];
  /** `HH:mm`. Orders from this time on count as placed the next day. */
  cutOffTime: string | null;
}

const DAY_MS = 86_400_000;
const MINUTE_MS = 60_000;

let lastLookup = {timeZone: '', minute: NaN, offset: 0};

/** Asking Intl is slow, and an offset changes only on a whole minute, so the last answer serves for its minute. */
function offsetMinutes(at: Date, timeZone: string): number {
  const minute = Math.floor(at.getTime() / MINUTE_MS);
  if (lastLookup.minute !== minute || lastLookup.timeZone !== timeZone) {
    lastLookup = {timeZone, minute, offset: tzOffset(timeZone, at)};
  }
  return lastLookup.offset;
}

const wallClock = (at: Date, timeZone: string): string =>
  new Date(at.getTime() + offsetMinutes(at, timeZone) * MINUTE_MS).toISOString();

export const dayIn = (at: Date, timeZone: string): Day => wallClock(at, timeZone).slice(0, 10);

export const addDays = (day: Day, days: number): Day =>
  new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);

export const daysBetween = (from: Day, to: Day): number => (Date.parse(to) - Date.parse(from)) / DAY_MS;

export const weekdayOf = (day: Day): number => new Date(day).getUTCDay() || 7;

export function startOfDayIn(day: Day, timeZone: string): Date {
  const date = new Date(day);
  return new Date(new TZDate(date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate(), timeZone).getTime());
}

export function deliveryDayFrom(day: Day, deliveryDays: readonly number[]): Day {
  const weekday = weekdayOf(day);
  return addDays(day, Math.min(...deliveryDays.map(deliveryDay => (deliveryDay - weekday + 7) % 7)));
}

export function defaultDueDate(placedAt: Date, calendar: BusinessCalendar): Day {
  const local = wallClock(placedAt, calendar.timeZone);
  const missedCutOff = calendar.cutOffTime !== null && local.slice(11, 16) >= calendar.cutOffTime;
  return deliveryDayFrom(addDays(local.slice(0, 10), missedCutOff ? 2 : 1), calendar.deliveryDays);
}

/** The first delivery day after a visit, and never before today, however late the phone reports it. */
export function dayAfterVisit(visitedAt: Date, now: Date, calendar: BusinessCalendar): Day {
  const next = addDays(dayIn(visitedAt, calendar.timeZone), 1);
  const today = dayIn(now, calendar.timeZone);
  return deliveryDayFrom(next > today ? next : today, calendar.deliveryDays);
}
