import type {NotificationKind} from './wording';

export interface NotificationTable {
  id: string;
  userId: string;
  kind: NotificationKind;
  /** JSON: what the wording of `kind` fills in. */
  params: string;
  orderId: string | null;
  at: string;
  readAt: string | null;
}

declare module '../../db/tables' {
  interface Tables {
    notifications: NotificationTable;
  }
}
