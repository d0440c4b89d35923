import type {UnbookedWork} from '@wdm/domain';

/** A driver's delivery, return or payment that restored books refused. */
export interface UnbookedWorkRow {
  id: string;
  driverId: string;
  entryId: string;
  orderId: string;
  /** JSON of what the phone said. The order and the customer that it names need not exist. */
  content: string;
  signerName: string | null;
  image: Buffer | null;
  receivedAt: string;
  outcome: UnbookedWork['outcome'];
  bookedOrderId: string | null;
  reviewedAt: string | null;
  reviewedBy: string | null;
}

declare module '../../db/tables' {
  interface Tables {
    unbooked_work: UnbookedWorkRow;
  }
}
