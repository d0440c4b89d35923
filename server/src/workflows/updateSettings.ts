import type {Settings} from '@wdm/domain';
import type {AnyContext} from '../context';
import {lockName} from '../db';
import {readSettings, saveSettings} from '../modules/settings';
import {changeCurrency} from './changeCurrency';

export async function updateSettings(
  ctx: AnyContext,
  {keepPrices, ...changes}: Partial<Settings> & {keepPrices?: boolean},
): Promise<Settings> {
  const {db} = ctx;
  await lockName(db, 'settings');
  const current = await readSettings(db);
  const settings = {...current, ...changes};
  if (settings.currency !== current.currency) await changeCurrency({...ctx, settings}, current.currency, keepPrices);
  settings.deliveryDays = [...new Set(settings.deliveryDays)].sort();
  await saveSettings(db, settings);
  return settings;
}
