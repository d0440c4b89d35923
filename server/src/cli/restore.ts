import path from 'node:path';
import {restore} from '../backup/restore';
import {readStoreConfig} from '../config';
import {listUsers} from '../modules/accounts';
import {holdingFolder, inspect} from './openData';
import {printTable, timeFormatter} from './output';
import {leavesEmbeddedBehind, nameOfStore, refuseMoved, retireEmbedded} from './storeGuards';

const afterLostWork = (
  mark: string,
) => `New numbers carry a mark, as in INV-${mark}000123, so that none is issued twice.

What was done after the backup is not in these books, so:
  1. Run "wdm audit".
  2. Disable again any account below that was disabled since, and repeat later password resets and role changes.
  3. Have every driver sign in on their own phone. It sends its last 7 days of signatures, returns and payments again.
  4. Have a manager review what could not be booked, and enter later orders, receipts and office payments again.
  5. Tell customers that an invoice issued after the backup is replaced by one with a new number.`;

export async function restoreFrom(file: string, options: {continueNumbers?: boolean}): Promise<void> {
  const config = readStoreConfig();
  refuseMoved(config);
  const {backupAt, mark} = await holdingFolder(config, async () => {
    const restored = await restore(config.location, path.resolve(file), options);
    if (leavesEmbeddedBehind(config)) retireEmbedded(config);
    return restored;
  });

  await inspect(async ({db, settings: {timeZone}}) => {
    console.log(`Restored from ${file} into ${nameOfStore(config.location)}`);
    console.log(`The backup is of ${timeFormatter(timeZone)(backupAt).slice(0, -3)} (${timeZone}).`);
    console.log(options.continueNumbers ? 'Numbers go on in the same series. Run "wdm audit".' : afterLostWork(mark));
    console.log('\nEveryone is signed out. Active accounts:');
    printTable(
      {},
      (await listUsers(db)).filter(user => user.active),
      {Username: user => user.username, Name: user => user.displayName, Role: user => user.role},
      'None.',
    );
  });
}
