import {DomainError, type Settings} from '@wdm/domain';
import type {AnyContext} from '../context';
import {type Db, lockName} from '../db';
import {restateCreditLimits} from '../modules/catalogue';
import {readSettings, saveSettings} from '../modules/settings';

/** Amounts are stored in the currency's minor unit, so any in the books would silently change value. */
async function changeCurrency(db: Db, from: string, to: string): Promise<void> {
  for (const table of ['orders', 'balances'] as const) {
    if (await db.selectFrom(table).select('partyId').limit(1).executeTakeFirst())
      throw new DomainError('currency_fixed');
  }
  await restateCreditLimits(db, from, to);
}

export async function updateSettings({db}: AnyContext, changes: Partial<Settings>): Promise<Settings> {
  await lockName(db, 'settings');
  const current = await readSettings(db);
  const settings = {...current, ...changes};
  if (settings.currency !== current.currency) await changeCurrency(db, current.currency, settings.currency);
  settings.deliveryDays = [...new Set(settings.deliveryDays)].sort();
  await saveSettings(db, settings);
  return settings;
}
