import {CompiledQuery, SqliteAdapter, SqliteDialect, SqliteDriver, type DatabaseConnection} from 'kysely';
import {Database} from './sqliteLibrary';
import {cacheStatements} from './sqliteStatements';

const BUSY_TIMEOUT_MS = 30_000;

function connect(file: string, readonly: boolean) {
  const database = new Database(file, {readonly, timeout: BUSY_TIMEOUT_MS});
  if (!readonly) database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  // On macOS a plain fsync leaves the write in the drive's cache. Other systems ignore this.
  database.pragma('fullfsync = ON');
  database.pragma('foreign_keys = ON');
  // Each write has a savepoint, whose undo log would otherwise go to a temporary file.
  if (!readonly) database.pragma('temp_store = MEMORY');
  database.pragma('wal_autocheckpoint = 4000');
  database.defaultSafeIntegers();
  const prepare = cacheStatements(database);
  return {
    // SQLite rolls back by itself on a full disk. A second rollback would fail, and hide that cause.
    prepare: (text: string) => prepare(text === 'rollback' && !database.inTransaction ? 'select 1' : text),
    close: () => database.close(),
  };
}

class ImmediateDriver extends SqliteDriver {
  // A plain `begin` fails with SQLITE_BUSY when another process writes between our first read and first write.
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

class TransactionalDdlAdapter extends SqliteAdapter {
  // Makes a migration all or nothing, and keeps two processes from running it at once.
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

export class EmbeddedDialect extends SqliteDialect {
  readonly #config;
  readonly #readOnly;

  constructor(file: string, readOnly: boolean) {
    const config = {database: connect(file, readOnly)};
    super(config);
    this.#config = config;
    this.#readOnly = readOnly;
  }

  override createDriver() {
    return this.#readOnly ? new SqliteDriver(this.#config) : new ImmediateDriver(this.#config);
  }

  override createAdapter() {
    return new TransactionalDdlAdapter();
  }
}
