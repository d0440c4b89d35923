import {REPORT_PRESETS, type DayRange} from '@wdm/domain';
import {PeriodField, rangeSchema, useRangeOf, type Period} from '../../../components/form/PeriodField';
import {useParams, useSetParams} from '../../../navigation/routes';

// "Custom" stands where a phone shows it without scrolling.
const CHOICES = [...REPORT_PRESETS.slice(0, 3), 'custom', ...REPORT_PRESETS.slice(3)] as const;

/** The address holds the period. */
export function usePeriod(): {period: Period; range: DayRange} {
  const params = useParams<'Reports'>();
  const period = rangeSchema.safeParse(params).data ?? REPORT_PRESETS.find(name => name === params?.period) ?? 'week';
  return {period, range: useRangeOf(period)};
}

export function PeriodChips() {
  const setParams = useSetParams();
  const choose = (period: Period) =>
    setParams(typeof period === 'string' ? {period, from: undefined, to: undefined} : {period: undefined, ...period});
  return <PeriodField choices={CHOICES} value={usePeriod().period} onChange={choose} />;
}
