import type {Settings} from '@wdm/domain';
import {prepared, type Db} from '../../db';

const settingsRow = prepared(db => db.selectFrom('settings').select('json'));

export async function readSettings(db: Db): Promise<Settings> {
  const [row] = await settingsRow(db, null);
  if (!row) throw new Error('The business settings are missing');
  return JSON.parse(row.json);
}
