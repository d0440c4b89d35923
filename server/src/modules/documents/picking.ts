import type {Day} from '@wdm/domain';
import type {Addressee, Goods, Snapshot} from './snapshot';

// Working papers are no records: they show orders as they stand, and are never stored.

export interface PickLine extends Goods {
  productId: string;
  shelf: string;
  /** To pick: less than `qtyOrdered` where a share is fixed. */
  qty: bigint;
  qtyOrdered: bigint;
}

export interface PickOrder {
  code: string;
  qrToken: string;
  dueDate: Day;
  note: string;
  lineCount: number;
  /** On a follow-up, the code of the order that was first placed. */
  remainderOf: string | null;
  /** Empty for an order that gets no slip. */
  toPick: PickLine[];
}

export interface PickStop {
  number: number;
  party: Addressee & {deliveryInstructions: string};
  orders: PickOrder[];
  /** What the customer pays at the door. */
  collect?: string;
}

export interface PickVan {
  day: Day;
  /** Null for what has no van. */
  driverName: string | null;
  roundName: string | null;
  stops: PickStop[];
}

export interface Picking {
  business: Snapshot['business'];
  parts: ('totals' | 'slips' | 'runSheet')[];
  vans: PickVan[];
}
