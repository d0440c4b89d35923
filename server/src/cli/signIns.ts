import type {Db} from '../db';
import {endSignIns, listAccountEvents, listSignIns, requireUser} from '../modules/accounts';
import {administer, inspect} from './openData';
import {type OutputOptions, printTable, report, timeFormatter} from './output';

const userIdOf = async (db: Db, name?: string) => (name === undefined ? undefined : (await requireUser(db, name)).id);

export const list = (name: string | undefined, options: OutputOptions) =>
  inspect(async ({db, now, settings}) => {
    const time = timeFormatter(settings.timeZone);
    printTable(
      options,
      await listSignIns(db, now, await userIdOf(db, name)),
      {
        Id: signIn => signIn.id,
        Username: signIn => signIn.username,
        From: signIn => signIn.address,
        'Signed in': signIn => time(signIn.signedInAt),
        'Last used (to the hour)': signIn => time(signIn.lastUsedAt),
      },
      'No sign-ins.',
    );
  });

export async function end(name: string, options: OutputOptions & {id?: string}): Promise<void> {
  const ended = await administer(ctx => endSignIns(ctx, name, options.id));
  report(options, {ended}, `Sign-ins ended: ${ended}`);
}

export const log = (name: string | undefined, options: OutputOptions & {limit: number}) =>
  inspect(async ({db, settings}) => {
    const time = timeFormatter(settings.timeZone);
    printTable(
      options,
      await listAccountEvents(db, options.limit, await userIdOf(db, name)),
      {
        Time: event => time(event.at),
        Username: event => event.username ?? '(unknown)',
        Event: event => event.kind.replaceAll('_', ' '),
        Detail: event => event.detail,
        From: event => event.address ?? 'console',
      },
      'The log is empty.',
    );
  });
