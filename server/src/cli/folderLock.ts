import path from 'node:path';
import {Database} from '../db/sqliteLibrary';
import {Refusal} from '../refusal';

// A server that is being restarted may need a moment to let go.
const PATIENCE_MS = 1000;

/** Gives the function that lets go. The lock is SQLite's, so the system frees it when its process is killed. */
export function lockFolder(dataDir: string): () => void {
  const lock = new Database(path.join(dataDir, 'serve.lock'), {timeout: PATIENCE_MS});
  try {
    lock.exec('pragma journal_mode = memory; begin exclusive');
    return () => lock.close();
  } catch (error) {
    lock.close();
    const isHeld = error instanceof Database.SqliteError && error.code === 'SQLITE_BUSY';
    throw isHeld ? new Refusal(`A server is already running on ${dataDir}. Stop it first.`) : error;
  }
}
