import type {Day, TaxRow} from '@wdm/domain';

// Issued documents keep these shapes for good: add optional fields, and change none. Numbers are decimal strings.

export interface Goods {
  sku: string;
  name: string;
  unit: string;
}

export interface PricedLine extends Goods {
  qty: string;
  unitPrice: string;
  amount: string;
}

export interface Addressee {
  code: string;
  name: string;
  address: string;
  phone: string;
}

export interface SlipContent {
  lines: PricedLine[];
  dueDate: Day;
  note: string;
  qrToken: string;
}

export interface DeliveryContent {
  lines: (Goods & {qtyOrdered: string; qtyDelivered: string; notWanted?: true})[];
  signatureId: string;
  signerName: string;
  remainderDueDate: Day | null;
}

export interface BillContent {
  lines: (PricedLine & {taxRate?: string})[];
  /** Absent where no line has a rate. */
  taxes?: TaxRow[];
  businessTaxId?: string;
  partyTaxId?: string;
}

export type Content =
  | ({kind: 'invoice'; dueDate: Day; paymentDetails: string} & BillContent)
  | ({kind: 'credit_note'; invoiceNumber: string | null; isCorrection?: boolean} & BillContent)
  | ({kind: 'delivery_note'} & DeliveryContent)
  | ({kind: 'receipt_slip'} & SlipContent);

/** All that a document shows, as it was when issued. */
export interface Snapshot {
  business: {name: string; address: string; currency: string; timeZone: string};
  party: Addressee;
  number: string;
  orderCode: string;
  /** On a follow-up, the code of the order that was first placed. */
  remainderOf?: string;
  issuedAt: string;
  total: string | null;
  content: Content;
}
