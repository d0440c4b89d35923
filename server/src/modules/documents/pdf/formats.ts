import {currencyDecimals, languages, PRICE_DECIMALS, QTY_DECIMALS, type Day, type Locale} from '@wdm/domain';

/** Decimal strings, days and times as a reader of `locale` writes them. Intl formats a string without rounding it. */
export function paperFormats(locale: Locale, {currency, timeZone}: {currency: string; timeZone: string}) {
  const {intlLocale, paperDay} = languages[locale];
  const decimals = currencyDecimals(currency);
  const numbers = (options: Intl.NumberFormatOptions) => {
    const format = new Intl.NumberFormat(locale, options);
    return (decimal: string) => format.format(decimal as Intl.StringNumericLiteral);
  };
  const days = new Intl.DateTimeFormat(intlLocale, {...paperDay, timeZone: 'UTC'});
  const times = new Intl.DateTimeFormat(intlLocale, {
    ...paperDay,
    hour: 'numeric',
    minute: '2-digit',
    timeZone,
  });
  return {
    qty: numbers({maximumFractionDigits: QTY_DECIMALS}),
    price: numbers({minimumFractionDigits: decimals, maximumFractionDigits: PRICE_DECIMALS}),
    money: numbers({style: 'currency', currency, currencyDisplay: 'code', minimumFractionDigits: decimals}),
    day: (day: Day) => days.format(new Date(day)),
    time: (at: string) => times.format(new Date(at)),
  };
}

export type PaperFormats = ReturnType<typeof paperFormats>;
