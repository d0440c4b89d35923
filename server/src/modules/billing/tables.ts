import type {Day, PaymentMethod} from '@wdm/domain';

export interface TaxColumns {
  /** Part of the total. */
  tax: bigint;
  /** JSON of the net and tax at each rate. Null where no line has a rate, as is `rootOrderId`. */
  taxes: string | null;
  rootOrderId: string | null;
}

export interface InvoiceRow extends TaxColumns {
  id: string;
  number: string;
  partyId: string;
  /** Null on an opening balance, as are `orderCode` and `documentId`. */
  orderId: string | null;
  /** Set on the one invoice that a signature issues, and not on those of corrections. */
  signedOrderId: string | null;
  orderCode: string | null;
  documentId: string | null;
  total: bigint;
  paid: bigint;
  issuedAt: string;
  /** Empty on an opening balance, which so comes before every period. */
  day: Day;
  dueDate: string;
  /** Sorts oldest first: an opening balance, then invoices by the time of their delivery. */
  seniority: string;
}

/** Whatever lowers a debt. */
export interface CreditRow extends TaxColumns {
  id: string;
  kind: 'payment' | 'credit_note';
  number: string | null;
  /** What a credit note is for, or where a driver took a payment. */
  orderId: string | null;
  partyId: string;
  amount: bigint;
  /** What no invoice has taken yet. */
  unapplied: bigint;
  note: string;
  at: string;
  createdBy: string;
  reversedAt: string | null;
  reversedBy: string | null;
  /** The day of issue, or of paying. */
  day: Day;
  method: PaymentMethod | null;
  /** A reversal is an entry of its own on a statement. */
  reversalId: string | null;
  reversedOn: Day | null;
  /** Set where it was reversed by a correction. */
  reversalReason: string | null;
  correctsId: string | null;
  /** The rest is for what a driver took at the door. */
  driverId: string | null;
  takenAt: string | null;
  entryId: string | null;
  handInId: string | null;
  /** The signature in review that it waits for. */
  submissionId: string | null;
}

export interface HandInRow {
  id: string;
  driverId: string;
  amount: bigint;
  /** The amount less its payments, as they stand now. */
  difference: bigint;
  at: string;
  createdBy: string;
}

export interface AllocationRow {
  id: string;
  creditId: string;
  invoiceId: string;
  amount: bigint;
}

/** Running sums of a customer's unpaid invoices and unapplied credits. At least one of them is 0. */
export interface BalanceRow {
  partyId: string;
  debt: bigint;
  credit: bigint;
}

declare module '../../db/tables' {
  interface Tables {
    invoices: InvoiceRow;
    credits: CreditRow;
    allocations: AllocationRow;
    balances: BalanceRow;
    hand_ins: HandInRow;
    billing_counters: {prefix: string; value: bigint};
  }
}
