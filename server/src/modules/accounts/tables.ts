import type {Locale, Role} from '@wdm/domain';

export interface UserTable {
  id: string;
  /** Lower case, as is `email`. Only an email contains `@`, so the two never collide. */
  username: string;
  email: string | null;
  displayName: string;
  role: Role;
  partyId: string | null;
  locale: Locale;
  passwordHash: string;
  disabledAt: string | null;
  createdAt: string;
}

export interface SessionTable {
  id: string;
  userId: string;
  tokenHash: string;
  address: string;
  createdAt: string;
  lastUsedAt: string;
}

export interface AccountEventTable {
  id: string;
  userId: string | null;
  kind:
    | 'created'
    | 'changed'
    | 'disabled'
    | 'enabled'
    | 'unlocked'
    | 'password_reset'
    | 'password_changed'
    | 'signed_in'
    | 'sign_in_refused'
    | 'signed_out'
    | 'sign_ins_ended';
  detail: string | null;
  /** Null for what was done at the console. */
  address: string | null;
  at: string;
}

declare module '../../db/tables' {
  interface Tables {
    users: UserTable;
    sessions: SessionTable;
    account_events: AccountEventTable;
    sign_in_failures: {account: string; source: string; count: bigint; lastAt: string};
    known_devices: {userId: string; keyHash: string};
  }
}
