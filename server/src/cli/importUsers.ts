import type {Locale} from '@wdm/domain';
import {rm} from 'node:fs/promises';
import {inflateRawSync} from 'node:zlib';
import {isLoopback} from '../config';
import {runRead, runWrite, type Runtime} from '../context';
import {createUser, generatePassword, hashPassword} from '../modules/accounts';
import {printSignInCards} from '../modules/documents';
import {Refusal} from '../refusal';
import {accountList, type NewAccount} from '../workflows/import/accounts';
import {checkFile} from '../workflows/import/checkFile';
import {openSheet, printImport, type SheetOptions} from './importReport';
import {writeNewFile} from './newFile';
import {withData} from './openData';

const MAX_ACCOUNTS = 2000;

interface AccountOptions extends SheetOptions {
  address: string;
  cards: string;
  language: Locale;
}

/** From what people type: the bare name, the server's address or the app's. */
function appAddress(typed: string): string {
  const url = URL.parse(typed.includes('://') ? typed : `https://${typed}`);
  if (url?.protocol !== 'https:' && !(url?.protocol === 'http:' && isLoopback(url.hostname))) {
    throw new Refusal('Give --address as phones reach the server, such as https://orders.example.com.');
  }
  return `${url.origin}/app/`;
}

/** The cards are the only copy of the passwords, so they are on disk before any account exists. */
async function issue(runtime: Runtime, planned: NewAccount[], {address, cards: file, language}: AccountOptions) {
  if (planned.length > MAX_ACCOUNTS) throw new Refusal('One sheet can make at most 2,000 accounts.');
  const accounts = await Promise.all(
    planned.map(async account => {
      const password = generatePassword();
      return {...account, locale: account.locale ?? language, password, passwordHash: await hashPassword(password)};
    }),
  );
  await writeNewFile(file, await runRead(runtime, {user: null}, ctx => printSignInCards(ctx, address, accounts)));
  await runWrite(runtime, {user: null}, async ctx => {
    for (const account of accounts) await createUser(ctx, account);
  }).catch(async error => {
    // After any other failure the accounts may exist, as when the connection is lost during the commit.
    if (error instanceof Refusal) await rm(file);
    throw error;
  });
}

export async function importUsers(file: string, options: AccountOptions): Promise<void> {
  const address = appAddress(options.address);
  const sheet = await openSheet(file, options);
  await withData(async runtime => {
    const {report, batches} = await runRead(runtime, {user: null}, ctx =>
      checkFile(ctx, accountList, {...sheet, locale: 'en'}),
    );
    const accounts = batches.flatMap((batch): NewAccount[] => JSON.parse(String(inflateRawSync(batch))));
    if (accounts.length > 0) await issue(runtime, accounts, {...options, address});
    printImport('accounts', {...report, saved: !options.dryRun});
    if (accounts.length > 0) console.log(`Their passwords are only in ${options.cards}. Print it, then delete it.`);
  });
}
