import {
  currencyDecimals,
  dayIn,
  daysBetween,
  languages,
  localNumber,
  perMille,
  type Day,
  type Locale,
} from '@wdm/domain';
import {translate} from '../i18n';

const SYMBOLS: Record<string, string> = {
  USD: '$',
  EUR: '€',
  GBP: '£',
  VND: '₫',
  JPY: '¥',
  INR: '₹',
  KRW: '₩',
  THB: '฿',
};

interface Business {
  currency: string;
  timeZone: string;
}

export function createFormat(locale: Locale, {currency, timeZone}: Business) {
  const {intlLocale, paperDay, symbolFirst, pluralUnit} = languages[locale];
  const dates = (options: Intl.DateTimeFormatOptions) => new Intl.DateTimeFormat(intlLocale, options);
  const nearDay = dates({weekday: 'short', day: paperDay.day, month: paperDay.month, timeZone: 'UTC'});
  const fullDay = dates({...paperDay, timeZone: 'UTC'});
  const clock = dates({hour: '2-digit', minute: '2-digit', hour12: false, timeZone});

  const today = () => dayIn(new Date(), timeZone);
  const date = (value: Day) => fullDay.format(new Date(value));
  const day = (value: Day) =>
    value.slice(0, 4) === today().slice(0, 4) ? nearDay.format(new Date(value)) : date(value);
  const time = (at: string) => clock.format(new Date(at));

  function relativeDay(value: Day): string {
    const name = (['yesterday', 'today', 'tomorrow'] as const)[daysBetween(today(), value) + 1];
    return name ? translate('common', name) : day(value);
  }

  function due(value: Day): string {
    const days = daysBetween(today(), value);
    if (days < 0) return translate('common', 'daysLate', {count: -days});
    return days > 1
      ? translate('common', 'dueOn', {day: day(value)})
      : translate('common', days === 0 ? 'dueToday' : 'dueTomorrow');
  }

  /** An amount or a unit price. */
  function money(decimal: string): string {
    const sign = decimal.startsWith('-') ? '−' : '';
    const digits = localNumber(decimal.replace('-', ''), locale, currencyDecimals(currency));
    const symbol = SYMBOLS[currency];
    return symbol && symbolFirst ? sign + symbol + digits : `${sign}${digits}\u00a0${symbol ?? currency}`;
  }

  return {
    today,
    date,
    day,
    relativeDay,
    due,
    time,
    money,
    /** An average. Beside thousands, its fraction would read as three more digits. */
    unitCost: (decimal: string) =>
      money(Math.abs(Number(decimal)) < 100 ? decimal : Number(decimal).toFixed(currencyDecimals(currency))),
    dateTime: (at: string) => `${relativeDay(dayIn(new Date(at), timeZone))}, ${time(at)}`,
    qty: (decimal: string, unit?: string) =>
      localNumber(decimal, locale) + (unit ? `\u00a0${Math.abs(Number(decimal)) !== 1 ? pluralUnit(unit) : unit}` : ''),
    percent: (rate: number) => `${localNumber(String(perMille(rate) / 10), locale).replace('-', '−')}%`,
  };
}

export type Format = ReturnType<typeof createFormat>;
