import type {Role} from '@wdm/domain';
import {text} from 'node:stream/consumers';
import {createUser} from '../modules/accounts/createUser';
import {generatePassword, hashPassword} from '../modules/accounts/secrets';
import {administer} from './openData';

export async function addUser(options: {
  username: string;
  name: string;
  role: Role;
  email?: string;
  party?: string;
  passwordStdin?: boolean;
}) {
  const password = options.passwordStdin ? (await text(process.stdin)).replace(/\r?\n$/, '') : generatePassword();
  const passwordHash = await hashPassword(password);
  const {username, name: displayName, role, email} = options;
  await administer(ctx => createUser(ctx, {username, displayName, role, email, passwordHash}));
  console.log(options.passwordStdin ? `Added ${username}.` : `Password: ${password}`);
}
