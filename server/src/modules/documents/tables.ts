import type {DocumentKind} from '@wdm/domain';

export interface DocumentRow {
  id: string;
  kind: DocumentKind;
  number: string;
  orderId: string;
  orderCode: string;
  partyId: string;
  /** Who delivered. Set only on a delivery note, the one document that a driver may read. */
  driverId: string | null;
  total: bigint | null;
  issuedAt: string;
  /** JSON of a `Snapshot`. */
  snapshot: string;
}

declare module '../../db/tables' {
  interface Tables {
    documents: DocumentRow;
  }
}
