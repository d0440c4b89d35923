import {Migrator} from 'kysely';
import type {Db} from './dialect';
import {migrations} from './migrations';

export async function migrate(db: Db): Promise<void> {
  const {error} = await new Migrator({db, provider: {getMigrations: async () => migrations}}).migrateToLatest();
  if (error) throw error;
}
