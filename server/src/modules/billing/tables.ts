export interface InvoiceRow {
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
  dueDate: string;
  /** Sorts oldest first: an opening balance, then invoices by the time of their delivery. */
  seniority: string;
}

/** Whatever lowers a debt. */
export interface CreditRow {
  id: string;
  kind: 'payment' | 'credit_note';
  /** A credit note's number and return order. */
  number: string | null;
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
    billing_counters: {prefix: string; value: bigint};
  }
}
