import {type Runtime, runWrite} from '../context';
import {createUser, generatePassword, hashPassword} from '../modules/accounts';

export async function addFirstManager(runtime: Runtime): Promise<void> {
  if (await runtime.store.db.selectFrom('users').select('id').limit(1).executeTakeFirst()) return;
  const password = generatePassword();
  const account = {username: 'manager', displayName: 'Manager', role: 'manager', partyId: null} as const;
  const passwordHash = await hashPassword(password);
  await runWrite(runtime, {user: null}, ctx => createUser(ctx, {...account, passwordHash}));
  console.log(`\nSign in as: ${account.username}\nPassword:   ${password}\nThe password is shown only this once.\n`);
}
