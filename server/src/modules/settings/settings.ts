import type {Settings} from '@wdm/domain';
import {preparedRow, type Db} from '../../db';

const settingsRow = preparedRow(db => db.selectFrom('settings').select('json'));

export const readSettings = async (db: Db): Promise<Settings> => JSON.parse((await settingsRow(db, null)).json);

export async function saveSettings(db: Db, settings: Settings): Promise<void> {
  await db
    .updateTable('settings')
    .set({json: JSON.stringify(settings)})
    .execute();
}
