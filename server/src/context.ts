import {type Day, dayIn, type Locale, type RealtimeEvents, type Role, type Settings} from '@wdm/domain';
import type {Db} from './db';
import {isStorageFault} from './db/integrity';
import type {Store} from './db/store';
import {transact} from './db/transact';
import type {PdfThread} from './modules/documents';
import type {NotificationTable} from './modules/notifications';
import {readSettings} from './modules/settings';
import {LiveTroubles} from './upkeep/LiveTroubles';
import type {JobThread} from './threads/JobThread';
import type {ReportThread} from './views/reports/thread';

export interface Actor {
  id: string;
  displayName: string;
  role: Role;
  partyId: string | null;
  locale: Locale;
}

export interface Audience {
  managers?: boolean;
  partyId?: string | null;
  userIds?: readonly (string | null)[];
}

/** A notification travels as stored, and is worded only where its reader is connected. */
type Payloads = Omit<RealtimeEvents, 'notification.created'> & {
  'notification.created': {row: NotificationTable; locale: Locale};
};

export type Emission = {
  [Event in keyof Payloads]: {to: Audience; event: Event; payload: Payloads[Event]};
}[keyof Payloads];

/** All that a use case may touch. */
export interface Context<User = Actor> {
  db: Db;
  reportThread: ReportThread | undefined;
  pdfThread: PdfThread | undefined;
  sheetThread: JobThread<object> | undefined;
  now: Date;
  /** In the business's time zone. */
  today: Day;
  settings: Settings;
  user: User;
  idempotencyKey: string | null;
  /** Sends an event once the transaction has committed. */
  emit(emission: Emission): void;
}

/** For work that the console does too, where nobody is signed in. */
export type AnyContext = Context<Actor | null>;

/** For a write of several transactions, in the one that decides. It uses up the request's key, or throws if that is closed. */
export type KeepAnswer<Answer> = (ctx: AnyContext, answer: Answer) => Promise<void>;

export interface Runtime {
  store: Store;
  clock(): Date;
  publish(emission: Emission): void;
  troubles: LiveTroubles;
  /** Without one, reports run in place: no second connection can reach a store in memory. */
  reportThread?: ReportThread;
  /** Without one, PDFs are drawn in place. */
  pdfThread?: PdfThread;
  sheetThread?: JobThread<object>;
}

/** A runtime that tells no socket, for the console. */
export const quietRuntime = (store: Store, clock = () => new Date()): Runtime => ({
  store,
  clock,
  publish() {},
  troubles: new LiveTroubles(),
});

export interface Caller<User> {
  user: User;
  /** Defaults to the runtime's clock. */
  now?: Date;
  idempotencyKey?: string;
}

type UseCase<User, Result> = (ctx: Context<User>) => Promise<Result>;

async function createContext<User>(runtime: Runtime, caller: Caller<User>, db: Db, emit: Context['emit']) {
  const settings = await readSettings(db);
  const now = caller.now ?? runtime.clock();
  return {
    db,
    reportThread: runtime.reportThread,
    pdfThread: runtime.pdfThread,
    sheetThread: runtime.sheetThread,
    now,
    today: dayIn(now, settings.timeZone),
    settings,
    user: caller.user,
    idempotencyKey: caller.idempotencyKey ?? null,
    emit,
  } satisfies Context<User>;
}

/** Runs a use case that only reads, without a transaction. */
export async function runRead<User, Result>(runtime: Runtime, caller: Caller<User>, useCase: UseCase<User, Result>) {
  return useCase(await createContext(runtime, caller, runtime.store.db, runtime.publish));
}

/** Runs a use case in one transaction, and then publishes its events. */
export async function runWrite<User, Result>(runtime: Runtime, caller: Caller<User>, useCase: UseCase<User, Result>) {
  const {result, emissions} = await transact(runtime.store, async db => {
    const emitted: Emission[] = [];
    const ctx = await createContext(runtime, caller, db, emission => emitted.push(emission));
    return {result: await useCase(ctx), emissions: emitted};
  }).catch(error => {
    if (isStorageFault(error)) runtime.troubles.raise('writes', error, runtime.clock());
    throw error;
  });
  runtime.troubles.clear('writes');
  for (const emission of emissions) runtime.publish(emission);
  return result;
}
