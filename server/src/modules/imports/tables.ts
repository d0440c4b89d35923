import type {ListKind} from '@wdm/domain';

/** An import that has not finished. A posted stocktake's counts enter the books in the same way, under its own id. */
export interface ImportRow {
  id: string;
  kind: ListKind | 'stocktake';
  /** One that is `saving` has been accepted, and is finished whatever happens. The others have changed nothing. */
  state: 'checking' | 'dropped' | 'saving';
  /** JSON of who began it: null for the console. */
  actor: string;
  touchedAt: string;
}

/** Checked rows that wait to be saved. */
export interface ImportBatchRow {
  id: string;
  importId: string;
  /** JSON. */
  changes: string;
}

declare module '../../db/tables' {
  interface Tables {
    imports: ImportRow;
    import_batches: ImportBatchRow;
  }
}
