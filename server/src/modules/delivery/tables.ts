import type {OutstandingKind, OutstandingOutcome, Submission} from '@wdm/domain';

export interface SignatureRow {
  id: string;
  orderId: string;
  signerName: string;
  signedAt: string;
  receivedAt: string;
  clockFlaggedAt: string | null;
  /** Null while its submission waits for review, or was dismissed. */
  filedAt: string | null;
  image: Buffer;
}

export interface OutstandingRow {
  id: string;
  kind: OutstandingKind;
  orderId: string;
  orderLineId: string;
  rootLineId: string;
  partyId: string;
  productId: string;
  qty: bigint;
  amount: bigint;
  reason: string | null;
  shortfallNumber: bigint;
  followUpOrderId: string | null;
  followUpLineId: string | null;
  /** The business day of the shortfall or the return. */
  day: string;
  createdAt: string;
  stockAnnouncedAt: string | null;
  resolvedAt: string | null;
  resolvedBy: string | null;
  outcome: OutstandingOutcome | null;
  resolutionReason: string | null;
  /** 1 on a rejection stored in format 1, whose reason was not written for the customer to read. */
  privateReason: bigint | null;
}

export interface SubmissionRow {
  id: string;
  orderId: string;
  driverId: string;
  entryKey: string;
  signatureId: string;
  cause: Submission['cause'];
  /** JSON of the request's fields. */
  content: string;
  outcome: Submission['outcome'];
  reviewedAt: string | null;
  reviewedBy: string | null;
}

declare module '../../db/tables' {
  interface Tables {
    signatures: SignatureRow;
    outstanding: OutstandingRow;
    submissions: SubmissionRow;
  }
}
