import {sql, type ColumnDefinitionBuilder, type Kysely} from 'kysely';
import {isPostgres} from './dialect';

/** A migration must not lean on today's table types. */
export type MigrationDb = Kysely<unknown>;

/** Text sorts by its bytes on both databases, so that ids, days and cursors compare alike. */
export const columnTypes = (db: MigrationDb) =>
  isPostgres(db)
    ? {text: sql`text collate "C"`, integer: sql`bigint`, real: sql`double precision`, bytes: sql`bytea`}
    : {text: sql`text`, integer: sql`integer`, real: sql`real`, bytes: sql`blob`};

export const required = (column: ColumnDefinitionBuilder) => column.notNull();
export const primaryKey = (column: ColumnDefinitionBuilder) => column.notNull().primaryKey();
export const references = (table: string) => (column: ColumnDefinitionBuilder) => column.references(`${table}.id`);
export const requiredReference = (table: string) => (column: ColumnDefinitionBuilder) =>
  references(table)(column).notNull();
