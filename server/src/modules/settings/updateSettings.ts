import type {Settings} from '@wdm/domain';
import type {AnyContext} from '../../context';
import {lockName} from '../../db';
import {readSettings} from './readSettings';

export async function updateSettings({db}: AnyContext, changes: Partial<Settings>): Promise<Settings> {
  await lockName(db, 'settings');
  const current = await readSettings(db);
  const settings = {...current, ...changes};
  settings.deliveryDays = [...new Set(settings.deliveryDays)].sort();
  await db
    .updateTable('settings')
    .set({json: JSON.stringify(settings)})
    .execute();
  return settings;
}
