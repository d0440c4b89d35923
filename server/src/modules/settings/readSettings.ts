import type {Settings} from '@wdm/domain';
import {preparedRow, type Db} from '../../db';

const settingsRow = preparedRow(db => db.selectFrom('settings').select('json'));

export const readSettings = async (db: Db): Promise<Settings> => JSON.parse((await settingsRow(db, null)).json);
