import type {ListKind} from '@wdm/domain';

/** An import that has not finished. */
export interface ImportRow {
  id: string;
  kind: ListKind;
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
