import type {DayRange, PeriodFigures} from '@wdm/domain';
import type {Tone} from '../../components/ui';
import {useStrings} from '../../i18n';
import {useFormat} from '../../store/settings';
import {figures, valueOf, type FigureName} from './figures';

export const ABSENT = '–';

const HOUR = 3600;

/** Words for figures, their changes and their periods. */
export function useFigureText() {
  const t = useStrings('reports');
  const format = useFormat();
  const rounded = (exact: number) => format.qty(exact.toFixed(1));

  function duration(seconds: number): string {
    if (seconds < HOUR) return t('minutes', {value: Math.round(seconds / 60)});
    return seconds < 48 * HOUR
      ? t('hours', {value: rounded(seconds / HOUR)})
      : t('days', {value: rounded(seconds / (24 * HOUR))});
  }

  function value(name: FigureName, source: Partial<PeriodFigures>): string {
    const raw = valueOf(name, source);
    if (raw === null) return ABSENT;
    if (typeof raw === 'string') return format.money(raw);
    return figures[name].shape === 'rate' ? format.percent(raw) : duration(raw);
  }

  /** Rates change by points, amounts by a share of what they were, and times by a time. */
  function change(name: FigureName, now: PeriodFigures, before: PeriodFigures): {text: string; tone: Tone} {
    const {shape, better} = figures[name];
    const [current, earlier] = [valueOf(name, now), valueOf(name, before)];
    if (current === null) return {text: t('nothingToMeasure'), tone: 'muted'};
    if (earlier === null || (shape === 'money' && Number(earlier) === 0))
      return {text: t('nothingBefore'), tone: 'muted'};

    const difference = Number(current) - Number(earlier);
    const size = Math.abs(shape === 'money' ? difference / Number(earlier) : difference);
    if (size < (shape === 'seconds' ? 30 : 0.0005)) return {text: t('unchanged'), tone: 'muted'};
    const points = Math.round(size * 1000) / 10;
    const amount = {
      rate: t('points', {count: points, value: rounded(points)}),
      money: format.percent(size),
      seconds: duration(size),
    }[shape];
    const rose = difference > 0;
    const improved = rose === (better === 'higher');
    return {text: `${rose ? '▲' : '▼'} ${amount}`, tone: better ? (improved ? 'success' : 'danger') : 'muted'};
  }

  const period = ({from, to}: DayRange) =>
    from === to ? format.date(from) : `${format.date(from)} – ${format.date(to)}`;

  return {value, change, duration, period};
}
