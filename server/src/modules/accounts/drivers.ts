import {type Db, prepared, type Slots} from '../../db';

export const activeDrivers = (db: Db) =>
  db.selectFrom('users').where('role', '=', 'driver').where('disabledAt', 'is', null);

const activeDriver = prepared((db, id: Slots<string>) => activeDrivers(db).select('id').where('id', '=', id));

export const isActiveDriver = async (db: Db, id: string): Promise<boolean> => (await activeDriver(db, id)).length > 0;
