import {addDays, daysBetween, weekdayOf, type Day} from './calendar';

/** Both days are included. */
export interface DayRange {
  from: Day;
  to: Day;
}

export const REPORT_PRESETS = ['today', 'week', 'days30', 'thisMonth', 'lastMonth', 'thisYear'] as const;
export type ReportPreset = (typeof REPORT_PRESETS)[number];

export const REPORT_INTERVALS = ['day', 'week', 'month'] as const;
export type ReportInterval = (typeof REPORT_INTERVALS)[number];

const MAX_CHART_PERIODS = 100;
const DAYS_IN = {day: 1, week: 7, month: 31};

export const daysInRange = ({from, to}: DayRange): number => daysBetween(from, to) + 1;

const monthStart = (day: Day): Day => `${day.slice(0, 8)}01`;
const monthEnd = (day: Day): Day => addDays(monthStart(addDays(monthStart(day), 31)), -1);

export function presetRange(preset: ReportPreset, today: Day): DayRange {
  const lastMonthEnd = addDays(monthStart(today), -1);
  const from = {
    today,
    week: addDays(today, -6),
    days30: addDays(today, -29),
    thisMonth: monthStart(today),
    lastMonth: monthStart(lastMonthEnd),
    thisYear: `${today.slice(0, 4)}-01-01`,
  }[preset];
  return {from, to: preset === 'lastMonth' ? lastMonthEnd : today};
}

/** The same number of days, ending the day before. */
export const rangeBefore = (range: DayRange): DayRange => ({
  from: addDays(range.from, -daysInRange(range)),
  to: addDays(range.from, -1),
});

/** The intervals that draw a readable chart of the range, finest first. Months always do. */
export const intervalsFor = (range: DayRange): ReportInterval[] =>
  REPORT_INTERVALS.filter(
    interval => interval === 'month' || daysInRange(range) <= MAX_CHART_PERIODS * DAYS_IN[interval],
  );

export function defaultInterval(range: DayRange): ReportInterval {
  const days = daysInRange(range);
  if (days <= 14) return 'day';
  return days <= 92 ? 'week' : 'month';
}

/** Cuts the range at each day, each Monday or each first of the month. */
export function splitRange(range: DayRange, interval: ReportInterval): DayRange[] {
  const periods: DayRange[] = [];
  for (let from = range.from; from <= range.to;) {
    const end = {day: from, week: addDays(from, 7 - weekdayOf(from)), month: monthEnd(from)}[interval];
    periods.push({from, to: end < range.to ? end : range.to});
    from = addDays(end, 1);
  }
  return periods;
}

/** A rate in tenths of a percent. Screens and exports both show this, so that a rate is rounded once. */
export const perMille = (rate: number): number => Math.round(rate * 1000);
