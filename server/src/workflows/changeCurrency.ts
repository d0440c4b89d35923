import {currencyDecimals, DomainError, formatPrice, parsePrice} from '@wdm/domain';
import type {AnyContext} from '../context';
import type {Db} from '../db';
import {lockCatalogue, restateCreditLimits} from '../modules/catalogue';
import {restateDrafts} from '../modules/orders';
import {recost} from '../modules/stock';

// ISO 4217. Intl also knows withdrawn codes and funds, among them USS, which is one key away from USD.
const CURRENCIES = `AED AFN ALL AMD ANG AOA ARS AUD AWG AZN BAM BBD BDT BGN BHD BIF BMD BND BOB BRL BSD BTN BWP BYN BZD
  CAD CDF CHF CLP CNY COP CRC CUP CVE CZK DJF DKK DOP DZD EGP ERN ETB EUR FJD FKP GBP GEL GHS GIP GMD GNF GTQ GYD HKD
  HNL HTG HUF IDR ILS INR IQD IRR ISK JMD JOD JPY KES KGS KHR KMF KPW KRW KWD KYD KZT LAK LBP LKR LRD LSL LYD MAD MDL
  MGA MKD MMK MNT MOP MRU MUR MVR MWK MXN MYR MZN NAD NGN NIO NOK NPR NZD OMR PAB PEN PGK PHP PKR PLN PYG QAR RON RSD
  RUB RWF SAR SBD SCR SDG SEK SGD SHP SLE SOS SRD SSP STN SVC SYP SZL THB TJS TMT TND TOP TRY TTD TWD TZS UAH UGX USD
  UYU UZS VED VES VND VUV WST XAF XCD XCG XOF XPF YER ZAR ZMW ZWG`.split(/\s+/);

/** Amounts are stored in the currency's minor unit, so any in the books would silently change value. */
async function assertNothingBooked(db: Db): Promise<void> {
  const placed = await db.selectFrom('orders').select('id').where('placedAt', 'is not', null).limit(1).execute();
  const balances = await db.selectFrom('balances').select('partyId').limit(1).execute();
  if (placed.length + balances.length > 0) throw new DomainError('currency_fixed');
}

/** A price of 12.50 was hardly meant in a currency without decimals. */
async function assertPricesFit(db: Db, currency: string): Promise<void> {
  if (currencyDecimals(currency) > 0) return;
  const misfit = await db
    .selectFrom('products')
    .select(['name', 'salePrice'])
    .where(eb => eb(eb('salePrice', '%', parsePrice('1')), '!=', 0n))
    .limit(1)
    .executeTakeFirst();
  if (!misfit) return;
  throw new DomainError('prices_not_converted', {
    product: misfit.name,
    price: formatPrice(misfit.salePrice, currency),
    currency,
  });
}

/** Opening stock is valued in the minor unit too. */
async function revalueStock(ctx: AnyContext): Promise<void> {
  const valued = ctx.db.selectFrom('stock_movements').select('productId').distinct().where('cost', 'is not', null);
  await recost(
    ctx,
    (await valued.execute()).map(row => row.productId),
  );
}

/** Every price and limit keeps its figure. `ctx` already has the new currency. */
export async function changeCurrency(ctx: AnyContext, from: string, keepPrices = false): Promise<void> {
  const {
    db,
    settings: {currency},
  } = ctx;
  if (!CURRENCIES.includes(currency)) throw new DomainError('unknown_currency', {currency});
  await lockCatalogue(db);
  await assertNothingBooked(db);
  if (!keepPrices) await assertPricesFit(db, currency);
  await restateCreditLimits(db, from, currency);
  await restateDrafts(ctx);
  await revalueStock(ctx);
}
