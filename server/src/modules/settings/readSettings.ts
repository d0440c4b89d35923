import type {Settings} from '@wdm/domain';
import type {Db} from '../../db';

export async function readSettings(db: Db): Promise<Settings> {
  const {json} = await db.selectFrom('settings').select('json').executeTakeFirstOrThrow();
  return JSON.parse(json);
}
